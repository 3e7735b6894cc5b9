import { View } from 'react-native';

import { size as sizes, useTheme } from '@/design';
import { initialsOf, speakerKey } from '@/rules/speakers';

import { useStyles } from './Avatar.styles';
import { Text } from './Text';

const hashOf = (text: string) =>
  [...text].reduce((hash, letter) => (hash * 31 + letter.charCodeAt(0)) >>> 0, 0);

export function Avatar({ name, size = 'md' }: { name: string; size?: keyof typeof sizes.avatar }) {
  const { avatars } = useTheme();
  const styles = useStyles();
  const hue = avatars[hashOf(speakerKey(name)) % avatars.length];
  const edge = sizes.avatar[size];

  return (
    <View
      aria-hidden
      style={[styles.disc, { width: edge, height: edge, backgroundColor: hue?.fill }]}
    >
      <Text variant={size === 'md' ? 'strong' : 'micro'} maxScale={1} style={{ color: hue?.ink }}>
        {initialsOf(name)}
      </Text>
    </View>
  );
}
