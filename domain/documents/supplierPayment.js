import { z } from 'zod';
import { accountCode } from '../accounts.js';
import { date, id, list, optional, positive, text } from '../fields.js';
import { POST_AND_REVERSE } from './lifecycle.js';

/** With no `allocations`, posting pays the oldest invoices first. */
export const supplierPayment = {
  entity: 'supplier-payments',
  prefix: 'PAY',
  statuses: ['draft', 'posted'],
  transitions: POST_AND_REVERSE,
  schema: z.object({
    supplierId: id,
    date: optional(date),
    accountCode: optional(accountCode),
    amount: positive,
    note: optional(text(500)),
    allocations: optional(list(z.object({ invoiceId: id, amount: positive }), { noun: 'invoice' }), []),
  }),
};
