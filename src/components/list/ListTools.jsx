import { StyleSheet } from 'react-native';
import { COLUMN, SPACE } from '../../theme/tokens';
import { Stack } from '../Layout';

/** Search and filters, which stay put above a list. */
export const ListTools = ({ children }) => (
  <Stack gap="s" style={styles.tools}>
    {children}
  </Stack>
);

export const NOTHING_FOUND = {
  icon: 'magnify',
  tone: 'muted',
  title: 'Nothing found',
  text: 'Try other words or filters.',
};

const styles = StyleSheet.create({
  tools: { ...COLUMN, paddingHorizontal: SPACE.l, paddingTop: SPACE.m, paddingBottom: SPACE.xs },
});
