import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';

import { size as sizes, useTheme, type ColorRole } from '@/design';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: keyof typeof sizes.icon;
  color?: ColorRole;
}

export function Icon({ name, size = 'md', color = 'text' }: IconProps) {
  const { colors } = useTheme();
  const edge = sizes.icon[size];
  // The box holds the icon's place while its font loads.
  return (
    <View aria-hidden style={{ width: edge, height: edge, justifyContent: 'center' }}>
      <Ionicons name={name} size={edge} color={colors[color]} allowFontScaling={false} />
    </View>
  );
}
