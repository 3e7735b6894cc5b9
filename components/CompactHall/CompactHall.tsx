import { ScrollView, View } from 'react-native';

import { HallNotices, type Resumable } from '@/components/Hall/HallNotices';
import { HallPlaceholder } from '@/components/Hall/HallPlaceholder';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { TIGHT_SCALE } from '@/design';
import { useHallTitle } from '@/hooks/hall/useHallTitle';
import { DEFAULT_HALL_TITLE, PODIUM_SIZE } from '@/rules/halls';
import { selectHall } from '@/store/hall.selectors';
import { useAppSelector } from '@/store/store.hooks';

import { useStyles } from './CompactHall.styles';
import { OpenPlace, PodiumRow } from './PodiumRow';

interface CompactHallProps {
  unfinished: Resumable | null;
  onSeeAll(): void;
  onOpenQuote(quoteId: string): void;
  onSaveQuote(): void;
}

export function CompactHall({ unfinished, onSeeAll, onOpenQuote, onSaveQuote }: CompactHallProps) {
  const styles = useStyles();
  const title = useHallTitle();
  const summary = useAppSelector((state) => selectHall(state)?.summary);
  const count = summary?.count ?? 0;

  return (
    <View style={styles.drawer}>
      <ScrollView contentContainerStyle={styles.content}>
        {(count > 0 || title !== DEFAULT_HALL_TITLE) && (
          <View style={styles.heading}>
            <Text
              role="heading"
              variant="title"
              maxScale={TIGHT_SCALE}
              numberOfLines={1}
              style={styles.title}
            >
              {title}
            </Text>
            <TextButton
              label={count > 0 ? `See all ${count.toLocaleString('en-US')}` : 'Open'}
              variant="strong"
              onPress={onSeeAll}
            />
          </View>
        )}
        <HallNotices unfinished={unfinished} />
        {count > 0 ? (
          <View style={styles.margins}>
            <RowGroup>
              {Array.from({ length: PODIUM_SIZE }, (_, index) => {
                const quote = summary?.top[index];
                const place = { rank: index + 1, isTight: unfinished !== null };
                return quote ? (
                  <PodiumRow
                    key={quote.id}
                    {...place}
                    quote={quote}
                    onPress={() => onOpenQuote(quote.id)}
                  />
                ) : (
                  <OpenPlace key={index} {...place} />
                );
              })}
            </RowGroup>
          </View>
        ) : (
          <HallPlaceholder />
        )}
      </ScrollView>
      <Button label="Save quote" icon="add" onPress={onSaveQuote} style={styles.margins} />
    </View>
  );
}
