import { z } from 'zod';
import { date, id, lines, optional, positive, text } from '../fields.js';
import { POST_AND_REVERSE } from './lifecycle.js';

export const purchaseReturn = {
  entity: 'purchase-returns',
  prefix: 'RET',
  statuses: ['draft', 'posted'],
  transitions: POST_AND_REVERSE,
  schema: z.object({
    receiptId: id,
    date: optional(date),
    reason: optional(text(500)),
    lines: lines({ productId: id, qty: positive, unitId: optional(id), shelfId: optional(id) }),
  }),
};
