import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { View } from 'react-native';
import { COLUMN, SPACE } from '../../theme/tokens';
import { EmptyState, Loading, Waiting } from '../States';

const Cell = ({ gap, children }) => (
  <View style={[COLUMN, { paddingHorizontal: SPACE.l, paddingBottom: SPACE[gap] }]}>{children}</View>
);

/** The rows of `usePages`, loading more as they scroll. `empty` holds the props of an EmptyState. */
export function PagedList({ pages, renderItem, keyOf = (item) => item.id, header, empty, gap = 'm' }) {
  const [refreshing, setRefreshing] = useState(false);
  async function refresh() {
    setRefreshing(true);
    await pages.refetch();
    setRefreshing(false);
  }
  return (
    <FlashList
      data={pages.items ?? []}
      keyExtractor={keyOf}
      renderItem={({ item }) => <Cell gap={gap}>{renderItem(item)}</Cell>}
      ListHeaderComponent={header ? <Cell gap="m">{header}</Cell> : null}
      ListEmptyComponent={pages.items ? <EmptyState {...empty} /> : <Waiting read={pages} />}
      ListFooterComponent={pages.hasMore && !pages.staleSince ? <Loading /> : null}
      onEndReached={pages.loadMore}
      onEndReachedThreshold={2}
      onRefresh={refresh}
      refreshing={refreshing}
      // A record that has just been added at the top should come into view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingVertical: SPACE.m }}
    />
  );
}
