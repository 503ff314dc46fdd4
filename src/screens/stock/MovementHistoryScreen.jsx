import { dotted } from '../../../domain/words';
import { moveFigures } from '../../components/document/Effects';
import { PagedList } from '../../components/list/PagedList';
import { RecordCard } from '../../components/list/RecordCard';
import { Screen } from '../../components/Screen';
import { useFormat } from '../../hooks/useCompany';
import { useOpener } from '../../hooks/useOpener';
import { usePages } from '../../hooks/useRead';

/** One product's moves, newest first. The params are `productId`, and perhaps `warehouseId`, `from` and `to`. */
export function MovementHistoryScreen({ route: { params } }) {
  const format = useFormat();
  const opener = useOpener();
  const pages = usePages('/stock-moves', params);
  const [latest] = pages.items ?? [];

  const renderMove = (move) => (
    <RecordCard
      title={move.sourceNumber}
      subtitle={dotted(format.date(move.date), !params.warehouseId && move.warehouseName, move.shelfCode)}
      {...moveFigures(move, format)}
      facts={[
        ['Balance', dotted(format.qty(move.balanceQty, move.productUnit), format.money(move.balanceValue))],
      ]}
      onPress={opener(move.sourceType, move.sourceId)}
    />
  );
  return (
    <Screen
      title={latest?.productName ?? 'Movement history'}
      subtitle={latest && dotted('Movement history', params.warehouseId && latest.warehouseName)}
      staleSince={pages.staleSince}
      scroll={false}
    >
      <PagedList
        pages={pages}
        renderItem={renderMove}
        empty={{ icon: 'history', title: 'No moves', text: 'Moves appear here as documents are posted.' }}
      />
    </Screen>
  );
}
