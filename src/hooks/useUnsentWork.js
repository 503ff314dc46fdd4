import { useMemo, useSyncExternalStore } from 'react';
import { outboxItems, useOutbox } from '../stores/outbox';

// The screens under the one on top catch up when they come back into sight.
const OUT_OF_SIGHT = () => () => {};

/** A draft counts once however often it was saved, and not at all if it was deleted before the server had it. */
function piecesOfWork(items) {
  const latest = new Map(items.map((item) => [item.kind === 'draft' ? item.path : item.key, item]));
  return [...latest.values()].filter(({ withdrawn, refusal }) => !withdrawn || refusal);
}

/** The outbox as a person counts it. `warning` is what to say before they sign out or switch company, if anything. */
export function unsentWorkIn(queued) {
  const items = piecesOfWork(queued);
  const refused = items.filter((item) => item.refusal).length;
  const subject = items.length === 1 ? '1 change has' : `${items.length} changes have`;
  const warning = `${subject} not been sent. Unsent work stays on this phone, hidden from others, until you are back in this company.`;
  return { items, refused, waiting: items.length - refused, warning: items.length ? warning : null };
}

export function useUnsentWork({ isInSight = true } = {}) {
  const queued = useSyncExternalStore(isInSight ? useOutbox.subscribe : OUT_OF_SIGHT, outboxItems);
  return useMemo(() => unsentWorkIn(queued), [queued]);
}
