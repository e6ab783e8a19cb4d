import { Contact, ContactField } from 'expo-contacts';

import type { Contacts } from '../contacts';

export const nativeContacts: Contacts = {
  async listContacts() {
    const contacts = await Contact.getAllDetails([
      ContactField.FULL_NAME,
      ContactField.PHONES,
    ]);

    return contacts.map(({ id, fullName, phones }) => ({
      id,
      name: fullName ?? '',
      phoneNumbers: (phones ?? []).flatMap((phone) => phone.number ?? []),
    }));
  },
};
