import '@shopify/flash-list/jestSetup';
import { act, render, screen, userEvent } from '@testing-library/react-native';

import { App } from '@/app/App';

import { localServices } from './halls';
import { storedPages } from './pages';
import { MemoryRepository } from '../doubles/memory.repository';

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// Metro gives a phone the source, whose gesture callbacks become worklets. Jest would take the build.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  require('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);
jest.useFakeTimers();

export const wait = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));
export const button = (name) => screen.getByRole('button', { name });

export async function tap(...names) {
  for (const name of names) await userEvent.press(await screen.findByRole('button', { name }));
}

/** The whole app on the phone's code path, with `quotes` (oldest first) in its hall. */
export async function renderApp({ quotes = [], ...overrides } = {}) {
  const repository = new MemoryRepository(new Map(storedPages('chat-a', quotes)));
  const services = localServices({ repository, ...overrides });
  render(<App services={services} />);
  await wait(100);
  return services;
}
