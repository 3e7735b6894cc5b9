import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';

import type { Find } from '@/hooks/hall/useFind';
import { useRowKeptInPlace } from '@/hooks/hall/useRowKeptInPlace';
import { useSettledRanking } from '@/hooks/hall/useSettledRanking';
import type { Quote } from '@/types/quote';

import { GlidingCell, RerankedAtContext } from './GlidingCell';
import { useStyles } from './QuoteList.styles';
import { QuoteRow, type QuoteLinks } from './QuoteRow';

// Left on, the list would scroll after a row that changes rank.
const NO_ANCHORING = { disabled: true };

export function QuoteList({ find, links }: { find: Find; links: QuoteLinks }) {
  const { found, sort, terms, speakerKey, highlightedId } = find;
  const styles = useStyles();
  const list = useRef<FlashListRef<Quote>>(null);
  const rerankedAt = useRef(-Infinity);
  const { ordered, hold } = useSettledRanking(found, sort, () => {
    rerankedAt.current = performance.now();
  });

  // A save starts a new list at the saved quote, which is far cheaper than scrolling all the way there.
  const [start, setStart] = useState<{ quoteId?: string; index?: number }>({});
  if (highlightedId !== null && highlightedId !== start.quoteId) {
    const index = ordered.findIndex(({ id }) => id === highlightedId);
    setStart({ quoteId: highlightedId, index: index > 0 ? index : undefined });
  }
  const keepStartInPlace = useRowKeptInPlace(list, start.index);

  const view = [sort, speakerKey, ...terms].join(' ');
  const shown = useRef({ view, start });
  useEffect(() => {
    const isNewView = view !== shown.current.view && start === shown.current.start;
    if (isNewView) list.current?.scrollToOffset({ offset: 0, animated: false });
    shown.current = { view, start };
  }, [view, start]);

  return (
    <RerankedAtContext value={rerankedAt}>
      <FlashList
        key={start.quoteId}
        ref={list}
        initialScrollIndex={start.index}
        onCommitLayoutEffect={keepStartInPlace}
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
      />
    </RerankedAtContext>
  );
}
