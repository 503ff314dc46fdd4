import { z } from 'zod';
import { date, id, lines, optional, positive, text } from '../fields.js';
import { reversibleFrom } from './lifecycle.js';

export const isShelfMove = ({ fromWarehouseId, toWarehouseId }) => fromWarehouseId === toWarehouseId;

function checkGoesSomewhere(document, context) {
  if (!isShelfMove(document)) return;
  document.lines.forEach(({ fromShelfId, toShelfId }, index) => {
    if (fromShelfId !== toShelfId) return;
    const message = 'Within one warehouse, choose another shelf to move to';
    context.addIssue({ code: 'custom', path: ['lines', index, 'toShelfId'], message });
  });
}

/** A move between the shelves of one warehouse is received as soon as it is posted. */
export const transfer = {
  entity: 'transfers',
  prefix: 'TR',
  statuses: ['draft', 'in_transit', 'received'],
  transitions: {
    post: { from: ['draft'], to: 'in_transit' },
    receive: { from: ['in_transit'], to: 'received', input: z.object({ date: optional(date) }) },
    reverse: reversibleFrom('in_transit', 'received'),
  },
  schema: z
    .object({
      fromWarehouseId: id,
      toWarehouseId: id,
      date: optional(date),
      note: optional(text(500)),
      lines: lines({
        productId: id,
        qty: positive,
        unitId: optional(id),
        fromShelfId: optional(id),
        toShelfId: optional(id),
      }),
    })
    .superRefine(checkGoesSomewhere),
};
