import { useNavigation } from '@react-navigation/native';
import { dotted } from '../../../../domain/words';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/list/ListRow';
import { ShownRows } from '../../../components/list/ShowMore';
import { Waiting } from '../../../components/States';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../hooks/useCompany';
import { useOpener } from '../../../hooks/useOpener';
import { usePages } from '../../../hooks/useRead';
import { stopSummary } from './stopSummary';
import { LIVE } from './useMachines';

const SHOWN = 8;

export function StopRows({ stops, emptyText, summaryOf = stopSummary }) {
  const format = useFormat();
  const opener = useOpener();
  if (!stops.length)
    return (
      <Text size={14} tone="muted">
        {emptyText}
      </Text>
    );
  return (
    <ShownRows
      items={stops}
      renderItem={(stop) => (
        <ListRow key={stop.id} {...summaryOf(stop, format)} onPress={opener('downtimes', stop.id)} />
      )}
    />
  );
}

/** Some of a machine's stops. `add` is the `label` of the button that adds one, and what that one starts with. */
export function StopsCard({ title, about, machine, filters, emptyText, add: { label, ...blank } }) {
  const navigation = useNavigation();
  const query = { ...filters, machineId: machine.id };
  const pages = usePages('/downtimes', { ...query, limit: SHOWN }, LIVE);
  const openForm = () =>
    navigation.push('downtimes/form', { ...blank, machineId: machine.id, machineName: machine.name });
  return (
    <Card title={title}>
      {pages.items ? <StopRows stops={pages.items} emptyText={emptyText} /> : <Waiting read={pages} />}
      {pages.hasMore && (
        <Button
          kind="plain"
          label="Show them all"
          onPress={() => navigation.push('downtimes', { ...query, about: dotted(machine.name, about) })}
        />
      )}
      {!machine.archived && <Button icon="plus" label={label} onPress={openForm} />}
    </Card>
  );
}
