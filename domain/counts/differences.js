// What a count's differences come to, and what stands in the way of posting them.
import { groupBy, merged } from '../collections.js';
import {
  Decimal,
  divide,
  isNegative,
  isPositive,
  isZero,
  min,
  qtyText,
  share,
  sum,
  ZERO,
} from '../decimal.js';
import { valueAtCost } from '../documents/adjustment.js';
import { bookQty, isCounted, isDifferent } from './line.js';

export const BLOCKERS = {
  conflict: 'The counters disagree. Choose a figure or recount.',
  recount: 'Waiting for a recount.',
  below_zero: 'More has left the shelf than was counted, so stock would go below zero. It needs a recount.',
  adjusted:
    'An adjustment or a reversal was posted after counting, so the same loss could be booked twice. It needs a recount.',
  cost_needed: 'A gain with no known cost. Enter a unit cost.',
};

export const CAUTIONS = {
  moved: 'Moved after it was counted. Check that the goods did not move before their paperwork.',
  in_production: 'A component of a production order in progress. What it has taken is still on the books.',
};

const sizeOf = (line) => Decimal(line.difference).abs();

/** Splits each line's difference into what only changed shelf, up to `qty` in all, and the rest. */
function offset(lines, qty) {
  let left = qty;
  return lines.map((line) => {
    const shelvedQty = min(sizeOf(line), left);
    left = left.minus(shelvedQty);
    return merged(line, { shelvedQty, netQty: sizeOf(line).minus(shelvedQty) });
  });
}

/** Each after the one before, as the ledger values whatever goes out. */
function valueLosses(losses, cost, decimals) {
  let { qty, value } = cost ?? { qty: ZERO, value: ZERO };
  return losses.map((line) => {
    const lost = isPositive(qty) ? share(value, line.netQty, qty, decimals) : ZERO;
    [qty, value] = [Decimal(qty).minus(line.netQty), Decimal(value).minus(lost)];
    return { ...line, value: ZERO.minus(lost) };
  });
}

function valueGains(gains, cost, decimals) {
  const given = gains.find((line) => line.unitCost)?.unitCost;
  function valueOf(line) {
    const unitCost = line.unitCost ?? (cost ? null : given);
    if (unitCost) return valueAtCost({ qty: line.netQty, unitCost }, decimals);
    if (isZero(line.netQty)) return ZERO;
    return cost ? share(cost.value, line.netQty, cost.qty, decimals) : null;
  }
  return gains.map((line) => ({ ...line, value: valueOf(line) }));
}

/**
 * The lines that differ, netted per product: each gains `shelvedQty`, `netQty` and a signed `value`, which is null for
 * a gain with no known cost. `costs` gives, by product id, the `{qty, value}` whose ratio is that product's cost.
 */
export function valueDifferences(lines, costs, decimals) {
  return [...groupBy(lines.filter(isDifferent), (line) => line.productId)].flatMap(([productId, group]) => {
    const losses = group.filter((line) => isNegative(line.difference));
    const gains = group.filter((line) => isPositive(line.difference));
    const misplaced = min(sum(losses, sizeOf), sum(gains, sizeOf));
    return [
      ...valueLosses(offset(losses, misplaced), costs.get(productId), decimals),
      ...valueGains(offset(gains, misplaced), costs.get(productId), decimals),
    ];
  });
}

/** The key in BLOCKERS that keeps a valued line from being finalized, if any. */
export function blockerOf(line) {
  if (line.state in BLOCKERS) return line.state;
  if (!isCounted(line)) return null;
  if (line.moves.some((move) => move.isCorrection && move.postedAt >= line.countedAt)) return 'adjusted';
  if (!isDifferent(line)) return null;
  if (isNegative(Decimal(line.difference).plus(bookQty(line)))) return 'below_zero';
  return line.value === null ? 'cost_needed' : null;
}

/** The keys in CAUTIONS that a counted line carries. `inProduction` is a set of product ids. */
export const cautionsOf = (line, inProduction) =>
  [
    line.moves.some((move) => move.happenedAt >= line.countedAt) && 'moved',
    inProduction.has(line.productId) && 'in_production',
  ].filter((caution) => caution && isCounted(line));

/** `accuracy` is the share of counted lines that matched, from 0 to 1. */
export function totalsOf(lines) {
  const countedLines = lines.filter(isCounted).length;
  const values = lines.filter(isDifferent).map((line) => line.value ?? ZERO);
  const matched = String(countedLines - values.length);
  return {
    countedLines,
    differentLines: values.length,
    accuracy: countedLines ? qtyText(divide(matched, String(countedLines), 6)) : null,
    gains: sum(values.filter(isPositive)),
    losses: sum(values.filter(isNegative)).abs(),
    netValue: sum(values),
  };
}

/** Rounded down, so that only a faultless count reads 100. */
export const accuracyPercent = (accuracy) =>
  qtyText(Decimal(accuracy).times('100').round(1, Decimal.roundDown));
