import { useMemo, useState } from 'react';

import { findQuotes, quotesBy, searchableText, searchTerms } from '@/rules/search';
import { mostQuotedFirst } from '@/rules/speakers';
import { selectQuotes, selectSpeakers } from '@/store/hall.selectors';
import { selectSettings } from '@/store/settings.slice';
import { useAppSelector } from '@/store/store.hooks';

const QUOTES_WORTH_SEARCHING = 5;

/** Like `useState`, but back at `initial` whenever `resetKey` changes to something. */
function useResettingState<Value>(initial: Value, resetKey: string | null) {
  const [value, setValue] = useState(initial);
  const [seenKey, setSeenKey] = useState(resetKey);
  if (resetKey !== seenKey) {
    setSeenKey(resetKey);
    if (resetKey !== null) setValue(initial);
  }
  return [value, setValue] as const;
}

/** The Hall's search, speaker filter and sort, and the quotes they leave, newest first. */
export function useFind() {
  const quotes = useAppSelector(selectQuotes);
  const speakers = useAppSelector(selectSpeakers);
  const highlightedId = useAppSelector(({ hall }) => hall.highlightedId);
  const { defaultSort } = useAppSelector(selectSettings);

  // No filter may hide a quote that was just saved.
  const [query, setQuery] = useResettingState('', highlightedId);
  const [chosenKey, setSpeakerKey] = useResettingState<string | null>(null, highlightedId);
  const [sort, setSort] = useResettingState(defaultSort, defaultSort);

  const isOffered = quotes.length >= QUOTES_WORTH_SEARCHING;
  // Every row is given these, and the compiler would make them anew whenever a quote changes.
  const terms = useMemo(() => searchTerms(isOffered ? query : ''), [isOffered, query]);
  const speakerKey = isOffered && speakers.some(({ key }) => key === chosenKey) ? chosenKey : null;
  const found = findQuotes(speakerKey === null ? quotes : quotesBy(quotes, speakerKey), terms);

  return {
    isOffered,
    found,
    highlightedId,
    query,
    setQuery,
    terms,
    speakers: mostQuotedFirst(speakers),
    speakerKey,
    setSpeakerKey,
    sort,
    setSort,
    showAll() {
      setQuery('');
      setSpeakerKey(null);
    },
    /** Folds every quote while the keyboard rises, rather than on the first keystroke. */
    prepareSearch: () => quotes.forEach(searchableText),
  };
}

export type Find = ReturnType<typeof useFind>;
