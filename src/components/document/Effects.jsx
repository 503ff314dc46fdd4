import { isNegative } from '../../../domain/decimal';
import { dotted } from '../../../domain/words';
import { useFormat } from '../../hooks/useCompany';
import { Stack } from '../Layout';
import { ListRow } from '../list/ListRow';
import { ShowMore, useShownCount } from '../list/ShowMore';
import { Text } from '../Text';
import { EntryTable } from './EntryTable';

/** A move's signed quantity and value, for a Summary. */
export const moveFigures = (move, format) => ({
  figure: format.signedQty(move.qtyBase, move.productUnit),
  figureTone: isNegative(move.qtyBase) ? 'danger' : 'success',
  note: format.signedMoney(move.value),
});

const Titled = ({ title, children }) => (
  <Stack gap="s">
    <Text bold>{title}</Text>
    {children}
  </Stack>
);

/** The entries and moves that a document has posted, or is about to. Each part stands in a `Frame` with a title. */
export function Effects({ effects: { moves, moveCount, entries = [] }, Frame = Titled }) {
  const format = useFormat();
  const shown = useShownCount(moves.length);
  return (
    <>
      {entries.map((entry) => (
        <Frame
          key={entry.id}
          title={entries.length > 1 ? `Journal entry, ${format.date(entry.date)}` : 'Journal entry'}
        >
          <EntryTable lines={entry.lines} />
        </Frame>
      ))}
      {moveCount > 0 && (
        <Frame title="Stock moves">
          <Stack>
            {moves.slice(0, shown.count).map((move) => (
              <ListRow
                key={move.id}
                title={move.productName}
                subtitle={dotted(move.warehouseName, move.shelfCode)}
                {...moveFigures(move, format)}
              />
            ))}
          </Stack>
          <ShowMore {...shown} />
          {shown.left <= 0 && moveCount > moves.length && (
            <Text size={14} tone="muted">
              And {format.count(moveCount - moves.length)} more, each in its product’s history.
            </Text>
          )}
        </Frame>
      )}
    </>
  );
}
