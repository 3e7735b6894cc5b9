import { Platform, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { space } from '@/design';
import { useTypeStyle } from '@/hooks/useTypeStyle';
import { clamp } from '@/rules/studio/geometry';

import { Field } from './Field';
import { settling } from './liveValue';
import { FIELD_EMS, useStyles } from './NumberRow.styles';
import { Slider, type SliderProps } from './Slider';

// An iPhone's number pads have neither a minus nor a return key.
const KEYPAD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

type NumberRowProps = Omit<SliderProps, 'paint'> & { onFocus?(): void };

/** A number set roughly by a slider, finely by its buttons, or exactly by typing. */
export function NumberRow({ label, range, onFocus, ...given }: NumberRowProps) {
  const styles = useStyles();
  const { fontSize = 0 } = useTypeStyle('label');
  const live = { ...given, value: Math.round(given.value) };

  const stepper = (verb: string, icon: 'add' | 'remove', step: number) => {
    const next = clamp(live.value + step, range);
    return (
      <IconButton
        label={`${verb} ${label.toLowerCase()}`}
        icon={icon}
        size="md"
        disabled={next === live.value}
        onPress={() => settling(live)(next)}
      />
    );
  };

  function read(typed: string) {
    return /^\s*-?\d+(\.\d*)?\s*$/.test(typed) ? clamp(Math.round(Number(typed)), range) : null;
  }

  return (
    <View style={styles.row}>
      {stepper('Decrease', 'remove', -1)}
      <View style={styles.track}>
        <Slider {...live} label={label} range={range} />
        <Text aria-hidden variant="micro" color="secondary" numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </View>
      {stepper('Increase', 'add', 1)}
      <Field
        {...live}
        label={label}
        variant="label"
        keyboardType={KEYPAD}
        read={read}
        onFocus={onFocus}
        frameStyle={{ width: fontSize * FIELD_EMS + space.lg }}
        style={styles.number}
      />
    </View>
  );
}
