export const size = {
  /** The least a thumb can hit. */
  target: 44,
  pill: 36,
  control: 52,
  bar: 56,
  /** Content stops growing here on a tablet or in landscape. */
  column: 640,
  /** A slider's thumb, or a dab of color. */
  dot: { sm: 16, md: 24, lg: 32 },
  icon: { sm: 16, md: 20, lg: 24, xl: 32 },
  avatar: { sm: 32, md: 40 },
} as const;

/** A centered column of readable width. */
export const column = { width: '100%', maxWidth: size.column, alignSelf: 'center' } as const;
