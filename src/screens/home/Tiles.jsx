import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { OPEN_ORDER_STATUSES } from '../../../domain/documents/purchaseOrder';
import { Card } from '../../components/Card';
import { IconCircle } from '../../components/Icon';
import { Row, Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useCompany';
import { RADIUS, SPACE } from '../../theme/tokens';

// Money comes last and takes a whole row, since it can be far longer than a count.
const TILES = {
  lowStock: { label: 'Low on stock', icon: 'alert-outline', tone: 'warning', opens: ['reports/low-stock'] },
  openOrders: {
    label: 'Open purchase orders',
    icon: 'cart-outline',
    opens: ['purchase-orders', { status: OPEN_ORDER_STATUSES.join() }],
  },
  productionInProgress: {
    label: 'Production in progress',
    icon: 'factory',
    tone: 'success',
    opens: ['production-orders', { status: 'in_progress' }],
  },
  shipmentsInTransit: {
    label: 'Shipments in transit',
    icon: 'truck-outline',
    opens: ['shipments', { status: 'in_transit' }],
  },
  payablesDue: {
    label: 'Payables due',
    icon: 'cash-clock',
    tone: 'danger',
    isMoney: true,
    opens: ['reports/payables'],
  },
};

/** A tile for each figure that the server gave this role. */
export const Tiles = memo(function Tiles({ figures }) {
  const navigation = useNavigation();
  const format = useFormat();
  return (
    <Row wrap gap="m" align="stretch">
      {Object.entries(TILES)
        .filter(([name]) => name in figures)
        .map(([name, { label, icon, tone, isMoney, opens }]) => {
          const figure = isMoney ? format.money(figures[name]) : format.count(figures[name]);
          return (
            <Card
              key={name}
              accessibilityLabel={`${label}: ${figure}`}
              onPress={() => navigation.push(...opens)}
              style={[styles.tile, isMoney && styles.wide]}
            >
              <Row gap="m">
                <IconCircle name={icon} tone={tone} />
                <Stack grow>
                  <Text size={24} bold figure>
                    {figure}
                  </Text>
                </Stack>
              </Row>
              <Text size={14} tone="muted">
                {label}
              </Text>
            </Card>
          );
        })}
    </Row>
  );
});

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '40%', borderRadius: RADIUS.tile, gap: SPACE.s },
  wide: { flexBasis: '100%' },
});
