import { LIMITS } from '../../../domain/limits.js';
import { pageOf, writeCursor } from '../../db/paging.js';
import { matchingDocuments } from './filters.js';
import { DOCUMENT_COLUMNS, documentOf, findDocumentRows, HEADER_COLUMNS, presentAll } from './rows.js';

const LINES_PER_PAGE = 2 * LIMITS.documentLines;
const NEWEST_FIRST = { keys: { date: 'date', seq: 'bigint' }, descending: true };

/** Ends the page early where its lines would make the reply too large. */
async function withLines(context, { items, nextCursor }) {
  let total = 0;
  const fitting = items.filter(
    ({ lineCount }, index) => (total += lineCount) <= LINES_PER_PAGE || index === 0,
  );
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
  const headers = { ...found, items: await findDocumentRows(context, found.items, HEADER_COLUMNS) };
  const { items, nextCursor } = query.lines === false ? headers : await withLines(context, headers);
  return { items: await presentAll(context, type, items.map(documentOf)), nextCursor };
}
