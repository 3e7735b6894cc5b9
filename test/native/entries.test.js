import { render, screen, userEvent } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { AppRegistry } from 'react-native';

import { deviceServices } from '@/device/services';
import { drawer, messagesModule } from '@/modules/messages-host';

jest.mock('@/modules/messages-host', () => {
  const { messages, drawer } = require('../doubles/messages.module').fakeMessages();
  return { messagesModule: messages, drawer };
});
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

/** The component that an entry registers under the name the native side asks for. */
function rootOf(entry) {
  const register = jest.spyOn(AppRegistry, 'registerComponent').mockClear();
  jest.requireActual(entry);
  return new Map(register.mock.calls).get('main')();
}

const PhoneApp = rootOf('../../index');
const Container = rootOf('../../signpost');
const SLOW = { timeout: 10_000 };

test('the app opens in the Messages drawer, and expands it to save a quote', async () => {
  render(<PhoneApp />);
  await screen.findByText('No quotes yet, save the first one', {}, SLOW);
  await userEvent.press(screen.getByRole('button', { name: 'Save quote' }));
  expect(await screen.findByLabelText('Speaker', {}, SLOW)).toBeOnTheScreen();
  expect(drawer.state.isExpanded).toBe(true);
});

test('the container says where Quipsake is, and what deleting it costs', async () => {
  render(<Container />);
  expect(await screen.findByRole('heading', { name: /lives in Messages/ })).toBeOnTheScreen();
  expect(screen.getByText(/deletes your quotes.+Remove from Home Screen/)).toBeOnTheScreen();
});

test('photos are kept out of iCloud backups', async () => {
  await deviceServices.documents.write('photos/a.jpg', Uint8Array.of(1));
  const [folder] = messagesModule.excludeFromBackup.mock.lastCall;
  expect(new File(folder, 'a.jpg').exists).toBe(true);
});
