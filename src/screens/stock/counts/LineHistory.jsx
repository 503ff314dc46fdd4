import { dotted } from '../../../../domain/words';
import { Button } from '../../../components/Button';
import { Stack } from '../../../components/Layout';
import { ListRow } from '../../../components/list/ListRow';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../hooks/useCompany';
import { usePages } from '../../../hooks/useRead';

const KINDS = {
  count: 'Counted',
  paper: 'From paper',
  choice: 'Figure chosen',
  recount: 'Sent for a recount',
  zero: 'Not counted, set to zero',
};

const titleOf = ({ kind, qty }) => (qty === null && kind !== 'recount' ? 'Cleared' : KINDS[kind]);

export function LineHistory({ count, line: { productId, shelfId, productUnit } }) {
  const format = useFormat();
  const pages = usePages(`/stock-counts/${count.id}/entries`, { productId, shelfId }, { cached: false });
  const { items, error } = pages;
  return (
    <Stack gap="xs">
      <Text size={14} bold>
        History
      </Text>
      {items?.map((entry) => (
        <ListRow
          key={entry.id}
          title={titleOf(entry)}
          subtitle={dotted(entry.countedByEmail, format.dateTime(entry.countedAt))}
          figure={entry.qty && format.qty(entry.qty, productUnit)}
        />
      ))}
      {!items?.length && (
        <Text size={14} tone="muted">
          {error?.message ?? (items ? 'No entry has arrived yet.' : 'Loading…')}
        </Text>
      )}
      {pages.hasMore && <Button kind="plain" label="Show earlier entries" onPress={pages.loadMore} />}
    </Stack>
  );
}
