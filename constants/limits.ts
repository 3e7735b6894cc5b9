export const MEGABYTE = 1_000_000;

export const LIMITS = {
  quoteCharacters: 500,
  speakerCharacters: 60,
  /** Of a hall or a template. */
  nameCharacters: 60,
  /** UTF-16 units in one text: piled-up combining marks make a single character very long. */
  storedUnits: 8_000,
  quotesInHall: 10_000,
  templates: 200,
  layersInTemplate: 60,
  photosInTemplate: 3,
  pastedBytes: MEGABYTE,
  pastedLines: 50_000,
  pickedPhotoBytes: 40 * MEGABYTE,
  backupBytes: 500 * MEGABYTE,
  /** One photo or mask in a backup. A 2048 px PNG of pure noise is 17 MB. */
  backupFileBytes: 20 * MEGABYTE,
  /** The manifest, or one batch of quotes at their longest. */
  backupRecordBytes: 7 * MEGABYTE,
} as const;
