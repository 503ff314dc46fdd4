/** Text as it is matched: letter case, stray spaces and the way an accent was typed make no difference. */
export const folded = (text) => text.normalize('NFC').trim().replace(/\s+/g, ' ').toLowerCase();

/** Text as it is searched: accents make no difference either. */
export const searchable = (text) =>
  folded(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');

/** Gives a test of whether a text that is already `searchable` has every word of `q`. */
export function hasWordsOf(q) {
  const words = searchable(q).split(' ');
  return (text) => words.every((word) => text.includes(word));
}

const SEARCHED_FIELDS = (
  'code plate name barcode number email supplierName customerName productName productCode shelfCode machineName ' +
  'recipeName vehiclePlate driverLabel destination reason note memo'
).split(' ');

/** It starts with what names the record. A record may carry it ready made, as `searchText`. */
export function searchTextOf(record) {
  return record.searchText ?? searchable(SEARCHED_FIELDS.map((field) => record[field] ?? '').join(' '));
}

/** The records that have every word of `q`, in their own order. */
export function withWords(records, q) {
  const hasWords = hasWordsOf(q);
  return records.filter((record) => hasWords(searchTextOf(record)));
}
