import { chunk, uniqBy } from 'es-toolkit';

import type { Contact } from '@/platform/contacts';
import { unwrapResponse, type ApiClient } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';

const MAX_PHONES_PER_LOOKUP = 500;

export interface ContactMatch {
  user: Schemas['UserSummary'];
  /** The name and number as saved on this phone. */
  contactName: string;
  phoneNumber: string;
}

/**
 * Sends only the numbers of `contacts`, never their names. The server completes a
 * number that lacks the ninth digit or the area code.
 */
export async function findContactMatches(
  api: ApiClient,
  contacts: Contact[],
): Promise<ContactMatch[]> {
  const namesByPhone = new Map(
    contacts.flatMap(({ name, phoneNumbers }) =>
      phoneNumbers.map((phoneNumber) => [phoneNumber, name]),
    ),
  );
  const matches: ContactMatch[] = [];

  for (const phones of chunk([...namesByPhone.keys()], MAX_PHONES_PER_LOOKUP)) {
    const phoneMatches = await unwrapResponse(
      api.POST('/users/lookup', { body: { phones } }),
    );

    matches.push(
      ...phoneMatches.map(({ phone, user }) => ({
        user,
        contactName: namesByPhone.get(phone) || user.displayName,
        phoneNumber: phone,
      })),
    );
  }

  return uniqBy(matches, ({ user }) => user.id).sort((first, second) =>
    first.user.displayName.localeCompare(second.user.displayName),
  );
}
