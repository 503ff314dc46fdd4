import { useState } from 'react';
import { flashError } from '../components/Flashes';
import { ConfirmSheet } from '../components/Sheet';
import { useUnsentWork } from './useUnsentWork';

/** `leave(label, task)` signs out or changes company, and first asks in `sheet` if that leaves work unsent. */
export function useLeaving() {
  const { warning } = useUnsentWork();
  const [asked, setAsked] = useState(null);
  const leave = (label, task) =>
    warning ? setAsked({ label, text: warning, onConfirm: task }) : Promise.resolve(task()).catch(flashError);
  const sheet = asked && <ConfirmSheet {...asked} title={`${asked.label}?`} onClose={() => setAsked(null)} />;
  return { leave, sheet };
}
