import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Stack } from '../../../components/Layout';
import { ListRow } from '../../../components/list/ListRow';
import { Waiting } from '../../../components/States';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../hooks/useCompany';
import { useOpener } from '../../../hooks/useOpener';
import { usePages } from '../../../hooks/useRead';
import { stopSummary } from './stopSummary';

const AT_A_TIME = 10;

export function StopRows({ stops, emptyText, summaryOf = stopSummary }) {
  const [format, opener] = [useFormat(), useOpener()];
  if (!stops.length)
    return (
      <Text size={14} tone="muted">
        {emptyText}
      </Text>
    );
  return (
    <Stack>
      {stops.map((stop) => (
        <ListRow key={stop.id} {...summaryOf(stop, format)} onPress={opener('downtimes', stop.id)} />
      ))}
    </Stack>
  );
}

/** Some of a machine's stops. `add` is the `label` of the button that adds one, and what that one starts with. */
export function StopsCard({ title, machine, filters, emptyText, add: { label, ...blank } }) {
  const navigation = useNavigation();
  const pages = usePages('/downtimes', { ...filters, machineId: machine.id, limit: AT_A_TIME });
  const openForm = () =>
    navigation.push('downtimes/form', { ...blank, machineId: machine.id, machineName: machine.name });
  return (
    <Card title={title}>
      {pages.items ? <StopRows stops={pages.items} emptyText={emptyText} /> : <Waiting read={pages} />}
      {pages.hasMore && (
        <Button kind="plain" label="Show more" busy={pages.isFetching} onPress={pages.loadMore} />
      )}
      {!machine.archived && <Button icon="plus" label={label} onPress={openForm} />}
    </Card>
  );
}
