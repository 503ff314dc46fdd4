import { StyleSheet, useWindowDimensions } from 'react-native';
import { useTheme } from 'react-native-paper';
import { DARK, LIGHT, MOST_TEXT_SCALE } from './tokens';

export const useColors = () => useTheme().colors;

export const useTextScale = () => Math.min(useWindowDimensions().fontScale, MOST_TEXT_SCALE.wrapping);

/** Gives a hook for styles that depend on the colours. Both sheets are made once. */
export function themedStyles(build) {
  const [light, dark] = [LIGHT, DARK].map((colors) => StyleSheet.create(build(colors)));
  return function useStyles() {
    return useTheme().dark ? dark : light;
  };
}

/** A style for each value of a prop. On the web, a sheet's styles are far quicker to draw than ones written inline. */
export const stylesFor = (values, styleOf) =>
  StyleSheet.create(Object.fromEntries(values.map((value) => [value, styleOf(value)])));

/** The background of each tone. */
export const useTints = themedStyles((colors) =>
  stylesFor(['muted', 'action', 'success', 'warning', 'danger'], (tone) => ({
    backgroundColor: colors[`${tone}Tint`],
  })),
);
