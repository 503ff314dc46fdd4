import { Card } from '../../../components/Card';
import { Waiting } from '../../../components/States';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../hooks/useCompany';
import { useRead } from '../../../hooks/useRead';
import { StopRows } from './StopsCard';
import { stopSummary } from './stopSummary';
import { LIVE } from './useMachines';

const withCost = (stop, format) => ({ ...stopSummary(stop, format), figure: format.hours(stop.hours) });

/** The stops that fell inside a production order's run, and the hours they cost. */
export function OrderStops({ order }) {
  const format = useFormat();
  const hasRun = order.machineId && order.startedAt && !order.reversalOfId;
  const read = useRead(hasRun ? `/production-orders/${order.id}/stops` : null, {}, order.endedAt ? {} : LIVE);
  const { items = [], downtimeHours } = read.data ?? {};
  if (!hasRun) return null;
  const cost = items.length > 0 && (
    <Text bold figure tone="danger">
      {format.hours(downtimeHours)}
    </Text>
  );
  return (
    <Card title="Stops during the run" aside={cost}>
      {read.data ? (
        <StopRows stops={items} summaryOf={withCost} emptyText="No time was lost to stops." />
      ) : (
        <Waiting read={read} />
      )}
    </Card>
  );
}
