import { amountText, ZERO } from '../../../domain/decimal.js';
import { fromCompany } from '../records/tables.js';
import { sumJournal, sumMovesByDay } from './history.js';
import { countBrokenSeries } from './numbers.js';
import { takeSnapshot } from './snapshot.js';
import { auditStock } from './stock.js';

const noneOf = (name, faults) => ({ name, ok: Number(faults) === 0, expected: '0', actual: String(faults) });

async function runChecks(context) {
  const { lastMoveSeq, lastEntrySeq, owed, travelling, dayTotals } = await takeSnapshot(context);
  const stock = await auditStock(context, lastMoveSeq);
  const moved = await sumMovesByDay(context, lastMoveSeq);
  const journal = await sumJournal(context, lastEntrySeq);

  const daysUnlikeTheMoves = (totals) =>
    [...new Set([...moved.keys(), ...totals.keys()])].filter(
      (day) => !(moved.get(day) ?? ZERO).eq(totals.get(day) ?? ZERO),
    ).length;

  function account(name, key, expected) {
    const debits = journal.balances.get(key) ?? ZERO;
    const actual = key === 'payable' ? debits.neg() : debits;
    const asText = (amount) => amountText(amount, context.company.currencyDecimals);
    return { name, ok: actual.eq(expected), expected: asText(expected), actual: asText(actual) };
  }
  return [
    noneOf('Every journal entry balances', journal.unbalanced.size),
    account('The inventory account equals the stock value', 'inventory', stock.value),
    noneOf(
      'The inventory account matched the stock on every past day',
      daysUnlikeTheMoves(journal.inventoryByDay),
    ),
    account('The payable account equals open invoices less supplier credit', 'payable', owed),
    account('The in-transit account equals the goods on the road', 'in_transit', travelling),
    account('The work-in-progress account is zero', 'wip', ZERO),
    noneOf(
      'Each balance equals the sum of its moves',
      Number(stock.balancesOff) + daysUnlikeTheMoves(new Map(dayTotals)),
    ),
    noneOf('Age layers add up to the quantity held', stock.layersOff),
    noneOf('No quantity or value is negative', stock.unsound),
    noneOf('Document numbers have no gaps or repeats', await countBrokenSeries(context)),
  ];
}

/** Recomputes the books from their raw rows, as of one posting, and keeps the result as the latest. */
export async function reconcile(context) {
  const checks = await runChecks(context);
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
