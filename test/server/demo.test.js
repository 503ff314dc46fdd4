import assert from 'node:assert/strict';
import { test } from 'node:test';
import { todayIn } from '../../domain/dates.js';
import { amountText, sum } from '../../domain/decimal.js';
import { ENTITIES } from '../../domain/references.js';
import { canvassingReport } from '../../domain/reports/logistics.js';
import { periodsUpTo } from '../../domain/reports/periods.js';
import { productionReport } from '../../domain/reports/production.js';
import { emailOf } from '../../scripts/demo/Office.js';
import { tellStory } from '../../scripts/demo/story.js';
import { startServer } from '../support/server.js';

const server = await startServer();
await tellStory(server.runtime, 'Asia/Jakarta');
const owner = await server.signIn(emailOf('owner'));

test('the demo company fills every list and tile, and its books agree', async () => {
  const lists = Object.keys(ENTITIES).filter((entity) => !['users', 'documents'].includes(entity));
  for (const entity of lists) assert.equal((await owner.get(`/${entity}?limit=1`)).items.length, 1, entity);
  for (const [tile, figure] of Object.entries(await owner.get('/reports/home'))) assert.ok(figure > 0, tile);
  assert.equal((await owner.get('/reports/reconciliation')).ok, true);
});

test('after three months of every kind of trading, the reports tie to the journal', async () => {
  const accounts = await owner.get('/account-map');
  const entries = await owner.all('/journal-entries');
  function posted(side, account, ...sources) {
    const lines = entries
      .filter(({ sourceType }) => !sources.length || sources.includes(sourceType))
      .flatMap((entry) => entry.lines.filter(({ accountCode }) => accountCode === accounts[account]));
    return sum(lines, (line) => line[side]);
  }
  const stock = posted('debit', 'inventory').minus(posted('credit', 'inventory'));
  const [waiting] = await owner.all('/delivery-notes?status=posted');
  const notShipped = entries.find(({ sourceId }) => sourceId === waiting.id).lines[0].debit;
  for (const [report, column, expected] of [
    ['inventory-value', 'value', stock],
    ['inventory-age', 'value', stock],
    ['stock-movement', 'closingValue', stock],
    ['payables', 'balance', posted('credit', 'payable').minus(posted('debit', 'payable'))],
    ['purchasing', 'received', posted('credit', 'payable', 'goods-receipts')],
    ['purchasing', 'returned', posted('debit', 'payable', 'purchase-returns')],
    ['production', 'cost', posted('debit', 'inventory', 'production-orders')],
    ['canvassing', 'cost', posted('debit', 'cogs', 'canvas-loads')],
    ['shipments', 'cost', posted('debit', 'cogs', 'delivery-notes').minus(notShipped)],
  ]) {
    const rows = await owner.all(`/reports/${report}`, 7);
    const { totals } = await owner.get(`/reports/${report}?limit=1`);
    assert.equal(totals[column], amountText(expected, 2), `${report} ${column}`);
    assert.equal(
      amountText(
        sum(rows, (row) => row[column] ?? '0'),
        2,
      ),
      totals[column],
      `${report} rows`,
    );
  }
});

test('a production or canvassing row opens just the documents that it adds up', async () => {
  const period = periodsUpTo(todayIn('Asia/Jakarta'))['Last month'];
  async function firstRowOf({ name, opens }) {
    const [row] = await owner.all(`/reports/${name}?${new URLSearchParams(period)}`);
    const [list, params] = opens(row, period);
    return [row, await owner.all(`/${list}?${new URLSearchParams(params)}`)];
  }
  const [made, orders] = await firstRowOf(productionReport);
  assert.equal(orders.length, made.orders);

  const [sold, loads] = await firstRowOf(canvassingReport);
  const lines = loads.flatMap((load) => load.lines).filter(({ productId }) => productId === sold.productId);
  assert.equal(String(sum(lines, (line) => line.soldQty)), sold.soldQty);
});
