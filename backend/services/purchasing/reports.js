// A reversal counts on its own date, as in the journal, so both reports agree with the payable account on any day.
import { sql } from 'kysely';
import { amountsAsText, amountText, isPositive, sum } from '../../../domain/decimal.js';
import { companyKey, filtered, rowsOf } from '../../db/sql.js';
import { HEADER_FIELDS } from '../documents/rows.js';
import { withNames } from '../records/names.js';
import { fromCompany } from '../records/tables.js';
import { matchingInvoices } from './invoices.js';

const SIGN = sql`(case when reversal_of_id is null then 1 else -1 end)`;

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
    [sql`details ->> 'supplierId'`, '=', query.supplierId],
    [sql`details ->> 'warehouseId'`, '=', query.warehouseId],
  ]).select([
    'entity',
    'date',
    sql`(details ->> 'supplierId')::uuid`.as('supplierId'),
    sql`${SIGN} * (${HEADER_FIELDS} ->> 'total')::numeric`.as('total'),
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

/** By how much the postings dated after `day` have reduced each invoice. */
const reducedAfter = ({ company }, day) => sql`
  select part."invoiceId" as id, ${SIGN} * case entity
    when 'goods-receipts' then -part.total when 'purchase-returns' then part.total else part.amount end as amount
  from documents, jsonb_to_recordset(coalesce(${HEADER_FIELDS} -> 'allocations', jsonb_build_array(${HEADER_FIELDS})))
    as part("invoiceId" uuid, amount numeric, total numeric)
  where company_id = ${companyKey(company)} and entity in ('goods-receipts', 'purchase-returns', 'supplier-payments')
    and status = 'posted' and date > ${day}`;

/** Winds the invoices back to the day, and lets the credit that there was then settle the oldest of them. */
export async function readPayables(context, { to, asOf = to ?? context.today, supplierId, warehouseId }) {
  const invoices = matchingInvoices(context, { supplierId, warehouseId });
  const balances = await rowsOf(
    context.db,
    sql`
      with later as (${reducedAfter(context, asOf)}), unsettled as (
        select max(supplier_id) as supplier_id, max(date) as date, max(seq) as seq, max(due_date) as due_date,
          greatest(sum(amount), 0) as owed, least(sum(amount), 0) as credit
        from (
          select id, case when void then 0 else amount - paid - returned end as amount,
            supplier_id::text, date, seq, due_date from ${invoices} i
          where amount <> paid + returned or id in (select id from later)
          union all select *, null, null, null, null from later) parts
        group by id having sum(amount) <> 0 and count(seq) > 0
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
