import Contacts, { type Contact } from 'react-native-contacts'

import type { AddressBook, NewContact } from '@/device'

// Android throws on an unlabelled number, and iOS drops unlabelled emails and URLs.
const label = 'work'

/** Omits empty fields, which the library would store as empty entries. */
function toLibraryContact({
  name,
  company,
  title,
  phoneNumbers,
  email,
  website,
}: NewContact): Partial<Contact> {
  // A card does not say which word is the family name; the last one is the usual choice.
  const words = name?.split(/\s+/) ?? []
  const familyName = words.length > 1 ? words.pop() : undefined
  return {
    ...(name && { displayName: name, givenName: words.join(' ') }),
    ...(familyName && { familyName }),
    ...(company && { company }),
    ...(title && { jobTitle: title }),
    ...(email && { emailAddresses: [{ label, email }] }),
    ...(website && { urlAddresses: [{ label, url: website }] }),
    phoneNumbers: phoneNumbers.map((number) => ({ label, number })),
  }
}

export const addressBook: AddressBook = {
  async addContact(newContact) {
    const contact = toLibraryContact(newContact)
    // Android refuses a direct insert when the default account is a cloud account.
    const savedContact = await Contacts.addContact(contact).catch(() =>
      Contacts.openContactForm(contact)
    )
    return Boolean(savedContact)
  },
}
