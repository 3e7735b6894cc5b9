import { ActivityIndicator, View, type StyleProp, type ViewStyle } from 'react-native';

import { TIGHT_SCALE, useTheme, type ColorRole } from '@/design';

import { useStyles } from './Button.styles';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const INK = {
  filled: 'onAccent',
  outlined: 'text',
  inviting: 'accentText',
  danger: 'onDanger',
} as const satisfies Record<string, ColorRole>;

interface ButtonProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  tone?: keyof typeof INK;
  /** `pill` fits a top bar; `floating` lies over a list. */
  shape?: 'block' | 'pill' | 'floating';
  disabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  icon,
  tone = 'filled',
  shape = 'block',
  disabled,
  isBusy,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const ink = disabled ? 'secondary' : INK[tone];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.target, style]}
    >
      <View style={[styles.face, styles[shape], styles[tone], disabled && styles.disabled]}>
        {isBusy ? (
          <ActivityIndicator aria-hidden color={colors[ink]} />
        ) : (
          icon && <Icon name={icon} color={ink} />
        )}
        <Text
          variant="strong"
          color={ink}
          maxScale={shape === 'block' ? undefined : TIGHT_SCALE}
          centered
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}
