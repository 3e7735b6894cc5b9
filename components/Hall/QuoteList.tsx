import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useSettledRanking } from '@/hooks/useSettledRanking';
import { useAppSelector } from '@/store/store.hooks';
import type { Quote } from '@/types/quote';
import type { SortOrder } from '@/types/settings';

import { GlidingCell, RerankedAtContext } from './GlidingCell';
import { useStyles } from './QuoteList.styles';
import { QuoteRow, type QuoteLinks } from './QuoteRow';

// Left on, the list would scroll after a row that changes rank.
const NO_ANCHORING = { disabled: true };

interface QuoteListProps {
  /** Newest first. */
  quotes: readonly Quote[];
  sort: SortOrder;
  terms: readonly string[];
  speakerKey: string | null;
  links: QuoteLinks;
}

export function QuoteList({ quotes, sort, terms, speakerKey, links }: QuoteListProps) {
  const styles = useStyles();
  const list = useRef<FlashListRef<Quote>>(null);
  const rerankedAt = useRef(-Infinity);
  const { ordered, hold } = useSettledRanking(quotes, sort, () => {
    rerankedAt.current = performance.now();
  });

  const view = [sort, speakerKey, ...terms].join(' ');
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [view]);

  const [isLaidOut, setIsLaidOut] = useState(false);
  const isInSight = useIsFocused() && isLaidOut;
  const highlightedId = useAppSelector(({ hall }) => hall.highlightedId);
  const reveal = useEffectEvent((quoteId: string) => {
    const index = ordered.findIndex(({ id }) => id === quoteId);
    void list.current?.scrollToIndex({ index, viewPosition: 0.3 });
  });
  useEffect(() => {
    if (isInSight && highlightedId) reveal(highlightedId);
  }, [isInSight, highlightedId]);

  return (
    <RerankedAtContext value={rerankedAt}>
      <FlashList
        ref={list}
        data={ordered}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <QuoteRow quote={item} terms={terms} links={links} onReacting={hold} />
        )}
        CellRendererComponent={GlidingCell}
        maintainVisibleContentPosition={NO_ANCHORING}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        onLoad={() => setIsLaidOut(true)}
      />
    </RerankedAtContext>
  );
}
