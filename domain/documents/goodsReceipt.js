import { z } from 'zod';
import { date, id, lines, notNegative, optional, positive, text, wholeNumber } from '../fields.js';
import { LIMITS } from '../limits.js';
import { POST_AND_REVERSE } from './lifecycle.js';

export const goodsReceipt = {
  entity: 'goods-receipts',
  prefix: 'GR',
  statuses: ['draft', 'posted'],
  transitions: POST_AND_REVERSE,
  schema: z.object({
    poId: id,
    date: optional(date),
    note: optional(text(500)),
    lines: lines({
      poLineIdx: wholeNumber(0, LIMITS.documentLines - 1),
      qty: positive,
      unitId: optional(id),
      shelfId: optional(id),
      price: optional(notNegative),
    }),
  }),
};
