import { memo } from 'react';
import { View } from 'react-native';

import { alignedToScript } from '@/components/Quote/alignedToScript';
import { ReactionPills } from '@/components/Quote/ReactionPills';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { MarkedText } from '@/components/ui/MarkedText';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { TIGHT_SCALE } from '@/design';
import { useQuoteActions } from '@/hooks/hall/useQuoteActions';
import { formatDay } from '@/rules/days';
import { useAppSelector } from '@/store/store.hooks';
import type { Quote } from '@/types/quote';

import { useStyles } from './QuoteRow.styles';
import { SwipeActions, type SwipeAction } from './SwipeActions';

export interface QuoteLinks {
  onOpen(quoteId: string): void;
  onEdit(quoteId: string): void;
  onMakeCard(quoteId: string): void;
}

interface QuoteRowProps {
  quote: Quote;
  terms: readonly string[];
  links: QuoteLinks;
  onReacting(quote: Quote): void;
}

// The list builds each row's element outside the compiler's reach.
export const QuoteRow = memo(function QuoteRow({ quote, terms, links, onReacting }: QuoteRowProps) {
  const styles = useStyles();
  const { react, remove } = useQuoteActions();
  const isHighlighted = useAppSelector(({ hall }) => hall.highlightedId === quote.id);
  const actions: SwipeAction[] = [
    { label: 'Edit', icon: 'create-outline', onPress: () => links.onEdit(quote.id) },
    { label: 'Delete', icon: 'trash-outline', isDestructive: true, onPress: () => remove(quote) },
  ];

  return (
    <SwipeActions itemId={quote.id} actions={actions}>
      {(isSwiped) => (
        <View role="article" style={[styles.row, isHighlighted && styles.highlighted]}>
          <Touchable
            onPress={isSwiped ? undefined : () => links.onOpen(quote.id)}
            accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
            onAccessibilityAction={({ nativeEvent }) =>
              actions.find(({ label }) => label === nativeEvent.actionName)?.onPress()
            }
            style={styles.summary}
          >
            <Avatar name={quote.speakerName} />
            <View style={styles.words}>
              <View style={styles.line}>
                <MarkedText terms={terms} variant="strong" numberOfLines={1} style={styles.speaker}>
                  {quote.speakerName}
                </MarkedText>
                <Text variant="caption" color="secondary" maxScale={TIGHT_SCALE}>
                  {formatDay(quote.saidOn)}
                </Text>
              </View>
              <MarkedText terms={terms} numberOfLines={3} style={alignedToScript(quote.text)}>
                {quote.text}
              </MarkedText>
            </View>
          </Touchable>
          <View style={styles.underWords}>
            <ReactionPills
              quote={quote}
              size="small"
              onTouch={() => onReacting(quote)}
              onReact={(emoji) => {
                if (isSwiped) return;
                onReacting(quote);
                react(quote, emoji);
              }}
            />
            {isHighlighted && (
              <View style={styles.justSaved}>
                <Button
                  label="Make card"
                  icon="image-outline"
                  tone="inviting"
                  shape="pill"
                  onPress={() => links.onMakeCard(quote.id)}
                />
                <Text role="status" variant="label" color="secondary" maxScale={TIGHT_SCALE}>
                  Just saved
                </Text>
              </View>
            )}
          </View>
        </View>
      )}
    </SwipeActions>
  );
});
