import { z } from 'zod';
import { date, flag, id, list, notNegative, optional, positive, text } from '../fields.js';
import { COMPONENT_LIST } from '../masters/recipe.js';
import { reversibleFrom } from './lifecycle.js';

export const UNFINISHED_STATUSES = ['draft', 'released', 'in_progress'];

const usedComponent = z.object({
  productId: id,
  qty: notNegative,
  unitId: optional(id),
  shelfId: optional(id),
});

const completion = z.object({
  actualQty: notNegative,
  components: optional(list(usedComponent, COMPONENT_LIST), []).describe(
    'Actual amounts. A component that is left out is used as planned, and one with qty 0 not at all.',
  ),
  date: optional(date),
});

export const productionOrder = {
  entity: 'production-orders',
  prefix: 'MO',
  statuses: [...UNFINISHED_STATUSES, 'completed', 'cancelled'],
  transitions: {
    release: { from: ['draft'], to: 'released' },
    start: { from: ['released'], to: 'in_progress', input: z.object({ override: optional(flag, false) }) },
    complete: { from: ['in_progress'], to: 'completed', input: completion },
    cancel: { from: UNFINISHED_STATUSES, to: 'cancelled' },
    reverse: reversibleFrom('completed'),
  },
  schema: z
    .object({
      recipeId: id,
      plannedQty: positive,
      warehouseId: id,
      machineId: optional(id),
      date: optional(date),
      plannedStart: optional(date),
      plannedEnd: optional(date),
      note: optional(text(500)),
    })
    .refine(({ plannedStart, plannedEnd }) => !plannedStart || !plannedEnd || plannedStart <= plannedEnd, {
      path: ['plannedEnd'],
      message: 'Cannot be before the planned start',
    }),
};
