// A reversal counts on its own date, as in the journal, so both reports agree with the payable account on any day.
import { sql } from 'kysely';
import { amountsAsText, amountText, isPositive, sum } from '../../../domain/decimal.js';
import { companyKey, filtered, rowsOf } from '../../db/sql.js';
import { withNames } from '../records/names.js';
import { fromCompany } from '../records/tables.js';
import { matchingInvoices } from './invoices.js';

function tabulated({ currencyDecimals }, rows, amounts) {
  const totalOf = (key) => [
    key,
    amountText(
      sum(rows, (row) => row[key]),
      currencyDecimals,
    ),
  ];
  return {
    rows: rows.map((row) => amountsAsText(row, amounts, currencyDecimals)),
    totals: Object.fromEntries(amounts.map(totalOf)),
  };
}

export async function readPurchasing(context, query) {
  const documents = filtered(fromCompany(context, 'documents'), [
    ['entity', 'in', ['purchase-orders', 'goods-receipts', 'purchase-returns']],
    ['status', 'not in', ['draft', 'cancelled']],
    ['date', '>=', query.from],
    ['date', '<=', query.to],
    ['supplierId', '=', query.supplierId],
    ['warehouseId', '=', query.warehouseId],
  ]).select([
    'entity',
    'date',
    'supplierId',
    sql`case when reversal_of_id is null then total else -total end`.as('total'),
  ]);
  const totalOf = (entity) => sql`coalesce(sum(total) filter (where entity = ${entity}), 0)`;
  const groups = await rowsOf(
    context.db,
    sql`
      select *, received - returned as net from (
        select supplier_id, date, count(*) filter (where entity = 'purchase-orders') as orders,
          ${totalOf('purchase-orders')} as ordered, ${totalOf('goods-receipts')} as received,
          ${totalOf('purchase-returns')} as returned
        from ${documents} d group by grouping sets ((supplier_id), (date))) sums
      order by net desc, ordered desc, supplier_id`,
  );
  const suppliers = groups.filter(({ supplierId }) => supplierId).map(({ date, ...row }) => row);
  const { rows, totals } = tabulated(context.company, suppliers, ['ordered', 'received', 'returned', 'net']);
  return {
    rows,
    totals: { orders: rows.reduce((count, { orders }) => count + orders, 0), ...totals },
    charts: { netByDay: groups.filter(({ date }) => date).map(({ date, net }) => ({ date, value: net })) },
  };
}

/** What was left of each invoice at the end of `day`, where that was not nothing. */
const leftOn = ({ company }, day) => sql`
  select id, sum(amount) as amount from (
    select id, amount * (1 - void::int - (date > ${day})::int) - paid - returned as amount
    from supplier_invoices where company_id = ${companyKey(company)}
    union all
    select invoice_id, amount from invoice_reductions where company_id = ${companyKey(company)} and date > ${day}) parts
  where amount <> 0 group by id having sum(amount) <> 0`;

/** Winds the invoices back to the day, and lets the credit that there was then settle the oldest of them. */
export async function readPayables(context, { to, asOf = to ?? context.today, supplierId, warehouseId }) {
  const invoices = matchingInvoices(context, { supplierId, warehouseId });
  const balances = await rowsOf(
    context.db,
    sql`
      with unsettled as (
        select supplier_id, date, seq, due_date, greatest(rest.amount, 0) as owed, least(rest.amount, 0) as credit
        from (${leftOn(context, asOf)}) rest, lateral ${invoices.whereRef('id', '=', 'rest.id').limit(1)} invoice
      ), credited as (
        select *, least(owed, greatest(0, sum(owed) over (partition by supplier_id order by date, seq)
          + sum(credit) over (partition by supplier_id))) as balance
        from unsettled
      )
      select supplier_id, coalesce(sum(balance) filter (where due_date <= ${asOf}), 0) as due,
        coalesce(sum(balance) filter (where due_date > ${asOf}), 0) as not_yet_due,
        least(sum(owed + credit), 0) as credit, sum(owed + credit) as balance
      from credited group by supplier_id having sum(owed + credit) <> 0
      order by balance desc, supplier_id`,
  );
  const table = tabulated(context.company, await withNames(context, balances), [
    'due',
    'notYetDue',
    'credit',
    'balance',
  ]);
  const owed = table.rows.filter(({ balance }) => isPositive(balance));
  return {
    ...table,
    charts: { bySupplier: owed.map((row) => ({ label: row.supplierName, value: row.balance })) },
  };
}
