export interface Contact {
  id: string;
  name: string;
  /** As saved in the address book, not normalized. */
  phoneNumbers: string[];
}

export interface Contacts {
  /** Requires the `contacts` permission. */
  listContacts(): Promise<Contact[]>;
}
