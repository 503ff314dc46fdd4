import { View } from 'react-native';
import { themedStyles } from '../../../theme/styles';
import { RADIUS, SPACE } from '../../../theme/tokens';

export const progressText = ({ all, uncounted }, format) =>
  `${format.count(all - uncounted)} of ${format.count(all)}`;

/** A bar for a tally of lines. The figures stand beside it, so screen readers pass over it. */
export function Progress({ tally: { all, uncounted } }) {
  const styles = useStyles();
  const width = `${all ? (100 * (all - uncounted)) / all : 0}%`;
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.bar, !uncounted && styles.full, { width }]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { height: SPACE.xs, borderRadius: RADIUS.round, backgroundColor: colors.line, overflow: 'hidden' },
  bar: { height: '100%', backgroundColor: colors.accent },
  full: { backgroundColor: colors.success },
}));
