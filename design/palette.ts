/** Raw colors. Everything else uses them by role, through the theme. */
export const palette = {
  white: '#FFFFFF',
  black: '#000000',
  slate50: '#F8FAFC',
  slate200: '#E2E8F0',
  slate950: '#0B1120',
  gray50: '#F9FAFB',
  gray200: '#E5E7EB',
  gray300: '#B4BCC8',
  gray400: '#8B93A1',
  gray500: '#5B6472',
  gray700: '#374151',
  gray800: '#1F2937',
  gray900: '#111827',
  orange400: '#FB923C',
  orange500: '#F97316',
  orange700: '#B43C0B',
  sand50: '#FDF6E3',
  sand200: '#F3E3B8',
  sand800: '#4A3D22',
  sand900: '#2A2419',
  red400: '#F87171',
  red600: '#DC2626',
  cyan400: '#22D3EE',
} as const;

/** A pale and a deep shade of each hue, legible on each other either way round. */
export const avatarHues = [
  { pale: '#FEDDB8', deep: '#9A3412' },
  { pale: '#DBEAFE', deep: '#1E40AF' },
  { pale: '#DCFCE7', deep: '#166534' },
  { pale: '#F3E8FF', deep: '#6B21A8' },
  { pale: '#FCE7F3', deep: '#9D174D' },
  { pale: '#CCFBF1', deep: '#115E59' },
  { pale: '#E0E7FF', deep: '#3730A3' },
] as const;
