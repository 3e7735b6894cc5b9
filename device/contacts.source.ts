import { Fields, getContactsAsync, requestPermissionsAsync } from 'expo-contacts/legacy';
import { Platform } from 'react-native';

import type { ContactsSource } from '@/services/contacts.source';

export const contactsSource: ContactsSource = {
  requestAccess: async () => (await requestPermissionsAsync()).granted,

  async search(query) {
    const { data } = await getContactsAsync({
      fields: [Fields.Name],
      // Android's own matching would miss Zoë for "zoe", so there it is asked for every name.
      name: Platform.OS === 'ios' ? query : undefined,
    });
    // Despite its type, `name` is absent from a card that has only a number.
    return data.filter(({ name }) => name).map(({ id, name }) => ({ id, name }));
  },
};
