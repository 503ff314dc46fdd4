import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { startBrowser } from '../support/browser.js';
import { Company, companyWithProduct } from '../support/company.js';
import { startServer } from '../support/server.js';
import { rowsOfCsv } from '../support/spreadsheets.js';

const server = await startServer();
const open = await startBrowser(server);

async function sharedCsv(phone) {
  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.tap('Share CSV')]);
  return rowsOfCsv(await readFile(await download.path(), 'utf8'));
}

test('acceptance 10: with a reorder level of 5 and 5 in stock, a product is in the low-stock report', async () => {
  const company = await Company.open(server);
  const almonds = await company.product('A', { name: 'Almonds' });
  const opening = await company.opening(almonds, 5, 2);
  await company.opening(await company.product('B', { name: 'Barley', reorderLevel: 5 }), 6, 1);
  const phone = await open({ as: company, screen: `products/form?id=${almonds.id}` });
  await phone.fill({ 'Reorder level': '5' });
  await phone.tap('Save');
  await phone.button('Low on stock: 1').waitFor();

  await phone.menu('Reports', 'Low stock');
  await phone.sees('Almonds', '5 pc');
  assert.equal(await phone.text('Barley').count(), 0);
  await phone.tap(/^Almonds/);
  await phone.sees(opening.number);
});

test('each of Home’s tiles opens its list', async () => {
  const company = await Company.open(server);
  company.supplier = await company.post('/suppliers', { name: 'Cash and carry' });
  const product = await company.product('A', { name: 'Almonds', reorderLevel: 50 });
  const receipt = await company.buy(product, 10, 4);
  const order = await company.order([{ product, qty: 1, price: 4 }]);
  const phone = await open({ as: company });

  for (const [tile, shown, chip] of [
    ['Low on stock: 1', 'Almonds'],
    ['Open purchase orders: 1', order.number, 'Open'],
    ['Payables due: 40.00 USD', 'Cash and carry'],
    ['Production in progress: 0', 'New production order', 'In progress'],
    ['Shipments in transit: 0', 'New shipment', 'In transit'],
  ]) {
    await phone.tap(tile);
    await phone.sees(shown);
    if (chip) assert.equal(await phone.button(chip, 'radio').isChecked(), true, tile);
    assert.equal(await phone.text(receipt.poNumber).count(), 0);
    await phone.menu('Home');
  }
});

test('inventory value is filtered by day and warehouse, and its CSV follows the filters', async () => {
  const company = await Company.open(server);
  const product = await company.product('A', { name: 'Crème' });
  const shop = await company.post('/warehouses', { name: 'Shop' });
  await company.opening(product, 10, 5, { date: company.day(-3) });
  await company.opening(product, 1, 7, { date: company.day(-3), warehouseId: shop.id });
  await company.deliver(product, 4);
  const phone = await open({ as: company, screen: 'reports/inventory-value' });
  await phone.sees('37.00 USD', 'Closing value, by day');

  await phone.select('Dates', 'Other dates');
  await phone.fill({ 'As of': company.day(-1) });
  await phone.sees('57.00 USD');
  await phone.select('Warehouse', 'W1');
  await phone.sees('50.00 USD');
  assert.deepEqual(
    (await sharedCsv(phone)).map((row) => [row.Product, row['Value (USD)']]),
    [['Crème', '50.00']],
  );

  await phone.fill({ 'As of': company.day(-4) });
  await phone.sees('No stock was held on this day.');
});

test('a PDF and a CSV hold every row past the first page, and markup in a name stays text', async () => {
  const company = await Company.open(server, { name: '<b>Bold</b> & Sons' });
  const codes = Array.from({ length: 1001 }, (_none, index) => `P${index}`);
  const upload = (kind, header, rowOf) =>
    company.post(`/imports/${kind}`, Buffer.from([header, ...codes.map(rowOf)].join('\n')));
  await upload('products', 'code,name,unit', (code) => `${code},<u>${code}</u>,pc`);
  const opening = await upload(
    'opening-stock',
    'product code,warehouse,quantity,unit cost',
    (code) => `${code},W1,1,2`,
  );
  await company.post(`/adjustments/${opening.adjustmentIds[0]}/post`);

  const phone = await open({ as: company, screen: 'reports/inventory-value' });
  assert.deepEqual(
    (await sharedCsv(phone)).map((row) => row.Code),
    codes,
  );
  await phone.tap('Share PDF');
  const printed = phone.page.frameLocator('#printed-page');
  assert.equal(await printed.locator('.totals').textContent(), 'Total2,002.00');
  assert.equal(await printed.locator('header p').textContent(), '<b>Bold</b> & Sons');
  assert.deepEqual(await printed.locator('td:first-child').allTextContents(), [
    ...codes.map((code) => `<u>${code}</u>`),
    'Total',
  ]);
});

test('the journal narrows to a source or an account, and shares what it shows', async () => {
  const [company, product] = await companyWithProduct(server);
  const opening = await company.opening(product, 10, 5, { date: company.day(-40) });
  const delivery = await company.deliver(product, 2);
  const phone = await open({ as: company, screen: 'journal' });
  await phone.sees(delivery.number);

  await phone.select('Source', 'Adjustments');
  await phone.seesNo(delivery.number);
  await phone.sees(opening.number);
  await phone.select('Dates', '30 days');
  await phone.sees('Nothing found');

  await phone.select('Dates', 'All time');
  await phone.select('Source', 'All sources');
  await phone.select('Account', '5000 Cost of goods sold');
  assert.deepEqual(
    (await sharedCsv(phone)).map((row) => row.Document),
    [delivery.number, delivery.number],
  );
});
