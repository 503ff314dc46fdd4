import { sql } from 'kysely';
import { rowsOf } from '../../db/sql.js';
import { STANDS } from '../documents/rows.js';

/** The last move and entry that a reconciliation includes, and the running totals of that same moment. */
export async function takeSnapshot({ db, company }) {
  const [snapshot] = await rowsOf(
    db,
    sql`
      select last_move_seq, last_entry_seq,
        (select coalesce(sum(balance), 0) from supplier_invoices where company_id = c.id and balance > 0)
          - (select coalesce(sum(amount), 0) from supplier_credits where company_id = c.id) as owed,
        (select coalesce(-sum((select sum(value) from stock_moves where company_id = c.id and source_id = d.id)), 0)
          from documents d
          where company_id = c.id and ${STANDS}
            and (entity, status) in (('transfers', 'in_transit'), ('canvas-loads', 'loaded'))) as travelling,
        array(select array[date::text, sum(in_value - out_value)::text] from stock_days
          where company_id = c.id group by date) as day_totals
      from companies c where id = ${company.id}`,
  );
  return snapshot;
}
