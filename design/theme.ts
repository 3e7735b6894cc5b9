import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { darkTheme, lightTheme, type Theme } from './colors';

export const ThemeContext = createContext(lightTheme);

export const themeFor = (scheme: string | null | undefined): Theme =>
  scheme === 'dark' ? darkTheme : lightTheme;

export const useTheme = (): Theme => use(ThemeContext);

/** Makes the hook of a `.styles.ts` file. Each theme's sheet is built once, when first used. */
export function themedStyles<Sheet extends StyleSheet.NamedStyles<Sheet>>(
  build: (theme: Theme) => Sheet,
): () => Sheet {
  const sheets = new Map<Theme, Sheet>();
  const sheetFor = (theme: Theme) => {
    const sheet = sheets.get(theme) ?? StyleSheet.create(build(theme));
    sheets.set(theme, sheet);
    return sheet;
  };
  return function useStyles() {
    return sheetFor(useTheme());
  };
}
