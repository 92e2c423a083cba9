import { readFileSync } from 'node:fs'

import { expect, it } from 'vitest'

import { measureAdtsDurationMs } from './adts'

const speech = readFileSync('test/fixtures/recap-speech.aac', 'latin1')

it('measures a whole recording as FFmpeg does', () => {
  expect(measureAdtsDurationMs(speech)).toBeCloseTo(9613, -1)
})

it('measures the complete frames of a recording cut off by a killed app', () => {
  const actual = measureAdtsDurationMs(speech.slice(0, speech.length / 2))

  expect(actual).toBeGreaterThan(4000)
  expect(actual).toBeLessThan(5500)
})

it.each([
  ['an empty file', ''],
  ['a partial first frame', speech.slice(0, 9)],
  ['an MP4 file', '\0\0\0\x1cftypM4A \0\0\x02\0'],
  ['a frame that declares no length', '\xff\xf1\x5c\x40\0\0\0\0'],
])('finds no audio in %s', (_description, bytes) => {
  expect(measureAdtsDurationMs(bytes)).toBeNull()
})
