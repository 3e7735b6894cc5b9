import { Fields, getContactsAsync, requestPermissionsAsync } from 'expo-contacts/legacy';
import { Platform } from 'react-native';

import type { ContactsSource } from '@/services/contacts.source';
import type { Contact } from '@/types/contact';

/** About as long as a name takes to type. */
const READ_LASTS_MS = 10_000;

async function readNames(matching?: string): Promise<Contact[]> {
  const { data } = await getContactsAsync({ fields: [Fields.Name], name: matching });
  // Despite its type, `name` is absent from a card that has only a number.
  return data.filter(({ name }) => name).map(({ id, name }) => ({ id, name }));
}

let recentRead: Promise<Contact[]> | undefined;

function readEveryName(): Promise<Contact[]> {
  if (!recentRead) {
    recentRead = readNames();
    setTimeout(() => (recentRead = undefined), READ_LASTS_MS);
  }
  return recentRead;
}

export const contactsSource: ContactsSource = {
  requestAccess: async () => (await requestPermissionsAsync()).granted,
  // Android's own matching would miss Zoë for "zoe".
  search: (query) => (Platform.OS === 'ios' ? readNames(query) : readEveryName()),
};
