import { groupBy } from '../collections.js';
import { share, sum } from '../decimal.js';
import { fromBase, toBaseOfRemainder } from '../units.js';

const byProduct = (lines) => groupBy(lines, (line) => line.productId);

/** The `{qtyBase, amount}` of each product's goods that a posted receipt brought in and that has not gone back. */
export function unreturnedOf(receipt, returns) {
  const returned = byProduct(returns.flatMap(({ lines }) => lines));
  const received = byProduct(receipt.lines.filter((line) => !line.isService));
  return new Map(
    [...received].map(([productId, lines]) => {
      const leftOf = (pick) => sum(lines, pick).minus(sum(returned.get(productId) ?? [], pick));
      return [productId, { qtyBase: leftOf((line) => line.qtyBase), amount: leftOf((line) => line.amount) }];
    }),
  );
}

/**
 * Gives each return line's `qtyBase` and its share of the unreturned `amount`, so that the last unit takes what is
 * left; or `excess`, the first line that is more than can go back.
 */
export function valueReturnLines(unreturned, returnLines, decimals) {
  const left = new Map(unreturned);
  const lines = [];
  for (const [index, { productId, qty, factor }] of returnLines.entries()) {
    const held = left.get(productId);
    const qtyBase = toBaseOfRemainder(qty, factor, held.qtyBase);
    if (qtyBase.gt(held.qtyBase)) return { excess: { index, returnableQty: fromBase(held.qtyBase, factor) } };
    const amount = share(held.amount, qtyBase, held.qtyBase, decimals);
    left.set(productId, { qtyBase: held.qtyBase.minus(qtyBase), amount: held.amount.minus(amount) });
    lines.push({ qtyBase, amount });
  }
  return { lines };
}
