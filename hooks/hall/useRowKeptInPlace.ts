import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type RefObject } from 'react';

/**
 * For `onCommitLayoutEffect`: follows the row a list started at, until the user scrolls. The row
 * shifts as those above it are measured, and FlashList itself follows it for only 100 ms.
 */
export function useRowKeptInPlace<Item>(
  list: RefObject<FlashListRef<Item> | null>,
  index: number | undefined,
) {
  // More than one, because the scroll offset that the list knows lags behind.
  const followed = useRef({ index, tops: new Array<number>() });

  return () => {
    const top = index === undefined ? undefined : list.current?.getLayout(index)?.y;
    if (top === undefined || !list.current) return;
    const tops = followed.current.index === index ? followed.current.tops : [];
    if (top === tops.at(-1)) return;

    const offset = list.current.getAbsoluteLastScrollOffset();
    if (tops.some((earlier) => Math.abs(earlier - offset) <= 1)) {
      list.current.scrollToOffset({ offset: top, animated: false });
    }
    followed.current = { index, tops: [...tops, top] };
  };
}
