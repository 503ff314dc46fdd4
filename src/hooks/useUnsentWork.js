import { startTransition, useEffect, useMemo, useState } from 'react';
import { outboxItems, useOutbox } from '../stores/outbox';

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

/** Follows the outbox without holding up the tap that changed it. A screen out of sight catches up on its return. */
export function useUnsentWork({ isInSight = true } = {}) {
  const [queued, setQueued] = useState(outboxItems);
  useEffect(() => {
    if (!isInSight) return;
    setQueued(outboxItems());
    return useOutbox.subscribe(({ items }) => startTransition(() => setQueued(items)));
  }, [isInSight]);
  return useMemo(() => unsentWorkIn(queued), [queued]);
}
