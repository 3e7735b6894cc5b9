import { isLoaded, loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';

import { FONTS } from '@/constants/fonts';
import type { FontId } from '@/types/template';

/** A card font's family name for interface text, or undefined until it has loaded. */
export function useDisplayFont(id: FontId): string | undefined {
  const { family, file } = FONTS[id];
  const [loaded, setLoaded] = useState(() => (isLoaded(family) ? family : undefined));

  useEffect(() => {
    let wanted = true;
    loadAsync(family, file).then(
      () => wanted && setLoaded(family),
      // The text stays readable in the system font.
      () => {},
    );
    return () => {
      wanted = false;
    };
  }, [family, file]);

  return loaded === family ? family : undefined;
}

/** Fetches a font ahead of its screen, whose text would otherwise change shape as it is read. */
export function preloadDisplayFont(id: FontId): void {
  // `useDisplayFont` tries again.
  loadAsync(FONTS[id].family, FONTS[id].file).catch(() => {});
}
