import type { Hall, HallSummary, SummarizedHall } from '@/types/hall';
import type { Day, Quote } from '@/types/quote';

import { formatDay } from './days';
import { rankByScore } from './ranking';
import { mostQuotedFirst, speakersOf } from './speakers';
import { counted } from './text';

/** The hall in use until another is chosen, where the host identifies no conversation. */
export const FIRST_HALL_ID = 'first-hall';
export const DEFAULT_HALL_TITLE = 'Hall of Fame';

export const PODIUM_SIZE = 3;
const SPEAKERS_IN_LABEL = 3;

/** Takes quotes newest first. */
export const summarize = (quotes: readonly Quote[]): HallSummary => ({
  count: quotes.length,
  top: rankByScore(quotes).slice(0, PODIUM_SIZE),
  speakers: mostQuotedFirst(speakersOf(quotes))
    .slice(0, SPEAKERS_IN_LABEL)
    .map(({ name }) => name),
  lastSaidOn: quotes.reduce<Day | null>(
    (last, { saidOn }) => (last && last > saidOn ? last : saidOn),
    null,
  ),
});

export function hallLabel(
  { id, name, summary }: Pick<Hall, 'id' | 'name' | 'summary'>,
  conversationId: string | null,
): string {
  if (name) return name;
  if (id === conversationId) return 'This chat';
  // In a chat, that title is the chat's own hall's.
  if (id === FIRST_HALL_ID && conversationId === null) return DEFAULT_HALL_TITLE;
  return summary?.speakers.join(', ') || 'Unnamed hall';
}

export function describeContents({ count, lastSaidOn }: HallSummary): string {
  return lastSaidOn ? `${counted(count, 'quote')} · ${formatDay(lastSaidOn)}` : 'Empty';
}

/** The hall this group most likely had before someone joined or left: over half its members match. */
export function findEarlierHall(
  participantIds: readonly string[],
  halls: readonly SummarizedHall[],
): SummarizedHall | null {
  const likeness = (hall: Hall) =>
    hall.participantIds.filter((id) => participantIds.includes(id)).length /
    Math.max(hall.participantIds.length, participantIds.length);

  const [closest] = halls
    .filter((hall) => hall.summary.count > 0 && likeness(hall) > 0.5)
    .sort((a, b) => likeness(b) - likeness(a) || b.firstSeenAt - a.firstSeenAt);
  return closest ?? null;
}
