import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { overlaySlot } from './overlaySlot';

export interface SheetRequest {
  title: string;
  content: ReactNode;
  /** False while it slides away. */
  isOpen: boolean;
  /** Tells a new sheet from one that has not finished sliding away. */
  serial: number;
}

const [SheetProvider, useShownSheet, useSetSheet] = overlaySlot<SheetRequest>('SheetContext');
export { SheetProvider, useShownSheet };

export function useSheet() {
  const setSheet = useSetSheet();
  return {
    open(title: string, content: ReactNode) {
      Keyboard.dismiss();
      setSheet((last) => ({ title, content, isOpen: true, serial: (last?.serial ?? 0) + 1 }));
    },
    close: () => setSheet((sheet) => sheet && { ...sheet, isOpen: false }),
    /** For the sheet's view, once it is out of sight. */
    remove: () => setSheet(null),
  };
}
