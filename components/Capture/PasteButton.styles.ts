import { size, themedStyles } from '@/design';

export const useStyles = themedStyles(() => ({
  // The system's button has no size of its own, and its word is in the phone's language.
  system: { width: 112, height: size.target },
}));
