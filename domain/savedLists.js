// Filters and searches records as the server would, for a phone that cannot ask it.
import Fuse from 'fuse.js';
import { stands } from './documents/lifecycle.js';
import { searchable, searchTextOf } from './search.js';

// Fuse is too slow for thousands of records at each keystroke, so it gets those with most of the typed letter pairs.
const NEAR_CANDIDATES = 40;
const NEAR = { keys: [{ name: 'text', getFn: searchTextOf }], threshold: 0.34, ignoreLocation: true };

/** The records that `q` may be a mistyping of, the nearest first. */
export function nearWords(records, q) {
  const typed = searchable(q);
  const pairs = [...typed].slice(1).map((_letter, index) => typed.slice(index, index + 2));
  const byMisses = pairs.map(() => []);
  let tooMany = pairs.length;
  for (const record of records) {
    const text = searchTextOf(record);
    let misses = 0;
    pairs.some((pair) => !text.includes(pair) && ++misses >= tooMany);
    if (misses < tooMany && byMisses[misses].push(record) === NEAR_CANDIDATES) tooMany = misses;
  }
  const likeliest = byMisses.flat().slice(0, NEAR_CANDIDATES);
  const everyWord = { $and: typed.split(' ').map((text) => ({ text })) };
  return new Fuse(likeliest, NEAR).search(everyWord).map(({ item }) => item);
}

const FILTERS = {
  lines: () => true,
  standing: stands,
  unplanned: (note) => !note.shipmentId,
  status: (record, statuses) => statuses.split(',').includes(record.status),
  from: (record, day) => record.date >= day,
  to: (record, day) => record.date <= day,
};
const FIELD_READ_BY = { lines: 'id', standing: 'id', unplanned: 'id', from: 'date', to: 'date' };

const given = (filters) => Object.entries(filters).filter(([, value]) => value != null && value !== '');

export function withFilters(records, filters) {
  const tests = given(filters).map(([name, value]) =>
    FILTERS[name]
      ? (record) => FILTERS[name](record, value)
      : (record) => String(record[name]) === String(value),
  );
  return tests.reduce((left, test) => left.filter(test), records);
}

/** A copy's records that pass `filters`, or null if it was narrower or cannot tell. */
function recordsFor(copy, filters) {
  if (given(copy.filters).some(([name, value]) => filters[name] !== value)) return null;
  const further = given(filters).filter(([name, value]) => copy.filters[name] !== value);
  const canTell = ([name]) =>
    !copy.hasTotals && copy.records.every((record) => (FIELD_READ_BY[name] ?? name) in record);
  return further.every(canTell) ? withFilters(copy.records, Object.fromEntries(further)) : null;
}

/**
 * Puts a list together from copies of it, each `{filters, records, savedAt, isWhole, hasTotals}`. The newest word on
 * a record stands, and the list is as old as the oldest copy used. Gives null if the copies do not tell.
 */
export function listFrom(copies, filters) {
  const seen = new Set();
  let list = null;
  for (const copy of [...copies].sort((a, b) => b.savedAt - a.savedAt)) {
    const records = recordsFor(copy, filters);
    if (!records) continue;
    list = {
      ...copy,
      records: list ? [...list.records, ...records.filter(({ id }) => !seen.has(id))] : records,
    };
    if (copy.isWhole || copy.hasTotals) break;
    for (const { id } of copy.records) seen.add(id);
  }
  return list?.isWhole || list?.records.length ? list : null;
}
