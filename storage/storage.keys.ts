// Hall ids come from the host, so they are escaped: no hall's keys can begin with another's.
const hallPrefix = (hallId: string) => `hall/${encodeURIComponent(hallId)}/`;

export const KEYS = {
  settings: 'settings',
  lastHall: 'last-hall',
  studioDraft: 'studio-draft',
  template: (id: string) => `template/${id}`,
  hallPrefix,
  hallRecord: (hallId: string) => `${hallPrefix(hallId)}record`,
  drafts: (hallId: string) => `${hallPrefix(hallId)}drafts`,
  list: (hallId: string) => `${hallPrefix(hallId)}list`,
  page: (hallId: string, number: number) => `${hallPrefix(hallId)}page/${number}`,
};

/** The halls that have a record or a page. */
export function hallIdsIn(keys: readonly string[]): string[] {
  const escaped = keys.flatMap(
    (key) => /^hall\/([^/]+)\/(?:record|page\/\d+)$/.exec(key)?.[1] ?? [],
  );
  return [...new Set(escaped)].map(decodeURIComponent);
}

export function pageNumbersIn(keys: readonly string[], hallId: string): number[] {
  const prefix = `${hallPrefix(hallId)}page/`;
  return keys
    .filter((key) => key.startsWith(prefix))
    .map((key) => Number(key.slice(prefix.length)))
    .filter(Number.isInteger)
    .sort((a, b) => a - b);
}
