import { describe, expect, it } from 'vitest'

import { computeBarHeights } from './waveform'

describe('computeBarHeights', () => {
  it('scales the loudest bar to full height', () => {
    expect(computeBarHeights([30, 50, 70, 90], 2)).toEqual([0.5, 1])
  })

  it('repeats levels when there are fewer than bars', () => {
    expect(computeBarHeights([0, 100], 4)).toEqual([0, 0, 1, 1])
  })

  it('does not amplify silence', () => {
    expect(computeBarHeights([1, 1], 2)).toEqual([0.02, 0.02])
  })

  it('is flat for a recap without levels', () => {
    expect(computeBarHeights([], 2)).toEqual([0, 0])
  })
})
