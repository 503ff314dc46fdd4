// Keeps every master list whole on the phone, seen or not, fetching only the parts that have changed.
import { DAY, HOUR } from '../../domain/dates';
import { MASTER_LISTS, partOf } from '../../domain/masters/lists';
import { searchTextOf } from '../../domain/search';
import { naturalKey } from '../../domain/sorting';
import { isOnline } from '../stores/connection';
import { currentScope } from '../stores/session';
import { KEPT_LONGEST, readCache, writeCache } from './cache';
import { api } from './client';
import { readEveryPage } from './everyPage';
import { queryClient } from './queries';

// Stamps miss what a record borrows: names, such as a product's category, and the status of these short lists.
const WITH_STATUS = ['machines', 'vehicles'];
const fetchAllAfterMs = (entity) => (WITH_STATUS.includes(entity) ? HOUR : 7 * DAY);

const keyOf = (scope, name) => `${KEPT_LONGEST}${scope}/${name}`;

// Read once and then held in memory, until the session changes.
const held = (key) => ({
  queryKey: ['held', key],
  queryFn: () => readCache(key),
  staleTime: Infinity,
  gcTime: Infinity,
  structuralSharing: false,
});

const read = (scope, name) => queryClient.fetchQuery(held(keyOf(scope, name)));

async function keep(scope, name, data, savedAt) {
  if (scope !== currentScope()) return;
  await read(scope, name);
  queryClient.setQueryData(held(keyOf(scope, name)).queryKey, { data, savedAt });
  await writeCache(keyOf(scope, name), data, savedAt);
}

const changedParts = (stamps, earlier = {}) =>
  Object.keys({ ...stamps, ...earlier }).filter((part) => stamps[part] !== earlier[part]);

/** Gives `{records, savedAt}`, or null. A list that the server has since said is unchanged counts as saved then. */
export async function savedMasterList(scope, entity) {
  if (!MASTER_LISTS.includes(entity)) return null;
  const [list, check] = await Promise.all([read(scope, entity), read(scope, 'stamps')]);
  if (!list) return null;
  const isConfirmed =
    check && !WITH_STATUS.includes(entity) && !changedParts(check.data[entity], list.data.stamps).length;
  return { records: list.data.records, savedAt: (isConfirmed ? check : list).savedAt };
}

async function fetchParts(scope, entity, parts) {
  const rowOf = (record) => ({ ...record, searchText: searchTextOf(record) });
  const { rows } = await readEveryPage(`/${entity}`, { scope, params: { parts: parts.join('') }, rowOf });
  return rows;
}

const sorted = (records) =>
  records
    .map((record) => [naturalKey(record.searchText), record])
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([, record]) => record);

async function refreshList(scope, entity, stamps, now) {
  const saved = (await read(scope, entity))?.data;
  const isRecent = now - saved?.startedAt < fetchAllAfterMs(entity);
  if (isRecent && !changedParts(stamps, saved.stamps).length) return;
  const earlier = isRecent && !WITH_STATUS.includes(entity) ? saved : null;
  const parts = changedParts(stamps, earlier?.stamps);
  const unchanged = earlier?.records.filter((record) => !parts.includes(partOf(record))) ?? [];
  const records = sorted(unchanged.concat(parts.length ? await fetchParts(scope, entity, parts) : []));
  await keep(scope, entity, { records, stamps, startedAt: earlier?.startedAt ?? now }, now);
}

async function refreshAll(scope) {
  const now = Date.now();
  const stamps = await api.get('/master-lists', { scope });
  await keep(scope, 'stamps', stamps, now);
  for (const entity of MASTER_LISTS) await refreshList(scope, entity, stamps[entity], now);
}

/** Runs in the background, once at a time. A failure leaves the copies as they were until the next call. */
export function refreshMasterLists() {
  const scope = currentScope();
  if (scope && isOnline())
    queryClient.prefetchQuery({
      queryKey: ['master lists', scope],
      queryFn: () => refreshAll(scope).then(() => null),
    });
}
