import type { Quote } from '@/types/quote';

export const scoreOf = (quote: Quote): number => quote.reactions.length;

export const newestFirst = (a: Quote, b: Quote): number =>
  b.createdAt - a.createdAt || (a.id < b.id ? -1 : 1);

/**
 * Highest score first. Takes quotes newest first, so ties stay that way.
 * There are only six scores, so one pass into buckets does it.
 */
export function rankByScore(quotes: readonly Quote[], score = scoreOf): Quote[] {
  const byScore: Quote[][] = [];
  for (const quote of quotes) (byScore[score(quote)] ??= []).push(quote);
  return byScore.reduceRight((ranked, bucket) => ranked.concat(bucket), []);
}
