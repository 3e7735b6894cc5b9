import { Directory, File, Paths } from 'expo-file-system';

import { messagesModule } from '@/modules/messages-host';
import type { Services } from '@/services';

import { createBackupFiles } from './backup.files';
import { contactsSource } from './contacts.source';
import { asyncStorageRepository } from './data.repository';
import { systemFallbacks } from './fallback.fonts';
import { createFileStore } from './file.store';
import { photoLibrary } from './photo.library';
import { createPhotoPicker } from './photo.picker';

export const deviceServices: Omit<Services, 'host'> = {
  repository: asyncStorageRepository,
  // Android needs no such step: its manifest turns backup off for the whole app.
  documents: createFileStore(Paths.document, (folder) => messagesModule?.excludeFromBackup(folder)),
  cache: createFileStore(Paths.cache),
  contacts: contactsSource,
  photoLibrary,
  photoPicker: createPhotoPicker({
    read: (uri) => new File(uri).bytes(),
    remove: (uri) => new File(uri).delete(),
  }),
  fallbackFonts: systemFallbacks,
  backupFiles: createBackupFiles(new Directory(Paths.cache, 'backup')),
};
