import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { startBrowser } from '../support/browser.js';
import { Company } from '../support/company.js';
import { startServer } from '../support/server.js';
import { csv, xlsx } from '../support/spreadsheets.js';

const server = await startServer();
const open = await startBrowser(server);

async function chooseFile(phone, name, buffer) {
  const [chooser] = await Promise.all([phone.page.waitForEvent('filechooser'), phone.tap('Choose a file')]);
  await chooser.setFiles({ name, buffer, mimeType: 'application/octet-stream' });
}

test('a new company fills in the template, fixes a bad cell, and posts its opening stock', async () => {
  const company = await Company.open(server);
  const phone = await open({ as: company });
  await phone.tap('Import from a spreadsheet');
  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.tap('Get a template')]);
  const header = (await readFile(await download.path(), 'utf8')).trimEnd();

  await chooseFile(phone, 'products.csv', csv(header, '007,Crème fraîche,kg,,Dairy,plenty'));
  await phone.sees('1 cell to fix', 'Row 2, reorder level', 'Enter a number');
  await chooseFile(phone, 'products.csv', csv(header, '007,Crème fraîche,kg,,Dairy,5'));
  await phone.sees('007', 'Crème fraîche', 'New categories');
  assert.deepEqual(await company.all('/products'), []);
  await phone.tap('Import 1 row');
  await phone.sees('The file is imported.');

  await phone.choose('Opening stock');
  const rows = [
    ['Product code', 'Warehouse', 'Quantity', 'Unit cost'],
    ['007', 'W1', { value: 10 }, { value: 5 }],
  ];
  await chooseFile(phone, 'stock.xlsx', xlsx({ rows }));
  await phone.sees('50.00 USD');
  await phone.tap('Import 1 row');
  await phone.tap('Open the next draft');
  await phone.confirm('Post');
  await phone.sees(/^ADJ-/);
  await phone.tap('Back');
  await phone.sees('All posted');
  const [product] = await company.all('/products');
  assert.deepEqual(await company.stockOf(product), { qty: '10', value: '50.00' });
});

test('a storekeeper whose reply is lost imports again, and gets one draft', async () => {
  const company = await Company.open(server);
  await company.product('A');
  const phone = await open({
    as: await company.member('warehouse'),
    screen: 'adjustments',
    serviceWorkers: 'block',
  });
  await phone.tap('Import opening stock');
  await chooseFile(phone, 'stock.csv', csv('product code,warehouse,quantity,unit cost', 'A,W1,10,5'));
  await phone.sees('50.00 USD');

  const loseReply = (route) => route.fetch().then(() => route.abort());
  await phone.page.route('**/imports/opening-stock', loseReply, { times: 1 });
  await phone.tap('Import 1 row');
  await phone.sees('Cannot reach the server. Check your connection and try again.');
  await phone.tap('Import 1 row');
  await phone.sees('Drafts to post', 'Skipped: 1 row already imported.');
  assert.equal((await company.all('/adjustments')).length, 1);
});
