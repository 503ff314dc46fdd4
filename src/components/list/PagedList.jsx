import { FlashList } from '@shopify/flash-list';
import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { stylesFor } from '../../theme/styles';
import { COLUMN, SPACE } from '../../theme/tokens';
import { EmptyState, Loading, Waiting } from '../States';
import { Text } from '../Text';

// As far as a phone draws ahead by default. A browser would draw twice that.
const DRAWN_AHEAD = 250;

const CELLS = stylesFor([null, ...Object.keys(SPACE)], (gap) => ({
  ...COLUMN,
  paddingHorizontal: SPACE.l,
  paddingBottom: SPACE[gap],
}));

const Cell = ({ gap, children }) => <View style={CELLS[gap]}>{children}</View>;

function Footer({ pages: { items, hasMore, staleSince, isCutShort } }) {
  if (hasMore) return staleSince ? null : <Loading />;
  return items && isCutShort ? (
    <Text size={14} tone="muted" center>
      That is all on this phone. Connect to see more.
    </Text>
  ) : null;
}

const idOf = (item) => item.id;

/**
 * The rows of `usePages`, loading more as they scroll. `empty` holds the props of an EmptyState. While `renderItem`
 * stays the same function, only the rows that change are drawn again.
 */
export function PagedList({ pages, renderItem, keyOf = idOf, header, footer, empty, gap = 'm', ...list }) {
  const [refreshing, setRefreshing] = useState(false);
  async function refresh() {
    setRefreshing(true);
    await pages.refetch();
    setRefreshing(false);
  }
  const renderCell = useCallback(({ item }) => <Cell gap={gap}>{renderItem(item)}</Cell>, [gap, renderItem]);
  return (
    <FlashList
      {...list}
      data={pages.items ?? []}
      keyExtractor={keyOf}
      renderItem={renderCell}
      ListHeaderComponent={header ? <Cell gap="m">{header}</Cell> : null}
      ListEmptyComponent={!pages.items ? <Waiting read={pages} /> : empty ? <EmptyState {...empty} /> : null}
      ListFooterComponent={
        <>
          <Footer pages={pages} />
          {footer ? <Cell gap="m">{footer}</Cell> : null}
        </>
      }
      drawDistance={DRAWN_AHEAD}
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
