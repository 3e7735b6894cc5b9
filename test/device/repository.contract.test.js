import AsyncStorage from '@react-native-async-storage/async-storage';

import { asyncStorageRepository } from '@/device/data.repository';

import { MemoryRepository } from '../doubles/memory.repository';

const NATIVE_CALLS = {
  read: 'getItem',
  write: 'setItem',
  remove: 'removeItem',
  keys: 'getAllKeys',
};

const SUBJECTS = {
  async AsyncStorage() {
    await AsyncStorage.clear();
    const failOnce = (method) =>
      AsyncStorage[NATIVE_CALLS[method]].mockRejectedValueOnce(new Error('disk'));
    return { repository: asyncStorageRepository, failOnce };
  },
  async memory() {
    const repository = new MemoryRepository();
    const failing = new Set();
    repository.failsWhen = (method) => failing.delete(method);
    return { repository, failOnce: (method) => failing.add(method) };
  },
};

describe.each(Object.keys(SUBJECTS))('the %s Repository', (name) => {
  let repository, failOnce;
  beforeEach(async () => {
    ({ repository, failOnce } = await SUBJECTS[name]());
  });

  it('reads null where nothing was written', async () => {
    expect(await repository.read('hall/a/record')).toBeNull();
    expect(await repository.keys()).toEqual([]);
  });

  it('reads back the last value exactly, padding and emoji included', async () => {
    await repository.write('hall/a%2Fb/page/0', 'first');
    await repository.write('hall/a%2Fb/page/0', '👨‍👩‍👧 "مرحبا"\n   ');
    expect(await repository.read('hall/a%2Fb/page/0')).toBe('👨‍👩‍👧 "مرحبا"\n   ');
    expect(await repository.keys()).toEqual(['hall/a%2Fb/page/0']);
  });

  it('removes one key, and does not mind one that is gone', async () => {
    await Promise.all([repository.write('a', '1'), repository.write('b', '2')]);
    await repository.remove('a');
    await repository.remove('a');
    expect(await repository.read('a')).toBeNull();
    expect(await repository.keys()).toEqual(['b']);
  });

  it.each(Object.keys(NATIVE_CALLS))('rejects a failed %s and keeps the value', async (method) => {
    await repository.write('a', 'kept');
    failOnce(method);
    await expect(repository[method]('a', 'changed')).rejects.toThrow();
    expect(await repository.read('a')).toBe('kept');
  });
});
