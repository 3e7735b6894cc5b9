import { PLACEHOLDER_QUOTE } from '@/constants/studio';
import { selectQuote } from '@/store/hall.selectors';
import { useAppSelector } from '@/store/store.hooks';
import type { QuoteContent } from '@/types/quote';

export const useQuoteOrPlaceholder = (quoteId: string | undefined): QuoteContent =>
  useAppSelector((state) => (quoteId && selectQuote(state, quoteId)) || PLACEHOLDER_QUOTE);
