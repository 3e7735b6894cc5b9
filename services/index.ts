import type { BackupFiles } from './backup.files';
import type { ContactsSource } from './contacts.source';
import type { Repository } from './data.repository';
import type { FallbackFonts } from './fallback.fonts';
import type { FileStore } from './file.store';
import type { HostBridge } from './host.bridge';
import type { PhotoLibrary } from './photo.library';
import type { PhotoPicker } from './photo.picker';

/** Everything an entry point hands to `<App>`. */
export interface Services {
  host: HostBridge;
  repository: Repository;
  /** Photos and erase masks. */
  documents: FileStore;
  /** Exported cards and anything else the system may clear. */
  cache: FileStore;
  contacts: ContactsSource;
  photoLibrary: PhotoLibrary;
  photoPicker: PhotoPicker;
  fallbackFonts: FallbackFonts;
  backupFiles: BackupFiles;
}
