import { Image } from 'expo-image';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { useIsInSight } from '@/hooks/useIsInSight';

import { useStyles } from './CardFace.styles';

interface CardFaceProps {
  /** Undefined until the card is drawn. */
  uri: string | undefined;
  width: number;
  /** Empty where a name stands beside the card. */
  description: string;
  hasFailed: boolean;
}

export function CardFace({ uri, width, description, hasFailed }: CardFaceProps) {
  const styles = useStyles();
  const isInSight = useIsInSight();
  return (
    <View aria-busy={isInSight && !uri && !hasFailed} style={[styles.face, { width }]}>
      {uri && isInSight ? (
        // A cache would keep decoded cards in memory, and quotes on disk.
        <Image
          source={{ uri }}
          cachePolicy="none"
          accessible={description !== ''}
          accessibilityLabel={description}
          style={styles.image}
        />
      ) : (
        hasFailed && <Icon name="alert-circle-outline" size="lg" color="secondary" />
      )}
    </View>
  );
}
