import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { TIGHT_SCALE } from '@/design';

import { useStyles } from './CalendarCell.styles';

interface CalendarCellProps {
  label: string;
  /** In full, for a screen reader. */
  name: string;
  isChosen: boolean;
  isCurrent: boolean;
  disabled: boolean;
  onPress(): void;
}

export function CalendarCell({
  label,
  name,
  isChosen,
  isCurrent,
  disabled,
  onPress,
}: CalendarCellProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={name}
      isOn={isChosen}
      disabled={disabled}
      onPress={onPress}
      style={styles.target}
    >
      <View
        style={[
          styles.face,
          isCurrent && styles.current,
          isChosen && styles.chosen,
          disabled && styles.disabled,
        ]}
      >
        <Text
          variant={isChosen ? 'strong' : 'body'}
          color={isChosen ? 'onAccent' : 'text'}
          maxScale={TIGHT_SCALE}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}
