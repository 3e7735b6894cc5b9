import { useHostState } from '@/contexts/HostContext';

import { useMeasuredSize } from '../useMeasuredSize';

// Points.
const NARROW = 360;
const SHORT = 620;
const CRAMPED = 400;

/** How the Studio fits the room it has, and the `onLayout` that measures that room. */
export function useStudioLayout() {
  const [size, onLayout] = useMeasuredSize();
  const keyboard = useHostState('keyboardOverlap');
  const { width, height } = size ?? { width: NARROW, height: SHORT };
  const layout = {
    isWide: width > height + keyboard && width > 1.5 * NARROW,
    isNarrow: width < NARROW,
    isShort: height < SHORT,
    /** The keyboard leaves room for the card and the field in use, and no more. */
    isCramped: keyboard > 0 && height < CRAMPED,
  };
  return [layout, onLayout] as const;
}

export type StudioLayout = ReturnType<typeof useStudioLayout>[0];
