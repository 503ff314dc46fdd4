import { sql } from 'kysely';
import { z } from 'zod';
import { date, id } from '../../domain/fields.js';
import { invalidField } from '../../domain/refusal.js';

/** What a cursor may hold for each SQL type. */
const CURSOR_VALUES = {
  text: z.string().regex(/^[^\0\ud800-\udfff]*$/u),
  bigint: z.int(),
  numeric: z.string().regex(/^-?\d{1,60}(\.\d{1,30})?$/),
  date,
  uuid: id,
  timestamptz: z.iso.datetime({ offset: true }).refine((value) => value >= '1000'),
};

export const writeCursor = (values) => Buffer.from(JSON.stringify(values)).toString('base64url');

export function readCursor(cursor, types) {
  try {
    const values = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    return z.tuple(types.map((type) => CURSOR_VALUES[type])).parse(values);
  } catch {
    throw invalidField('cursor', 'That cursor does not belong to this list');
  }
}

/** Takes the page from each part in turn, and keeps the first rows of them all. */
function fromParts(page, { rows, key, column }, { columns, direction, start }) {
  const isOrderedByPart = column === columns[0];
  const merged = rows
    .crossJoinLateral(page.whereRef(column, '=', key).as('page'))
    .selectAll('page')
    .$if(Boolean(isOrderedByPart && start), (all) =>
      all.where(key, direction === 'desc' ? '<=' : '>=', start[0]),
    );
  return columns.reduce(
    (all, name) => all.orderBy(name === column ? key : `page.${name}`, direction),
    merged,
  );
}

/**
 * One page of a query, at the same cost however deep. `keys` maps the columns that order it, and that together tell
 * rows apart, to their SQL types. Where matches may lie far apart, `parts` says where to look: `{rows, key, column}`,
 * so that only rows whose `column` is the `key` of one of those `rows` are read. The query must then select its keys.
 */
export async function pageOf(query, { keys, descending = false, parts }, { cursor, limit }) {
  const columns = Object.keys(keys);
  const refs = columns.map((column) => sql.ref(column));
  const types = Object.values(keys);
  const direction = descending ? 'desc' : 'asc';
  const start =
    cursor && readCursor(cursor, types).map((value, index) => sql`${value}::${sql.raw(types[index])}`);
  const asJson = refs.map((column, index) => (types[index] === 'numeric' ? sql`${column}::text` : column));
  let page = query.select(sql`json_build_array(${sql.join(asJson)})`.as('pageKey')).limit(limit + 1);
  for (const column of refs) page = page.orderBy(column, direction);
  if (start) page = page.where(sql`(${sql.join(refs)})`, descending ? '<' : '>', sql`(${sql.join(start)})`);
  if (parts) page = fromParts(page, parts, { columns, direction, start }).limit(limit + 1);
  const rows = await page.execute();
  return {
    items: rows.slice(0, limit).map(({ pageKey, ...item }) => item),
    nextCursor: rows.length > limit ? writeCursor(rows[limit - 1].pageKey) : null,
  };
}

/** One page of rows that have all been read already. Its cursor is a position among them. */
export function sliceOf(rows, { cursor, limit = Infinity }) {
  const [start] = cursor ? readCursor(cursor, ['bigint']) : [0];
  const end = start + limit;
  return { rows: rows.slice(start, end), nextCursor: end < rows.length ? writeCursor([end]) : null };
}
