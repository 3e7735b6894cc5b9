import { Directory, File, Paths } from 'expo-file-system';
import { randomUUID } from 'node:crypto';

import { createFileStore } from '@/device/file.store';

const BYTES = Uint8Array.of(1, 2, 3, 4);

// These run on the in-memory file system that expo-file-system publishes for Jest.
let prepareFolder;
let files;
beforeEach(() => {
  prepareFolder = jest.fn();
  files = createFileStore(new Directory(Paths.document, randomUUID()), prepareFolder);
});
afterEach(() => jest.restoreAllMocks());

test('what is missing reads as null, lists as nothing and can be removed', async () => {
  await files.remove('photos/a.jpg');
  expect(await files.read('photos/a.jpg')).toBeNull();
  expect(await files.list('photos')).toEqual([]);
});

test('writes, replaces, addresses and removes a file', async () => {
  await files.write('photos/a.jpg', Uint8Array.of(9));
  await files.write('photos/a.jpg', BYTES);
  expect(await files.read('photos/a.jpg')).toEqual(BYTES);
  expect(await new File(await files.uri('photos/a.jpg')).bytes()).toEqual(BYTES);
  await files.remove('photos/a.jpg');
  expect(await files.list('photos')).toEqual([]);
});

test('lists the files directly in a folder, by relative path', async () => {
  for (const path of ['photos/a.jpg', 'photos/old/b.jpg', 'masks/c.json']) {
    await files.write(path, BYTES);
  }
  expect(await files.list('photos')).toEqual(['photos/a.jpg']);
});

test('a write cut short leaves the earlier file whole and no litter', async () => {
  await files.write('photos/a.jpg', BYTES);
  const { write } = File.prototype;
  jest.spyOn(File.prototype, 'write').mockImplementation(function (bytes) {
    write.call(this, bytes.slice(0, 1));
    throw new Error('No space');
  });
  await expect(files.write('photos/a.jpg', Uint8Array.of(7, 8))).rejects.toThrow('No space');
  expect(await files.read('photos/a.jpg')).toEqual(BYTES);
  expect(await files.list('photos')).toEqual(['photos/a.jpg']);
});

test('nothing is written into a folder that could not be prepared', async () => {
  prepareFolder.mockImplementation(() => {
    throw new Error('Still backed up');
  });
  await expect(files.write('photos/a.jpg', BYTES)).rejects.toThrow('Still backed up');
  expect(await files.list('photos')).toEqual([]);
});
