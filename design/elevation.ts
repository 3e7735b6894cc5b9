export const elevation = {
  resting: { boxShadow: '0 2px 8px rgba(0, 0, 0, 0.14)' },
  floating: { boxShadow: '0 6px 20px rgba(0, 0, 0, 0.22)' },
} as const;
