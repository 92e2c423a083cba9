import { describe, expect, it } from 'vitest'

import { buildCard } from '@test/builders'

import { toCardDetails, toFormValues } from './cardFields'

const VALUES = toFormValues(buildCard())

describe('toCardDetails', () => {
  it('stores blank fields as null', () => {
    const actual = toCardDetails({ ...VALUES, name: ' \n', phone: ['', ' '] })

    expect(actual).toMatchObject({ name: null, phone: null })
  })

  it('joins the distinct phone numbers as printed', () => {
    const phone = [' (202) 555-0142 ', '', '555 0177;(202) 555-0142']

    const actual = toCardDetails({ ...VALUES, phone })

    expect(actual.phone).toBe('(202) 555-0142; 555 0177')
  })

  it('normalizes the email address', () => {
    const actual = toCardDetails({ ...VALUES, email: ' Mei＠Example.com ' })

    expect(actual.email).toBe('mei@example.com')
  })
})
