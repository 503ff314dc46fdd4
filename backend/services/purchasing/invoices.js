import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { amountsAsText } from '../../../domain/decimal.js';
import { filtered, pageOf } from '../../db/paging.js';
import { rowsOf } from '../../db/sql.js';
import { fromCompany, onRecord } from '../records/tables.js';

/** An invoice takes its receipt's number, and falls due after the supplier's payment terms. */
export async function raiseInvoice({ db, company }, receipt, amount) {
  const [invoice] = await rowsOf(
    db,
    sql`
      insert into supplier_invoices (company_id, supplier_id, id, receipt_id, number, date, due_date, amount)
      select company_id, id, ${randomUUID()}, ${receipt.id}, ${receipt.number}, ${receipt.date},
        ${receipt.date}::date + payment_term_days, ${amount.toString()}
      from suppliers where company_id = ${company.id} and id = ${receipt.supplierId}
      returning id, due_date`,
  );
  return invoice;
}

export async function voidInvoice({ db, company }, receipt) {
  await onRecord(db.updateTable('supplierInvoices'), company, receipt.invoiceId)
    .set({ void: true })
    .execute();
}

export async function listInvoices(context, query) {
  const invoices = filtered(fromCompany(context, 'supplierInvoices').selectAll(), [
    ['id', '=', query.id],
    ['supplierId', '=', query.supplierId],
    ['receiptId', '=', query.receiptId],
    ['date', '>=', query.from],
    ['date', '<=', query.to],
  ]);
  const { items, nextCursor } = await pageOf(invoices, { keys: { date: 'date', seq: 'bigint' } }, query);
  const amounts = ['amount', 'paid', 'returned', 'credited', 'balance'];
  return {
    items: items.map(({ companyId, seq, ...invoice }) =>
      amountsAsText(invoice, amounts, context.company.currencyDecimals),
    ),
    nextCursor,
  };
}
