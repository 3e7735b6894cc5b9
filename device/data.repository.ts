import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Repository } from '@/services/data.repository';

export const asyncStorageRepository: Repository = {
  read: (key) => AsyncStorage.getItem(key),
  write: (key, value) => AsyncStorage.setItem(key, value),
  remove: (key) => AsyncStorage.removeItem(key),
  keys: () => AsyncStorage.getAllKeys(),
};
