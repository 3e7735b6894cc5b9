import { getResolvedSharedPayloadsAsync, shareAsync } from 'expo-sharing';

import { createShareHost } from '@/device/share.host';
import { Refusal } from '@/rules/failure';

import { fakeAndroid } from '../doubles/android.system';

jest.mock('expo-sharing');

let android;
let host;
beforeEach(() => {
  android = fakeAndroid();
  host = createShareHost();
});

test('a shared link arrives as text and is never resolved, and a file is ignored', () => {
  const listener = jest.fn();
  host.onSharedText(listener);
  android.share('https://example.com/soup', 'url');
  android.share('content://media/1', 'image', 'image/png');
  expect(listener.mock.calls).toEqual([['https://example.com/soup']]);
  expect(getResolvedSharedPayloadsAsync).not.toHaveBeenCalled();
});

test('coming back to the screen is not closing', () => {
  const listener = jest.fn();
  host.onWillClose(listener);
  android.setAppState('active');
  expect(listener).not.toHaveBeenCalled();
});

test('a sheet that closes without pausing the app still counts as opened', async () => {
  shareAsync.mockResolvedValueOnce(null);
  expect(await host.insertImage('file:///card.jpg', null)).toBe('shared');
});

test('a sheet that fails to open is explained', async () => {
  shareAsync.mockRejectedValueOnce(new Error('Another share request is being processed now.'));
  await expect(host.insertImage('file:///card.jpg', null)).rejects.toThrow(Refusal);
});

test('the keyboard is reported in the lower half of a split screen', () => {
  android.showKeyboard(348, 450);
  expect(host.getSnapshot().keyboardOverlap).toBe(300);
});
