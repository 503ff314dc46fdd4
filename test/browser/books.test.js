import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startBrowser } from '../support/browser.js';
import { Company } from '../support/company.js';
import { newEmail, startServer } from '../support/server.js';

const server = await startServer();
const open = await startBrowser(server);

test('acceptance 1: a new user signs in, creates a company and sees an empty Home', async () => {
  const phone = await open({ timezoneId: 'Asia/Jakarta' });
  const email = newEmail();
  await phone.fill({ Email: email });
  await phone.tap('Send me a code');
  await phone.sees(/in the window where the server runs/);
  await phone.fill({ Code: server.codes.get(email) });
  await phone.tap('Sign in');
  await phone.fill({ 'Company name': 'Harbour Bakery', Currency: 'usd', 'Default warehouse': 'Main' });
  await phone.tap('Create company');

  await phone.sees('Add your first warehouse and product');
  for (const tile of [
    'Low on stock',
    'Open purchase orders',
    'Production in progress',
    'Shipments in transit',
  ]) {
    await phone.button(`${tile}: 0`).waitFor();
  }
  await phone.button('Payables due: 0.00 USD').waitFor();
  assert.equal((await (await server.signIn(email)).get('/company')).timeZone, 'Asia/Jakarta');
});

test('acceptance 2: a new product gets opening stock of 10 @ 5,00, seen in stock and journal', async () => {
  const phone = await open({ as: await Company.open(server) });
  await phone.tap('Add a product');
  await phone.fill({ Code: 'A', Name: 'Almonds' });
  await phone.pick('Base unit', 'pc');
  await phone.tap('Category');
  await phone.fill({ 'Search, or type a new one': 'Nuts' });
  await phone.tap('Add “Nuts”');
  await phone.sees('Nuts');
  await phone.tap('Save');
  await phone.sees('Now bring in your stock');
  await phone.seesNo('Add your first warehouse and product');

  await phone.menu('Stock', 'Stock by warehouse');
  await phone.tap('Enter opening stock');
  await phone.pick('Add line', 'Almonds');
  await phone.fill({ Quantity: '10', 'Unit cost': '5,00' });
  await phone.tap('Post');
  await phone.sees('+10 pc', '1300 Inventory');
  await phone.tap('Post');
  await phone.sees('Posted', 'Stock moves', 'Journal entry');

  await phone.tap('Back');
  await phone.sees('Almonds', '10 pc', '50.00 USD');
  await phone.menu('Journal');
  await phone.sees('Stock and journal agree');
  await phone.tap(/ADJ-\d+-0001.*1300 Inventory 50.00 3900 Stock adjustment 50.00/);
  await phone.sees('Opening stock', 'Posted');
});

test('acceptance 3: ordering and receiving 10 @ 7.00 moves the average to 6.00', async () => {
  const company = await Company.open(server);
  await company.opening(await company.product('A'), 10, 5);
  const phone = await open({ as: company });
  await phone.tap('Order goods');
  await phone.tap('Supplier');
  await phone.fill({ 'Search, or type a new one': 'Mill' });
  await phone.tap('Add “Mill”');
  await phone.pick('Add line', 'A');
  await phone.fill({ Quantity: '10', Price: '7.00' });
  await phone.sees('70.00 USD');
  await phone.confirm('Confirm');
  await phone.tap('Receive goods');
  await phone.sees('Outstanding: 10 pc');
  await phone.confirm('Post');
  await phone.sees('Posted');

  await phone.visit('stock-balances');
  await phone.sees('20 pc', '6.00 USD', '120.00 USD');
  await phone.tap(/Average cost/);
  await phone.sees('20 pc · 120.00 USD', '10 pc · 50.00 USD');
});

test('acceptance 4: receiving 8 of 20 leaves 12 outstanding, and 13 more are refused', async () => {
  const company = await Company.open(server);
  const order = await company.order([{ product: await company.product('A'), qty: 20, price: 1 }]);
  const phone = await open({ as: await company.member('warehouse') });
  await phone.tap('Receive goods');
  await phone.pick('Purchase order', order.number);
  assert.equal(await phone.field('Received').inputValue(), '20');
  await phone.fill({ Received: '8' });
  await phone.confirm('Post');
  await phone.sees('Posted', 'Stock moves');
  await phone.seesNo('Journal entry');

  await phone.tap(`Order ${order.number}`);
  await phone.sees('Partial', 'A · 12 pc outstanding');
  await phone.tap('Receive goods');
  await phone.fill({ Received: '13' });
  await phone.tap('Post');
  await phone.sees('Cannot receive 13 pc of A: only 12 outstanding');
});

test('acceptance 6: a delivery of 6 from 5 is refused, keeps its draft and posts no entry', async () => {
  const company = await Company.open(server);
  await company.opening(await company.product('A'), 5, 1);
  const phone = await open({ as: await company.member('logistics') });
  await phone.tap('Deliver goods');
  await phone.fill({ Customer: 'Corner shop' });
  await phone.pick('Add line', 'A');
  await phone.fill({ Quantity: '6' });
  await phone.sees('Available: 5 pc');
  await phone.tap('Post');
  await phone.sees('Insufficient stock of A in W1 (available 5)');
  assert.equal((await company.all('/journal-entries')).length, 1);

  await phone.fill({ Quantity: '5' });
  await phone.confirm('Post');
  await phone.sees('Posted');
  assert.deepEqual(
    (await company.all('/delivery-notes')).map((note) => note.status),
    ['posted'],
  );
});
