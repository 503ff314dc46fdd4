import { LIMITS } from '../../../../domain/limits';
import { counted, dotted } from '../../../../domain/words';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/list/ListRow';
import { ShownRows } from '../../../components/list/ShowMore';
import { Waiting } from '../../../components/States';
import { Text } from '../../../components/Text';
import { useOpener } from '../../../hooks/useOpener';
import { useRead } from '../../../hooks/useRead';

const OPENINGS = { kind: 'opening', lines: false, limit: LIMITS.pageSize };

/** The adjustments that an import made, as they now stand. */
export function useAdjustments(ids = []) {
  const read = useRead(ids.length ? '/adjustments' : null, OPENINGS, { cached: false, gcTime: 0 });
  const adjustments = read.data?.items.filter(({ id }) => ids.includes(id)).reverse();
  return { read, adjustments, nextDraft: adjustments?.find(({ status }) => status === 'draft') };
}

export function Drafts({ read, adjustments, nextDraft }) {
  const opener = useOpener();
  if (!adjustments) return <Waiting read={read} />;
  return (
    <Card title={nextDraft ? 'Drafts to post' : 'All posted'}>
      {nextDraft && (
        <Text size={14} tone="muted">
          The stock is in your books once its draft is posted.
        </Text>
      )}
      <ShownRows
        items={adjustments}
        renderItem={({ id, number, warehouseName, lineCount, status }) => (
          <ListRow
            key={id}
            title={warehouseName}
            subtitle={dotted(number, counted(lineCount, 'line'))}
            status={status}
            onPress={opener('adjustments', id)}
          />
        )}
      />
    </Card>
  );
}
