import { useCallback } from 'react';
import { dotted } from '../../../domain/words';
import { ListTools, NOTHING_FOUND } from '../../components/list/ListTools';
import { PagedList } from '../../components/list/PagedList';
import { RecordCard } from '../../components/list/RecordCard';
import { SearchBox } from '../../components/list/SearchBox';
import { Screen } from '../../components/Screen';
import { Select } from '../../components/Select';
import { useCan, useFormat } from '../../hooks/useCompany';
import { usePages } from '../../hooks/useRead';
import { useSearch } from '../../hooks/useSearch';
import { useWarehouses } from '../../hooks/useWarehouses';

export function StockByWarehouseScreen({ navigation, route }) {
  const format = useFormat();
  const warehouses = useWarehouses();
  const { warehouseId } = route.params ?? {};
  const [q, search] = useSearch();
  const pages = usePages('/stock-balances', { warehouseId, q });
  const hasSeveral = warehouses.options.length > 1;

  const renderBalance = useCallback(
    (balance) => (
      <RecordCard
        title={balance.productName}
        subtitle={balance.productCode}
        figure={format.qty(balance.qtyBase, balance.productUnit)}
        note={format.money(balance.value)}
        facts={[
          ['Shelf', dotted(hasSeveral && !warehouseId && balance.warehouseName, balance.shelfCode)],
          ['Average cost', format.price(balance.avgCost)],
        ]}
        onPress={() =>
          navigation.push('stock-moves', { productId: balance.productId, warehouseId: balance.warehouseId })
        }
      />
    ),
    [format, hasSeveral, warehouseId, navigation],
  );
  const noStock = {
    icon: 'package-variant',
    title: 'No stock here yet',
    text: 'Stock appears once opening stock or a goods receipt is posted.',
    action: useCan()('write:adjustments') && {
      label: 'Enter opening stock',
      onPress: () => navigation.push('adjustments/form', { kind: 'opening' }),
    },
  };

  return (
    <Screen
      title="Stock by warehouse"
      subtitle={hasSeveral ? null : warehouses.options[0]?.label}
      staleSince={pages.staleSince}
      scroll={false}
    >
      <ListTools>
        {hasSeveral && (
          <Select
            label="Warehouse"
            blank="All warehouses"
            options={warehouses.options}
            value={warehouseId}
            onChange={(id) => navigation.setParams({ warehouseId: id ?? undefined })}
          />
        )}
        <SearchBox {...search} />
      </ListTools>
      <PagedList
        pages={pages}
        keyOf={({ productId, shelfId }) => productId + shelfId}
        renderItem={renderBalance}
        empty={q ? NOTHING_FOUND : noStock}
      />
    </Screen>
  );
}
