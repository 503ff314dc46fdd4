import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { startBrowser } from '../support/browser.js';
import { companyWithProduct } from '../support/company.js';
import { countOfItems, findLine, isAt, keyIn } from '../support/counting.js';
import { startServer } from '../support/server.js';
import { appIsKept } from '../support/waits.js';

const server = await startServer();
const open = await startBrowser(server);

test('acceptance 7: the system shows 10, the count is 8, and finalizing posts −2 at the average cost', async () => {
  const [company, product] = await companyWithProduct(server);
  await company.opening(product, 10, 5);
  const phone = await open({ as: await company.member('warehouse') });
  await phone.menu('Stock', 'Stock counts');
  await phone.tap('New stock count');
  await phone.sees('All shelves');
  await phone.tap('Start counting');
  await phone.sees('A · Expected 10 pc');
  await phone.page.keyboard.type('8');
  await phone.tap('Next');
  await phone.sees('Every line is counted');
  await phone.tap('Review');
  await phone.sees('−10.00 USD', '3900 Stock adjustment');
  await phone.confirm('Finalize');
  await phone.tap(/Adjustment ADJ-\d+-0002/);
  await phone.sees('Posted', '−2 pc', '−10.00 USD');
  assert.deepEqual(await company.stockOf(product), { qty: '8', value: '40.00' });
});

test('two people count at once, one of them with no signal, while goods leave', async () => {
  const { company, item, screen } = await countOfItems(server, 52);
  const onShelf = Array.from({ length: 52 }, (_, index) => (index % 10 ? 20 : 17));
  const [aisle, office] = [
    await open({ as: await company.member('warehouse'), screen }),
    await open({ as: company, screen }),
  ];
  await isAt(aisle, 'Item 1');
  await appIsKept(aisle);

  await aisle.setOffline(true);
  await keyIn(aisle, ...onShelf.slice(0, 50));
  await aisle.sees('50 of 52 · 50 unsent');
  await aisle.page.reload();
  await aisle.sees('50 of 52 · 50 unsent');
  await isAt(aisle, 'Item 51');

  await company.deliver(item(1), 5);
  onShelf[0] -= 5;
  await findLine(office, 'Item 50');
  await keyIn(office, 19, ...onShelf.slice(50));
  await office.sees('3 of 52');

  await aisle.setOffline(false);
  await office.sees('52 of 52');
  await aisle.choose('Flagged 1');
  await aisle.tap('Resolve');
  await aisle.sees('Keep 19 pc', 'Sum 39 pc');
  await aisle.tap('Keep 20 pc');
  await aisle.sees('Flagged 0');

  await office.tap('Review');
  await office.confirm('Finalize');
  await aisle.sees('Finalized', '88.4%');
  const balances = await company.all('/stock-balances');
  assert.deepEqual(
    balances.map((balance) => balance.qtyBase),
    onShelf.map(String),
  );
  await company.assertReconciled();
});

test('digits are kept through a restart, a jump and leaving the screen', async () => {
  const { company, count, screen } = await countOfItems(server, 3);
  const phone = await open({ as: company, screen });
  await isAt(phone, 'Item 1');
  await phone.page.keyboard.type('1');
  await phone.page.reload();
  await isAt(phone, 'Item 1');
  assert.equal(await phone.field('Counted').inputValue(), '1');
  await findLine(phone, 'Item 3');
  await phone.page.keyboard.type('7');
  await phone.tap('Back');
  await phone.tap('Count stock');
  await phone.tap(/^SC-/);
  await phone.sees(`Counted 7 pc by ${company.email}`);
  assert.deepEqual(
    (await count.read()).lines.map((line) => line.countedQty),
    ['1', null, '7'],
  );
});

test('an entry that reaches a finalized count stays on the phone, with the reason, until dismissed', async () => {
  const { company, count, screen } = await countOfItems(server, 2, { blind: true });
  const phone = await open({ as: await company.member('warehouse'), screen });
  await isAt(phone, 'Item 1');
  for (const hidden of [/Expected/, /Different/, 'Review']) await phone.seesNo(hidden);
  await phone.setOffline(true);
  await keyIn(phone, 3);
  await count.finalize();
  await phone.setOffline(false);
  await phone.sees('1 entry refused');
  await phone.page.reload();
  await phone.sees('Finalized', 'Item 1 on GENERAL: 3 pc', /is already finalized/);
  await phone.tap('Dismiss');
  await phone.seesNo('1 entry refused');
});

test('found goods get a cost in the review, and uncounted lines are set to zero on request', async () => {
  const { company, item, screen } = await countOfItems(server, 2);
  const stranger = await company.product('X', { name: 'Stranger' });
  const phone = await open({ as: company, screen });
  await phone.tap('More');
  await phone.tap('Add found goods');
  await phone.pick('Product', 'Stranger');
  await phone.fill({ Quantity: '4' });
  await phone.tap('Add to the count');
  await phone.tap('Review');
  await phone.sees(/no known cost/);
  await phone.tap(/^Stranger/);
  await phone.fill({ 'Unit cost': '1.5' });
  await phone.tap('Save');
  await phone.sees('+6.00 USD');
  await phone.tap('Finalize');
  await phone.sees('2 lines not counted');
  await phone.choose('Set to zero');
  await phone.tap('Finalize');
  await phone.sees('Finalized', '−74.00 USD');
  assert.deepEqual(
    [await company.stockOf(stranger), await company.stockOf(item(1))],
    [
      { qty: '4', value: '6.00' },
      { qty: '0', value: '0.00' },
    ],
  );
});

test('a sheet goes out as CSV and comes back, and is asked for its time since goods have moved', async () => {
  const { company, count, item, screen } = await countOfItems(server, 2);
  const phone = await open({ as: company, screen });
  await phone.tap('More');
  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.tap('Share CSV')]);
  const filled = (await readFile(await download.path(), 'utf8')).replace(',20,', ',20,18');
  await company.deliver(item(1), 5);

  await phone.tap('Import a filled sheet');
  const [chooser] = await Promise.all([phone.page.waitForEvent('filechooser'), phone.tap('Choose a file')]);
  await chooser.setFiles({ name: 'sheet.csv', mimeType: 'text/csv', buffer: Buffer.from(filled) });
  await phone.fill({ 'Counted at date': count.date, 'Counted at time': count.frozenAt.slice(11, 16) });
  await phone.tap('Import');
  await phone.sees('Different 1');
  assert.equal((await count.read()).lines[0].difference, '-2');
});

test('figures typed from paper take the paper’s time, and a line can be sent back or cleared', async () => {
  const { company, count, item, screen } = await countOfItems(server, 1);
  await company.deliver(item(1), 5);
  const phone = await open({ as: company, screen });
  await phone.tap('More');
  await phone.tap('Type in from paper');
  await phone.fill({ 'Counted at date': count.date, 'Counted at time': count.frozenAt.slice(11, 16) });
  await phone.tap('Start typing');
  await phone.sees(/^From paper counted/);
  await phone.fill({ Counted: '18' });
  await phone.tap('Review');
  await phone.tap(/^Item 1.*−2\spc/);
  await phone.sees('From paper', /^Moved after it was counted/);
  await phone.tap('Recount');
  await phone.sees('Waiting for a recount.');

  await phone.tap('Back');
  await phone.sees('Count this line again.');
  await phone.tap('Stop');
  await phone.fill({ Counted: '15' });
  await phone.choose('All 1');
  await phone.sees(`Counted 15 pc by ${company.email}`, 'Different 0');
  await phone.tap('Note and history');
  await phone.tap('Clear this line');
  await phone.sees('Uncounted 1');
});

test('Next goes on by one line for a tap, a click or a key, and by none for a thumb that slides off it', async () => {
  const { company, screen } = await countOfItems(server, 6);
  const phone = await open({ as: company, screen });
  const hasFocus = () => phone.field('Counted').evaluate((field) => field === document.activeElement);
  await isAt(phone, 'Item 1');

  const { x, y } = await phone.button('Next').boundingBox();
  const touchscreen = await phone.page.context().newCDPSession(phone.page);
  const touch = (type, ...touchPoints) => touchscreen.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', { x: x + 40, y: y + 3 });
  await touch('touchMove', { x: x + 40, y: y - 60 });
  await touch('touchEnd');

  await phone.tap('Next');
  await isAt(phone, 'Item 2');
  assert.ok(await hasFocus());
  await phone.button('Next').click();
  await isAt(phone, 'Item 3');
  assert.ok(await hasFocus());
  await phone.button('Next').press('Enter');
  await isAt(phone, 'Item 4');
});
