import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TIGHT_SCALE } from '@/design';
import { formatDay } from '@/rules/days';
import { selectRank } from '@/store/hall.selectors';
import { useAppSelector } from '@/store/store.hooks';
import type { Quote } from '@/types/quote';

import { useStyles } from './Byline.styles';

export function Byline({ quote }: { quote: Quote }) {
  const styles = useStyles();
  const rank = useAppSelector((state) => selectRank(state, quote.id));
  return (
    <View style={styles.byline}>
      <Avatar name={quote.speakerName} />
      <View style={styles.words}>
        <Text variant="strong" style={styles.speaker}>
          {quote.speakerName}
        </Text>
        <Text variant="caption" color="secondary">
          {formatDay(quote.saidOn)}
        </Text>
      </View>
      <View style={styles.rank}>
        <Icon name="trophy" size="sm" color="accentText" />
        <Text variant="label" color="accentText" maxScale={TIGHT_SCALE}>
          No. {rank}
        </Text>
      </View>
    </View>
  );
}
