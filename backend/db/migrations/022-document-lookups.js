import { sql } from 'kysely';
import { searchTextOf } from '../../../domain/search.js';
import { rowsOf, snakeCase, tableOf } from '../sql.js';

const ID_FIELDS = 'supplierId warehouseId vehicleId machineId recipeId shipmentId invoiceId poId'.split(' ');

const copyOf = (field, type) =>
  sql.raw(`add ${snakeCase(field)} ${type}
    generated always as ((coalesce(results -> '${field}', details -> '${field}') #>> '{}')::${type}) stored`);

async function fillSearchTexts(db) {
  await sql`declare unfilled cursor for select company_id, id, details from documents`.execute(db);
  for (let rows; (rows = await rowsOf(db, sql`fetch 5000 from unfilled`)).length;) {
    const texts = rows.map((row) => ({ ...row, text: searchTextOf(row.details) })).filter(({ text }) => text);
    await sql`
      update documents d set search_text = given.text
      from ${tableOf('given', texts, { companyId: 'uuid', id: 'uuid', text: 'text' })}
      where (d.company_id, d.id) = (given.company_id, given.id)`.execute(db);
  }
  await sql`close unfilled`.execute(db);
}

// Documents are wide, so whatever a list is searched or filtered by goes in the index that orders it.
export async function up(db) {
  await sql`
    drop index documents_company_id_entity_date_seq_idx;
    alter table documents add search_text text not null default ''`.execute(db);
  await fillSearchTexts(db);
  await sql`
    alter table documents ${sql.join(ID_FIELDS.map((field) => copyOf(field, 'uuid')))}, ${copyOf('total', 'numeric')},
      -- An index entry holds 2,700 bytes at most.
      add short_search_text text
        generated always as (case when octet_length(search_text) <= 1000 then search_text end) stored;
    create index listed_documents on documents (company_id, entity, date, seq)
      include (id, status, number, short_search_text, total, reversal_of_id, reversed_by_id,
        ${sql.raw(ID_FIELDS.map(snakeCase).join())});
  `.execute(db);
}
