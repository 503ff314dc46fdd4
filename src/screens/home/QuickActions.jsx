import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Card } from '../../components/Card';
import { Stack } from '../../components/Layout';
import { MenuRow } from '../../components/MenuRow';
import { useCan } from '../../hooks/useCompany';

const ACTIONS = [
  {
    title: 'Check stock',
    icon: 'package-variant',
    permission: 'read:stock-balances',
    opens: 'stock-balances',
  },
  {
    title: 'Receive goods',
    icon: 'package-down',
    permission: 'write:goods-receipts',
    opens: 'goods-receipts/form',
  },
  {
    title: 'Count stock',
    icon: 'clipboard-check-outline',
    permission: 'write:stock-counts',
    opens: 'stock-counts',
  },
  { title: 'Log downtime', icon: 'engine-off-outline', permission: 'write:downtimes', opens: 'machines' },
  {
    title: 'Plan production',
    icon: 'clipboard-play-outline',
    permission: 'write:production-orders',
    opens: 'production-orders/form',
  },
  {
    title: 'Order goods',
    icon: 'cart-plus',
    permission: 'write:purchase-orders',
    opens: 'purchase-orders/form',
  },
  {
    title: 'Pay a supplier',
    icon: 'cash-multiple',
    permission: 'write:supplier-payments',
    opens: 'supplier-payments/form',
  },
  {
    title: 'Deliver goods',
    icon: 'package-up',
    permission: 'write:delivery-notes',
    opens: 'delivery-notes/form',
  },
  {
    title: 'Plan a shipment',
    icon: 'truck-delivery-outline',
    permission: 'write:shipments',
    opens: 'shipments/form',
  },
];

export const QuickActions = memo(function QuickActions() {
  const navigation = useNavigation();
  const can = useCan();
  return (
    <Card title="Quick actions">
      <Stack>
        {ACTIONS.filter(({ permission }) => can(permission)).map(({ title, icon, opens }) => (
          <MenuRow
            key={title}
            title={title}
            icon={icon}
            trailing="chevron-right"
            onPress={() => navigation.push(opens)}
          />
        ))}
      </Stack>
    </Card>
  );
});
