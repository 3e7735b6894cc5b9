/** Milliseconds. Reanimated skips each of these under Reduce Motion. */
export const motion = { quick: 150, move: 250 } as const;

export const dimming = { pressed: 0.6, disabled: 0.4 } as const;
