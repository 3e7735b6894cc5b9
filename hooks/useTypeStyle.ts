import type { TextStyle } from 'react-native';

import { useTextScale } from '@/contexts/HostContext';
import { typeScale, type TypeVariant } from '@/design';

/** React Native's own font scaling multiplies by 0 in an extension, so we scale by the host's figure. */
export function useTypeStyle(variant: TypeVariant, maxScale?: number): TextStyle {
  const { fontSize, lineHeight, fontWeight, maxScale: usualMax } = typeScale[variant];
  const scale = Math.min(useTextScale(), maxScale ?? usualMax);
  return { fontSize: fontSize * scale, lineHeight: lineHeight * scale, fontWeight };
}
