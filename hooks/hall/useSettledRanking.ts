import { useEffect, useEffectEvent, useState } from 'react';

import { rankByScore, scoreOf } from '@/rules/ranking';
import type { Quote } from '@/types/quote';
import type { SortOrder } from '@/types/settings';

const PAUSE_MS = 700;
const NONE_HELD: ReadonlyMap<string, number> = new Map();

/** Quotes in list order. One that is being reacted to keeps its rank until the tapping pauses. */
export function useSettledRanking(quotes: readonly Quote[], sort: SortOrder, onSettle: () => void) {
  const [heldScores, setHeldScores] = useState(NONE_HELD);
  const settle = useEffectEvent(() => {
    onSettle();
    setHeldScores(NONE_HELD);
  });

  useEffect(() => {
    if (heldScores === NONE_HELD) return;
    const timer = setTimeout(() => settle(), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [heldScores]);

  const hold = (quote: Quote) =>
    setHeldScores((held) => new Map([[quote.id, scoreOf(quote)], ...held]));
  const ordered =
    sort === 'top'
      ? rankByScore(quotes, (quote) => heldScores.get(quote.id) ?? scoreOf(quote))
      : quotes;
  return { ordered, hold };
}
