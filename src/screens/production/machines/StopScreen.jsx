import { changesIn } from '../../../../domain/machines/wording';
import { capitalized, dotted } from '../../../../domain/words';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Facts } from '../../../components/Facts';
import { Stack } from '../../../components/Layout';
import { Summary } from '../../../components/list/RecordCard';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../hooks/useCompany';
import { useDeletion } from '../../../hooks/useDeletion';
import { useOpener } from '../../../hooks/useOpener';
import { useRead } from '../../../hooks/useRead';
import { stopSummary } from './stopSummary';

const Step = ({ action, doneAt, doneByEmail, changes = [] }) => (
  <Stack>
    <Text bold>{capitalized(action)}</Text>
    <Text size={14} tone="muted">
      {dotted(useFormat().dateTime(doneAt), doneByEmail)}
    </Text>
    {changes.map((change) => (
      <Text key={change} size={14}>
        {change}
      </Text>
    ))}
  </Stack>
);

function History({ stop }) {
  const format = useFormat();
  return (
    <Card title="History">
      <Step action="logged" doneAt={stop.createdAt} doneByEmail={stop.createdByEmail} />
      {stop.history.map((step, index) => (
        <Step
          key={index}
          {...step}
          changes={changesIn(step.before, stop.history[index + 1]?.before ?? stop, format)}
        />
      ))}
    </Card>
  );
}

export function StopScreen({ navigation, route }) {
  const id = route.params?.id;
  const format = useFormat();
  const opener = useOpener();
  const read = useRead(`/downtimes/${id}/history`);
  const deletion = useDeletion('downtimes', { id });
  const isKept = read.data?.deleted === false;
  const correct = () => navigation.push('downtimes/form', { id });
  return (
    <Screen
      title="Stop"
      read={read}
      actions={[isKept && deletion.action]}
      footer={isKept && <Button kind="main" icon="pencil-outline" label="Correct" onPress={correct} />}
    >
      {(stop) => (
        <>
          {stop.deleted && <Notice tone="warning">This stop was deleted, and counts in no figure.</Notice>}
          <Card>
            <Summary {...stopSummary(stop, format)} />
            {stop.note ? <Text>{stop.note}</Text> : null}
            <Facts facts={[['Machine', stop.machineName, opener('machines', stop.machineId)]]} />
          </Card>
          <History stop={stop} />
          {deletion.sheet}
        </>
      )}
    </Screen>
  );
}
