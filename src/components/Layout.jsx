import { StyleSheet, View } from 'react-native';
import { stylesFor } from '../theme/styles';
import { SPACE } from '../theme/tokens';

/** Children side by side. `gap` is a key of SPACE. */
export const Row = ({ gap = 's', align, wrap, grow, style, ...props }) => (
  <View
    {...props}
    style={[styles.row, ALIGNS[align], GAPS[gap], wrap && styles.wrap, grow && styles.grow, style]}
  />
);

/** Children one above the other. */
export const Stack = ({ gap, grow, style, ...props }) => (
  <View {...props} style={[GAPS[gap], grow && styles.grow, style]} />
);

const GAPS = stylesFor(Object.keys(SPACE), (gap) => ({ gap: SPACE[gap] }));
const ALIGNS = stylesFor(['flex-start', 'flex-end', 'stretch'], (alignItems) => ({ alignItems }));

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
});
