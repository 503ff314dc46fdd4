import { groupBy } from '../../../../domain/collections';
import { counted } from '../../../../domain/words';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/list/ListRow';
import { ShownRows } from '../../../components/list/ShowMore';
import { Notice } from '../../../components/Notice';
import { useFormat } from '../../../hooks/useCompany';
import { removeItems } from '../../../stores/outbox';
import { useUnsentEntries } from './useCount';

/** This phone's entries that the server would not take, by reason. They stay until dismissed. */
export function RefusedEntries({ countId }) {
  const format = useFormat();
  const refused = useUnsentEntries(countId, { areRefused: true });
  return [...groupBy(refused, ({ refusal }) => refusal.message)].map(([reason, items]) => (
    <Card key={reason} title={`${counted(items.length, 'entry')} refused`}>
      <Notice tone="danger">{reason}</Notice>
      <ShownRows
        items={items}
        renderItem={({ key, label, body }) => (
          <ListRow key={key} title={label} subtitle={format.dateTime(body.countedAt)} />
        )}
      />
      <Button label="Dismiss" tone="danger" onPress={() => removeItems(items)} />
    </Card>
  ));
}
