import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

// Points.
const TALL = 400;
const WIDE = 520;

/** `wide` is a phone on its side, and `tight` a small one with its keyboard up. */
export type Room = 'tall' | 'wide' | 'tight';

/** The kind of room a screen has, and the `onLayout` that measures it. */
export function useRoom() {
  const [room, setRoom] = useState<Room>('tall');

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.width === 0) return;
    if (layout.height >= TALL) setRoom('tall');
    else setRoom(layout.width >= WIDE ? 'wide' : 'tight');
  }

  return [room, onLayout] as const;
}
