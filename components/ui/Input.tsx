import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';

import { useTheme, type TypeVariant } from '@/design';
import { useTypeStyle } from '@/hooks/useTypeStyle';

import { Icon, type IconName } from './Icon';
import { useStyles } from './Input.styles';

export type InputHandle = TextInput;

interface InputProps extends TextInputProps {
  label: string;
  variant?: TypeVariant;
  icon?: IconName;
  trailing?: ReactNode;
  isInvalid?: boolean;
  frameStyle?: StyleProp<ViewStyle>;
  ref?: Ref<InputHandle>;
}

export function Input({
  label,
  variant = 'body',
  icon,
  trailing,
  isInvalid,
  frameStyle,
  style,
  onFocus,
  onBlur,
  ...rest
}: InputProps) {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  // A line height pushes a single line off center on iOS.
  const { lineHeight, ...type } = useTypeStyle(variant);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View
      style={[styles.frame, frameStyle, isFocused && styles.focused, isInvalid && styles.invalid]}
    >
      {icon && <Icon name={icon} color="secondary" />}
      <TextInput
        {...rest}
        aria-label={label}
        aria-invalid={isInvalid}
        allowFontScaling={false}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        placeholderTextColor={colors.secondary}
        selectionColor={colors.accent}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, type, rest.multiline && [styles.multiline, { lineHeight }], style]}
      />
      {trailing}
    </View>
  );
}
