import Contacts from 'react-native-contacts'
import { beforeEach, expect, it, vi } from 'vitest'

import { addressBook } from './addressBook'

vi.mock('react-native-contacts', () => ({
  default: { addContact: vi.fn(), openContactForm: vi.fn() },
}))

const emptyContact = {
  name: null,
  company: null,
  title: null,
  phoneNumbers: [],
  email: null,
  website: null,
}

async function getSavedContact(fields) {
  await addressBook.addContact({ ...emptyContact, ...fields })
  return Contacts.addContact.mock.lastCall[0]
}

beforeEach(() => {
  Contacts.addContact.mockResolvedValue({ recordID: '1' })
})

it('saves each number separately, with a label', async () => {
  const actual = await getSavedContact({
    phoneNumbers: ['+1 202 555 0142', '+1 202 555 0177'],
  })

  expect(actual.phoneNumbers).toEqual([
    { label: 'work', number: '+1 202 555 0142' },
    { label: 'work', number: '+1 202 555 0177' },
  ])
})

it('omits empty fields', async () => {
  expect(await getSavedContact({ company: 'Kandara Gems' })).toEqual({
    company: 'Kandara Gems',
    phoneNumbers: [],
  })
})

it.each([
  ['Mei Ling Tan', 'Mei Ling', 'Tan'],
  ['陈伟林', '陈伟林', undefined],
])('splits the name %s', async (name, givenName, familyName) => {
  const actual = await getSavedContact({ name })

  expect([actual.givenName, actual.familyName]).toEqual([givenName, familyName])
})

it.each([
  [{ recordID: '2' }, true],
  [null, false],
])(
  'follows the contact form result %j after a refused insert',
  async (formResult, expected) => {
    Contacts.addContact.mockRejectedValue(new Error('Cloud account'))
    Contacts.openContactForm.mockResolvedValue(formResult)

    expect(await addressBook.addContact(emptyContact)).toBe(expected)
  }
)
