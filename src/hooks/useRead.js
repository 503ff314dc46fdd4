import { useIsFocused } from '@react-navigation/native';
import { hashKey, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { readCache, writeCache } from '../api/cache';
import { api } from '../api/client';
import { scopeOf, useSession } from '../stores/session';

const PAGE_SIZE = 50;

/** Options for a live query. A screen that is out of sight reads again only when it comes back. */
function useLiveOptions(shape, path, params, options) {
  const scope = useSession(scopeOf);
  return {
    queryKey: ['read', scope, path, params, shape],
    enabled: Boolean(path),
    subscribed: useIsFocused(),
    ...options,
  };
}

/** Shows the phone's copy until the server answers, and for as long as it cannot be reached. */
function useCached({ queryKey, enabled, cached: isKept = true }, live) {
  const key = hashKey(queryKey.slice(1));
  const { data: copy, isLoading } = useQuery({
    queryKey: ['cache', key],
    queryFn: () => readCache(key),
    enabled: enabled && isKept && live.data === undefined,
    gcTime: 0,
  });
  useEffect(() => {
    if (isKept && live.data !== undefined) writeCache(key, live.data);
  }, [isKept, key, live.data, live.dataUpdatedAt]);

  const refused = live.error?.status < 500;
  const data = refused ? undefined : (live.data ?? copy?.data);
  return {
    data,
    error: data === undefined && !isLoading ? live.error : null,
    /** When the data was read, if the server has failed to confirm it since. */
    staleSince: data !== undefined && live.error ? live.dataUpdatedAt || copy.savedAt : null,
    /** The server has answered, or failed to, since the screen opened. */
    isSettled: live.isFetchedAfterMount,
    isFetching: live.isFetching,
    refetch: live.refetch,
  };
}

/** Reads one reply. A null `path` waits; `options` are the query library's, and `cached: false` keeps no copy. */
export function useRead(path, params = {}, options) {
  const live = useLiveOptions('one', path, params, options);
  return useCached(live, useQuery({ ...live, queryFn: ({ signal }) => api.get(path, { params, signal }) }));
}

/** Reads a list or a report page by page. `data` is the first page, and `items` are the rows of every page so far. */
export function usePages(path, params = {}, options) {
  const live = useLiveOptions('pages', path, params, { cached: !params.q, ...options });
  const query = useInfiniteQuery({
    ...live,
    queryFn: ({ pageParam: cursor, signal }) =>
      api.get(path, { params: { limit: PAGE_SIZE, ...params, cursor }, signal }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
  });
  const { data, ...state } = useCached(live, query);
  const items = useMemo(() => data?.pages.flatMap((page) => page.items ?? page.rows), [data]);
  return {
    ...state,
    data: data?.pages[0],
    items,
    hasMore: query.hasNextPage,
    loadMore: () => query.hasNextPage && !query.isFetching && query.fetchNextPage(),
  };
}
