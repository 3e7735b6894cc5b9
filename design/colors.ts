import { avatarHues, palette } from './palette';

const faded = (hex: string, opacity: number) =>
  hex +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');

const light = {
  background: palette.slate50,
  surface: palette.white,
  /** Search pills, tracks and disabled buttons. */
  well: palette.gray200,
  /** Behind a card being edited. */
  workbench: palette.slate200,
  border: palette.gray200,
  /** The edge of a control that has no fill or label to show it. */
  outline: palette.gray400,
  text: palette.gray900,
  secondary: palette.gray500,
  accent: palette.orange500,
  /** White on the accent is only 2.8:1. */
  onAccent: palette.gray900,
  accentText: palette.orange700,
  accentTint: faded(palette.orange500, 0.12),
  highlight: faded(palette.orange500, 0.3),
  bubble: palette.sand50,
  bubbleBorder: palette.sand200,
  danger: palette.red600,
  onDanger: palette.white,
  inverse: palette.gray900,
  onInverse: palette.gray50,
  scrim: faded(palette.black, 0.4),
  /** Drawn over cards, so the same in both themes. */
  handle: palette.white,
  guide: palette.cyan400,
};

export type ColorRole = keyof typeof light;

const dark: Record<ColorRole, string> = {
  ...light,
  background: palette.gray900,
  surface: palette.gray800,
  well: palette.gray700,
  workbench: palette.slate950,
  border: palette.gray700,
  text: palette.gray50,
  secondary: palette.gray300,
  accentText: palette.orange400,
  accentTint: faded(palette.orange500, 0.2),
  highlight: faded(palette.orange500, 0.45),
  bubble: palette.sand900,
  bubbleBorder: palette.sand800,
  danger: palette.red400,
  onDanger: palette.gray900,
  inverse: palette.gray50,
  onInverse: palette.gray900,
  scrim: faded(palette.black, 0.7),
};

export interface Theme {
  isDark: boolean;
  colors: Record<ColorRole, string>;
  avatars: { fill: string; ink: string }[];
}

export const lightTheme: Theme = {
  isDark: false,
  colors: light,
  avatars: avatarHues.map(({ pale, deep }) => ({ fill: pale, ink: deep })),
};

export const darkTheme: Theme = {
  isDark: true,
  colors: dark,
  avatars: avatarHues.map(({ pale, deep }) => ({ fill: deep, ink: pale })),
};
