// Each check either passes or throws the refusal that the person will read.
import { sql } from 'kysely';
import { groupBy, unique } from '../../../domain/collections.js';
import { isZero } from '../../../domain/decimal.js';
import { firstUnsoundDay } from '../../../domain/ledger/backdating.js';
import { shortagesIn } from '../../../domain/ledger/moves.js';
import { poolKey } from '../../../domain/ledger/stockPool.js';
import { conflict, conflictInField } from '../../../domain/refusal.js';
import { rowsOf, tableOf } from '../../db/sql.js';
import { withNames } from '../records/names.js';
import { lastIncomingMoves } from './costs.js';
import { POOL_COLUMNS } from './load.js';

const MOST_NAMED = 100;

const badDate = (code, message) => conflictInField('date', code, message);

const namesOf = (context, { productId, warehouseId, countId }) =>
  withNames(context, { productId, warehouseId, countId });

export function checkDateIsOpen({ company, today }, { date, notBefore }) {
  if (date > today) throw badDate('future_date', `${date} is in the future. Today is ${today}.`);
  if (company.lockDate && date <= company.lockDate) {
    throw badDate('locked_date', `The books are locked up to ${company.lockDate}. Use a later date.`);
  }
  if (notBefore && date < notBefore.date) {
    throw badDate('too_early', `The date cannot be before ${notBefore.date}, when ${notBefore.event}`);
  }
}

export async function checkNotCountedSince(context, pools, date) {
  const pool = [...pools.values()].find(({ countedOn }) => countedOn && date < countedOn);
  if (!pool) return;
  const { countNumber, productName, warehouseName } = await namesOf(context, pool);
  throw badDate(
    'counted_since',
    `${countNumber} counted ${productName} in ${warehouseName} on ${pool.countedOn}, so nothing can be dated earlier. ` +
      'Post this today and count the product again.',
  );
}

export async function checkStock(context, pools, request) {
  const shortages = shortagesIn(pools, request).slice(0, MOST_NAMED);
  if (!shortages.length) return;
  const places = shortages.map(({ lines: [{ productId, warehouseId }], shelfId }) => ({
    productId,
    warehouseId,
    shelfId,
  }));
  const messages = (await withNames(context, places)).map(
    ({ productName, warehouseName, shelfCode }, index) =>
      `Insufficient stock of ${productName} in ${warehouseName} (available ${shortages[index].available.toString()})` +
      (shelfCode ? ` on shelf ${shelfCode}` : ''),
  );
  const fields = shortages.flatMap(({ lines }, index) =>
    lines
      .filter(({ path }) => path)
      .map(({ path, qtyField = 'qty' }) => [`${path}.${qtyField}`, messages[index]]),
  );
  throw conflict('insufficient_stock', messages[0], Object.fromEntries(fields));
}

/** Finds a cost for each gain that has neither a value of its own nor an average to take. */
export async function checkCostsAreKnown(context, pools, { incoming }) {
  const unpriced = incoming.filter(
    (line) => line.value == null && !line.costsWhatWentOut && isZero(pools.get(poolKey(line)).qty),
  );
  if (!unpriced.length) return;
  const found = await lastIncomingMoves(context, unique(unpriced.map((line) => pools.get(poolKey(line)))));
  for (const [key, move] of found) pools.get(key).lastIncoming = move;
  const unknown = unpriced.filter((line) => !found.has(poolKey(line)));
  if (!unknown.length) return;
  const { productName } = await namesOf(context, unknown[0]);
  const fields = Object.fromEntries(unknown.map(({ path }) => [`${path}.unitCost`, 'Enter a unit cost']));
  throw conflict('cost_needed', `${productName} has no known cost yet. Enter a unit cost.`, fields);
}

/** A back-dated posting must leave every later day sound. Only taking goods away can spoil one. */
export async function checkLaterDays(context, pools, { date, outgoing, offShelves }) {
  const drawnOn = unique([...outgoing, ...offShelves].map((line) => pools.get(poolKey(line))));
  const movedSince = drawnOn.filter(({ lastDate }) => lastDate > date);
  if (!movedSince.length) return;
  const laterMoves = await rowsOf(
    context.db,
    sql`
      select wanted.*, day.* from ${tableOf('wanted', movedSince, POOL_COLUMNS)}, lateral (
        select date, shelf_id, sum(qty_base) as qty_base, sum(value) as value from stock_moves
        where company_id = ${context.company.id} and product_id = wanted.product_id
          and warehouse_id = wanted.warehouse_id and date > ${date}
        group by date, shelf_id) day
      order by day.date desc`,
  );
  for (const [key, moves] of groupBy(laterMoves, poolKey)) {
    const day = firstUnsoundDay(pools.get(key), date, moves);
    if (!day) continue;
    const { productName, warehouseName } = await namesOf(context, moves[0]);
    throw badDate(
      'back_dated',
      `Dated ${date}, this would leave too little stock or value of ${productName} in ${warehouseName} on ${day}. ` +
        'Post it today instead.',
    );
  }
}
