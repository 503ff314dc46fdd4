import { useNavigation } from '@react-navigation/native';
import { Card } from '../../components/Card';
import { Stack } from '../../components/Layout';
import { MenuRow } from '../../components/MenuRow';
import { Text } from '../../components/Text';
import { useCan } from '../../hooks/useCompany';
import { useRead } from '../../hooks/useRead';
import { useWarehouses } from '../../hooks/useWarehouses';

function Step({ opens, params, ...row }) {
  const navigation = useNavigation();
  return <MenuRow {...row} trailing="chevron-right" onPress={() => navigation.push(opens, params)} />;
}

const Steps = ({ title, text, children }) => (
  <Card title={title}>
    <Text size={14} tone="muted">
      {text}
    </Text>
    {children && <Stack>{children}</Stack>}
  </Card>
);

function FirstProduct({ mayAdd }) {
  const hasWarehouse = useWarehouses().options.length > 0;
  const title = 'Add your first warehouse and product';
  if (!mayAdd) return <Steps title={title} text="An owner or an admin can add them." />;
  return (
    <Steps title={title} text="Then enter your opening stock, and the books keep themselves.">
      {hasWarehouse ? (
        <Step title="Warehouse added" icon="check-circle" opens="warehouses" />
      ) : (
        <Step title="Add a warehouse" icon="warehouse" opens="warehouses/form" />
      )}
      <Step title="Add a product" icon="package-variant-closed" opens="products/form" />
      <Step title="Import from a spreadsheet" icon="file-import-outline" opens="import" />
    </Steps>
  );
}

/** Undefined until the list has been read. */
const useHasAny = (path) => useRead(path, { limit: 1 }).data?.items.some(Boolean);

const FirstStock = () =>
  useHasAny('/stock-moves') === false && (
    <Steps title="Now bring in your stock" text="Say what you hold today, and what it cost.">
      <Step
        title="Enter opening stock"
        icon="plus-minus-variant"
        opens="adjustments/form"
        params={{ kind: 'opening' }}
      />
      <Step title="Add another product" icon="package-variant-closed" opens="products/form" />
      <Step title="Invite your team" icon="account-plus-outline" opens="members/form" />
    </Steps>
  );

/** The way in for a new company, shown until it has a product and some stock. */
export function FirstSteps() {
  const mayAdd = useCan()('write:products');
  const hasProducts = useHasAny('/products');
  if (hasProducts === false) return <FirstProduct mayAdd={mayAdd} />;
  return hasProducts && mayAdd && <FirstStock />;
}
