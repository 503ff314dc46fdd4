import { sql } from 'kysely';
import { indexBy } from '../../../domain/collections.js';
import { poolKey } from '../../../domain/ledger/stockPool.js';
import { rowsOf, tableOf } from '../../db/sql.js';
import { STANDS } from '../documents/rows.js';
import { POOL_COLUMNS } from './load.js';

/**
 * The `{qty, value}` of the last standing move that brought each product in, by `poolKey`: into that warehouse if there
 * was one, else into any. It prices a gain when there is no stock to take an average of.
 */
export async function lastIncomingMoves({ db, company }, pools) {
  const moves = await rowsOf(
    db,
    sql`
      select wanted.*, last.* from ${tableOf('wanted', pools, POOL_COLUMNS)}, lateral (
        select m.qty_base as qty, m.value from (
          select * from stock_moves
          where company_id = ${company.id} and product_id = wanted.product_id and kind = 'in'
          order by warehouse_id = wanted.warehouse_id desc, seq desc offset 0) m
        where (select ${STANDS} from documents
          where company_id = m.company_id and id = m.source_id)
        limit 1) last`,
  );
  return indexBy(moves, poolKey);
}
