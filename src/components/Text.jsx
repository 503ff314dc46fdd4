import { Text as NativeText } from 'react-native';
import { BOLD, REGULAR } from '../theme/fonts';
import { useColors } from '../theme/styles';
import { MOST_TEXT_SCALE } from '../theme/tokens';

const TABULAR = { fontVariant: ['tabular-nums'] };

/** `size` is 12, 14, 16, 18, 20 or 24, and `tone` a theme colour. A `figure` is right-aligned, in even digits. */
export function Text({ size = 16, tone = 'text', bold, figure, center, grow, style, ...props }) {
  const look = {
    fontSize: size,
    lineHeight: Math.round(size * 1.35),
    color: useColors()[tone],
    textAlign: center ? 'center' : figure ? 'right' : undefined,
    flex: grow ? 1 : undefined,
    // On the web, one long word would otherwise push past the edge of its row.
    minWidth: grow ? 0 : undefined,
  };
  return (
    <NativeText
      maxFontSizeMultiplier={MOST_TEXT_SCALE.wrapping}
      {...props}
      style={[bold ? BOLD : REGULAR, figure && TABULAR, look, style]}
    />
  );
}
