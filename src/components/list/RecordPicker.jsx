import { useMutation } from '@tanstack/react-query';
import { ENTITIES } from '../../../domain/references';
import { dotted, plural } from '../../../domain/words';
import { newId } from '../../api/ids';
import { saveRecord } from '../../api/records';
import { useAge } from '../../hooks/useAge';
import { useCan, useFormat } from '../../hooks/useCompany';
import { usePages } from '../../hooks/useRead';
import { useSearch } from '../../hooks/useSearch';
import { OnlineButton } from '../Button';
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
  const { noun, labels, isDocument } = ENTITIES[entity];
  const format = useFormat();
  const [q, search] = useSearch();
  const pages = usePages(path, { ...filter, ...(isDocument && { lines: false, standing: true }), q });
  const age = useAge(pages.staleSince);

  function pick(record) {
    onClose();
    onPick(record);
  }
  const name = search.value.trim();
  const adding = useMutation({
    mutationFn: () => saveRecord(entity, { ...filter, id: newId(), [labels[0]]: name }),
    onSuccess: pick,
  });
  const mayAdd = useCan()(`write:${entity}`) && canAdd;
  const isNew =
    name && !pages.items?.some((record) => record[labels[0]]?.toLowerCase() === name.toLowerCase());
  const none = { icon: 'tray', tone: 'muted', title: `No ${plural(noun)} to choose from` };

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
        {mayAdd && isNew ? (
          <OnlineButton
            icon="plus"
            label={`Add “${name}”`}
            offlineLabel="Connect to add"
            busy={adding.isPending}
            onPress={adding.mutate}
          />
        ) : null}
        {adding.error && <Notice tone="danger">{adding.error.message}</Notice>}
      </ListTools>
      <PagedList
        pages={pages}
        gap={null}
        renderItem={(record) => (
          <ListRow {...summaryOf(record, format, entity)} onPress={() => pick(record)} />
        )}
        empty={q ? NOTHING_FOUND : { ...none, text: mayAdd ? 'Type a name above to add the first.' : null }}
      />
    </Sheet>
  );
}
