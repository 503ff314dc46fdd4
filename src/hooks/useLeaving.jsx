import { useState } from 'react';
import { flashError } from '../components/Flashes';
import { ConfirmSheet } from '../components/Sheet';
import { outboxItems } from '../stores/outbox';
import { unsentWorkIn } from './useUnsentWork';

/** `leave(label, task)` signs out or changes company, and first asks in `sheet` if that leaves work unsent. */
export function useLeaving() {
  const [asked, setAsked] = useState(null);
  function leave(label, task) {
    const { warning } = unsentWorkIn(outboxItems());
    return warning
      ? setAsked({ label, text: warning, onConfirm: task })
      : Promise.resolve(task()).catch(flashError);
  }
  const sheet = asked && <ConfirmSheet {...asked} title={`${asked.label}?`} onClose={() => setAsked(null)} />;
  return { leave, sheet };
}
