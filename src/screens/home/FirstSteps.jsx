import { useNavigation } from '@react-navigation/native';
import { Card } from '../../components/Card';
import { Stack } from '../../components/Layout';
import { MenuRow } from '../../components/MenuRow';
import { Text } from '../../components/Text';
import { useCan } from '../../hooks/useCompany';
import { useRead } from '../../hooks/useRead';
import { useWarehouses } from '../../hooks/useWarehouses';

/** The way in for a new company, shown until it has a product. */
export function FirstSteps() {
  const navigation = useNavigation();
  const mayAdd = useCan()('write:products');
  const { data: products } = useRead('/products', { limit: 1 });
  const hasWarehouse = useWarehouses().options.length > 0;
  if (products?.items.length !== 0) return null;

  const step = (title, icon, screen) => (
    <MenuRow {...{ title, icon }} trailing="chevron-right" onPress={() => navigation.push(screen)} />
  );
  return (
    <Card title="Add your first warehouse and product">
      <Text size={14} tone="muted">
        {mayAdd
          ? 'Then enter your opening stock, and the books keep themselves.'
          : 'An owner or an admin can add them.'}
      </Text>
      {mayAdd && (
        <Stack>
          {hasWarehouse
            ? step('Warehouse added', 'check-circle', 'warehouses')
            : step('Add a warehouse', 'warehouse', 'warehouses/form')}
          {step('Add a product', 'package-variant-closed', 'products/form')}
          {step('Import from a spreadsheet', 'file-import-outline', 'import')}
        </Stack>
      )}
    </Card>
  );
}
