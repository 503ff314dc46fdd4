import { sql } from 'kysely';
import { amountText } from '../../../domain/decimal.js';
import { OPEN_ORDER_STATUSES } from '../../../domain/documents/purchaseOrder.js';
import { HOME_FIGURES } from '../../../domain/roles.js';
import { countMachinesDown } from '../machines/status.js';
import { fromCompany } from '../records/tables.js';
import { countLowStock } from './lowStockCount.js';

const valueOf = async (query, aggregate) =>
  (await query.select(aggregate.as('value')).executeTakeFirst()).value;

const countOf = (query) => valueOf(query, sql`count(*)`);

const documentsIn = (entity, statuses) => (context) =>
  countOf(fromCompany(context, 'documents').where('entity', '=', entity).where('status', 'in', statuses));

async function payablesDue(context) {
  const due = fromCompany(context, 'supplierInvoices')
    .where(sql`balance > 0`)
    .where('dueDate', '<=', context.today);
  return amountText(await valueOf(due, sql`coalesce(sum(balance), 0)`), context.company.currencyDecimals);
}

const FIGURES = {
  lowStock: countLowStock,
  openOrders: documentsIn('purchase-orders', OPEN_ORDER_STATUSES),
  payablesDue,
  productionInProgress: documentsIn('production-orders', ['in_progress']),
  shipmentsInTransit: documentsIn('shipments', ['in_transit']),
  machinesDown: countMachinesDown,
};

export async function homeFigures(context) {
  const figures = {};
  for (const [name, read] of Object.entries(FIGURES)) {
    if (context.can(HOME_FIGURES[name])) figures[name] = await read(context);
  }
  return figures;
}
