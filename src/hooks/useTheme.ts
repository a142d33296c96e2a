import { createContext, useContext } from 'react';
import { create, type TailwindFn } from 'twrnc';

import { THEMES } from '../constants/themes';
import type { Theme, ThemeName } from '../types/theme';

export interface ThemeStyles {
  theme: Theme;
  colors: Theme['colors'];
  /** Tailwind classes, with each color token as a color name: `bg-surface`, `border-border`. */
  tw: TailwindFn;
}

function createThemeStyles(theme: Theme): ThemeStyles {
  return { theme, colors: theme.colors, tw: create({ theme: { colors: theme.colors } }) };
}

export const THEME_STYLES: Record<ThemeName, ThemeStyles> = {
  light: createThemeStyles(THEMES.light),
  dark: createThemeStyles(THEMES.dark),
  night: createThemeStyles(THEMES.night),
};

export const ThemeContext = createContext(THEME_STYLES.light);

export function useTheme(): ThemeStyles {
  return useContext(ThemeContext);
}
