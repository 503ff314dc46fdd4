import { sql } from 'kysely';
import { qtyText } from '../../domain/decimal.js';

/** How much of a product in a warehouse is how many days old, such as `{100: '1', 40: '2'}`. */
export async function agesOf(company, product, warehouse = company.warehouse) {
  const { rows } = await sql`
    select ${company.day()}::date - date as days, sum(qty) as qty from stock_layers
    where product_id = ${product.id} and warehouse_id = ${warehouse.id} group by date`.execute(
    company.server.db,
  );
  return Object.fromEntries(rows.map(({ days, qty }) => [days, qtyText(qty)]));
}
