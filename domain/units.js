import { Decimal, divide, QTY_DECIMALS } from './decimal.js';

/** How many base units one `unitId` of the product holds; undefined if the product has no such unit. */
export const factorOf = (product, unitId) =>
  !unitId || unitId === product.baseUnitId
    ? '1'
    : product.conversions.find((conversion) => conversion.unitId === unitId)?.factorToBase;

export const toBase = (qty, factor) => Decimal(qty).times(factor).round(QTY_DECIMALS);

export const fromBase = (qtyBase, factor) =>
  factor === '1' ? Decimal(qtyBase) : divide(qtyBase, factor, QTY_DECIMALS);

/** A remainder shown in a larger unit is rounded, so entering the shown figure means exactly the remainder. */
export const toBaseOfRemainder = (qty, factor, remainderBase) =>
  fromBase(remainderBase, factor).eq(qty) ? Decimal(remainderBase) : toBase(qty, factor);
