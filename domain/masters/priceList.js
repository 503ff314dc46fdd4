import { z } from 'zod';
import { date, id, list, notNegative, optional, text } from '../fields.js';

const item = z.object({ productId: id, unitId: optional(id), price: notNegative, validFrom: optional(date) });

export const priceListSchema = z.object({ name: text(), items: optional(list(item, { noun: 'price' }), []) });

export const priceKey = ({ productId, unitId }) => `${productId}/${unitId}`;

/**
 * Gives `priceOf(line)`: the list's latest price for the line's product and unit that is valid on `day`, if any.
 * A case seldom costs what its pieces do, so one unit's price is never converted to another's.
 */
export function pricesOn({ items }, day) {
  const latest = new Map();
  for (const candidate of items.filter(({ validFrom }) => validFrom <= day)) {
    const rival = latest.get(priceKey(candidate));
    if (!rival || rival.validFrom < candidate.validFrom) latest.set(priceKey(candidate), candidate);
  }
  return (line) => latest.get(priceKey(line))?.price;
}
