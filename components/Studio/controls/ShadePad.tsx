import type { HsvaColor } from 'colord';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { RANGES } from '@/constants/studio';
import { useDrag } from '@/hooks/studio/useDrag';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { hexOf, rampOf } from '@/rules/studio/colors';
import { clamp, plus } from '@/rules/studio/geometry';
import type { Point } from '@/types/studio';

import { adjustable } from './adjustable';
import { settling, type LiveValue } from './liveValue';
import { Ramp } from './Ramp';
import { useStyles } from './ShadePad.styles';
import { THUMB, useStyles as useSliderStyles } from './Slider.styles';

/** Saturation across and brightness up, for one hue. */
export function ShadePad(live: LiveValue<HsvaColor>) {
  const styles = useStyles();
  const { thumb } = useSliderStyles();
  const [size, onLayout] = useMeasuredSize();
  const { h, s, v, a } = live.value;
  const across = ((size?.width ?? 0) - THUMB) / 100;
  const down = ((size?.height ?? 0) - THUMB) / 100;

  function choose({ x, y }: Point) {
    const percent = (at: number, unit: number) =>
      clamp(Math.round((at - THUMB / 2) / unit), RANGES.percent);
    live.onChange({ h, s: percent(x, across), v: 100 - percent(y, down), a });
  }

  const drag = useDrag((start) => {
    choose(start);
    return (shift) => choose(plus(start, shift));
  }, live.onSettle);

  const axis = (label: string, channel: 's' | 'v') =>
    adjustable(label, live.value[channel], RANGES.percent, (percent) =>
      settling(live)({ ...live.value, [channel]: percent }),
    );

  return (
    <GestureDetector gesture={drag}>
      <View onLayout={onLayout} style={styles.pad}>
        <View {...axis('Saturation', 's')} style={styles.layer}>
          <Ramp stops={rampOf({ h, s: 0, v: 100 }, { h, s: 100, v: 100 })} style={styles.layer} />
        </View>
        <View {...axis('Brightness', 'v')} style={styles.layer}>
          <Ramp
            stops={rampOf({ h, s, v: 0, a: 0 }, { h, s, v: 0 })}
            isDownward
            style={styles.layer}
          />
        </View>
        {size && (
          <View
            style={[
              thumb,
              { left: s * across, top: (100 - v) * down, backgroundColor: hexOf({ h, s, v }) },
            ]}
          />
        )}
      </View>
    </GestureDetector>
  );
}
