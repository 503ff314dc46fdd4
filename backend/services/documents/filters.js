// Which documents a list has. The usual conditions read only the index `listed_documents`, not the documents.
import { sql } from 'kysely';
import { id } from '../../../domain/fields.js';
import { REFERENCES } from '../../../domain/references.js';
import { filtered } from '../../db/sql.js';
import { matchesWords, numberOrTextMatches } from '../records/search.js';
import { fromCompany, tableFor } from '../records/tables.js';
import { STANDS } from './rows.js';

const INDEXED =
  'supplierId warehouseId vehicleId machineId recipeId shipmentId invoiceId poId reversalOfId reversedById'.split(
    ' ',
  );

const idInHeader = (field) =>
  INDEXED.includes(field) ? sql.ref(field) : sql`((details || results) ->> ${sql.lit(field)})::uuid`;

/** The `conditions` for filters on ids that the server puts in the header. */
export const inHeader = (...fields) =>
  Object.fromEntries(fields.map((field) => [field, (value) => sql`${idInHeader(field)} = ${value}`]));

/** Every list can find a reversal by its original, and the other way round. */
export const withReversalFilters = (type) => ({
  ...type,
  filters: { ...type.filters, reversalOfId: id, reversedById: id },
  conditions: { ...type.conditions, ...inHeader('reversalOfId', 'reversedById') },
});

/** A header field must match; where the header has no such field, any line may point to the id. */
function matchesFilter({ company }, type, field, value) {
  if (type.conditions?.[field]) return type.conditions[field](value);
  if (INDEXED.includes(field) && field in type.schema.shape) return inHeader(field)[field](value);
  const header = sql`details ->> ${sql.lit(field)}`;
  if (!REFERENCES.has(field)) return sql`${header} = ${value}`;
  return sql`coalesce(${header} = ${value}, true) and id in (
    select owner_id from record_links
    where company_id = ${company.id} and target_id = ${value} and owner_entity = ${type.entity})`;
}

const OWN_TEXT = sql`coalesce(short_search_text,
  (select search_text from documents whole where (company_id, id) = (documents.company_id, documents.id)))`;

/** A document is found by its number, by its own words, or by the name of a record that it points to. */
async function matchesSearch(context, { searchedBy = [] }, q) {
  const ways = [numberOrTextMatches(q, OWN_TEXT)];
  for (const field of searchedBy) {
    const records = fromCompany(context, tableFor(REFERENCES.get(field).entity));
    const named = await records.select('id').where(matchesWords('searchText', q)).execute();
    if (named.length) ways.push(sql`${idInHeader(field)} = any(${named.map((record) => record.id)}::uuid[])`);
  }
  return sql`(${sql.join(ways, sql` or `)})`;
}

/** A reversed document keeps its status, but is no longer open or in transit. */
const awaitsAStep = (type, status) =>
  Object.values(type.transitions).some(({ from, to }) => to && from.includes(status));

export async function matchingDocuments(context, type, query) {
  const conditions = [
    query.q && (await matchesSearch(context, type, query.q)),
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
