import { amountText, Decimal, isNegative, isZero, sum, ZERO } from '../../../domain/decimal.js';
import { poolKey } from '../../../domain/ledger/stockPool.js';
import { fromCompany } from '../records/tables.js';
import { shelfKey, sumJournal, sumMoves } from './history.js';
import { takeSnapshot } from './snapshot.js';

const keyed = (rows, keyOf, field) => new Map(rows.map((row) => [keyOf(row), Decimal(row[field])]));

/** How many keys have different totals on the two sides. A missing key stands for zero. */
const differences = (left, right) =>
  [...new Set([...left.keys(), ...right.keys()])].filter(
    (key) => !(left.get(key) ?? ZERO).eq(right.get(key) ?? ZERO),
  ).length;

const noneOf = (name, faults) => ({ name, ok: faults === 0, expected: '0', actual: String(faults) });

function checksOf({ pools, shelves, layers, days, numbers, owed, travelling }, moves, journal, decimals) {
  const account = (name, key, expected) => {
    const actual = journal.balances.get(key) ?? ZERO;
    const shown = key === 'payable' ? actual.neg() : actual;
    return {
      name,
      ok: shown.eq(expected),
      expected: amountText(expected, decimals),
      actual: amountText(shown, decimals),
    };
  };
  const poolQty = keyed(pools, poolKey, 'qty');
  const isUnsound = ({ qty, value }) =>
    isNegative(qty) || isNegative(value) || (isZero(qty) && !isZero(value));
  return [
    noneOf('Every journal entry balances', journal.unbalanced.size),
    account(
      'The inventory account equals the stock value',
      'inventory',
      sum(pools, ({ value }) => value),
    ),
    noneOf(
      'The inventory account matched the stock on every past day',
      differences(moves.valueByDay, journal.inventoryByDay),
    ),
    account('The payable account equals open invoices less supplier credit', 'payable', owed),
    account('The in-transit account equals the goods on the road', 'in_transit', travelling),
    account('The work-in-progress account is zero', 'wip', ZERO),
    noneOf(
      'Each balance equals the sum of its moves',
      differences(keyed(shelves, shelfKey, 'qty'), moves.shelfQty) +
        differences(poolQty, moves.poolQty) +
        differences(
          keyed(days, ({ date }) => date, 'value'),
          moves.valueByDay,
        ) +
        differences(keyed(pools, poolKey, 'value'), moves.poolValue),
    ),
    noneOf('Age layers add up to the quantity held', differences(poolQty, keyed(layers, poolKey, 'qty'))),
    noneOf(
      'No quantity or value is negative',
      pools.filter(isUnsound).length +
        [...shelves, ...layers].filter(({ qty, least = qty }) => isNegative(least)).length,
    ),
    noneOf(
      'Document numbers have no gaps or repeats',
      numbers.filter(({ taken, used, different, highest }) =>
        [used, different, highest].some((n) => n !== taken),
      ).length,
    ),
  ];
}

/** Recomputes the books from their raw rows, as of one posting, and keeps the result as the latest. */
export async function reconcile(context) {
  const snapshot = await takeSnapshot(context);
  const moves = await sumMoves(context, snapshot.lastMoveSeq);
  const journal = await sumJournal(context, snapshot.lastEntrySeq);
  const checks = checksOf(snapshot, moves, journal, context.company.currencyDecimals);
  const outcome = { ok: checks.every((check) => check.ok), checkedAt: context.now, checks };
  const result = JSON.stringify(outcome);
  await context.db
    .insertInto('reconciliations')
    .values({ companyId: context.company.id, result })
    .onConflict((clash) => clash.column('companyId').doUpdateSet({ result }))
    .execute();
  return outcome;
}

export async function latestReconciliation(context) {
  const kept = await fromCompany(context, 'reconciliations').select('result').executeTakeFirst();
  return kept?.result ?? reconcile(context);
}
