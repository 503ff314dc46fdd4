import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { id } from '../../../domain/fields.js';
import { GENERAL_SHELF, shelfSchema, warehouseSchema } from '../../../domain/masters/places.js';
import { conflict, invalidField } from '../../../domain/refusal.js';
import { rowsOf } from '../../db/sql.js';
import { fromCompany } from '../records/tables.js';
import { createRecord, deleteRecord } from './records.js';

const KEEP_GENERAL = `Every warehouse keeps its ${GENERAL_SHELF} shelf`;

/** A document also uses the shelves that posting chose for it, which no line names. */
async function shelfUses({ db, company }, shelf, linked) {
  const [{ count }] = await rowsOf(
    db,
    sql`
      select count(distinct m.source_id) from stock_balances b
      join stock_moves m using (company_id, product_id, warehouse_id, shelf_id)
      where b.company_id = ${company.id} and b.shelf_id = ${shelf.id} and m.source_id not in (
        select owner_id from record_links where company_id = ${company.id} and target_id = ${shelf.id})`,
  );
  return count ? [...linked, { entity: 'documents', count }] : linked;
}

export const shelves = {
  entity: 'shelves',
  schema: shelfSchema,
  namedBy: 'code',
  uniqueWithin: 'warehouseId',
  filters: { warehouseId: id },
  uses: shelfUses,
  prepare(_context, { warehouseId, code }, { existing }) {
    if (existing && existing.warehouseId !== warehouseId)
      throw invalidField('warehouseId', 'A shelf stays in its warehouse');
    if (existing?.code === GENERAL_SHELF && code !== GENERAL_SHELF) throw invalidField('code', KEEP_GENERAL);
  },
  beforeDelete(_context, { code }) {
    if (code === GENERAL_SHELF) throw conflict('in_use', KEEP_GENERAL);
  },
};

/** A warehouse's shelves go with it, so they do not count as a use. */
export const warehouses = {
  entity: 'warehouses',
  schema: warehouseSchema,
  namedBy: 'name',
  searchedBy: ['address'],
  prepare: (_context, input, { existing }) => ({
    ...input,
    generalShelfId: existing?.generalShelfId ?? randomUUID(),
  }),
  afterCreate: (context, warehouse) =>
    createRecord(context, shelves, {
      id: warehouse.generalShelfId,
      warehouseId: warehouse.id,
      code: GENERAL_SHELF,
    }),
  uses: (_context, _warehouse, linked) => linked.filter(({ entity }) => entity !== 'shelves'),
  async beforeDelete(context, warehouse) {
    const own = await fromCompany(context, 'shelves')
      .select('id')
      .where('warehouseId', '=', warehouse.id)
      .execute();
    for (const shelf of own) await deleteRecord(context, { ...shelves, beforeDelete: null }, shelf.id);
  },
};
