// "Machine stopped" and "Running again" always go through the outbox, so they work the same with or without signal.
import { afterTaps } from '../../domain/machines/board';
import { enqueue, outboxItems, removeItems, scopeOfItem } from '../stores/outbox';
import { newId } from './ids';
import { queryClient, refreshReads } from './queries';
import { onSent } from './sync';

const KIND = 'stop';

export const isTap = ({ kind }) => kind === KIND;

const tapAt = (machine) => ({
  kind: KIND,
  method: 'post',
  timed: true,
  about: machine.name,
  screen: ['machines'],
});

/** An item's `stop` is the stop as the tap leaves it, and `isNew` says that the server may never have seen it. */
export function tapStopped(machine, start, { name, kind }) {
  const stop = { id: newId(), machineId: machine.id, start, reason: name, kind };
  return enqueue({
    ...tapAt(machine),
    label: `Stopped: ${name}`,
    path: '/downtimes',
    body: stop,
    stop,
    isNew: true,
  });
}

/** If the stop's first tap is still waiting, the two go as one. */
export async function tapRunningAgain(machine) {
  const [stop] = machine.stops;
  const end = new Date().toISOString();
  const waiting = outboxItems().filter((item) => isTap(item) && item.stop.id === stop.id);
  const isNew = waiting.some((item) => item.isNew);
  await enqueue({
    ...tapAt(machine),
    label: isNew ? `Stopped: ${stop.reason}, then running again` : 'Running again',
    path: `/downtimes/${stop.id}/end`,
    body: isNew ? { end, stop } : { end },
    stop: { ...stop, end },
    isNew,
  });
  await removeItems(waiting);
}

// A sent tap leaves the outbox before the board is read again, and the board must not fall back meanwhile.
onSent(KIND, (stop, [item]) => {
  const withTap = (page) => ({ ...page, items: afterTaps(page.items, [stop]) });
  queryClient.setQueriesData(
    { queryKey: ['read', scopeOfItem(item), '/machines'] },
    (data) => data?.pages && { ...data, pages: data.pages.map(withTap) },
  );
  refreshReads();
});
