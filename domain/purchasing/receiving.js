// An order's progress is, per line, the base quantity received and the part of the line's amount that this used up.
import { Decimal, isPositive, min, share } from '../decimal.js';
import { withTax } from '../documents/purchaseOrder.js';
import { fromBase, toBaseOfRemainder } from '../units.js';

const progressOf = (order) =>
  order.lines.map(({ receivedBase = '0', receivedAmount = '0' }) => ({ receivedBase, receivedAmount }));

export const outstandingBase = (orderLine, { receivedBase = '0' } = orderLine) =>
  Decimal(orderLine.qtyBase).minus(receivedBase);

export function statusAt(order, progress) {
  if (order.status === 'closed') return 'closed';
  if (!progress.some((line) => isPositive(line.receivedBase))) return 'confirmed';
  return order.lines.some((line, index) => isPositive(outstandingBase(line, progress[index])))
    ? 'partial'
    : 'received';
}

function advance(progress, poLineIdx, qtyBase, orderedAmount) {
  const { receivedBase, receivedAmount } = progress[poLineIdx];
  progress[poLineIdx] = {
    receivedBase: qtyBase.plus(receivedBase),
    receivedAmount: orderedAmount.plus(receivedAmount),
  };
}

/**
 * Values a receipt's lines against their order. Gives each line's `qtyBase`, `amount` and `orderedAmount`, and the
 * order's progress afterwards; or `excess`, the first line that is more than is outstanding.
 */
export function receiveLines(order, receiptLines, decimals) {
  const progress = progressOf(order);
  const lines = [];
  for (const [index, { poLineIdx, qty, factor, price }] of receiptLines.entries()) {
    const ordered = order.lines[poLineIdx];
    const outstanding = outstandingBase(ordered, progress[poLineIdx]);
    const qtyBase = toBaseOfRemainder(qty, factor, outstanding);
    if (qtyBase.gt(outstanding)) return { excess: { index, outstandingQty: fromBase(outstanding, factor) } };

    const amountLeft = Decimal(ordered.amount).minus(progress[poLineIdx].receivedAmount);
    const atPrice = (unitPrice) => withTax(unitPrice, ordered.taxPct).times(qty);
    const orderedAmount = qtyBase.eq(outstanding)
      ? amountLeft
      : min(share(atPrice(ordered.price), factor, ordered.factor, decimals), amountLeft);
    advance(progress, poLineIdx, qtyBase, orderedAmount);
    lines.push({
      qtyBase,
      orderedAmount,
      amount: price == null ? orderedAmount : atPrice(price).round(decimals),
    });
  }
  return { lines, progress };
}

/** The order's progress without a posted receipt. */
export function unreceiveLines(order, receiptLines) {
  const progress = progressOf(order);
  for (const { poLineIdx, qtyBase, orderedAmount } of receiptLines) {
    advance(progress, poLineIdx, Decimal(qtyBase).neg(), Decimal(orderedAmount).neg());
  }
  return progress;
}
