import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useDrag } from '@/hooks/studio/useDrag';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { clamp } from '@/rules/studio/geometry';
import type { Range } from '@/types/studio';
import type { GradientStop } from '@/types/template';

import { adjustable } from './adjustable';
import { settling, type LiveValue } from './liveValue';
import { Ramp } from './Ramp';
import { THUMB, useStyles } from './Slider.styles';

export interface SliderProps extends LiveValue<number> {
  label: string;
  range: Range;
  /** For a slider of color: the colors along its track, and the one at its thumb. */
  paint?: { stops: GradientStop[]; color: string };
}

/** Sets a whole number. */
export function Slider({ label, range, paint, ...live }: SliderProps) {
  const styles = useStyles();
  const [size, onLayout] = useMeasuredSize();
  const pointsPerUnit = Math.max((size?.width ?? 0) - THUMB, 1) / (range.max - range.min);
  const left = (clamp(live.value, range) - range.min) * pointsPerUnit;

  const drag = useDrag(({ x }) => {
    const slideTo = (at: number) =>
      live.onChange(clamp(Math.round(range.min + at / pointsPerUnit), range));
    const touched = x - THUMB / 2;
    const from = Math.abs(touched - left) < THUMB ? left : touched;
    if (from !== left) slideTo(from);
    return (shift) => slideTo(from + shift.x);
  }, live.onSettle);

  return (
    <GestureDetector gesture={drag}>
      <View
        {...adjustable(label, live.value, range, settling(live))}
        onLayout={onLayout}
        style={styles.slider}
      >
        {paint ? (
          <Ramp stops={paint.stops} style={styles.ramp} />
        ) : (
          <View style={styles.track}>
            <View style={[styles.passed, { width: left }]} />
          </View>
        )}
        {size && (
          <View style={[styles.thumb, { left }, paint && { backgroundColor: paint.color }]} />
        )}
      </View>
    </GestureDetector>
  );
}
