import { groupBy } from '../collections.js';
import { isNegative, isZero } from '../decimal.js';

/**
 * The first day that would end with negative stock or value, or with value but no stock, once a posting dated `date`
 * is in `pool`. `laterMoves` are that pool's moves after the date, summed by day and shelf, newest day first.
 */
export function firstUnsoundDay(pool, date, laterMoves) {
  let { qty, value } = pool;
  const shelves = new Map([...pool.shelves].map(([shelfId, shelf]) => [shelfId, shelf.qty]));
  const isUnsound = () =>
    isNegative(value) || (isZero(qty) && !isZero(value)) || [...shelves.values()].some(isNegative);

  let unsoundDay = null;
  for (const [day, moves] of groupBy(laterMoves, (move) => move.date)) {
    if (isUnsound()) unsoundDay = day;
    for (const move of moves) {
      qty = qty.minus(move.qtyBase);
      value = value.minus(move.value);
      shelves.set(move.shelfId, shelves.get(move.shelfId).minus(move.qtyBase));
    }
  }
  return isUnsound() ? date : unsoundDay;
}
