import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { amountsAsText } from '../../../domain/decimal.js';
import { invoiceStatus } from '../../../domain/purchasing/invoices.js';
import { pageOf } from '../../db/paging.js';
import { runPrepared } from '../../db/prepared.js';
import { companyKey, filtered } from '../../db/sql.js';
import { STANDS } from '../documents/rows.js';
import { blockedBy } from '../ledger/reversal.js';
import { matchesWords, numberHas } from '../records/search.js';
import { fromCompany } from '../records/tables.js';
import { changeInvoices, settleCredit } from './credit.js';

/**
 * An invoice takes its receipt's number, and falls due after the supplier's payment terms. It has a claim on credit
 * that is spare or, if back-dated, that has gone to a later invoice.
 */
export async function raiseInvoice(context, receipt, amount) {
  const ofSupplier = sql`company_id = ${companyKey(context.company)} and supplier_id = ${receipt.supplierId}`;
  const [invoice] = await runPrepared(
    context.db,
    sql`
      insert into supplier_invoices (company_id, supplier_id, id, receipt_id, number, date, due_date, amount)
      select company_id, id, ${randomUUID()}, ${receipt.id}, ${receipt.number}, ${receipt.date},
        ${receipt.date}::date + payment_term_days, ${amount.toString()}
      from suppliers where company_id = ${companyKey(context.company)} and id = ${receipt.supplierId}
      returning id, due_date, exists (select from supplier_credits where ${ofSupplier} and amount > 0)
        or ${receipt.date} < (select max(date) from supplier_invoices where ${ofSupplier} and credited > 0)
        as claims_credit`,
  );
  if (invoice.claimsCredit) await settleCredit(context, receipt.supplierId, { opened: amount });
  return invoice;
}

/** A query for the returns or payments, or both, that stand on a posted receipt's invoice. */
export const standingOn = (context, receipt, entities) =>
  fromCompany(context, 'documents')
    .where(
      sql`id = any(array(select owner_id from record_links where company_id = ${companyKey(context.company)}
        and target_id in (${receipt.id}, ${receipt.invoiceId}) and owner_entity = any(${entities})))`,
    )
    .where('postedAt', 'is not', null)
    .where(STANDS);

export async function voidInvoice(context, receipt) {
  const inTheWay = await standingOn(context, receipt, ['purchase-returns', 'supplier-payments'])
    .select('number')
    .orderBy('postedAt', 'desc')
    .execute();
  const numbers = inTheWay.map(({ number }) => number);
  if (numbers.length) throw blockedBy(receipt, numbers);
  await changeInvoices(context, receipt.supplierId, {
    ids: [receipt.invoiceId],
    assignment: sql`void = true`,
  });
}

// An overdue invoice is an open one too.
const hasStatus = (status, today) =>
  ({
    open: sql`balance > 0`,
    overdue: sql`balance > 0 and due_date < ${today}`,
    paid: sql`balance = 0 and not void`,
    void: sql`void`,
  })[status];

const matchesSearch = ({ company }, q) => sql`(${numberHas(q)} or supplier_id in (
  select id from suppliers where company_id = ${companyKey(company)} and ${matchesWords('searchText', q)}))`;

const receivedInto = ({ company }, warehouseId) => sql`receipt_id in (select owner_id from record_links
  where company_id = ${companyKey(company)} and target_id = ${warehouseId} and owner_entity = 'goods-receipts')`;

export const matchingInvoices = (context, query) =>
  filtered(fromCompany(context, 'supplierInvoices').selectAll(), [
    ['id', '=', query.id],
    ['supplierId', '=', query.supplierId],
    ['receiptId', '=', query.receiptId],
    ['date', '>=', query.from],
    ['date', '<=', query.to],
  ])
    .$if(Boolean(query.warehouseId), (all) => all.where(receivedInto(context, query.warehouseId)))
    .$if(Boolean(query.status), (all) => all.where(hasStatus(query.status, context.today)))
    .$if(Boolean(query.q), (all) => all.where(matchesSearch(context, query.q)));

const AMOUNTS = ['amount', 'paid', 'returned', 'credited', 'excess', 'balance'];

export async function listInvoices(context, query) {
  const order = { keys: { date: 'date', seq: 'bigint' }, descending: query.newestFirst };
  const { items, nextCursor } = await pageOf(matchingInvoices(context, query), order, query);
  return {
    items: items.map(({ companyId, seq, ...invoice }) => ({
      ...amountsAsText(invoice, AMOUNTS, context.company.currencyDecimals),
      status: invoiceStatus(invoice, context.today),
    })),
    nextCursor,
  };
}
