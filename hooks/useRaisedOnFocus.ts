import { useRef } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

import { space } from '@/design';

/** Scrolls a field to the top while it has the focus, so that what opens under it clears the keyboard. */
export function useRaisedOnFocus() {
  const scroller = useRef<ScrollView>(null);
  const fieldTop = useRef(0);
  const isFocused = useRef(false);

  function raise() {
    if (isFocused.current) scroller.current?.scrollTo({ y: fieldTop.current, animated: false });
  }

  function setFocused(value: boolean) {
    isFocused.current = value;
    raise();
  }

  return {
    scrollerProps: { ref: scroller, onLayout: raise, onContentSizeChange: raise },
    fieldProps: { onFocus: () => setFocused(true), onBlur: () => setFocused(false) },
    onFieldLayout: ({ nativeEvent }: LayoutChangeEvent) => {
      fieldTop.current = nativeEvent.layout.y - space.sm;
    },
  };
}
