import { StyleSheet, View } from 'react-native';
import { statusLabel } from '../../domain/words';
import { useTints } from '../theme/styles';
import { RADIUS, SPACE } from '../theme/tokens';
import { Text } from './Text';

const STATUSES = {
  success: 'posted received approved completed delivered settled finalized paid available running counted',
  action: 'confirmed submitted ordered released open planned shipped',
  warning: 'partial in_progress in_transit loaded on_trip maintenance recount reversal unsent',
  danger: 'rejected cancelled reversed overdue down conflict refused',
};

const toneOf = (status) =>
  Object.keys(STATUSES).find((tone) => STATUSES[tone].split(' ').includes(status)) ?? 'muted';

export function StatusPill({ status }) {
  const tone = toneOf(status);
  return (
    <View style={[styles.pill, useTints()[tone]]}>
      <Text size={12} bold tone={tone}>
        {statusLabel(status)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: RADIUS.round, paddingHorizontal: SPACE.m, paddingVertical: SPACE.xs },
});
