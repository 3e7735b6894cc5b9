import { useEffect, useRef, useState, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';

import { TapShieldContext } from '@/contexts/TapShieldContext';

import { useStyles } from './TapShield.styles';

const DOUBLE_TAP_MS = 300;

/** From the bottom, which stays put while the drawer expands. */
interface Spot {
  left: number;
  bottom: number;
}

/** Covers the spot last touched for a moment, so that a double tap cannot press what its first half brought up. */
export function TapShield({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const area = useRef<View>(null);
  const corner = useRef({ x: 0, y: 0 });
  const touched = useRef<Spot>(null);
  const isPressing = useRef(false);
  const [covered, setCovered] = useState<Spot | null>(null);
  const [raise] = useState(() => () => {
    // A press under way did not cause the change, and a browser would end it on the shield.
    if (!isPressing.current) setCovered(touched.current);
  });

  useEffect(() => {
    if (!covered) return;
    const timer = setTimeout(() => setCovered(null), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [covered]);

  function findCorner() {
    area.current?.measure((_x, _y, _width, height, left, top) => {
      corner.current = { x: left, y: top + height };
    });
  }

  function noteTouch({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
    touched.current = { left: pageX - corner.current.x, bottom: corner.current.y - pageY };
    isPressing.current = true;
    return false;
  }

  function noteRelease() {
    isPressing.current = false;
  }

  return (
    <View
      ref={area}
      onLayout={findCorner}
      onStartShouldSetResponderCapture={noteTouch}
      onTouchEnd={noteRelease}
      onPointerUp={noteRelease}
      style={styles.area}
    >
      <TapShieldContext value={raise}>{children}</TapShieldContext>
      {covered && <View collapsable={false} style={[styles.shield, covered]} />}
    </View>
  );
}
