import { Text as NativeText, StyleSheet } from 'react-native';
import { BOLD, REGULAR } from '../theme/fonts';
import { stylesFor, themedStyles } from '../theme/styles';
import { MOST_TEXT_SCALE } from '../theme/tokens';

const SIZES = stylesFor([12, 14, 16, 18, 20, 24], (fontSize) => ({
  fontSize,
  lineHeight: Math.round(fontSize * 1.35),
}));

const TONES = ['text', 'muted', 'accent', 'action', 'success', 'warning', 'danger', 'onAction', 'onGradient'];

/** `size` is one of SIZES, and `tone` one of TONES. A `figure` is right-aligned, in even digits. */
export function Text({ size = 16, tone = 'text', bold, figure, center, grow, style, ...props }) {
  const look = [
    SIZES[size],
    useTones()[tone],
    bold ? styles.bold : styles.regular,
    figure && styles.figure,
    center && styles.center,
    grow && styles.grow,
    style,
  ];
  return <NativeText maxFontSizeMultiplier={MOST_TEXT_SCALE.wrapping} {...props} style={look} />;
}

const useTones = themedStyles((colors) => stylesFor(TONES, (tone) => ({ color: colors[tone] })));

const styles = StyleSheet.create({
  regular: REGULAR,
  bold: BOLD,
  figure: { textAlign: 'right', fontVariant: ['tabular-nums'] },
  center: { textAlign: 'center' },
  // On the web, one long word would otherwise push past the edge of its row.
  grow: { flex: 1, minWidth: 0 },
});
