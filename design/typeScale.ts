/** `maxScale` caps the reader's text size where the text is already large or sits in a fixed shape. */
export const typeScale = {
  display: { fontSize: 28, lineHeight: 36, fontWeight: '700', maxScale: 1.3 },
  heading: { fontSize: 22, lineHeight: 30, fontWeight: '700', maxScale: 1.6 },
  title: { fontSize: 18, lineHeight: 24, fontWeight: '600', maxScale: 1.6 },
  lead: { fontSize: 18, lineHeight: 26, fontWeight: '400', maxScale: 1.8 },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400', maxScale: 2 },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600', maxScale: 2 },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400', maxScale: 2 },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600', maxScale: 2 },
  micro: { fontSize: 11, lineHeight: 14, fontWeight: '600', maxScale: 1.3 },
} as const;

export type TypeVariant = keyof typeof typeScale;

/** The cap for text in a bar or a pill that shares its line with other controls. */
export const TIGHT_SCALE = 1.3;
