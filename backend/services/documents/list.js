import { sql } from 'kysely';
import { indexBy } from '../../../domain/collections.js';
import { LIMITS } from '../../../domain/limits.js';
import { REFERENCES } from '../../../domain/references.js';
import { pageOf, writeCursor } from '../../db/paging.js';
import { contains, filtered, isAnyOf } from '../../db/sql.js';
import { matchesWords } from '../masters/rows.js';
import { fromCompany, tableFor } from '../records/tables.js';
import { documentOf, presentAll, STANDS } from './rows.js';

const LINES_PER_PAGE = 2 * LIMITS.documentLines;

const HEADER_COLUMNS = (
  'id seq number status date details results history lineCount reversalOfId reversedById version ' +
  'createdBy createdAt postedBy postedAt'
).split(' ');

/** A header field must match; where the header has no such field, any line may point to the id. */
function matchesFilter({ company }, type, field, value) {
  if (type.conditions?.[field]) return type.conditions[field](value);
  const header = sql`details ->> ${sql.lit(field)}`;
  if (!REFERENCES.has(field)) return sql`${header} = ${value}`;
  return sql`coalesce(${header} = ${value}, true) and id in (
    select owner_id from record_links
    where company_id = ${company.id} and target_id = ${value} and owner_entity = ${type.entity})`;
}

/** A reference is searched by the name of the record that it points to. */
function matchesSearch({ company }, type, q) {
  const fields = ['supplierId', ...(type.searchedBy ?? [])];
  const header = (field) => sql`details ->> ${sql.lit(field)}`;
  const texts = fields.filter((field) => !REFERENCES.has(field)).map(header);
  const named = fields
    .filter((field) => REFERENCES.has(field))
    .map(
      (field) => sql`${header(field)} in (
        select id::text from ${sql.table(tableFor(REFERENCES.get(field).entity))}
        where company_id = ${company.id} and ${matchesWords('searchText', q)})`,
    );
  const ownText = sql`concat_ws(' ', ${sql.join([sql`number`, ...texts])})`;
  return sql`(${sql.join([contains(ownText, q), ...named], sql` or `)})`;
}

/** A reversed document keeps its status, but is no longer open or in transit. */
const awaitsAStep = (type, status) =>
  Object.values(type.transitions).some(({ from, to }) => to && from.includes(status));

function matching(context, type, query) {
  const conditions = [
    query.q && matchesSearch(context, type, query.q),
    (query.standing ?? query.status?.every((status) => awaitsAStep(type, status))) && STANDS,
    ...Object.keys(type.filters ?? {}).map(
      (field) => query[field] && matchesFilter(context, type, field, query[field]),
    ),
  ];
  const documents = filtered(fromCompany(context, 'documents'), [
    ['entity', '=', type.entity],
    ['status', 'in', query.status],
    ['date', '>=', query.from],
    ['date', '<=', query.to],
  ]);
  return conditions.filter(Boolean).reduce((narrowed, condition) => narrowed.where(condition), documents);
}

/** Ends the page early where its lines would make the reply too large. */
async function withLines(context, { items, nextCursor }) {
  let total = 0;
  const fitting = items.filter(
    ({ lineCount }, index) => (total += lineCount) <= LINES_PER_PAGE || index === 0,
  );
  const lines = await fromCompany(context, 'documents')
    .select(['id', 'lines', 'lineResults'])
    .where(
      isAnyOf(
        'id',
        fitting.map(({ id }) => id),
      ),
    )
    .execute();
  const linesById = indexBy(lines);
  const last = fitting.at(-1);
  return {
    items: fitting.map((row) => ({ ...row, ...linesById.get(row.id) })),
    nextCursor: fitting.length < items.length ? writeCursor([last.date, last.seq]) : nextCursor,
  };
}

export async function listDocuments(context, type, query) {
  const order = { keys: { date: 'date', seq: 'bigint' }, descending: true };
  const headers = await pageOf(matching(context, type, query).select(HEADER_COLUMNS), order, query);
  const { items, nextCursor } = query.lines === false ? headers : await withLines(context, headers);
  return { items: await presentAll(context, type, items.map(documentOf)), nextCursor };
}
