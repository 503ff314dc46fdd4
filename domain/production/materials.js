import { groupBy } from '../collections.js';
import { Decimal, max, QTY_DECIMALS, qtyText, share, sum, ZERO } from '../decimal.js';

/** What making `plannedQty` by a recipe takes: one `{productId, needed}` per component, in base units. */
export const needsOf = ({ components, outputQty }, plannedQty) =>
  [...groupBy(components, (line) => line.productId)].map(([productId, lines]) => {
    const perBatch = sum(lines, (line) => line.qtyBase);
    return { productId, needed: qtyText(share(perBatch, plannedQty, outputQty, QTY_DECIMALS)) };
  });

export const withShortage = (need, available) => ({
  ...need,
  available: qtyText(available),
  shortage: qtyText(max(ZERO, Decimal(need.needed).minus(available))),
});
