import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { TIGHT_SCALE } from '@/design';
import { hasReacted } from '@/rules/reactions';
import { REACTION_EMOJI, type Quote } from '@/types/quote';

import { useStyles } from './PodiumRow.styles';

interface PodiumRowProps {
  quote: Quote;
  rank: number;
  /** Makes room in the drawer for a line above the three. */
  isTight: boolean;
  onPress(): void;
}

export function PodiumRow({ quote, rank, isTight, onPress }: PodiumRowProps) {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={[styles.row, isTight && styles.tight]}>
      <View style={[styles.medal, rank === 1 && styles.gold]}>
        <Text variant="label" color={rank === 1 ? 'onAccent' : 'accentText'} maxScale={1}>
          {rank}
        </Text>
      </View>
      <View style={styles.words}>
        <Text variant="strong" maxScale={TIGHT_SCALE} numberOfLines={1} style={styles.line}>
          {quote.text.replaceAll('\n', ' ')}
        </Text>
        <Text
          variant="caption"
          color="secondary"
          maxScale={TIGHT_SCALE}
          numberOfLines={1}
          style={styles.line}
        >
          {quote.speakerName}
        </Text>
      </View>
      <Text variant="caption" maxScale={1}>
        {REACTION_EMOJI.filter((emoji) => hasReacted(quote, emoji)).join('')}
      </Text>
    </Touchable>
  );
}

/** A place on the podium that no quote has taken yet. */
export function OpenPlace({ rank, isTight }: Pick<PodiumRowProps, 'rank' | 'isTight'>) {
  const styles = useStyles();
  return (
    <View accessible style={[styles.row, isTight && styles.tight]}>
      <View style={[styles.medal, styles.unclaimed]}>
        <Text variant="label" color="secondary" maxScale={1}>
          {rank}
        </Text>
      </View>
      <Text color="secondary" maxScale={TIGHT_SCALE}>
        Up for grabs
      </Text>
    </View>
  );
}
