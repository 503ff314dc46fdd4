import { z } from 'zod';
import { date, id, lines, optional, positive, text } from '../fields.js';

const decision = (to, note) => ({ from: ['submitted'], to, permission: 'manage', input: z.object({ note }) });

/** A request becomes `ordered` when an order that names it is confirmed. */
export const purchaseRequest = {
  entity: 'purchase-requests',
  prefix: 'PR',
  statuses: ['draft', 'submitted', 'approved', 'rejected', 'ordered'],
  transitions: {
    submit: { from: ['draft'], to: 'submitted' },
    approve: decision('approved', optional(text(500))),
    reject: decision('rejected', text(500)),
  },
  schema: z.object({
    date: optional(date),
    note: optional(text(500)),
    lines: lines({ productId: id, qty: positive, unitId: optional(id), neededBy: optional(date) }),
  }),
};
