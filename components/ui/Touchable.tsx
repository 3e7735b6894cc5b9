import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { dimming } from '@/design';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** For a button that stays on or off. */
  isOn?: boolean;
}

/** Anything that can be tapped: a button unless told otherwise, dimmed while pressed. */
export function Touchable({ role = 'button', style, isOn, ...rest }: TouchableProps) {
  return (
    <Pressable
      {...rest}
      role={role}
      aria-pressed={isOn}
      accessibilityState={{ selected: isOn }}
      style={({ pressed }) => [style, pressed && { opacity: dimming.pressed }]}
    />
  );
}
