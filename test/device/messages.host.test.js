import { SETTINGS_LINK } from '@/constants/links';
import { createMessagesHost } from '@/device/messages.host';
import { Refusal } from '@/rules/failure';

import { fakeMessages } from '../doubles/messages.module';

jest.useFakeTimers();

let messages;
let drawer;
let host;
beforeEach(() => {
  ({ messages, drawer } = fakeMessages());
  host = createMessagesHost(messages);
});

test('members listed in another order change nothing', () => {
  const onChange = jest.fn();
  host.subscribe(onChange);
  drawer.publish({ remoteIds: ['ANA', 'SAM'] });
  expect(onChange).not.toHaveBeenCalled();
});

test('a draft with no recipient is unidentified', () => {
  drawer.publish({ remoteIds: [] });
  expect(host.getConversationId()).toBeNull();
});

test('refuses a card when the chat has changed but the event has not arrived', async () => {
  const begunIn = host.getConversationId();
  drawer.state = { ...drawer.state, remoteIds: ['KIM'] };
  await expect(host.insertImage('file:///card.jpg', begunIn)).rejects.toThrow('another chat');
  expect(messages.insertAttachment).not.toHaveBeenCalled();
});

test('reveals the app at launch, and in another chat only after the app has heard of it', () => {
  jest.runAllTimers();
  expect(messages.reveal).toHaveBeenCalledTimes(1);
  drawer.publish({ remoteIds: ['KIM'] });
  expect(messages.reveal).toHaveBeenCalledTimes(1);
  jest.runAllTimers();
  expect(messages.reveal).toHaveBeenCalledTimes(2);
});

test('a closed drawer refuses cards in plain words, and nothing else fails or hangs', async () => {
  drawer.resign();
  host.collapse();
  const expanding = host.requestExpand();
  await jest.runAllTimersAsync();
  await expect(expanding).resolves.toBeUndefined();
  const inserting = host.insertImage('file:///card.jpg', host.getConversationId());
  await expect(inserting).rejects.toThrow(Refusal);
});

test('asks the container for Settings, and says what to do when it does not open', async () => {
  messages.openContainer.mockResolvedValueOnce(false);
  await expect(host.openSettings()).rejects.toThrow(Refusal);
  expect(messages.openContainer).toHaveBeenCalledWith(SETTINGS_LINK);
});
