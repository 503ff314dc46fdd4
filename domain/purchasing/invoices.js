import { Decimal, isPositive, min } from '../decimal.js';

export const INVOICE_STATUSES = ['open', 'overdue', 'paid', 'void'];

export function invoiceStatus(invoice, today) {
  if (invoice.void) return 'void';
  if (!isPositive(invoice.balance)) return 'paid';
  return invoice.dueDate < today ? 'overdue' : 'open';
}

/** Shares an amount out over open invoices in turn. Gives the `allocations`, and what is `left` over. */
export function allocate(amount, invoices) {
  const allocations = [];
  let left = Decimal(amount);
  for (const { id, balance } of invoices) {
    if (!isPositive(left)) break;
    const part = min(left, balance);
    allocations.push({ invoiceId: id, amount: part });
    left = left.minus(part);
  }
  return { allocations, left };
}
