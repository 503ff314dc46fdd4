import { useCallback, useState } from 'react';
import { flashDone, flashError } from '../../../components/Flashes';
import { useCan } from '../../../hooks/useCompany';
import { ReasonSheet } from './ReasonSheet';
import { tapRunningAgain, tapStopped } from '../../../api/stopTaps';

const confirm = (tap, message) => tap.then(() => flashDone(message), flashError);

function buttonOf(machine, askWhy) {
  const button =
    machine.status === 'down'
      ? {
          label: 'Running again',
          icon: 'play',
          tone: 'success',
          onPress: () => confirm(tapRunningAgain(machine), 'Stop ended'),
        }
      : {
          label: 'Machine stopped',
          icon: 'stop',
          onPress: () => askWhy({ machine, start: new Date().toISOString() }),
        };
  return { ...button, accessibilityLabel: `${button.label}: ${machine.name}` };
}

/** Gives `buttonFor(machine)`, the props of its one button if it has one, and the `sheet` that asks for a reason. */
export function useStopButton() {
  const mayLog = useCan()('write:downtimes');
  const [asking, setAsking] = useState(null);
  const buttonFor = useCallback(
    (machine) => (mayLog && !machine.archived ? buttonOf(machine, setAsking) : null),
    [mayLog],
  );

  const sheet = asking && (
    <ReasonSheet
      title={`Why did ${asking.machine.name} stop?`}
      onPick={(reason) => confirm(tapStopped(asking.machine, asking.start, reason), 'Stop logged')}
      onClose={() => setAsking(null)}
    />
  );
  return { buttonFor, sheet };
}
