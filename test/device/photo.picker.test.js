import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { createPhotoPicker } from '@/device/photo.picker';

jest.mock('expo-image', () => ({ Image: { loadAsync: jest.fn(), clearDiskCache: jest.fn() } }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

/** A phone that tracks which native images and temporary files are still about. */
function phone({ fileSize = 3_000_000, canSave = true } = {}) {
  jest.clearAllMocks();
  const leftovers = new Set(['original']);
  const held = (fields) => {
    const reference = { ...fields, release: () => leftovers.delete(reference) };
    leftovers.add(reference);
    return reference;
  };
  const save = async ({ width, height }, { format }) => {
    if (!canSave) throw new Error('The disk is full');
    const uri = `${width}x${height}.${format}`;
    leftovers.add(uri);
    return { uri };
  };

  launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: 'original', mimeType: 'image/heic', fileSize }],
  });
  Image.loadAsync.mockImplementation(async (_, { maxWidth }) =>
    held({ width: maxWidth, height: maxWidth * 0.75 }),
  );
  ImageManipulator.manipulate.mockImplementation(() =>
    held({
      resize: (size) => ({
        renderAsync: async () => held({ saveAsync: (how) => save(size, how) }),
      }),
    }),
  );
  const picker = createPhotoPicker({
    read: async (uri) => uri,
    remove: (uri) => leftovers.delete(uri),
  });
  return { picker, leftovers };
}

test('a HEIC photo becomes two JPEGs, and nothing of it is left behind', async () => {
  const { picker, leftovers } = phone();
  expect(await picker.pick()).toEqual({
    extension: 'jpg',
    full: '2048x1536.jpeg',
    preview: '1024x768.jpeg',
  });
  expect([...leftovers]).toEqual([]);
  expect(Image.clearDiskCache).toHaveBeenCalled();
});

test('a failure part of the way leaves nothing behind either', async () => {
  const { picker, leftovers } = phone({ canSave: false });
  await expect(picker.pick()).rejects.toThrow('full');
  expect([...leftovers]).toEqual([]);
});

test('a file over 40 MB is refused before it is decoded', async () => {
  const { picker, leftovers } = phone({ fileSize: 40_000_001 });
  await expect(picker.pick()).rejects.toThrow('40 MB');
  expect(Image.loadAsync).not.toHaveBeenCalled();
  expect([...leftovers]).toEqual([]);
});
