import { memo } from 'react';
import { isCounted, isDifferent } from '../../../../domain/counts/line';
import { placeKey } from '../../../../domain/counts/stockCount';
import { dotted } from '../../../../domain/words';
import { ListRow } from '../../../components/list/ListRow';
import { useFormat } from '../../../hooks/useCompany';

function standingOf(line, format) {
  if (line.state === 'conflict' || line.state === 'recount') return { status: line.state };
  if (!isCounted(line)) return {};
  return {
    figure: format.qty(line.countedQty, line.productUnit),
    figureTone: isDifferent(line) ? 'warning' : 'success',
    note: dotted(isDifferent(line) && format.signedQty(line.difference), line.unsent && 'unsent'),
  };
}

export const LineRow = memo(({ line, onPick }) => (
  <ListRow
    title={line.productName}
    subtitle={dotted(line.shelfCode, line.productCode, line.note)}
    {...standingOf(line, useFormat())}
    onPress={() => onPick(placeKey(line))}
  />
));
