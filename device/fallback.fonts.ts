import { Platform } from 'react-native';

import type { FallbackFonts } from '@/services/fallback.fonts';

/**
 * Skia finds the rest of the system's fonts by itself. Given no family at all, on iOS it would
 * start from whichever card font was loaded first, and mix that font's few Greek letters into a word.
 */
export const systemFallbacks: FallbackFonts = () => [
  { family: Platform.OS === 'ios' ? 'Helvetica Neue' : 'sans-serif' },
];
