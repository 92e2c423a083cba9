import * as fc from 'fast-check'

/** Returns a repeatable generator of integers from 0 to `bound - 1`. */
export async function createRandomIntegers(
  seed: number,
  bound: number
): Promise<() => number> {
  const arbitrary = fc.noBias(fc.nat(bound - 1))
  const values = await fc.sample(arbitrary, { seed, numRuns: 4096 })
  let index = 0
  return () => values[index++ % values.length]!
}
