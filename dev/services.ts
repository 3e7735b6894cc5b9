import { absentHost } from '@/device/absent.host';
import { asyncStorageRepository } from '@/device/data.repository';
import { createPhotoPicker } from '@/device/photo.picker';
import type { Services } from '@/services';
import type { Repository } from '@/services/data.repository';

import { browserBackups } from './browser.backups';
import { createBrowserFiles, download } from './browser.files';
import { chatHost } from './chat.host';
import { notoFallbacks } from './fallback.fonts';
import { SAMPLE_CONTACTS } from './sample.contacts';
import { switches } from './switches';
import { hasPermission } from './system.alert';

const unless =
  <Args extends unknown[], Result>(failure: string, call: (...args: Args) => Promise<Result>) =>
  (...args: Args) =>
    switches.get().storage === failure
      ? Promise.reject(new Error(`storage=${failure}`))
      : call(...args);

const repository: Repository = {
  read: unless('fail-read', asyncStorageRepository.read),
  keys: unless('fail-read', asyncStorageRepository.keys),
  write: unless('fail-write', asyncStorageRepository.write),
  remove: unless('fail-write', asyncStorageRepository.remove),
};

export const browserServices: Services = {
  host: chatHost,
  repository,
  documents: createBrowserFiles('documents'),
  cache: createBrowserFiles('cache'),
  contacts: {
    requestAccess: () =>
      hasPermission(
        'contacts',
        '“Quipsake” Would Like to Access Your Contacts',
        'To suggest names as you type. They never leave this phone.',
      ),
    search: async () => SAMPLE_CONTACTS,
  },
  photoLibrary: {
    async save(uri) {
      if (
        !(await hasPermission(
          'photos',
          '“Quipsake” Would Like to Add to Your Photos',
          'To save the cards you make.',
        ))
      )
        return 'denied';
      download(uri, 'Quipsake card');
      return 'saved';
    },
  },
  photoPicker: createPhotoPicker({
    read: async (uri) => (await fetch(uri)).bytes(),
    remove: (uri) => URL.revokeObjectURL(uri),
  }),
  fallbackFonts: notoFallbacks,
  backupFiles: browserBackups,
};

export const hostlessServices: Services = { ...browserServices, host: absentHost };
