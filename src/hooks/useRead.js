import { useIsFocused } from '@react-navigation/native';
import { hashKey, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { nearWords } from '../../domain/savedLists';
import { withWords } from '../../domain/search';
import { dropCache, writeCache } from '../api/cache';
import { api } from '../api/client';
import {
  cacheKeyOf,
  dropReadAhead,
  listReadAhead,
  readKey,
  rowsOf,
  savedList,
  savedReply,
} from '../api/saved';
import { useOnline } from '../stores/connection';
import { scopeOf, useSession } from '../stores/session';
import { useHasLasted } from './useHasLasted';

const PAGE_SIZE = 50;

// How long the server has to answer before the phone's copy is taken as the answer.
const PATIENCE_MS = 2000;

const FROM_THE_PHONE = { gcTime: 0, structuralSharing: false };

/** Options for a live query. A screen that is out of sight reads again only when it comes back. */
const useLiveOptions = (queryKey, path, options) => ({
  queryKey,
  enabled: Boolean(path),
  subscribed: useIsFocused(),
  cached: true,
  ...options,
});

/** Keeps each reply on the phone, and forgets one that the server now refuses. */
function useKeptReply(queryKey, isKept, { data, dataUpdatedAt, isPlaceholderData, error }) {
  const key = cacheKeyOf(queryKey);
  const isGone = [403, 404].includes(error?.status);
  useEffect(() => {
    if (isGone) dropCache(key);
    else if (isKept && data !== undefined && !isPlaceholderData) writeCache(key, data, dataUpdatedAt);
  }, [isKept, isGone, key, data, dataUpdatedAt, isPlaceholderData]);
}

/** The server has failed to answer, cannot be reached, or is taking too long. */
function useIsUnanswered({ enabled }, live) {
  const isSlow = useHasLasted(live.isFetching && !live.isFetchedAfterMount, PATIENCE_MS);
  const online = useOnline();
  return Boolean(enabled && (live.error || isSlow || (!online && !live.isFetchedAfterMount)));
}

function stateOf(live, saved, isUnanswered, shown) {
  const data = live.error?.status < 500 && live.error.status !== 429 ? undefined : shown?.data;
  return {
    data,
    error: data === undefined && !saved.isLoading ? live.error : null,
    /** When the data was read, if the server has failed to confirm it since. */
    staleSince: data !== undefined && isUnanswered ? shown.savedAt : null,
    /** The server has answered since the screen opened, or there is no use in waiting for it. */
    isSettled: live.isFetchedAfterMount || (isUnanswered && data !== undefined && !saved.isPlaceholderData),
    isFetching: live.isFetching,
    refetch: live.refetch,
  };
}

const replyOf = (live) => (live.data === undefined ? null : { data: live.data, savedAt: live.dataUpdatedAt });

/**
 * Reads one reply, and shows the phone's copy until the server answers. A null `path` waits; `options` are the query
 * library's, and `cached: false` keeps no copy.
 */
export function useRead(path, params = {}, options) {
  const scope = useSession(scopeOf);
  const asked = useLiveOptions(readKey(scope, path, params), path, options);
  const live = useQuery({ ...asked, queryFn: ({ signal }) => api.get(path, { params, signal }) });
  useKeptReply(asked.queryKey, asked.cached, live);
  const saved = useQuery({
    ...FROM_THE_PHONE,
    queryKey: ['saved', ...asked.queryKey],
    queryFn: () => savedReply(scope, path, params),
    enabled: asked.enabled && asked.cached && live.data === undefined,
  });
  return stateOf(live, saved, useIsUnanswered(asked, live), replyOf(live) ?? saved.data);
}

/** Searches and pages a saved list. Near misses are offered only once it is clear that the server will not answer. */
function useSavedPages(list, params, isUnanswered) {
  const { q, limit = PAGE_SIZE } = params;
  const [grown, setGrown] = useState({});
  const count = grown[hashKey([params])] ?? limit;
  const found = useMemo(() => {
    if (!list || !q) return list?.records;
    const exact = withWords(list.records, q);
    if (exact.length) return exact;
    return isUnanswered ? nearWords(list.records, q) : undefined;
  }, [list, q, isUnanswered]);
  const items = useMemo(() => found?.slice(0, count), [found, count]);
  const data = useMemo(() => (list?.hasTotals ? list.firstPage : { items }), [list, items]);
  if (!found) return null;
  const hasMore = found.length > count;
  const loadMore = () => hasMore && setGrown({ [hashKey([params])]: count * 2 });
  return { data, savedAt: list.savedAt, items, hasMore, loadMore, isCutShort: isUnanswered && !list.isWhole };
}

function useLivePages({ data, dataUpdatedAt, hasNextPage, isFetching, fetchNextPage }) {
  const items = useMemo(() => data && rowsOf(data.pages), [data]);
  const loadMore = () => hasNextPage && !isFetching && fetchNextPage();
  return data && { data: data.pages[0], savedAt: dataUpdatedAt, items, hasMore: hasNextPage, loadMore };
}

/**
 * Reads a list or a report page by page. `data` is the first page, and `items` are the rows of every page so far.
 * Until the server answers, the phone filters and searches what it has; `isCutShort` says that this is not all.
 */
export function usePages(path, params = {}, options) {
  const { q, limit, ...filters } = params;
  const scope = useSession(scopeOf);
  const asked = useLiveOptions(readKey(scope, path, params, 'pages'), path, options);
  const live = useInfiniteQuery({
    ...asked,
    queryFn: ({ pageParam: cursor, signal }) =>
      api.get(path, { params: { limit: PAGE_SIZE, ...params, cursor }, signal }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
  });
  useKeptReply(asked.queryKey, asked.cached && !q, live);
  const isUnanswered = useIsUnanswered(asked, live);
  const needsCopy = live.data === undefined || isUnanswered;
  const saved = useQuery({
    ...FROM_THE_PHONE,
    queryKey: ['saved', scope, path, filters],
    queryFn: () => savedList(scope, path, filters),
    placeholderData: () => (asked.enabled ? listReadAhead(scope, path, filters) : undefined),
    enabled: asked.enabled && asked.cached && needsCopy,
  });
  // What was read ahead serves once, since the reply to this read will outdate it.
  useEffect(() => () => dropReadAhead(scope, path), [scope, path]);

  const fromServer = useLivePages(live);
  const isUsable = needsCopy && !(saved.isFetching && fromServer);
  const shown = useSavedPages(isUsable ? saved.data : null, params, isUnanswered) ?? fromServer;
  const state = stateOf(live, saved, isUnanswered, shown);
  const { items, hasMore, isCutShort, loadMore = () => {} } = state.data ? shown : {};
  return { ...state, items, hasMore, isCutShort, loadMore };
}
