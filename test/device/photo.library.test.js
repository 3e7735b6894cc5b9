import { requestPermissionsAsync, saveToLibraryAsync } from 'expo-media-library/legacy';

import { photoLibrary } from '@/device/photo.library';

jest.mock('expo-media-library/legacy');

const CARD = 'file:///cache/cards/card.jpg';

beforeEach(() => {
  jest.clearAllMocks();
  requestPermissionsAsync.mockResolvedValue({ granted: true });
});

test('asks only to add, then saves', async () => {
  expect(await photoLibrary.save(CARD)).toBe('saved');
  expect(requestPermissionsAsync.mock.calls).toEqual([[true]]);
  expect(saveToLibraryAsync.mock.calls).toEqual([[CARD]]);
});

test('saves nothing when denied', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await photoLibrary.save(CARD)).toBe('denied');
  expect(saveToLibraryAsync).not.toHaveBeenCalled();
});

test('a failed save is neither saved nor denied', async () => {
  saveToLibraryAsync.mockRejectedValueOnce(new Error('No space'));
  await expect(photoLibrary.save(CARD)).rejects.toThrow('No space');
});
