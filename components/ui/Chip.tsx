import type { ReactNode, Ref } from 'react';
import { ScrollView, View } from 'react-native';

import { TIGHT_SCALE } from '@/design';

import { useStyles } from './Chip.styles';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  count?: number;
  isOn?: boolean;
  /** The accessible name, where the label alone says too little. */
  name?: string;
  leading?: ReactNode;
  fontFamily?: string;
}

export function Chip({
  label,
  onPress,
  count,
  isOn,
  name = label,
  leading,
  fontFamily,
}: ChipProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={count === undefined ? name : `${name} · ${count}`}
      isOn={isOn}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.face, isOn && styles.on]}>
        {leading}
        <Text
          fontFamily={fontFamily}
          variant="label"
          color={isOn ? 'accentText' : 'text'}
          maxScale={TIGHT_SCALE}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
        {count !== undefined && (
          <Text
            variant="caption"
            color={isOn ? 'accentText' : 'secondary'}
            maxScale={TIGHT_SCALE}
            style={styles.count}
          >
            · {count.toLocaleString('en-US')}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

/** One line of chips that scrolls sideways, from screen margin to screen margin. */
export function ChipRow({ ref, children }: { ref?: Ref<ScrollView>; children: ReactNode }) {
  const styles = useStyles();
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {children}
    </ScrollView>
  );
}
