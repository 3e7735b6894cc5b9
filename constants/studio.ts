import type { Range } from '@/types/studio';

export const HISTORY_STEPS = 50;

/** What the Studio's controls and gestures can set. Lengths are card pixels, but for the brush. */
export const RANGES = {
  side: { min: 2, max: 4000 },
  thickness: { min: 2, max: 120 },
  rotation: { min: -180, max: 180 },
  degrees: { min: 0, max: 360 },
  gradientStops: { min: 2, max: 4 },
  percent: { min: 0, max: 100 },
  fontSize: { min: 12, max: 320 },
  maxLines: { min: 1, max: 30 },
  letterSpacing: { min: -5, max: 40 },
  brush: { min: 5, max: 80 },
  zoom: { min: 1, max: 8 },
} as const satisfies Record<string, Range>;

/** Screen points, so that the canvas feels the same at any card size. */
export const TOUCH = {
  /** How far from a handle it can be caught. */
  reach: 22,
  /** A finger that strays no further has tapped. */
  slop: 4,
  snap: 4,
  /** From a layer's edge to its rotation handle. */
  stalk: 28,
  /** Around the card, so that handles on its edge stay in sight. */
  margin: 16,
} as const;

export const SWATCHES = {
  White: '#FFFFFF',
  Black: '#111111',
  Red: '#E11D2E',
  Orange: '#F97316',
  Yellow: '#FFD60A',
  Green: '#16A34A',
  Teal: '#14B8A6',
  Blue: '#1457D6',
  Navy: '#06122E',
  Purple: '#4C1D95',
  Pink: '#DB2777',
  Blush: '#FBCFE8',
  Sky: '#BFD3FF',
  Mint: '#BBF7D0',
  Cream: '#F6F1E7',
  Gray: '#6B7280',
} as const;

/** Fills the slots where no quote was chosen. It is never stored. */
export const PLACEHOLDER_QUOTE = {
  text: 'The best line of the night goes here',
  speakerName: 'Who said it',
  saidOn: '2025-01-01',
} as const;
