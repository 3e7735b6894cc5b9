/** Merging keeps the later `updatedAt`, so an edit's rises even if the clock was put back. */
export const timeOfEdit = (earlier?: { updatedAt: number }): number =>
  Math.max(Date.now(), (earlier?.updatedAt ?? 0) + 1);
