import { invalid } from '../refusal.js';
import { searchable } from '../search.js';
import { listed } from '../words.js';

/** How many filled rows are searched for the header, which may sit under a title. */
export const HEADER_WITHIN = 30;

const LONGEST_TITLE = 100;

/** "Unit cost", "UNIT_COST" and "unitCost*" are one title. */
const keyOf = (title) => searchable(title.slice(0, LONGEST_TITLE)).replace(/[^\p{L}\p{N}]/gu, '');

/** For each field that a row names, the positions that name it. Its own title beats any alias. */
function matchesIn({ cells }, columns) {
  const keys = Array.from(cells, (cell) => cell && keyOf(cell.text));
  const positionsOf = (name) => keys.flatMap((key, position) => (key === name ? [position] : []));
  return Object.entries(columns).flatMap(([field, { title, aliases = [] }]) => {
    const positions = [title, ...aliases]
      .map(keyOf)
      .map(positionsOf)
      .find((found) => found.length);
    return positions ? [{ field, positions }] : [];
  });
}

/** The row that looks most like the header, as `{index, matches, missing}`; `missing` holds required titles. */
export function likeliestHeader(rows, columns) {
  const required = Object.keys(columns).filter((field) => columns[field].required);
  const describe = (matches, index) => ({
    index,
    matches,
    missing: required
      .filter((field) => !matches.some((match) => match.field === field))
      .map((field) => columns[field].title),
  });
  return rows
    .slice(0, HEADER_WITHIN)
    .map((row, index) => describe(matchesIn(row, columns), index))
    .reduce(betterHeader, describe([], -1));
}

export const betterHeader = (a, b) =>
  (a.missing.length - b.missing.length || b.matches.length - a.matches.length) > 0 ? b : a;

export const missingColumns = ({ missing }) =>
  invalid(
    `The file needs a header row with ${missing.length > 1 ? 'the columns' : 'the column'} ` +
      listed(missing.map((title) => `“${title}”`)),
  );

/** The header's columns as `{field, column, position}`. */
export const placedColumns = ({ matches }, columns) =>
  matches.map(({ field, positions: [position, twin] }) => {
    if (twin) throw invalid(`The file has more than one “${columns[field].title}” column. Keep one.`);
    return { field, column: columns[field], position };
  });
