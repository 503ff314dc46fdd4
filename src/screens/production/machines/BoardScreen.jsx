import { useCallback, useState } from 'react';
import { groupBy } from '../../../../domain/collections';
import { MACHINE_STATUSES } from '../../../../domain/machines/schemas';
import { searchable } from '../../../../domain/search';
import { statusLabel } from '../../../../domain/words';
import { Chips } from '../../../components/Chips';
import { ListTools, NOTHING_FOUND } from '../../../components/list/ListTools';
import { PagedList } from '../../../components/list/PagedList';
import { SearchBox } from '../../../components/list/SearchBox';
import { Screen } from '../../../components/Screen';
import { EmptyState } from '../../../components/States';
import { useCan } from '../../../hooks/useCompany';
import { useDebounced } from '../../../hooks/useDebounced';
import { useOpener } from '../../../hooks/useOpener';
import { MachineCard } from './MachineCard';
import { useMachines } from './useMachines';
import { useStopButton } from './useStopButton';

const FEW_ENOUGH_TO_SCAN = 6;

// Cards move only after a pause, so that a double tap cannot land on the next machine's button.
const REORDER_MS = 800;

function useDownFirst(machines) {
  const down = machines.filter(({ status }) => status === 'down').map(({ id }) => id);
  const first = new Set(useDebounced(down.join(), REORDER_MS).split(','));
  return [true, false].flatMap((isFirst) => machines.filter(({ id }) => first.has(id) === isFirst));
}

function ListedMachine({ machine, button }) {
  const open = useOpener()('machines', machine.id);
  return (
    <MachineCard machine={machine} button={button} onOpen={useCan()('read:downtimes') ? open : undefined} />
  );
}

function Board({ pages }) {
  const [status, setStatus] = useState();
  const [typed, setTyped] = useState('');
  const { buttonFor, sheet } = useStopButton();
  const renderMachine = useCallback(
    (machine) => <ListedMachine machine={machine} button={buttonFor(machine)} />,
    [buttonFor],
  );
  const machines = useDownFirst(pages.items);
  const groups = groupBy(machines, (machine) => (machine.archived ? 'archived' : machine.status));
  const chosen = status ? (groups.get(status) ?? []) : machines.filter(({ archived }) => !archived);
  const chips = [...MACHINE_STATUSES, ...(groups.has('archived') ? ['archived'] : [])].map((value) => ({
    value,
    label: `${statusLabel(value)} ${groups.get(value)?.length ?? 0}`,
  }));
  return (
    <>
      <ListTools>
        {machines.length > FEW_ENOUGH_TO_SCAN && <SearchBox value={typed} onChange={setTyped} />}
        <Chips options={[{ label: 'All' }, ...chips]} value={status} onChange={setStatus} />
      </ListTools>
      <PagedList
        pages={{ ...pages, items: chosen.filter(({ name }) => searchable(name).includes(searchable(typed))) }}
        renderItem={renderMachine}
        empty={NOTHING_FOUND}
      />
      {sheet}
    </>
  );
}

export function BoardScreen({ description: { title, icon, emptyText }, navigation }) {
  const pages = useMachines();
  const add = useCan()('write:machines') && {
    icon: 'plus',
    label: 'New machine',
    onPress: () => navigation.push('machines/form'),
  };
  return (
    <Screen title={title} read={pages} actions={[add]} scroll={false}>
      {() =>
        pages.items.length ? (
          <Board pages={pages} />
        ) : (
          <EmptyState icon={icon} title="No machines yet" text={emptyText} action={add} />
        )
      }
    </Screen>
  );
}
