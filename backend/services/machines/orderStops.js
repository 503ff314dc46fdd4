import { groupBy } from '../../../domain/collections.js';
import { hoursOf, stoppedTime } from '../../../domain/machines/figures.js';
import { lengthOf, spanOf } from '../../../domain/machines/spans.js';
import { requireDocument } from '../documents/rows.js';
import { stopOf, stopsDuring, withReason } from './stopRows.js';

/** The stops of an order's machine between its start and its end, each with the `hours` that fell inside. */
export async function stopsOfOrder(context, id) {
  const { machineId, startedAt, endedAt } = await requireDocument(context, 'production-orders', id);
  if (!machineId || !startedAt) return { items: [], downtimeHours: hoursOf(0) };
  const run = spanOf({ start: startedAt, end: endedAt }, context.now);
  const during = stopsDuring(context, run).where('d.machineId', '=', machineId).orderBy('d.start');
  const stops = (await withReason(during).execute()).map(stopOf);
  const lost = stoppedTime(
    stops.map((stop) => spanOf(stop, context.now)),
    [run],
  );
  const lostTo = groupBy(lost, (piece) => piece.id);
  return {
    items: stops
      .filter((stop) => lostTo.has(stop.id))
      .map((stop) => ({ ...stop, hours: hoursOf(lengthOf(lostTo.get(stop.id))) })),
    downtimeHours: hoursOf(lengthOf(lost)),
  };
}
