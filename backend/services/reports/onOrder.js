import { setImmediate as letOthersIn } from 'node:timers/promises';
import { sql } from 'kysely';
import { groupBy } from '../../../domain/collections.js';
import { ZERO } from '../../../domain/decimal.js';
import { OPEN_ORDER_STATUSES } from '../../../domain/documents/purchaseOrder.js';
import { LIMITS } from '../../../domain/limits.js';
import { outstandingBase } from '../../../domain/purchasing/receiving.js';
import { isAnyOf } from '../../db/sql.js';
import { fromCompany } from '../records/tables.js';

/** The base quantity of each product that open orders have still to deliver, by product id. */
export async function onOrder(context, productIds) {
  const withTheseProducts = fromCompany(context, 'recordLinks')
    .select('ownerId')
    .where(isAnyOf('targetId', productIds))
    .where('ownerEntity', '=', 'purchase-orders');
  const orders = await fromCompany(context, 'documents')
    .select(['id', sql`sum(line_count) over (order by id) / ${sql.lit(LIMITS.documentLines)}`.as('step')])
    .where('entity', '=', 'purchase-orders')
    .where('status', 'in', OPEN_ORDER_STATUSES)
    .where('id', 'in', withTheseProducts)
    .execute();

  const awaited = new Map(productIds.map((id) => [id, ZERO]));
  for (const step of groupBy(orders, (order) => order.step).values()) {
    const ids = step.map(({ id }) => id);
    const read = fromCompany(context, 'documents').select(['lines', 'lineResults']).where(isAnyOf('id', ids));
    for (const { lines, lineResults } of await read.execute()) {
      lines.forEach((line, index) => {
        const soFar = awaited.get(line.productId);
        if (soFar) awaited.set(line.productId, soFar.plus(outstandingBase(line, lineResults?.[index])));
      });
    }
    await letOthersIn();
  }
  return awaited;
}
