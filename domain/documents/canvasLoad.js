import { z } from 'zod';
import { firstRepeat } from '../collections.js';
import { date, id, lines, notNegative, optional, positive } from '../fields.js';
import { reversibleFrom } from './lifecycle.js';

// A settlement names its lines by product.
const oneLinePerProduct = (shape) =>
  lines({ productId: id, ...shape }).superRefine((all, context) => {
    const repeat = firstRepeat(all, (line) => line.productId);
    if (repeat > 0)
      context.addIssue({
        code: 'custom',
        path: [repeat, 'productId'],
        message: 'This product already has a line',
      });
  });

const settlement = z.object({
  lines: oneLinePerProduct({
    soldQty: notNegative,
    returnedQty: notNegative,
    unitId: optional(id).describe(
      'The unit that the product was loaded in, which is the default, or its base unit',
    ),
  }),
  date: optional(date),
});

export const canvasLoad = {
  entity: 'canvas-loads',
  prefix: 'VL',
  statuses: ['draft', 'loaded', 'settled'],
  transitions: {
    post: { from: ['draft'], to: 'loaded' },
    settle: { from: ['loaded'], to: 'settled', input: settlement },
    reverse: reversibleFrom('loaded', 'settled'),
  },
  schema: z.object({
    vehicleId: id,
    warehouseId: id,
    date: optional(date),
    lines: oneLinePerProduct({
      loadedQty: positive,
      unitId: optional(id),
      shelfId: optional(id),
      price: notNegative,
    }),
  }),
};
