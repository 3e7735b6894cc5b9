import type { Contact } from '@/types/contact';

import { fold } from './folding';
import { tidyName } from './text';

const MOST_SUGGESTIONS = 5;
const WORD_JOINT = /[-"(.]/g;

/** Contacts whose name starts with the query, then those with a later word that does. */
export function suggestContacts(contacts: readonly Contact[], query: string): Contact[] {
  const prefix = fold(tidyName(query));
  if (!prefix) return [];
  const wordPrefix = ` ${prefix.replace(WORD_JOINT, ' ')}`;

  return contacts
    .map((contact) => ({ contact, name: fold(tidyName(contact.name)) }))
    .filter(({ name }) => ` ${name.replace(WORD_JOINT, ' ')}`.includes(wordPrefix))
    .sort(
      (a, b) =>
        Number(b.name.startsWith(prefix)) - Number(a.name.startsWith(prefix)) ||
        (a.name < b.name ? -1 : 1),
    )
    .slice(0, MOST_SUGGESTIONS)
    .map(({ contact }) => contact);
}
