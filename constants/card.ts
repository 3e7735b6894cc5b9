export const CARD = { width: 1080, height: 1350 } as const;

/** The long edge of a stored photo, and of the copy that screens use. */
export const PHOTO_EDGE = { full: 2048, preview: 1024 } as const;

/** Behind anything erased or bare: a card is opaque. */
export const CARD_PAPER = '#FFFFFF';

/** `drop` and `blur` are in ems. */
export const TEXT_SHADOW = { color: '#00000099', drop: 0.04, blur: 0.05 } as const;
