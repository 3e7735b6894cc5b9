export const CARD = { width: 1080, height: 1350 } as const;

/** Of a stored photo, and of the copy that screens use. A square copy gets no more memory than a 3:4 one. */
export const PHOTO_LIMIT = {
  full: { edge: 2048, pixels: 2048 * 2048 },
  preview: { edge: 1024, pixels: 1024 * 768 },
} as const;

/** Behind anything erased or bare: a card is opaque. */
export const CARD_PAPER = '#FFFFFF';

export const CARD_JPEG_QUALITY = 95;

/** `drop` and `blur` are in ems. */
export const TEXT_SHADOW = { color: '#00000099', drop: 0.03, blur: 0.04 } as const;

/** The most pixels that a card on a screen gets for each point, and across. */
export const PREVIEW_LIMIT = { density: 2, width: 820 } as const;
