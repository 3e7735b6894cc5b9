import { Directory, File, Paths } from 'expo-file-system';
import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';

import { LIMITS } from '@/constants/limits';
import { createBackupFiles } from '@/device/backup.files';

const failure = (code) => Object.assign(new Error(code), { code });
const litter = () => (scratch.exists ? scratch.list() : []);

// These run on the in-memory file system that expo-file-system publishes for Jest.
let scratch;
let folder;
let picked;
let backups;
beforeEach(() => {
  scratch = new Directory(Paths.cache, randomUUID());
  folder = new Directory(Paths.document, randomUUID());
  folder.create();
  picked = new File(Paths.document, `${randomUUID()}.zip`);
  picked.write(Uint8Array.of(1, 2, 3, 4));
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(folder);
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue(picked);
  backups = createBackupFiles(scratch);
});
afterEach(() => jest.restoreAllMocks());

test('saves the pieces as one file in the chosen folder, and keeps no copy', async () => {
  const result = await backups.save('a.zip', async (append) => {
    append(Uint8Array.of(1, 2));
    append(Uint8Array.of(3));
    expect(folder.list()).toEqual([]);
    return 'filled';
  });
  expect(result).toBe('filled');
  expect(await new File(folder, 'a.zip').bytes()).toEqual(Uint8Array.of(1, 2, 3));
  expect(litter()).toEqual([]);
});

test('a backup that fails part of the way leaves nothing anywhere', async () => {
  const fill = async (append) => {
    append(Uint8Array.of(1));
    throw new Error('No space');
  };
  await expect(backups.save('a.zip', fill)).rejects.toThrow('No space');
  expect([...folder.list(), ...litter()]).toEqual([]);
});

test('a file of the same name is not replaced', async () => {
  new File(folder, 'a.zip').write('earlier');
  await expect(backups.save('a.zip', async () => {})).rejects.toThrow('exists');
  expect(await new File(folder, 'a.zip').text()).toBe('earlier');
});

test.each([
  ['ios', false],
  ['android', true],
])('on %s a picked file is read in pieces, and only copies are removed', async (os, isKept) => {
  jest.replaceProperty(Platform, 'OS', os);
  const file = await backups.pick();
  expect(file.size).toBe(4);
  expect(await file.read(2, 9)).toEqual(Uint8Array.of(3, 4));
  expect(await file.read(0, 1)).toEqual(Uint8Array.of(1));
  file.close();
  expect(litter()).toEqual([]);
  expect(picked.exists).toBe(isKept);
});

test('a file over the limit is refused before it is copied', async () => {
  jest.replaceProperty(LIMITS, 'backupBytes', 3);
  const copy = jest.spyOn(File.prototype, 'copy');
  await expect(backups.pick()).rejects.toThrow('A backup holds up to');
  expect(copy).not.toHaveBeenCalled();
});

test('what an ended process left behind is cleared at the next launch', async () => {
  await backups.pick();
  expect(litter()).toHaveLength(1);
  createBackupFiles(scratch);
  expect(litter()).toEqual([]);
});

describe('when a picker rejects', () => {
  function rejectWith(code) {
    Directory.pickDirectoryAsync.mockRejectedValue(failure(code));
    File.pickFileAsync.mockRejectedValue(failure(code));
  }

  test.each(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'])(
    '%s is a cancel',
    async (code) => {
      rejectWith(code);
      expect(await backups.pick()).toBeNull();
      expect(await backups.save('a.zip', async () => 'filled')).toBeNull();
    },
  );

  test('any other error is a failure', async () => {
    rejectWith('ERR_MISSING_VIEW_CONTROLLER');
    await expect(backups.pick()).rejects.toThrow('ERR_MISSING_VIEW_CONTROLLER');
    await expect(backups.save('a.zip', jest.fn())).rejects.toThrow('ERR_MISSING_VIEW_CONTROLLER');
    // Given options instead, the library would turn the error into a cancel.
    expect(File.pickFileAsync).toHaveBeenCalledWith(undefined, '*/*');
  });
});
