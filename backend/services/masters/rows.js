import { folded, searchable } from '../../../domain/search.js';
import { naturalKey } from '../../../domain/sorting.js';

const SORTED_LENGTH = 120;

/** Sorts as people read, and is equal only for names that match. `scope` lets equal names live side by side. */
export const sortKeyOf = (name, scope = '') =>
  [[...naturalKey(searchable(name))].slice(0, SORTED_LENGTH).join(''), folded(name), scope].join('\x01');

/** The columns that keep a master record unique, sorted and searchable. */
export const lookupColumns = (master, record) => ({
  sortKey: sortKeyOf(record[master.namedBy], record[master.uniqueWithin]),
  searchText: searchable(
    [master.namedBy, ...(master.searchedBy ?? [])].map((field) => record[field] ?? '').join(' '),
  ),
});

export function rowOf(master, record) {
  const columns = Object.entries(record).map(([field, value]) => [
    field,
    Array.isArray(value) ? JSON.stringify(value) : value,
  ]);
  return { ...Object.fromEntries(columns), ...lookupColumns(master, record) };
}

export const recordOf = ({ companyId, sortKey, searchText, fingerprint, ...record }) => record;
