import { sql } from 'kysely';
import { fromCompany } from '../records/tables.js';

/** Products `p` whose stock, `held.qty`, is at or below their reorder level. */
export const lowStockProducts = (context) =>
  fromCompany(context, 'products as p')
    .crossJoinLateral(
      sql`(select coalesce(sum(qty), 0) as qty from stock_pools where company_id = p.company_id and product_id = p.id)`.as(
        'held',
      ),
    )
    .where('p.type', '=', 'goods')
    .where('p.archived', '=', false)
    .where('p.reorderLevel', 'is not', null)
    .whereRef('held.qty', '<=', 'p.reorderLevel');
