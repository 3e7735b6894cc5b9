import type { ReactNode } from 'react';

import type { FontId } from '@/types/template';

/** A chip under the canvas, which opens a panel or else does something at once. */
export interface Property {
  name: string;
  /** Shown in place of the name. */
  value?: string;
  leading?: ReactNode;
  fontId?: FontId;
  panel?: ReactNode;
  onPress?(): void;
}
