import { colord, type HsvaColor } from 'colord';
import { useState } from 'react';
import { View } from 'react-native';

import { RANGES } from '@/constants/studio';
import { hexOf, rampOf } from '@/rules/studio/colors';

import { useStyles } from './controls.styles';
import type { LiveValue } from './liveValue';
import { ShadePad } from './ShadePad';
import { Slider } from './Slider';

const pureHue = (h: number) => ({ h, s: 100, v: 100 });
const SPECTRUM = rampOf(...[0, 60, 120, 180, 240, 300, 360].map(pureHue));

export function ColorMixer({ value, onChange, onSettle }: LiveValue<string>) {
  const styles = useStyles();
  // A hex code forgets the hue of a gray, so the mix is kept for as long as it gives that code.
  const [lastMix, setLastMix] = useState<HsvaColor>();
  const mix = lastMix && hexOf(lastMix) === value ? lastMix : colord(value).toHsv();

  function remix(next: HsvaColor) {
    setLastMix(next);
    onChange(hexOf(next));
  }

  return (
    <View style={styles.row}>
      <ShadePad value={mix} onChange={remix} onSettle={onSettle} />
      <View style={styles.fill}>
        <Slider
          label="Hue"
          range={RANGES.degrees}
          value={mix.h}
          paint={{ stops: SPECTRUM, color: hexOf(pureHue(mix.h)) }}
          onChange={(h) => remix({ ...mix, h })}
          onSettle={onSettle}
        />
        <Slider
          label="Color opacity"
          range={RANGES.percent}
          value={Math.round(mix.a * 100)}
          paint={{ stops: rampOf({ ...mix, a: 0 }, { ...mix, a: 1 }), color: value }}
          onChange={(percent) => remix({ ...mix, a: percent / 100 })}
          onSettle={onSettle}
        />
      </View>
    </View>
  );
}
