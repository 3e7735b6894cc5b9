import { LIMITS } from '@/constants/limits';
import { Refusal } from '@/rules/failure';
import { counted } from '@/rules/text';
import type { BackedUpHall } from '@/types/backup';
import type { Hall, HallDetails } from '@/types/hall';

import type { HallStorage } from '../hall.storage';
import { planMerge } from '../quote.merge';
import type { Archive } from './backup.archive';
import { refusePast } from './refusals';

/** A backup only fills in what this phone does not know. */
const mergeDetails = (kept: Hall, incoming: BackedUpHall): HallDetails => ({
  name: kept.name ?? incoming.name,
  participantIds: kept.participantIds.length > 0 ? kept.participantIds : incoming.participantIds,
  firstSeenAt: Math.min(kept.firstSeenAt, incoming.firstSeenAt),
  offerAnswered: kept.offerAnswered || incoming.offerAnswered,
});

/** Reads every quote and counts what a merge would do, writing nothing. */
export async function surveyHall(halls: HallStorage, archive: Archive, incoming: BackedUpHall) {
  const { hall, quotes } = await halls.read(incoming.id);
  const kept = new Map(quotes.map((quote) => [quote.id, quote]));
  const { name } = mergeDetails(hall, incoming);
  const survey = { held: 0, added: 0, updated: 0, gainsName: name !== hall.name };

  for (const part of incoming.quotes) {
    const batch = await archive.quotes(hall.id, part);
    const { counts } = planMerge(hall.id, (quoteId) => kept.get(quoteId), batch);
    survey.held += batch.length;
    survey.added += counts.added;
    survey.updated += counts.updated;
  }

  const total = kept.size + survey.added;
  if (total > LIMITS.quotesInHall) {
    refusePast(
      `A hall holds up to ${counted(LIMITS.quotesInHall, 'quote')}, and ${name ? `“${name}”` : 'one'} would have ${counted(total, 'quote')}`,
    );
  }
  return survey;
}

export function restoreHall(halls: HallStorage, archive: Archive, incoming: BackedUpHall) {
  return halls.change(incoming.id, async (hall) => {
    await hall.update(mergeDetails(hall.contents().hall, incoming)).catch((error: unknown) => {
      // A damaged record refuses to change. Its quotes can still come back.
      if (!(error instanceof Refusal)) throw error;
    });
    for (const part of incoming.quotes) await hall.merge(await archive.quotes(hall.id, part));
  });
}
