import { sql } from 'kysely';
import { indexBy } from '../../../domain/collections.js';
import { blockerOf, cautionsOf, totalsOf, valueDifferences } from '../../../domain/counts/differences.js';
import { isDifferent } from '../../../domain/counts/line.js';
import { placeKey } from '../../../domain/counts/stockCount.js';
import { amountsAsText, Decimal, ZERO } from '../../../domain/decimal.js';
import { against, journalLines } from '../../../domain/ledger/entry.js';
import { sliceOf } from '../../db/paging.js';
import { companyKey, rowsOf, tableOf } from '../../db/sql.js';
import { documentsWithStatus } from '../documents/rows.js';
import { listAccounts } from '../ledger/accounts.js';
import { lastIncomingMoves } from '../ledger/costs.js';
import { POOL_COLUMNS } from '../ledger/load.js';
import { checkSeesFigures } from './access.js';
import { loadLines, presentLines } from './lines.js';

const productIdOf = ({ productId }) => productId;

/** By product id, the stock held or, with none, the last goods to come in: `{qty, value}` either way. */
async function costsOf(context, { warehouseId }, lines) {
  const pools = [...new Set(lines.map(productIdOf))].map((productId) => ({ productId, warehouseId }));
  const held = await rowsOf(
    context.db,
    sql`
      select pool.* from ${tableOf('wanted', pools, POOL_COLUMNS)}, lateral (
        select product_id, qty, value from stock_pools
        where (company_id, product_id, warehouse_id) = (${companyKey(context.company)}, wanted.*) and qty > 0 limit 1) pool`,
  );
  const inStock = new Set(held.map(productIdOf));
  const empty = pools.filter(({ productId }) => !inStock.has(productId));
  return indexBy([...held, ...(await lastIncomingMoves(context, empty)).values()], productIdOf);
}

/** An open count's lines, each with the value that it would post now and its `blocker`. */
export async function valueLines(context, count, lines) {
  const costs = await costsOf(context, count, lines.filter(isDifferent));
  const differences = indexBy(valueDifferences(lines, costs, context.company.currencyDecimals), placeKey);
  return lines.map((line) => {
    const valued = isDifferent(line) ? differences.get(placeKey(line)) : line;
    return Object.assign(valued, { blocker: blockerOf(valued) });
  });
}

async function componentsInProduction(context, { warehouseId }) {
  const started = await documentsWithStatus(context, 'production-orders', 'in_progress');
  const orders = started.filter((order) => order.warehouseId === warehouseId);
  return new Set(orders.flatMap((order) => order.components.map(productIdOf)));
}

async function reviewedLines(context, count) {
  const lines = await loadLines(context, count);
  if (count.status !== 'open') return lines;
  const inProduction = await componentsInProduction(context, count);
  const valued = await valueLines(context, count, lines);
  return valued.map((line) => Object.assign(line, { cautions: cautionsOf(line, inProduction) }));
}

/** What is worth a look: blocked lines, then differences by value, then lines with only a caution or a note. */
function ranked(lines) {
  const rankOf = (line) => (line.blocker ? 2 : Number(isDifferent(line)));
  return lines
    .filter((line) => rankOf(line) || line.cautions?.length || line.note)
    .map((line) => ({ line, rank: rankOf(line), size: Decimal(line.value ?? ZERO).abs() }))
    .sort((a, b) => b.rank - a.rank || b.size.cmp(a.size))
    .map(({ line }) => line);
}

export const totalsAsText = (totals, { currencyDecimals }) =>
  amountsAsText(totals, ['gains', 'losses', 'netValue'], currencyDecimals);

async function entryFor(context, { gains, losses }) {
  const accounts = indexBy(await listAccounts(context), (account) => account.key);
  const valuation = { valueIn: gains, valueOut: losses };
  return journalLines(against('adjustment')(valuation), valuation).map(({ account, ...sides }) => ({
    accountCode: accounts.get(account).code,
    accountName: accounts.get(account).name,
    ...amountsAsText(sides, ['debit', 'credit'], context.company.currencyDecimals),
  }));
}

/** What finalizing would post or, once that is done, the variance report. With no `limit`, every row. */
export async function reviewCount(context, count, paging) {
  checkSeesFigures(context, count);
  const lines = await reviewedLines(context, count);
  const totals = totalsOf(lines);
  const { rows: page, nextCursor } = sliceOf(ranked(lines), paging);
  return {
    rows: presentLines(context, count, page).map((row, index) => {
      const { blocker = null, cautions = [] } = page[index];
      return { ...row, blocker, cautions };
    }),
    totals: {
      ...totalsAsText(totals, context.company),
      uncountedLines: lines.filter(({ state }) => state === 'uncounted').length,
      blockedLines: lines.filter(({ blocker }) => blocker).length,
    },
    entry: await entryFor(context, totals),
    version: count.version,
    nextCursor,
  };
}
