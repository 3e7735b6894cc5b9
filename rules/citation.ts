import type { QuoteContent } from '@/types/quote';
import type { CitationStyle } from '@/types/settings';

import { formatDay } from './days';

export function cite({ text, speakerName, saidOn }: QuoteContent, style: CitationStyle): string {
  const day = formatDay(saidOn);
  return style === 'dash'
    ? `"${text}" — ${speakerName}, ${day}`
    : `${speakerName}: "${text}" (${day})`;
}
