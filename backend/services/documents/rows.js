// A document's row keeps what was entered (`details`, `lines`) apart from what its actions have worked out since
// (`results`, `lineResults`), so that the database can freeze the first part. Everyone else sees the two merged.
import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { merged } from '../../../domain/collections.js';
import { ENTITIES } from '../../../domain/references.js';
import { notFound } from '../../../domain/refusal.js';
import { searchTextOf } from '../../../domain/search.js';
import { runPrepared } from '../../db/prepared.js';
import { isAnyOf, rowsOf, tableOf } from '../../db/sql.js';
import { fromCompany, onRecord } from '../records/tables.js';

/** Neither reversed nor a reversal, for a query on documents. */
export const STANDS = sql`(reversed_by_id is null and reversal_of_id is null)`;

// The other columns are copies for the index, which would show in replies.
export const HEADER_COLUMNS = (
  'id seq entity number status date history lineCount reversalOfId reversedById version fingerprint ' +
  'createdBy createdAt postedBy postedAt'
).split(' ');
export const DOCUMENT_COLUMNS = [...HEADER_COLUMNS, 'details', 'results', 'lines', 'lineResults'];

const withResults = (lines, lineResults) =>
  lineResults ? lines.map((line, index) => merged(line, lineResults[index])) : lines;

export const documentOf = ({ companyId, seq, details, results, lines, lineResults, ...columns }) => ({
  ...columns,
  ...details,
  ...results,
  ...(lines && { lines: withResults(lines, lineResults) }),
});

const contentColumns = ({ date, lines, ...details }) => ({
  date,
  details: JSON.stringify(details),
  searchText: searchTextOf(details),
  lines: lines ? JSON.stringify(lines) : null,
  lineCount: lines?.length ?? 0,
});

/** Decimals and dates as a later read of the row would give them. */
const asStored = (json) => json && JSON.parse(json);

export const findDocumentRow = async (context, id) =>
  (
    await runPrepared(
      context.db,
      fromCompany(context, 'documents').select(DOCUMENT_COLUMNS).where('id', '=', id),
    )
  )[0];

/** The rows for `wanted`, which have an `id`, in that order. */
export function findDocumentRows(context, wanted, columns) {
  const row = fromCompany(context, 'documents').select(columns).whereRef('id', '=', 'wanted.id').limit(1);
  return rowsOf(
    context.db,
    sql`select found.* from ${tableOf('wanted', wanted, { id: 'uuid' })}, lateral ${row} found`,
  );
}

export async function requireDocument(context, entity, id) {
  const row = await findDocumentRow(context, id);
  if (row?.entity !== entity) throw notFound(ENTITIES[entity].noun);
  return documentOf(row);
}

export async function documentsWithStatus(context, entity, status) {
  const rows = await fromCompany(context, 'documents')
    .select(DOCUMENT_COLUMNS)
    .where('entity', '=', entity)
    .where('status', '=', status)
    .execute();
  return rows.map(documentOf);
}

export async function insertDocument({ db, company, user, now }, { id = randomUUID(), content, ...columns }) {
  const row = await db
    .insertInto('documents')
    .values({
      ...columns,
      ...contentColumns(content),
      id,
      companyId: company.id,
      createdBy: user.id,
      createdAt: now,
    })
    .returning(DOCUMENT_COLUMNS)
    .executeTakeFirst();
  return documentOf(row);
}

export async function replaceContent({ db, company }, document, content) {
  const row = await onRecord(db.updateTable('documents'), company, document.id)
    .set({ ...contentColumns(content), version: document.version + 1 })
    .returning(DOCUMENT_COLUMNS)
    .executeTakeFirst();
  return documentOf(row);
}

/** Sets columns such as `status`, adds to `results`, and replaces `lineResults` (one per line). Gives the document. */
export async function updateDocument(
  { db, company },
  document,
  { results, lineResults, history, ...columns },
) {
  const [resultsJson, linesJson, historyJson] = [results, lineResults, history].map((part) =>
    JSON.stringify(part),
  );
  const version = document.version + 1;
  const update = onRecord(db.updateTable('documents'), company, document.id).set({
    ...columns,
    version,
    history: historyJson,
    lineResults: linesJson,
    results: resultsJson && sql`results || ${resultsJson}::jsonb`,
  });
  await runPrepared(db, update);
  return {
    ...document,
    ...columns,
    ...asStored(resultsJson),
    ...(history && { history }),
    ...(lineResults && { lines: withResults(document.lines, asStored(linesJson)) }),
    version,
  };
}

/** Makes the same change to several documents: sets columns, and adds to `results`. */
export const updateDocuments = ({ db, company }, ids, { results, ...columns }) =>
  db
    .updateTable('documents')
    .where('companyId', '=', company.id)
    .where(isAnyOf('id', ids))
    .set({
      ...columns,
      results: results && sql`results || ${JSON.stringify(results)}::jsonb`,
      version: sql`version + 1`,
    })
    .execute();

/** A document as the API gives it. */
export async function presentAll(context, type, documents) {
  const replies = documents.map(({ entity, fingerprint, history, ...document }) => ({
    ...document,
    history: history.map(({ action, doneBy, doneAt }) => ({ action, doneBy, doneAt })),
  }));
  return type.present ? type.present(context, replies) : replies;
}

export const present = async (context, type, document) => (await presentAll(context, type, [document]))[0];
