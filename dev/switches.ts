import { liveValue } from './live.value';
import { SAMPLE_CHATS } from './sample.chats';

const PERMISSION = { '': 'Ask', granted: 'Granted', denied: 'Denied' };

/** Each is a query parameter of the page. The first option is the default. */
export const SWITCHES = {
  chat: {
    label: 'Chat',
    options: Object.fromEntries(SAMPLE_CHATS.map(({ id, name }) => [id, name])),
  },
  members: { label: 'Members', options: { '': 'As they were', joined: 'Someone joined' } },
  host: {
    label: 'Host',
    options: {
      '': 'Messages',
      refuse: 'Refuses cards',
      silent: 'Never answers',
      unidentified: 'No recipient yet',
      android: 'Android',
      missing: 'Missing',
      container: 'Container app',
    },
  },
  contacts: { label: 'Contacts', options: PERMISSION },
  photos: { label: 'Photos', options: PERMISSION },
  storage: {
    label: 'Storage',
    options: { '': 'Working', 'fail-read': 'Reads fail', 'fail-write': 'Writes fail' },
  },
  keyboard: {
    label: 'Keyboard',
    options: { '': 'None', '160': '160 pt', '260': '260 pt', '336': '336 pt' },
  },
  textScale: { label: 'Text size', options: { '': '100%', '1.35': '135%', '2': '200%' } },
} satisfies Record<string, { label: string; options: Record<string, string> }>;

export type SwitchName = keyof typeof SWITCHES;

const readAddress = (): Partial<Record<SwitchName, string>> =>
  Object.fromEntries(new URLSearchParams(location.search));

export const switches = liveValue(readAddress());

export function flip(name: SwitchName, value: string): void {
  const address = new URL(location.href);
  if (value) address.searchParams.set(name, value);
  else address.searchParams.delete(name);
  history.replaceState(null, '', address);
  switches.set(readAddress());
}
