import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { ENTITIES } from '../../../domain/references';
import { dotted, plural } from '../../../domain/words';
import { newId } from '../../api/ids';
import { saveRecord } from '../../api/records';
import { useAge } from '../../hooks/useAge';
import { useCan, useFormat } from '../../hooks/useCompany';
import { usePages } from '../../hooks/useRead';
import { useSearch } from '../../hooks/useSearch';
import { useSteadyRows } from '../../hooks/useSteadyRows';
import { Button, OnlineButton } from '../Button';
import { Stack } from '../Layout';
import { Notice } from '../Notice';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { ListRow } from './ListRow';
import { ListTools, NOTHING_FOUND } from './ListTools';
import { PagedList } from './PagedList';
import { SearchBox } from './SearchBox';

function usualSummary(record, format, entity) {
  const { labels, isDocument } = ENTITIES[entity];
  const [title, code] = labels.map((label) => record[label]);
  if (!isDocument)
    return { title, subtitle: code ?? record.warehouseName ?? (record.name === title ? null : record.name) };
  const party = record.supplierName ?? record.customerName ?? record.requestedByEmail;
  return { title, subtitle: dotted(party, format.date(record.date)), status: record.status };
}

// What an empty search says of where its records come from.
const ORIGINS = {
  units: 'Type one above, such as pc or kg.',
  'purchase-requests': 'A request can be ordered once it is approved.',
  'purchase-orders': 'Goods are received against a confirmed order.',
  'goods-receipts': 'Goods are returned against a posted receipt.',
  'delivery-notes': 'A note can be shipped once it is posted.',
};

// These need more than a name, so a missing one is made in its own form, which leads back to the search.
const MADE_IN_A_FORM = ['products', 'recipes', 'machines'];

const NO_MORE = { hasMore: false, loadMore: undefined };

function NewInForm({ entity }) {
  const navigation = useNavigation();
  return (
    <Button
      icon="plus"
      label={`New ${ENTITIES[entity].noun}`}
      onPress={() => navigation.push(`${entity}/form`)}
    />
  );
}

function AddByName({ entity, name, filter, found, onAdded }) {
  const [label] = ENTITIES[entity].labels;
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => saveRecord(entity, { ...filter, id: newId(), [label]: name }),
    onSuccess: onAdded,
  });
  if (!name || found?.some((record) => record[label]?.toLowerCase() === name.toLowerCase())) return null;
  return (
    <Stack gap="s">
      <OnlineButton
        icon="plus"
        label={`Add “${name}”`}
        offlineLabel="Connect to add"
        busy={isPending}
        onPress={mutate}
      />
      {error && <Notice tone="danger">{error.message}</Notice>}
    </Stack>
  );
}

/**
 * Chooses one record by search, from the entity's list or another `path`. With `canAdd`, one that is missing is made
 * from the words typed and the `filter`.
 */
export function RecordPicker({
  entity,
  path = `/${entity}`,
  summaryOf = usualSummary,
  title,
  filter,
  canAdd,
  onPick,
  onClose,
}) {
  const { noun, isDocument } = ENTITIES[entity];
  const format = useFormat();
  const [q, search] = useSearch();
  const pages = usePages(path, { ...filter, ...(isDocument && { lines: false, standing: true }), q });
  const age = useAge(pages.staleSince);
  const name = search.value.trim();
  const isAnswered = name === (q ?? '') && Boolean(pages.items ?? pages.error);
  const { rows, touchProps } = useSteadyRows(pages.items, name, isAnswered);

  function pick(record) {
    onClose();
    onPick(record);
  }
  const mayWrite = useCan()(`write:${entity}`);
  const mayAdd = mayWrite && canAdd;
  const addition = canAdd ? (
    <AddByName {...{ entity, name, filter }} found={pages.items} onAdded={pick} />
  ) : (
    MADE_IN_A_FORM.includes(entity) && <NewInForm entity={entity} />
  );
  const none = {
    icon: 'tray',
    tone: 'muted',
    title: `No ${plural(noun)} to choose from`,
    text: ORIGINS[entity] ?? (mayAdd && 'Type a name above to add the first.'),
  };

  return (
    <Sheet
      title={title}
      onClose={onClose}
      scroll={false}
      footer={
        age && (
          <Text size={12} tone="warning" center>
            From this phone’s copy, saved {age}
          </Text>
        )
      }
    >
      <ListTools>
        <SearchBox {...search} label={mayAdd ? 'Search, or type a new one' : 'Search'} autoFocus />
      </ListTools>
      <Stack grow {...touchProps}>
        <PagedList
          pages={{ ...pages, ...(!isAnswered && NO_MORE), items: rows }}
          gap={null}
          renderItem={(record) => (
            <ListRow {...summaryOf(record, format, entity)} onPress={() => pick(record)} />
          )}
          empty={q ? !mayAdd && NOTHING_FOUND : none}
          footer={mayWrite && isAnswered && addition}
        />
      </Stack>
    </Sheet>
  );
}
