import { ActivityIndicator, StyleSheet } from 'react-native';
import { useColors } from '../theme/styles';
import { SPACE } from '../theme/tokens';
import { Button } from './Button';
import { IconCircle } from './Icon';
import { Stack } from './Layout';
import { Text } from './Text';

export const Loading = () => (
  <ActivityIndicator accessibilityLabel="Loading" color={useColors().action} style={styles.state} />
);

/** An icon, a sentence and perhaps a button, where there is nothing else to show. */
export const EmptyState = ({ icon, tone, title, text, action }) => (
  <Stack gap="m" style={styles.state}>
    <IconCircle name={icon} tone={tone} size={72} />
    <Text size={18} bold center>
      {title}
    </Text>
    {text ? (
      <Text size={14} tone="muted" center>
        {text}
      </Text>
    ) : null}
    {action && <Button {...action} />}
  </Stack>
);

/** What stands in for a read that has no data: its progress, or its error and a way to try again. */
export function Waiting({ read: { error, refetch, isFetching } }) {
  if (!error) return <Loading />;
  const look = error.unreachable
    ? { icon: 'cloud-off-outline', tone: 'warning', title: 'Not on this phone yet' }
    : { icon: 'alert-circle-outline', tone: 'danger', title: 'This could not be loaded' };
  return (
    <EmptyState
      {...look}
      text={error.message}
      action={{ label: 'Try again', onPress: refetch, busy: isFetching }}
    />
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', paddingHorizontal: SPACE.xl, paddingVertical: 2 * SPACE.xl },
});
