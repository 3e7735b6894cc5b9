import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { usePlace } from '@/contexts/PlaceContext';
import { useHallTitle } from '@/hooks/hall/useHallTitle';

import { useStyles } from './HallTitle.styles';

interface HallTitleProps {
  onShuffle?(): void;
  onMenu(): void;
}

export function HallTitle({ onShuffle, onMenu }: HallTitleProps) {
  const styles = useStyles();
  const { hallId, conversationId, switchHall } = usePlace();
  const title = useHallTitle();
  const isVisiting = conversationId !== null && hallId !== conversationId;

  return (
    <View style={[styles.heading, isVisiting && styles.withBack]}>
      {isVisiting && (
        <IconButton
          label="Back to this chat's hall"
          icon="chevron-back"
          onPress={() => switchHall(conversationId)}
        />
      )}
      <Text role="heading" variant="display" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      {onShuffle && <IconButton label="Shuffle" icon="shuffle" onPress={onShuffle} />}
      <IconButton label="Menu" icon="ellipsis-vertical" size="md" onPress={onMenu} />
    </View>
  );
}
