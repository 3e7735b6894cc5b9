import type { ViewProps } from 'react-native';

import { clamp } from '@/rules/studio/geometry';
import type { Range } from '@/types/studio';

/** Swipes of a screen reader from one end of a range to the other. */
const SWIPES = 20;

/** The props that make a view a slider to a screen reader. */
export function adjustable(
  label: string,
  value: number,
  range: Range,
  onAdjust: (value: number) => void,
): ViewProps {
  const step = Math.ceil((range.max - range.min) / SWIPES);
  return {
    accessible: true,
    // iOS gives `role="slider"` no trait.
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuemin': range.min,
    'aria-valuemax': range.max,
    'aria-valuenow': value,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent: { actionName } }) =>
      onAdjust(clamp(value + (actionName === 'increment' ? step : -step), range)),
  };
}
