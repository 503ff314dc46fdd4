import { invalid } from '../refusal.js';

const MOST_LISTED = 1000;

/**
 * Throws one refusal for a list or a generator of `{row, column, message}`, unless it is empty.
 * `row` is the number that a spreadsheet shows, and the refusal's fields are named like `rows.7.unit cost`.
 */
export function refuseBadCells(badCells) {
  const found = [];
  for (const cell of badCells) {
    found.push(cell);
    if (found.length === MOST_LISTED) break;
  }
  if (!found.length) return;
  found.sort((a, b) => a.row - b.row);

  const fields = {};
  for (const { row, column, message } of found) fields[`rows.${row}.${column.title}`] ??= message;
  const others = Object.keys(fields).length - 1;
  const more = others ? ` (and ${found.length === MOST_LISTED ? 'at least ' : ''}${others} more)` : '';
  const [first] = found;
  throw invalid(`Row ${first.row}, ${first.column.title}: ${first.message}${more}`, fields);
}

/** The cells that a refusal lists, as `{row, title, message}`. */
export const badCellsIn = ({ fields }) =>
  Object.entries(fields ?? {}).flatMap(([path, message]) => {
    const [, row, title] = /^rows\.(\d+)\.(.+)$/.exec(path) ?? [];
    return row ? [{ row: Number(row), title, message }] : [];
  });
