// `stock_spells` holds the days on which a product was in stock, so that reports can pass over the other products.
import { sql } from 'kysely';
import { shiftDay } from '../../../domain/dates.js';
import { isZero } from '../../../domain/decimal.js';
import { unsizedTableOf } from '../../db/sql.js';
import { POOL_COLUMNS } from './load.js';

// Goods that sell out every few days would otherwise pile up thousands of spells.
const GAP_BRIDGED_DAYS = 7;

/** A posting's write to the spells, if it has one: only restocking, running out and back-dating change them. */
export function spellsWrite(company, { date, pools }) {
  const changing = pools.filter(
    ({ before, qty, lastDate }) => isZero(before.qty) || isZero(qty) || lastDate > date,
  );
  if (!changing.length) return null;
  const bridgedFrom = shiftDay(date, -GAP_BRIDGED_DAYS);
  const spells = changing.map(({ productId, warehouseId, qty, lastDate }) => {
    const [earlier, later] = [lastDate ?? date, date].sort();
    return {
      productId,
      warehouseId,
      first: earlier < bridgedFrom ? date : earlier,
      last: isZero(qty) ? later : null,
    };
  });
  return sql`spells as (
    insert into stock_spells as s (company_id, product_id, warehouse_id, days)
    select ${company.id}, product_id, warehouse_id, multirange(daterange(first, last, '[]'))
    from ${unsizedTableOf('spell', spells, { ...POOL_COLUMNS, first: 'date', last: 'date' })}
    on conflict (company_id, product_id, warehouse_id) do update
      set days = (s.days + excluded.days) * multirange(daterange(null, upper(excluded.days))))`;
}
