import { CardFiles } from '@/storage/card.files';

import { MemoryFiles } from '../doubles/memory.files';

const HOUR = 60 * 60 * 1000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a later launch clears the cards that are over a day old, and nothing else', async () => {
  const cache = new MemoryFiles();
  await cache.write('backups/a.zip', Uint8Array.of(0));
  await new CardFiles(cache).write(Uint8Array.of(1));
  jest.advanceTimersByTime(23 * HOUR);
  await new CardFiles(cache).write(Uint8Array.of(2));
  jest.advanceTimersByTime(2 * HOUR);

  await new CardFiles(cache).clearOld();
  expect([...cache.files.values()].map(([byte]) => byte)).toEqual([0, 2]);
});

test('two cards made at once get a file each', async () => {
  const files = new CardFiles(new MemoryFiles());
  expect(await files.write(Uint8Array.of(1))).not.toBe(await files.write(Uint8Array.of(2)));
});

test('a cache that cannot be listed does not fail the launch', async () => {
  const cache = new MemoryFiles();
  cache.failsWhen = () => true;
  await expect(new CardFiles(cache).clearOld()).resolves.toBeUndefined();
});
