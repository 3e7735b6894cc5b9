const QUOTES_IN_PAGE = 80;

/** A hall's pages in format 1, as `[key, value]` pairs. Takes quotes oldest first; only `text` is needed. */
function storedPages(hallId, quotes) {
  const records = quotes.map(({ emoji = [], ...quote }, index) => ({
    id: crypto.randomUUID(),
    speakerName: 'Sam',
    speakerContactId: null,
    saidOn: '2024-03-05',
    createdAt: Date.UTC(2024, 2, 5) + index,
    updatedAt: Date.UTC(2024, 2, 5) + index,
    reactions: emoji.map((each) => [each, crypto.randomUUID(), 0, Date.UTC(2024, 2, 6)]),
    ...quote,
  }));
  return Array.from({ length: Math.ceil(records.length / QUOTES_IN_PAGE) }, (_, number) => [
    `hall/${encodeURIComponent(hallId)}/page/${number}`,
    JSON.stringify({
      version: 1,
      participants: ['local-participant'],
      quotes: records.slice(number * QUOTES_IN_PAGE, (number + 1) * QUOTES_IN_PAGE),
    }),
  ]);
}

module.exports = { storedPages };
