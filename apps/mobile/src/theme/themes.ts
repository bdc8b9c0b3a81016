import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import {
  DARK_COLORS,
  DARK_TILE_TINTS,
  LIGHT_COLORS,
  LIGHT_TILE_TINTS,
  type ColorName,
} from './colors';

type ColorScheme = 'light' | 'dark';

interface Theme {
  colorScheme: ColorScheme;
  colors: Record<ColorName, string>;
  tileTints: string[];
  /** Values for the `boxShadow` style. */
  shadows: { card: string; floating: string; control: string; glow: string };
}

export const THEMES: Record<ColorScheme, Theme> = {
  light: {
    colorScheme: 'light',
    colors: LIGHT_COLORS,
    tileTints: LIGHT_TILE_TINTS,
    shadows: {
      card: '0px 4px 16px rgba(20, 20, 40, 0.06)',
      floating: '0px 4px 18px rgba(20, 20, 40, 0.12)',
      control: '0px 1px 4px rgba(20, 20, 40, 0.14)',
      glow: '0px 8px 22px rgba(40, 100, 255, 0.35)',
    },
  },
  dark: {
    colorScheme: 'dark',
    colors: DARK_COLORS,
    tileTints: DARK_TILE_TINTS,
    shadows: {
      card: '0px 4px 16px rgba(0, 0, 0, 0.3)',
      floating: '0px 4px 18px rgba(0, 0, 0, 0.5)',
      control: '0px 1px 4px rgba(0, 0, 0, 0.4)',
      glow: '0px 8px 22px rgba(40, 100, 255, 0.4)',
    },
  },
};

export const ThemeContext = createContext(THEMES.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds one style sheet per theme, and returns a hook that selects the current one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(THEMES.light)),
    dark: StyleSheet.create(buildStyles(THEMES.dark)),
  };
  return function useStyles() {
    return styleSheets[useTheme().colorScheme];
  };
}
