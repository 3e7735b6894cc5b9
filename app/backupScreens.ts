// The navigator loads this file, and fflate with it, when one of these is first shown.
export { BackupScreen } from './BackupScreen';
export { RestoreScreen } from './RestoreScreen';
