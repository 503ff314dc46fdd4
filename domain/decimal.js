import BigConstructor from 'big.js';
import { LIMITS } from './limits.js';

export const QTY_DECIMALS = 6;

/** Exact decimals. Strict mode throws on a JavaScript number, so no float can slip in. */
export const Decimal = BigConstructor();
Decimal.strict = true;
Decimal.RM = Decimal.roundHalfUp;
// Never print an exponent, so that a decimal can go straight into JSON or SQL.
Decimal.NE = -1e6;
Decimal.PE = 1e6;

export const ZERO = Decimal('0');

/** Rounds once, half away from zero. Dividing first and rounding afterwards would round twice. */
export function divide(dividend, divisor, decimals) {
  Decimal.DP = decimals;
  return Decimal(dividend).div(divisor);
}

/** What `part` of `whole` is worth when the whole is worth `value`. */
export const share = (value, part, whole, decimals) => divide(Decimal(value).times(part), whole, decimals);

export const sum = (items, pick = (item) => item) =>
  items.reduce((total, item) => total.plus(pick(item)), ZERO);

export const min = (a, b) => Decimal(Decimal(a).lt(b) ? a : b);
export const max = (a, b) => Decimal(Decimal(a).gt(b) ? a : b);

export const isZero = (value) => ZERO.eq(value);
export const isPositive = (value) => ZERO.lt(value);
export const isNegative = (value) => ZERO.gt(value);
export const isTooLarge = (value) => Decimal(value).e >= LIMITS.wholeDigits;

/** A quantity, factor or unit cost as the API gives it: no trailing zeros. */
export const qtyText = (value) => Decimal(value).toString();

/** An amount as the API gives it: the currency's decimals. */
export const amountText = (value, decimals) => Decimal(value).toFixed(decimals);

export function decimalsIn(value) {
  const { c: digits, e: exponent } = Decimal(value);
  return Math.max(0, digits.length - exponent - 1);
}

/** A price or unit cost: at least the currency's decimals, and more where it has them. */
export const priceText = (value, decimals) => amountText(value, Math.max(decimals, decimalsIn(value)));

/** Value per unit, as a price. No stock has no cost. */
export const unitCostText = (value, qty, decimals) =>
  priceText(isZero(qty) ? ZERO : divide(value, qty, QTY_DECIMALS), decimals);

/** A copy of `record` with the named fields as amounts. */
export const amountsAsText = (record, fields, decimals) => ({
  ...record,
  ...Object.fromEntries(fields.map((field) => [field, amountText(record[field], decimals)])),
});
