/**
 * The largest whole number up to `high` that passes, or `low`, which is never tried.
 * Whatever is below a number that passes must pass too.
 */
export function largestPassing(
  low: number,
  high: number,
  passes: (candidate: number) => boolean,
): number {
  if (low >= high) return low;
  const middle = Math.ceil((low + high) / 2);
  return passes(middle)
    ? largestPassing(middle, high, passes)
    : largestPassing(low, middle - 1, passes);
}
