import { Directory, Paths } from 'expo-file-system';

import { messagesModule } from '@/modules/messages-host';
import type { Services } from '@/services';

import { createBackupFiles } from './backup.files';
import { contactsSource } from './contacts.source';
import { asyncStorageRepository } from './data.repository';
import { createFileStore } from './file.store';
import { photoLibrary } from './photo.library';

export const deviceServices: Omit<Services, 'host'> = {
  repository: asyncStorageRepository,
  // Android needs no such step: its manifest turns backup off for the whole app.
  documents: createFileStore(Paths.document, (folder) => messagesModule?.excludeFromBackup(folder)),
  cache: createFileStore(Paths.cache),
  contacts: contactsSource,
  photoLibrary,
  fallbackFonts: () => [],
  backupFiles: createBackupFiles(new Directory(Paths.cache, 'backup')),
};
