import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { View } from 'react-native';
import { COLUMN, SPACE } from '../../theme/tokens';
import { EmptyState, Loading, Waiting } from '../States';
import { Text } from '../Text';

const Cell = ({ gap, children }) => (
  <View style={[COLUMN, { paddingHorizontal: SPACE.l, paddingBottom: SPACE[gap] }]}>{children}</View>
);

function Footer({ pages: { items, hasMore, staleSince, isCutShort } }) {
  if (hasMore) return staleSince ? null : <Loading />;
  return items && isCutShort ? (
    <Text size={14} tone="muted" center>
      That is all on this phone. Connect to see more.
    </Text>
  ) : null;
}

/** The rows of `usePages`, loading more as they scroll. `empty` holds the props of an EmptyState. */
export function PagedList({
  pages,
  renderItem,
  keyOf = (item) => item.id,
  header,
  empty,
  gap = 'm',
  ...list
}) {
  const [refreshing, setRefreshing] = useState(false);
  async function refresh() {
    setRefreshing(true);
    await pages.refetch();
    setRefreshing(false);
  }
  return (
    <FlashList
      {...list}
      data={pages.items ?? []}
      keyExtractor={keyOf}
      renderItem={({ item }) => <Cell gap={gap}>{renderItem(item)}</Cell>}
      ListHeaderComponent={header ? <Cell gap="m">{header}</Cell> : null}
      ListEmptyComponent={pages.items ? <EmptyState {...empty} /> : <Waiting read={pages} />}
      ListFooterComponent={<Footer pages={pages} />}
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
