import { readCursor, writeCursor } from '../../db/paging.js';

/** One page of rows that have all been read already. Its cursor is a position among them. */
export function sliceOf(rows, { cursor, limit = Infinity }) {
  const [start] = cursor ? readCursor(cursor, ['bigint']) : [0];
  const end = start + limit;
  return { rows: rows.slice(start, end), nextCursor: end < rows.length ? writeCursor([end]) : null };
}
