import { LinearGradient } from 'expo-linear-gradient';
import type { StyleProp, ViewStyle } from 'react-native';

import type { GradientStop } from '@/types/template';

interface RampProps {
  /** In order. A single stop is a solid color. */
  stops: readonly GradientStop[];
  isDownward?: boolean;
  style: StyleProp<ViewStyle>;
}

export function Ramp({ stops, isDownward, style }: RampProps) {
  const [first, second = first, ...rest] = stops;
  if (!first || !second) return null;
  return (
    <LinearGradient
      colors={[first.color, second.color, ...rest.map(({ color }) => color)]}
      locations={[first.offset, second.offset, ...rest.map(({ offset }) => offset)]}
      start={[0, 0]}
      end={isDownward ? [0, 1] : [1, 0]}
      style={style}
    />
  );
}
