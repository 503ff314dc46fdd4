import { View } from 'react-native';
import { SPACE } from '../theme/tokens';

/** Children side by side. `gap` is a key of SPACE. */
export const Row = ({ gap = 's', align = 'center', wrap, grow, style, ...props }) => (
  <View
    {...props}
    style={[
      { flexDirection: 'row', alignItems: align, gap: SPACE[gap] },
      wrap && { flexWrap: 'wrap' },
      grow && { flex: 1 },
      style,
    ]}
  />
);

/** Children one above the other. */
export const Stack = ({ gap, grow, style, ...props }) => (
  <View {...props} style={[{ gap: SPACE[gap] }, grow && { flex: 1 }, style]} />
);
