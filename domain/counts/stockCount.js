import { startOfMinute } from 'date-fns/startOfMinute';
import { z } from 'zod';
import { choice, date, flag, id, instant, list, notNegative, optional, text } from '../fields.js';
import { LIMITS } from '../limits.js';
import { can } from '../roles.js';

const PLACE = { productId: id, shelfId: id };

/** A count has one line for a product on a shelf. */
export const placeKey = ({ productId, shelfId }) => `${productId}/${shelfId}`;

export const stockCount = {
  entity: 'stock-counts',
  prefix: 'SC',
  initialStatus: 'open',
  statuses: ['open', 'finalized', 'cancelled'],
  transitions: {
    finalize: {
      from: ['open'],
      to: 'finalized',
      input: z.object({ date: optional(date), uncounted: optional(choice(['keep', 'zero']), 'keep') }),
    },
    cancel: { from: ['open'], to: 'cancelled' },
  },
  schema: z.object({
    warehouseId: id,
    shelfIds: optional(list(id, { noun: 'shelf id' }), []),
    categoryIds: optional(list(id, { noun: 'category id' }), []),
    blind: optional(flag, false),
  }),
};

const entry = z.object({
  id: id.optional(),
  ...PLACE,
  qty: notNegative.nullable().describe('In base units; null clears the line'),
  countedAt: optional(instant),
  fromPaper: optional(flag, false).describe(
    'countedAt was not read from the sender’s clock, so it is not shifted',
  ),
});

export const entriesSchema = z.object({
  sentAt: optional(instant),
  entries: list(entry, { least: 1, most: LIMITS.countLines, noun: 'figure' }),
});

export const foundGoodsSchema = z.object({ ...PLACE, qty: notNegative });

/** People give the time to the minute, so the minute of the freeze will do. */
export const paperTimeSchema = ({ frozenAt }) =>
  z.object({
    countedAt: instant.refine(
      (time) => Date.parse(time) >= startOfMinute(frozenAt),
      'That is before this count was opened',
    ),
  });

const note = text(500);

export const remarksSchema = z.object({ note: optional(note), unitCost: optional(notNegative) });

export const resolutionSchema = z
  .object({
    ...PLACE,
    qty: notNegative.optional(),
    entryId: id.optional().describe('The entry whose time qty keeps, where the figure alone does not tell'),
    recount: flag.optional(),
    unitCost: notNegative.nullish(),
    note: z.union([note, z.literal('').transform(() => null)]).nullish(),
  })
  .refine(({ qty, recount }) => !(qty && recount), 'Give either a quantity or a recount, not both')
  .refine(
    (given) => given.qty || given.recount || 'unitCost' in given || 'note' in given,
    'Give a quantity, a recount, a unit cost or a note',
  );

/** Whether a role may see a count's expected figures, differences and values, and so finalize it. */
export const seesFigures = (count, role) => !count.blind || can(role, 'manage');

/** No ids means all of them, which reaches into every list. */
function reaches(ids, others) {
  const known = new Set(others);
  return !known.size || ids.some((chosen) => known.has(chosen));
}

const reachesInto = (a, b) => reaches(a.shelfIds, b.shelfIds) && reaches(a.categoryIds, b.categoryIds);

/** True where two counts of a warehouse overlap whatever it holds. Shelves against categories depends on the stock. */
export const scopesOverlap = (a, b) => reachesInto(a, b) || reachesInto(b, a);
