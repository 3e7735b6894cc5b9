import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useTheme, type ColorRole, type TypeVariant } from '@/design';
import { useTypeStyle } from '@/hooks/useTypeStyle';

export interface TextProps extends NativeTextProps {
  variant?: TypeVariant;
  color?: ColorRole;
  /** Caps the reader's text size lower than the variant does. */
  maxScale?: number;
  centered?: boolean;
  /** From `useDisplayFont`. */
  fontFamily?: string;
}

export function Text({
  variant = 'body',
  color = 'text',
  maxScale,
  centered,
  fontFamily,
  style,
  ...rest
}: TextProps) {
  const { colors } = useTheme();
  const type = useTypeStyle(variant, maxScale);
  return (
    <NativeText
      {...rest}
      allowFontScaling={false}
      style={[
        type,
        { color: colors[color] },
        centered && { textAlign: 'center' },
        // Each display font comes in one weight, and asking for another makes Android drop the font.
        fontFamily !== undefined && { fontFamily, fontWeight: 'normal' },
        style,
      ]}
    />
  );
}

/** A run inside a `Text`, which takes its size and color from it. */
export function Span(props: Pick<NativeTextProps, 'style' | 'children'>) {
  return <NativeText {...props} allowFontScaling={false} />;
}
