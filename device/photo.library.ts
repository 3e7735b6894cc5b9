import { requestPermissionsAsync, saveToLibraryAsync } from 'expo-media-library/legacy';

import type { PhotoLibrary } from '@/services/photo.library';

const ADD_ONLY = true;

export const photoLibrary: PhotoLibrary = {
  async save(uri) {
    const { granted } = await requestPermissionsAsync(ADD_ONLY);
    if (!granted) return 'denied';
    await saveToLibraryAsync(uri);
    return 'saved';
  },
};
