// Turns what a document asks for into valued moves. The request is described in docs/architecture.md.
import { groupBy } from '../collections.js';
import { Decimal, isPositive, share, sum, ZERO } from '../decimal.js';
import { poolKey } from './stockPool.js';

/** Lines that take more than the stock held before the document, each with what is available. */
export function shortagesIn(pools, { outgoing, offShelves }) {
  const shortages = [];
  for (const [key, lines] of groupBy([...outgoing, ...offShelves], poolKey)) {
    const pool = pools.get(key);
    const isShort = (group, available) => sum(group, (line) => line.qty).gt(available);
    if (isShort(lines, pool.qty)) {
      shortages.push({ lines, available: pool.qty });
      continue;
    }
    for (const [shelfId, group] of groupBy(lines, (line) => line.shelfId)) {
      const available = pool.qtyOn(shelfId);
      if (shelfId && isShort(group, available)) shortages.push({ lines: group, shelfId, available });
    }
  }
  return shortages;
}

/** Lines that name a shelf pick first; the others, and what a preferred shelf lacks, take what is left. */
function pickShelves(pools, lines) {
  const firstPicks = lines.map((line) => {
    const shelfId = line.shelfId ?? line.preferredShelfId;
    return shelfId ? pools.get(poolKey(line)).pick(Decimal(line.qty), shelfId) : [];
  });
  return lines.map((line, index) => {
    const picks = firstPicks[index];
    const left = Decimal(line.qty).minus(sum(picks, (pick) => pick.qty));
    return isPositive(left) ? [...picks, ...pools.get(poolKey(line)).pick(left)] : picks;
  });
}

function incomingValue(line, pool, valueOut, decimals) {
  if (line.costsWhatWentOut) return valueOut;
  if (line.value != null) return Decimal(line.value);
  const known = isPositive(pool.before.qty) ? pool.before : pool.lastIncoming;
  return share(known.value, line.qty, known.qty, decimals);
}

function incomingLayers({ qty, ages, restoredLayers }, date, moveSeq) {
  if (restoredLayers) return restoredLayers;
  if (!ages) return [{ date, moveSeq, qty }];
  return [...groupBy(ages, (age) => age.date)].map(([day, parts]) => ({
    date: day,
    moveSeq,
    qty: sum(parts, (part) => part.qty),
  }));
}

/** Applies a request that has no shortages to its pools. Gives the moves, numbered on from `lastMoveSeq`. */
export function applyMoves(pools, request, { decimals, lastMoveSeq }) {
  const { date, outgoing, offShelves, ontoShelves, incoming } = request;
  const moves = [];
  const nextSeq = () => lastMoveSeq + moves.length + 1;
  const record = ({ productId, warehouseId }, kind, shelfId, qtyBase, value = ZERO, layers = []) =>
    moves.push({ seq: nextSeq(), productId, warehouseId, shelfId, kind, qtyBase, value, layers });
  const picks = pickShelves(pools, [...outgoing, ...offShelves]);

  const issued = outgoing.map((line, index) => {
    const pool = pools.get(poolKey(line));
    const value = line.value == null ? pool.averageValueOf(line.qty, decimals) : Decimal(line.value);
    const left = { qty: Decimal(line.qty), value };
    const ages = picks[index].flatMap(({ shelfId, qty }) => {
      const part = qty.eq(left.qty) ? left.value : share(left.value, qty, left.qty, decimals);
      Object.assign(left, { qty: left.qty.minus(qty), value: left.value.minus(part) });
      const layers = pool.issue(qty, part, line.ownLayers);
      record(line, 'out', shelfId, qty.neg(), ZERO.minus(part), layers);
      return layers.map((layer) => ({ date: layer.date, qty: layer.qty }));
    });
    return { value, ages };
  });
  const valueOut = sum(issued, (line) => line.value);

  offShelves.forEach((line, index) => {
    for (const { shelfId, qty } of picks[outgoing.length + index]) record(line, 'shelf', shelfId, qty.neg());
  });

  const shelve = (line, pool, kind, value, layers) => {
    const shelfId = line.shelfId ?? pool.homeShelfId;
    pool.shelve(line.qty, shelfId);
    record(line, kind, shelfId, Decimal(line.qty), value, layers);
  };
  for (const line of ontoShelves) shelve(line, pools.get(poolKey(line)), 'shelf');

  const received = incoming.map((line) => {
    const pool = pools.get(poolKey(line));
    const value = incomingValue(line, pool, valueOut, decimals);
    const layers = incomingLayers(line, date, nextSeq());
    pool.receive(line.qty, value, layers);
    shelve(line, pool, 'in', value, layers);
    return { value };
  });

  return {
    moves,
    outgoing: issued,
    incoming: received,
    valueOut,
    valueIn: sum(received, (line) => line.value),
  };
}
