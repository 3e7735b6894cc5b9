import { View } from 'react-native';

import { TIGHT_SCALE } from '@/design';

import { useStyles } from './Segmented.styles';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
  /** Only as wide as its labels, for a line that it shares. */
  isInline?: boolean;
}

export function Segmented<Value>({
  label,
  options,
  value,
  onChange,
  isInline,
}: SegmentedProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <View style={styles.track} />
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={[styles.target, !isInline && styles.spread]}
          >
            <View
              style={[styles.face, options.length > 3 && styles.snug, isChosen && styles.chosen]}
            >
              <Text
                variant="label"
                color={isChosen ? 'onAccent' : 'secondary'}
                maxScale={TIGHT_SCALE}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
