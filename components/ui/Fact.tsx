import { Image, type ImageProps } from 'expo-image';
import { View } from 'react-native';

import { Badge } from './Badge';
import { disc } from './Badge.styles';
import { useStyles } from './Fact.styles';
import type { IconName } from './Icon';
import { Text } from './Text';

export interface FactProps {
  title: string;
  detail: string;
  icon?: IconName;
  /** In place of an icon. */
  image?: ImageProps['source'];
}

/** A row of a `RowGroup` that is only there to be read. */
export function Fact({ title, detail, icon, image }: FactProps) {
  const styles = useStyles();
  return (
    <View accessible style={styles.fact}>
      {icon ? <Badge icon={icon} /> : <Image source={image} accessibilityLabel="" style={disc} />}
      <View style={styles.words}>
        <Text variant="strong">{title}</Text>
        <Text variant="caption" color="secondary">
          {detail}
        </Text>
      </View>
    </View>
  );
}
