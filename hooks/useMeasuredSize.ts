import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** A view's size and the `onLayout` that measures it. Null until measured; kept while the view is hidden. */
export function useMeasuredSize() {
  const [size, setSize] = useState<{ width: number; height: number } | null>(null);

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const { width, height } = layout;
    if (width === 0) return;
    setSize((known) =>
      known?.width === width && known.height === height ? known : { width, height },
    );
  }

  return [size, onLayout] as const;
}
