import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper';
import { BOLD, REGULAR } from './fonts';
import { DARK, LIGHT } from './tokens';

const regularFonts = configureFonts({ config: { ...REGULAR, letterSpacing: 0 } });
const fonts = { ...regularFonts, labelLarge: { ...regularFonts.labelLarge, ...BOLD } };

const themeOf = (base, palette) => ({
  ...base,
  fonts,
  colors: {
    ...base.colors,
    ...palette,
    primary: palette.action,
    onPrimary: palette.onAction,
    primaryContainer: palette.actionTint,
    onPrimaryContainer: palette.action,
    secondaryContainer: palette.actionTint,
    onSecondaryContainer: palette.action,
    background: palette.page,
    onBackground: palette.text,
    surface: palette.card,
    onSurface: palette.text,
    surfaceVariant: palette.mutedTint,
    onSurfaceVariant: palette.muted,
    surfaceDisabled: palette.line,
    onSurfaceDisabled: palette.muted,
    outline: palette.fieldLine,
    outlineVariant: palette.line,
    error: palette.danger,
  },
});

export const THEMES = { light: themeOf(MD3LightTheme, LIGHT), dark: themeOf(MD3DarkTheme, DARK) };
