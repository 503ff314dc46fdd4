import { sql } from 'kysely';
import { LIMITS } from '../../../domain/limits.js';
import { pageOf, writeCursor } from '../../db/paging.js';
import { matchingDocuments } from './filters.js';
import { DOCUMENT_COLUMNS, documentOf, findDocumentRows, HEADER_COLUMNS, presentAll } from './rows.js';

const LINES_PER_PAGE = 2 * LIMITS.documentLines;
const NEWEST_FIRST = { keys: { date: 'date', seq: 'bigint' }, descending: true };

async function withoutLines(context, { otherLines = [] }, { items, nextCursor }) {
  const trimmed = ['details', 'results'].map((part) =>
    sql`${sql.ref(part)} - ${otherLines}::text[]`.as(part),
  );
  return { items: await findDocumentRows(context, items, [...HEADER_COLUMNS, ...trimmed]), nextCursor };
}

const lengthOf = (list) => sql`coalesce(jsonb_array_length((details || results) -> ${sql.lit(list)}), 0)`;

/** Ends the page early where its lines would make the reply too large. */
async function withLines(context, { otherLines = [] }, { items, nextCursor }) {
  const size = sql.join([sql`line_count`, ...otherLines.map(lengthOf)], sql` + `).as('size');
  const sized = await findDocumentRows(context, items, ['id', 'date', 'seq', size]);
  let total = 0;
  const fitting = sized.filter((row, index) => (total += row.size) <= LINES_PER_PAGE || index === 0);
  const last = fitting.at(-1);
  return {
    items: await findDocumentRows(context, fitting, DOCUMENT_COLUMNS),
    nextCursor: fitting.length < items.length ? writeCursor([last.date, last.seq]) : nextCursor,
  };
}

export async function listDocuments(context, type, query) {
  const found = await pageOf(
    (await matchingDocuments(context, type, query)).select('id'),
    NEWEST_FIRST,
    query,
  );
  const readPage = query.lines === false ? withoutLines : withLines;
  const { items, nextCursor } = await readPage(context, type, found);
  return { items: await presentAll(context, type, items.map(documentOf)), nextCursor };
}
