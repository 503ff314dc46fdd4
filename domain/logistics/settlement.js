import { Decimal, isPositive, min, QTY_DECIMALS, share } from '../decimal.js';
import { toBase } from '../units.js';

/** The age layers, oldest first, that are left once `qty` has gone from the oldest. */
function agesAfter(ages, qty) {
  let toTake = qty;
  return ages.flatMap((age) => {
    const taken = min(age.qty, toTake);
    toTake = toTake.minus(taken);
    const left = Decimal(age.qty).minus(taken);
    return isPositive(left) ? { date: age.date, qty: left } : [];
  });
}

/**
 * Splits a loaded line into its sold and its returned part, or gives `{problem, field}`. Cases are opened on the road,
 * so the count may be in the base unit as well as in the unit that was loaded.
 */
export function settleLine(line, { soldQty, returnedQty, unitId }, decimals) {
  const isAsLoaded = !unitId || unitId === line.unitId;
  if (!isAsLoaded && unitId !== line.baseUnitId)
    return { field: 'unitId', problem: 'Count in the unit that was loaded, or in the base unit' };
  const [loaded, factor] = isAsLoaded ? [line.loadedQty, line.factor] : [line.qtyBase, '1'];
  if (!Decimal(soldQty).plus(returnedQty).eq(loaded))
    return { field: 'returnedQty', problem: `Sold and returned must add up to the ${loaded} loaded` };

  const returnedBase = toBase(returnedQty, factor);
  const soldBase = Decimal(line.qtyBase).minus(returnedBase);
  const soldAsLoaded = share(line.loadedQty, soldQty, loaded, QTY_DECIMALS);
  return {
    soldQty: soldAsLoaded,
    returnedQty: Decimal(line.loadedQty).minus(soldAsLoaded),
    soldBase,
    returnedBase,
    takings: share(line.price, soldQty, isAsLoaded ? '1' : line.factor, decimals),
    soldCost: share(line.value, soldBase, line.qtyBase, decimals),
    returnedAges: agesAfter(line.ages, soldBase),
  };
}
