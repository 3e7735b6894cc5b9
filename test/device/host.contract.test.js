import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';

import { createMessagesHost } from '@/device/messages.host';
import { createShareHost } from '@/device/share.host';
import { Refusal } from '@/rules/failure';

import { fakeAndroid } from '../doubles/android.system';
import { LocalHost } from '../doubles/local.host';
import { fakeMessages } from '../doubles/messages.module';

jest.mock('expo-sharing');
jest.useFakeTimers();

const CARD = 'file:///cache/cards/card.jpg';
const firstArguments = (mock) => mock.mock.calls.map(([first]) => first);

function messagesWorld() {
  const { messages, drawer } = fakeMessages();
  return {
    host: createMessagesHost(messages),
    received: () => firstArguments(messages.insertAttachment),
    settingsRequest: messages.openContainer,
    refuse: () => messages.insertAttachment.mockRejectedValueOnce(new Error('No')),
    showKeyboard: (keyboardGuideHeight) => drawer.publish({ keyboardGuideHeight }),
    hideKeyboard: () => drawer.publish({ keyboardGuideHeight: drawer.state.bottomInset }),
    scaleText: (scale) => drawer.publish({ bodyFontSize: 17 * scale }),
    switchChat: () => drawer.publish({ remoteIds: ['KIM'] }),
    close: drawer.resign,
  };
}

function androidWorld() {
  const android = fakeAndroid();
  return {
    ...android,
    host: createShareHost(),
    received: () => firstArguments(shareAsync),
    settingsRequest: Linking.openSettings,
    refuse: () => shareAsync.mockRejectedValueOnce(new Error('No')),
    close: () => android.setAppState('background'),
  };
}

function standInWorld(snapshot) {
  const host = Object.assign(new LocalHost(snapshot), {
    onInsert: jest.fn(),
    onOpenSettings: jest.fn(),
  });
  return {
    host,
    received: () => firstArguments(host.onInsert),
    settingsRequest: host.onOpenSettings,
    refuse: () => (host.inserts = 'refused'),
    showKeyboard: (keyboardOverlap) => host.update({ keyboardOverlap }),
    hideKeyboard: () => host.update({ keyboardOverlap: 0 }),
    scaleText: (textScale) => host.update({ textScale }),
    switchChat: () => host.update({ conversationId: 'chat-b', participantIds: ['KIM'] }),
    share: (text) => host.share(text),
    close: () => host.close(),
  };
}

const DRAWERS = [
  ['Messages', messagesWorld],
  ['the stand-in drawer', () => standInWorld()],
];
const SHARE_SHEETS = [
  ['Android', androidWorld],
  [
    'the stand-in share sheet',
    () => standInWorld({ conversationId: null, presentation: 'expanded', canCollapse: false }),
  ],
];

let world;
let host;
const enter = (createWorld) => () => {
  jest.clearAllMocks();
  world = createWorld();
  host = world.host;
};

async function expand() {
  const presentation = host.requestExpand().then(() => host.getSnapshot().presentation);
  await jest.runAllTimersAsync();
  return presentation;
}

describe.each([...DRAWERS, ...SHARE_SHEETS])('any host: %s', (_, createWorld) => {
  beforeEach(enter(createWorld));

  test('names the local participant, and leaves them out of the others', () => {
    expect(host.getLocalParticipantId()).toMatch(/\S/);
    expect(host.getSnapshot().participantIds).not.toContain(host.getLocalParticipantId());
  });

  test('keeps one snapshot until something changes', () => {
    const before = host.getSnapshot();
    expect(host.getSnapshot()).toBe(before);
    world.scaleText(2);
    expect([before.textScale, host.getSnapshot().textScale]).toEqual([1, 2]);
  });

  test('reports the keyboard to a subscriber until it unsubscribes', () => {
    const overlaps = [host.getSnapshot().keyboardOverlap];
    const unsubscribe = host.subscribe(() => overlaps.push(host.getSnapshot().keyboardOverlap));
    world.showKeyboard(336);
    world.hideKeyboard();
    unsubscribe();
    world.showKeyboard(300);
    expect(overlaps).toEqual([0, 336, 0]);
  });

  test('is expanded when requestExpand resolves, and then answers at once', async () => {
    expect(await expand()).toBe('expanded');
    await expect(host.requestExpand()).resolves.toBeUndefined();
  });

  test('receives a card once', async () => {
    await host.insertImage(CARD, host.getConversationId());
    expect(world.received()).toEqual([CARD]);
  });

  test('rejects a card that it will not take', async () => {
    world.refuse();
    await expect(host.insertImage(CARD, host.getConversationId())).rejects.toThrow();
  });

  test('warns before closing, until unsubscribed', () => {
    const listener = jest.fn();
    const unsubscribe = host.onWillClose(listener);
    world.close();
    unsubscribe();
    world.close();
    expect(listener.mock.calls).toEqual([[]]);
  });

  test('delivers no text when none was shared', () => {
    const listener = jest.fn();
    host.onSharedText(listener)();
    expect(listener).not.toHaveBeenCalled();
  });

  test('asks for Settings', async () => {
    await host.openSettings();
    expect(world.settingsRequest).toHaveBeenCalledTimes(1);
  });
});

describe.each(DRAWERS)('a drawer: %s', (_, createWorld) => {
  beforeEach(enter(createWorld));

  test('stages a card', async () => {
    expect(await host.insertImage(CARD, host.getConversationId())).toBe('staged');
  });

  test('collapses', async () => {
    await expand();
    host.collapse();
    await jest.runAllTimersAsync();
    expect(host.getSnapshot()).toMatchObject({ presentation: 'compact', canCollapse: true });
  });

  test('follows the user into another chat', () => {
    const first = host.getConversationId();
    world.switchChat();
    expect(host.getConversationId()).not.toBe(first);
    expect(host.getSnapshot()).toMatchObject({
      conversationId: host.getConversationId(),
      participantIds: ['KIM'],
    });
  });

  test('refuses a card begun in another chat', async () => {
    const begunIn = host.getConversationId();
    world.switchChat();
    await expect(host.insertImage(CARD, begunIn)).rejects.toThrow(Refusal);
    expect(world.received()).toEqual([]);
  });
});

describe.each(SHARE_SHEETS)('a share sheet: %s', (_, createWorld) => {
  beforeEach(enter(createWorld));

  test('names no conversation and never collapses', () => {
    host.collapse();
    expect(host.getConversationId()).toBeNull();
    expect(host.getSnapshot()).toMatchObject({ presentation: 'expanded', canCollapse: false });
  });

  test('claims only that a card was handed over', async () => {
    expect(await host.insertImage(CARD, null)).toBe('shared');
  });

  test('delivers each share, and keeps one that nobody heard for the next listener alone', () => {
    const [first, second, third] = [jest.fn(), jest.fn(), jest.fn()];
    const unsubscribe = host.onSharedText(first);
    world.share('We ride at dawn');
    world.share('We ride at dawn');
    unsubscribe();
    world.share('Soup is a drink');
    host.onSharedText(second)();
    host.onSharedText(third);
    expect([first, second, third].map(firstArguments)).toEqual([
      ['We ride at dawn', 'We ride at dawn'],
      ['Soup is a drink'],
      [],
    ]);
  });
});
