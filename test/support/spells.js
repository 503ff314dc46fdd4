import assert from 'node:assert/strict';
import { sql } from 'kysely';
import { rowsOf } from '../../backend/db/sql.js';

/** Reports use the spells only among thousands of products, so here they are held against the moves directly. */
export async function assertSpellsCoverStock(db) {
  const [{ stocked, covered }] = await rowsOf(
    db,
    sql`select count(*) as stocked, count(*) filter (where days @> day) as covered
      from (
        select company_id, product_id, warehouse_id, day
        from (select distinct date + step as day from stock_moves, generate_series(-1, 1) step) around
        join stock_moves on date <= day
        group by 1, 2, 3, 4 having sum(qty_base) > 0 or max(date) = day) held
      left join stock_spells using (company_id, product_id, warehouse_id)`,
  );
  assert.ok(stocked > 0);
  assert.equal(covered, stocked);
}
