// What the phone can say in the server's place, from the replies and master lists that it has kept.
import { hashKey } from '@tanstack/react-query';
import { indexBy } from '../../domain/collections';
import { REFERENCES } from '../../domain/references';
import { listFrom } from '../../domain/savedLists';
import { currentScope } from '../stores/session';
import { cachedKeys, readCache, writeCache } from './cache';
import { savedMasterList } from './masterLists';
import { queryClient } from './queries';

export const readKey = (scope, path, params = {}, shape = 'one') => ['read', scope, path, params, shape];

export const cacheKeyOf = (queryKey) => hashKey(queryKey.slice(1));

export const rowsOf = (pages) => pages.flatMap((page) => page.items ?? page.rows);

/** The reply to a write is also what a read of that record would give. */
export async function keepReply(scope, path, record) {
  if (scope !== currentScope()) return;
  await queryClient.cancelQueries({ queryKey: readKey(scope, path) });
  queryClient.setQueryData(readKey(scope, path), record);
  await writeCache(cacheKeyOf(readKey(scope, path)), record);
}

async function savedMaster(scope, path) {
  const [, entity, id] = path.match(/^\/([^/]+)\/([\da-f-]{36})$/) ?? [];
  const list = await savedMasterList(scope, entity);
  const data = list?.records.find((record) => record.id === id);
  return data && { data, savedAt: list.savedAt };
}

/** Gives `{data, savedAt}`, or null. */
export async function savedReply(scope, path, params) {
  const [reply, master] = await Promise.all([
    readCache(cacheKeyOf(readKey(scope, path, params))),
    savedMaster(scope, path),
  ]);
  return master && !(reply?.data.version >= master.data.version) ? master : reply;
}

async function copyAt(key) {
  const [, , { limit, ...filters }] = JSON.parse(key);
  const copy = await readCache(key);
  if (!copy) return [];
  const { pages = [copy.data] } = copy.data;
  const { items, nextCursor, ...beside } = pages[0];
  return {
    filters,
    firstPage: pages[0],
    records: rowsOf(pages),
    savedAt: copy.savedAt,
    isWhole: !pages.at(-1).nextCursor,
    hasTotals: Object.keys(beside).length > 0,
  };
}

/** Gives `{records, savedAt, isWhole, firstPage}`, or null. */
export async function savedList(scope, path, filters) {
  const keys = await cachedKeys(hashKey([scope, path]).slice(0, -1));
  const [master, ...copies] = await Promise.all([savedMasterList(scope, path.slice(1)), ...keys.map(copyAt)]);
  return listFrom(copies.flat().concat(master ? { ...master, filters: {}, isWhole: true } : []), filters);
}

const aheadKey = (...read) => ['ahead', ...read];

const isNarrowed = (path, params) =>
  /[\da-f-]{36}/.test(path) || Object.keys(params).some((name) => REFERENCES.has(name) || name === 'status');

/** Brings one saved list of each kind into memory, so that its screen opens with its rows. */
export async function readListsAhead() {
  const scope = currentScope();
  const reads = (await cachedKeys(hashKey([scope]).slice(0, -1))).sort().map((key) => JSON.parse(key));
  const lists = reads.filter(([, path, params, shape]) => shape === 'pages' && !isNarrowed(path, params));
  for (const [, path, { limit, ...filters }] of indexBy(lists, (read) => read[1]).values()) {
    if (scope !== currentScope()) return;
    await queryClient.prefetchQuery({
      queryKey: aheadKey(scope, path, filters),
      queryFn: () => savedList(scope, path, filters),
      gcTime: Infinity,
      structuralSharing: false,
    });
  }
}

export const listReadAhead = (scope, path, filters) =>
  queryClient.getQueryData(aheadKey(scope, path, filters)) ?? undefined;

export const dropReadAhead = (scope, path) => queryClient.removeQueries({ queryKey: aheadKey(scope, path) });
