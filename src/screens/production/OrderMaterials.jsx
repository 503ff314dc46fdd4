import { isPositive } from '../../../domain/decimal';
import { UNFINISHED_STATUSES } from '../../../domain/documents/productionOrder';
import { counted } from '../../../domain/words';
import { Card } from '../../components/Card';
import { Row, Stack } from '../../components/Layout';
import { ListRow } from '../../components/list/ListRow';
import { ShownRows } from '../../components/list/ShowMore';
import { Notice } from '../../components/Notice';
import { Waiting } from '../../components/States';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useCompany';
import { useRead } from '../../hooks/useRead';

const COLUMNS = { needed: 'Needed', available: 'Available', shortage: 'Shortage' };

// A long figure widens its column, or takes a row of its own, rather than break in two.
const COLUMN = { flexGrow: 1, minWidth: '25%' };

export const isShort = (item) => isPositive(item.shortage);

export const useRequirements = (order) => useRead(`/production-orders/${order.id}/requirements`);

function Requirement({ item }) {
  const format = useFormat();
  return (
    <ListRow title={item.productName}>
      <Row wrap align="flex-start">
        {Object.entries(COLUMNS).map(([key, label]) => {
          const figure = format.qty(item[key], item.productUnit);
          const isAlarming = key === 'shortage' && isShort(item);
          return (
            <Stack key={key} style={COLUMN} accessible accessibilityLabel={`${label}: ${figure}`}>
              <Text size={12} tone="muted" figure>
                {label}
              </Text>
              <Text size={14} figure bold={isAlarming} tone={isAlarming ? 'danger' : 'text'}>
                {figure}
              </Text>
            </Stack>
          );
        })}
      </Row>
    </ListRow>
  );
}

function Requirements({ order }) {
  const read = useRequirements(order);
  const items = read.data?.items ?? [];
  const short = items.filter(isShort);
  const consequence = order.status === 'in_progress' ? 'be completed as planned' : 'start';
  return (
    <Card title="Material requirements">
      {!read.data && <Waiting read={read} />}
      {short.length > 0 && (
        <Notice tone="warning">
          {order.warehouseName} is short of {counted(short.length, 'component')}, so this order cannot{' '}
          {consequence} yet.
        </Notice>
      )}
      <ShownRows
        items={[...short, ...items.filter((item) => !isShort(item))]}
        renderItem={(item) => <Requirement key={item.productId} item={item} />}
      />
    </Card>
  );
}

function Consumption({ order }) {
  const format = useFormat();
  return (
    <Card title="Components used">
      <ShownRows
        items={order.consumed}
        renderItem={(line, index) => (
          <ListRow
            key={index}
            title={line.productName}
            subtitle={line.productCode}
            figure={format.qty(line.qtyBase, line.productUnit)}
            note={format.money(line.value)}
          />
        )}
      />
    </Card>
  );
}

/** What an order still needs or, once it is completed, what it used. */
export function OrderMaterials({ order }) {
  if (order.unsentStatus)
    return <Notice>The material requirements show once this draft has been sent.</Notice>;
  if (UNFINISHED_STATUSES.includes(order.status)) return <Requirements order={order} />;
  return order.consumed?.length > 0 && <Consumption order={order} />;
}
