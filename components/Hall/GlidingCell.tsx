import { useLayoutEffect, useRef, type Ref, type RefObject } from 'react';
import { View, type ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { requiredContext } from '@/contexts/requiredContext';
import { motion } from '@/design';

/** When the list last changed rank. Cells move at other times too, as they are reused, and must not glide. */
const [RerankedAtContext, useRerankedAt] = requiredContext<RefObject<number>>('RerankedAtContext');
export { RerankedAtContext };

interface GlidingCellProps extends Pick<ViewProps, 'children' | 'onLayout'> {
  style: { top: number };
  ref: Ref<View>;
}

/** A list cell that slides from its old place to its new one. */
export function GlidingCell({ children, onLayout, style, ref }: GlidingCellProps) {
  const rerankedAt = useRerankedAt();
  const lastTop = useRef(style.top);
  const lag = useSharedValue(0);
  const glide = useAnimatedStyle(() => ({ transform: [{ translateY: lag.get() }] }));

  useLayoutEffect(() => {
    const distance = lastTop.current - style.top;
    lastTop.current = style.top;
    if (distance === 0 || performance.now() - rerankedAt.current > motion.move) return;
    lag.set(
      withSequence(
        withTiming(lag.get() + distance, { duration: 0 }),
        withTiming(0, { duration: motion.move }),
      ),
    );
  }, [lag, rerankedAt, style.top]);

  return (
    <View ref={ref} onLayout={onLayout} style={style}>
      <Animated.View style={glide}>{children}</Animated.View>
    </View>
  );
}
