import { getContactsAsync, requestPermissionsAsync } from 'expo-contacts/legacy';
import { Platform } from 'react-native';

import { contactsSource } from '@/device/contacts.source';

jest.mock('expo-contacts/legacy');

jest.useFakeTimers();

afterEach(() => {
  jest.runAllTimers();
  jest.restoreAllMocks();
});

test.each([
  [{ granted: true, accessPrivileges: 'all' }, true],
  [{ granted: true, accessPrivileges: 'limited' }, true],
  [{ granted: false, accessPrivileges: 'none' }, false],
])('the answer %j gives access: %s', async (answer, hasAccess) => {
  requestPermissionsAsync.mockResolvedValue(answer);
  expect(await contactsSource.requestAccess()).toBe(hasAccess);
});

test('passes on only ids and names, and skips a card with no name', async () => {
  getContactsAsync.mockResolvedValue({
    data: [
      { id: '1', name: 'Jordan Lee', firstName: 'Jordan', company: 'Acme', contactType: 'person' },
      { id: '2', contactType: 'person' },
    ],
  });
  expect(await contactsSource.search('Jor')).toEqual([{ id: '1', name: 'Jordan Lee' }]);
  expect(getContactsAsync).toHaveBeenLastCalledWith({ fields: ['name'], name: 'Jor' });
});

test("finds an accented name that Android's own matching would miss", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const book = [{ id: '1', name: 'Zoë Park' }];
  getContactsAsync.mockImplementation(async ({ name = '' }) => ({
    data: book.filter((contact) => contact.name.toLowerCase().includes(name)),
  }));
  expect(await contactsSource.search('zoe')).toEqual(book);
});

test("reads Android's address book once for a name being typed, and afresh later", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  getContactsAsync.mockClear().mockResolvedValue({ data: [] });
  await Promise.all(['J', 'Jo', 'Jor'].map(contactsSource.search));
  expect(getContactsAsync).toHaveBeenCalledTimes(1);

  const added = [{ id: '1', name: 'Jordan Lee' }];
  getContactsAsync.mockResolvedValue({ data: added });
  jest.advanceTimersByTime(10_000);
  expect(await contactsSource.search('Jor')).toEqual(added);
});
