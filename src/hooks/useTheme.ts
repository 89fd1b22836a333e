import { createContext, useContext } from 'react';
import type { ImageStyle, TextStyle, ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native';

import { type ColorScheme, THEME_COLORS, type ThemeColors } from '../constants/theme';

type StyleMap = Record<string, ViewStyle | TextStyle | ImageStyle>;

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useTheme(): { colorScheme: ColorScheme; colors: ThemeColors } {
  const colorScheme = useContext(ColorSchemeContext);
  return { colorScheme, colors: THEME_COLORS[colorScheme] };
}

/** Builds a hook that returns the styles of `createStyles` for the current theme, computed once per theme. */
export function createStyleHook<const Styles extends StyleMap>(
  createStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const cache: Partial<Record<ColorScheme, Styles>> = {};
  const getStyles = (colorScheme: ColorScheme): Styles =>
    (cache[colorScheme] ??= StyleSheet.create(createStyles(THEME_COLORS[colorScheme])));
  return function useStyles() {
    return getStyles(useContext(ColorSchemeContext));
  };
}
