import { z } from 'zod';
import { Decimal, isNegative } from '../decimal.js';
import { choice, date, id, lines, notNegative, notZero, optional, text } from '../fields.js';
import { POST_AND_REVERSE } from './lifecycle.js';

function checkOpeningLines(document, context) {
  if (document.kind !== 'opening') return;
  document.lines.forEach((line, index) => {
    const refuse = (field, message) =>
      context.addIssue({ code: 'custom', path: ['lines', index, field], message });
    if (isNegative(line.qty)) refuse('qty', 'Opening stock must be more than zero');
    if (line.unitCost === null) refuse('unitCost', 'Opening stock needs a unit cost');
  });
}

/** A third kind, `count`, is made only by finalizing a stock count. */
export const adjustment = {
  entity: 'adjustments',
  prefix: 'ADJ',
  statuses: ['draft', 'posted'],
  transitions: {
    ...POST_AND_REVERSE,
    reverse: { ...POST_AND_REVERSE.reverse, isOffered: ({ kind }) => kind !== 'count' },
  },
  schema: z
    .object({
      warehouseId: id,
      date: optional(date),
      kind: optional(choice(['adjust', 'opening']), 'adjust'),
      reason: optional(text(500)),
      lines: lines({
        productId: id,
        qty: notZero,
        unitId: optional(id),
        shelfId: optional(id),
        unitCost: optional(notNegative),
      }),
    })
    .superRefine(checkOpeningLines),
};

/** What a gain is worth at a unit cost that someone entered. */
export const valueAtCost = ({ qty, unitCost }, decimals) => Decimal(qty).times(unitCost).round(decimals);
