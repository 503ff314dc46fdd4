import { sql } from 'kysely';
import { tableOf } from '../../db/sql.js';

const sighting = ({ productId, countedAt }) => ({ productId, ms: countedAt.getTime() });

/**
 * Notes when a count, finalized as of `date`, last saw each product of `lines`. From then on the ledger refuses to
 * back-date or reverse anything that the count has already seen.
 */
export const markCounted = ({ db, company }, count, lines, date) =>
  sql`
    insert into stock_pools as p (company_id, warehouse_id, count_id, qty, value, product_id, counted_at, counted_on)
    select ${company.id}, ${count.warehouseId}, ${count.id}, 0, 0, product_id, counted_at,
      least((counted_at at time zone ${company.timeZone})::date, ${date})
    from (
      select product_id, to_timestamp(max(ms) / 1000::float8) as counted_at
      from ${tableOf('line', lines.map(sighting), { productId: 'uuid', ms: 'bigint' })}
      group by product_id order by product_id) seen
    on conflict (company_id, product_id, warehouse_id) do update
      set count_id = excluded.count_id, counted_at = excluded.counted_at,
        counted_on = greatest(p.counted_on, excluded.counted_on)
      where p.counted_at is null or p.counted_at < excluded.counted_at`.execute(db);
