import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Company, companyWithProduct } from '../../support/company.js';
import { startServer } from '../../support/server.js';
import { rowsOfCsv } from '../../support/spreadsheets.js';

const server = await startServer();

test('a CSV is marked as UTF-8, and names that look like formulas stay text', async () => {
  const company = await Company.open(server);
  const names = ['Crème "brûlée", 東京', '=1+1', '+1\n=2', '-2+3', '@SUM(A1)'];
  for (const [index, name] of names.entries())
    await company.opening(await company.product(`P${index}`, { name }), '1.5', 1000);

  const headers = { authorization: `Bearer ${company.tokens.accessToken}` };
  const reply = await fetch(`${server.url}/reports/inventory-value?format=csv`, { headers });
  const text = Buffer.from(await reply.arrayBuffer()).toString();
  assert.equal(reply.headers.get('content-type'), 'text/csv; charset=utf-8');
  assert.equal(text[0], '\ufeff');
  const rows = rowsOfCsv(text);
  assert.deepEqual(
    rows.map((row) => row.Product),
    [names[0], "'=1+1", "'+1\n=2", "'-2+3", "'@SUM(A1)"],
  );
  assert.deepEqual([rows[0].Quantity, rows[0].Unit, rows[0]['Value (USD)']], ['1.5', 'pc', '1500.00']);
});

test('a negative figure stays a number', async () => {
  const [company, product] = await companyWithProduct(server);
  const yesterday = { date: company.day(-1) };
  const order = await company.order([{ product, qty: 3, price: '2.50' }], yesterday);
  await company.reverse('goods-receipts', await company.receive(order, [{ qty: 3 }], yesterday));
  const [row] = rowsOfCsv(await company.get(`/reports/purchasing?format=csv&from=${company.day()}`));
  assert.deepEqual([row.Supplier, row['Net purchases (USD)']], ['Mill', '-7.50']);
});

test('the journal filters by date, account and source, and its CSV holds every line, oldest first', async () => {
  const [company, product] = await companyWithProduct(server);
  const opening = await company.opening(product, 10, 5, { date: company.day(-2) });
  const delivery = await company.deliver(product, 2, { date: company.day(-1) });
  const receipt = await company.buy(product, 1, 7);
  const numbers = async (query) =>
    (await company.all(`/journal-entries?${query}`, 1)).map((entry) => entry.sourceNumber);

  assert.deepEqual(await numbers(`to=${company.day(-1)}`), [delivery.number, opening.number]);
  assert.deepEqual(await numbers('accountCode=2000'), [receipt.number]);
  assert.deepEqual(await numbers('sourceType=delivery-notes'), [delivery.number]);
  assert.deepEqual(await numbers('accountCode=9999'), []);

  const rows = rowsOfCsv(await company.get(`/journal-entries?format=csv&limit=1&from=${company.day(-1)}`));
  assert.deepEqual(
    rows.map((row) => [
      row.Document,
      row.Source,
      row['Account code'],
      row['Debit (USD)'],
      row['Credit (USD)'],
    ]),
    [
      [delivery.number, 'Delivery note', '5000', '10.00', '0.00'],
      [delivery.number, 'Delivery note', '1300', '0.00', '10.00'],
      [receipt.number, 'Goods receipt', '1300', '7.00', '0.00'],
      [receipt.number, 'Goods receipt', '2000', '0.00', '7.00'],
    ],
  );
});
