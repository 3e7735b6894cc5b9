export const CARD = { width: 1080, height: 1350 } as const;

/** The long edge of a stored photo, and of the copy that screens use. */
export const PHOTO_EDGE = { full: 2048, preview: 1024 } as const;
