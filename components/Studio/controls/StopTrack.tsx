import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { IconButton } from '@/components/ui/IconButton';
import { RANGES } from '@/constants/studio';
import { useDrag } from '@/hooks/studio/useDrag';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { stopsOf, withStop } from '@/rules/studio/colors';
import { clamp } from '@/rules/studio/geometry';
import type { Fill } from '@/types/template';

import { adjustable } from './adjustable';
import { useStyles as useLayout } from './controls.styles';
import type { LiveValue } from './liveValue';
import { Ramp } from './Ramp';
import { THUMB, useStyles } from './Slider.styles';

/** Percent. */
const NUDGE = 5;

interface StopTrackProps extends LiveValue<Fill> {
  chosen: number;
  onChoose(index: number): void;
}

/** A gradient with a thumb for each stop. A touch chooses the nearest, and a drag moves it. */
export function StopTrack({ value: fill, onChange, onSettle, chosen, onChoose }: StopTrackProps) {
  const styles = useStyles();
  const { row, stretch } = useLayout();
  const [size, onLayout] = useMeasuredSize();
  const pointsPerPercent = Math.max((size?.width ?? 0) - THUMB, 1) / 100;
  const percentOf = (index: number) => Math.round((fill.stops[index]?.offset ?? 0) * 100);

  function slide(index: number, percent: number) {
    onChange(withStop(fill, index, { offset: clamp(Math.round(percent), RANGES.percent) / 100 }));
  }

  function place(index: number, percent: number) {
    onChoose(index);
    slide(index, percent);
    onSettle();
  }

  const drag = useDrag(({ x }) => {
    const gaps = fill.stops.map((_, at) =>
      Math.abs(percentOf(at) * pointsPerPercent + THUMB / 2 - x),
    );
    const nearest = gaps[chosen] === Math.min(...gaps) ? chosen : gaps.indexOf(Math.min(...gaps));
    onChoose(nearest);
    return (shift) => slide(nearest, percentOf(nearest) + shift.x / pointsPerPercent);
  }, onSettle);

  return (
    <View style={row}>
      <IconButton
        label="Move stop left"
        icon="chevron-back"
        size="md"
        onPress={() => place(chosen, percentOf(chosen) - NUDGE)}
      />
      <GestureDetector gesture={drag}>
        <View onLayout={onLayout} style={[styles.slider, stretch]}>
          <Ramp stops={stopsOf(fill)} style={styles.ramp} />
          {size &&
            fill.stops.map(({ color }, index) => (
              <View
                key={index}
                {...adjustable(`Stop ${index + 1}`, percentOf(index), RANGES.percent, (percent) =>
                  place(index, percent),
                )}
                style={[
                  styles.stop,
                  index === chosen && styles.inFront,
                  { left: percentOf(index) * pointsPerPercent },
                ]}
              >
                <View
                  style={[
                    styles.thumb,
                    index === chosen && styles.chosen,
                    { backgroundColor: color },
                  ]}
                />
              </View>
            ))}
        </View>
      </GestureDetector>
      <IconButton
        label="Move stop right"
        icon="chevron-forward"
        size="md"
        onPress={() => place(chosen, percentOf(chosen) + NUDGE)}
      />
    </View>
  );
}
