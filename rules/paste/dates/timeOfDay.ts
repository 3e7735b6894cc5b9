const CLOCK =
  /(?<!\d)[0-2]?\d(?::| h )[0-5]\d(?::[0-5]\d(?:\.\d+)?| min \d\d s)?(?:[+-]\d\d:?\d\d)?(?!\d)/g;
// Danish, Finnish and Indonesian: 21.41. A date can look the same, and comes first.
const DOTTED_CLOCK = /(?<![\d./-])(?:[01]?\d|2[0-3])(?:\.[0-5]\d){1,2}(?![\d./-])/g;
// "PM", "p. m.", "in the evening", "下午": known by their place, as each system words them its own way.
const TIME_WORDS = /^[ .-]*(?:[\p{L}\p{M}]+(?:[ .-]+|$)){0,4}$/u;

export interface DatePart {
  text: string;
  /** Where the time stood. Its words, such as "at" or "PM", may remain at that end. */
  timeAt: 'start' | 'end' | null;
}

/** Null when more than a day period stands on the far side of the time. */
export function withoutTime(stamp: string): DatePart | null {
  const clock = [...stamp.matchAll(CLOCK)].pop() ?? [...stamp.matchAll(DOTTED_CLOCK)].pop();
  if (!clock) return { text: stamp, timeAt: null };
  const before = stamp.slice(0, clock.index);
  const after = stamp.slice(clock.index + clock[0].length);
  if (!/\d/.test(before + after)) return { text: stamp, timeAt: null };
  if (TIME_WORDS.test(after)) return { text: before, timeAt: 'end' };
  return TIME_WORDS.test(before) ? { text: after, timeAt: 'start' } : null;
}
