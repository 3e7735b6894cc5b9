import { useEffect, type ReactNode } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { motion, space } from '@/design';

/** Jumps once, as it mounts. */
export function Pop({ children }: { children: ReactNode }) {
  const lift = useSharedValue(0);
  const jump = useAnimatedStyle(() => ({
    transform: [
      { translateY: -space.sm * lift.get() },
      { scale: 1 + 0.7 * lift.get() },
      { rotate: `${-12 * lift.get()}deg` },
    ],
  }));

  useEffect(() => {
    lift.set(
      withSequence(
        withTiming(1, { duration: motion.quick, easing: Easing.out(Easing.cubic) }),
        withTiming(0, { duration: motion.move, easing: Easing.out(Easing.back()) }),
      ),
    );
  }, [lift]);

  return <Animated.View style={jump}>{children}</Animated.View>;
}
