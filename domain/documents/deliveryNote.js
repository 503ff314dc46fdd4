import { z } from 'zod';
import { date, id, lines, optional, positive, text } from '../fields.js';
import { POST_AND_REVERSE, reversibleFrom } from './lifecycle.js';

export const deliveryNote = {
  entity: 'delivery-notes',
  prefix: 'DN',
  statuses: ['draft', 'posted', 'shipped', 'delivered'],
  transitions: { ...POST_AND_REVERSE, reverse: reversibleFrom('posted', 'shipped', 'delivered') },
  schema: z.object({
    customerName: text(),
    destination: optional(text(500)),
    warehouseId: id,
    date: optional(date),
    lines: lines({ productId: id, qty: positive, unitId: optional(id), shelfId: optional(id) }),
  }),
};
