import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startBrowser } from '../support/browser.js';
import { startNetwork } from '../support/network.js';
import { changeOrder, FlourBuyer, typeOrder } from '../support/offlineCompany.js';
import { Phone } from '../support/phone.js';
import { startServer } from '../support/server.js';
import { outboxIsEmpty, readyForNoSignal } from '../support/waits.js';

const server = await startServer();
const network = await startNetwork(server);
const open = await startBrowser(network);

async function atOrders() {
  const company = await FlourBuyer.open(server);
  const phone = await readyForNoSignal(await open({ as: company, screen: 'purchase-orders' }));
  await phone.sees('No purchase orders yet');
  return { company, phone };
}

async function saveUnsentOrder(phone, qty) {
  await typeOrder(phone, qty);
  await phone.tap('Save draft');
  await phone.sees(/^This draft is safe on this phone/);
}

const POSTING = /\/post(\?|$)/;

const writes = () => network.passed.filter((line) => /^(POST|PUT|DELETE) \/purchase-orders/.test(line));

test('acceptance 11: offline a draft order saves and Post is disabled; reconnected, it is on another device', async () => {
  const { company, phone } = await atOrders();
  network.cut();
  await phone.setOffline(true);
  await typeOrder(phone, '20');
  assert.ok(await phone.button('Connect to post').isDisabled());
  await phone.tap('Save draft');
  await phone.sees('Unsent', '1 unsent');

  await phone.page.reload();
  await phone.sees('Unsent', 'Mill', 'Flour', '20 pc');
  assert.ok(await phone.button('Connect to post').isDisabled());
  await phone.visit('purchase-orders');
  await phone.sees('Unsent', 'Mill', /^Offline · saved/);
  assert.deepEqual(await company.orders(), []);

  network.mend();
  await phone.setOffline(false);
  await phone.sees('40.00 USD');
  await phone.seesNo('Unsent');
  const other = await open({ as: await company.member('purchaser'), screen: 'purchase-orders' });
  await other.tap(/Mill/);
  await other.sees('Draft', 'Flour', '20 pc');
  assert.deepEqual(writes(), ['POST /purchase-orders']);
});

test('unsent drafts are edited and deleted from their list, and arrive in order', async () => {
  const { company, phone } = await atOrders();
  network.cut();
  await saveUnsentOrder(phone, '1');
  await phone.tap('Back');
  await phone.tap(/Unsent Mill/);
  await changeOrder(phone, '1,5');
  await phone.sees('1.5 pc', 'Unsent');
  await phone.tap('Back');
  await saveUnsentOrder(phone, '2');
  await phone.confirm('Delete');
  await saveUnsentOrder(phone, '3');
  await phone.tap(/2 unsent/);
  await phone.sees('Unsent work', 'Purchase order', 'Mill');

  network.mend();
  await phone.sees('Everything has been sent');
  assert.deepEqual(await company.orders(), ['draft 1.5', 'draft 3']);
});

test('a draft whose reply is lost is made once, and takes the edits made since', async () => {
  const { company, phone } = await atOrders();
  await typeOrder(phone, '5');
  await Promise.all([network.cutAfter(/^POST \/purchase-orders$/), phone.tap('Save draft')]);
  await phone.sees('Unsent');
  assert.deepEqual(await company.orders(), ['draft 5']);
  await changeOrder(phone, '6');
  await phone.sees('Unsent', '6 pc');

  network.mend();
  await network.cutAfter(/^PUT \/purchase-orders/);
  await changeOrder(phone, '7');
  await phone.sees('Unsent', '7 pc');
  network.mend();
  await outboxIsEmpty(phone);
  assert.deepEqual(await company.orders(), ['draft 7']);
});

test('a draft that arrived unknown to the phone is still deleted', async () => {
  const { company, phone } = await atOrders();
  await typeOrder(phone, '5');
  await Promise.all([network.cutAfter(/^POST \/purchase-orders$/), phone.tap('Save draft')]);
  await phone.confirm('Delete');
  await phone.sees('No purchase orders yet');
  network.mend();
  await outboxIsEmpty(phone);
  assert.deepEqual(await company.orders(), []);
});

test('a post whose reply is lost moves the stock once, however it is tried again', async () => {
  const company = await FlourBuyer.open(server);
  await company.opening(company.flour, 10, 5);
  const phone = await open({ as: company, screen: 'delivery-notes/form' });
  await phone.fill({ Customer: 'Corner shop' });
  await phone.pick('Add line', 'Flour');
  await phone.fill({ Quantity: '4' });
  await phone.tap('Post');
  await phone.sees('1300 Inventory');
  for (let tries = 0; tries < 2; tries++) {
    await Promise.all([network.cutAfter(POSTING), phone.tap('Post')]);
    await phone.sees(/^Cannot reach the server/, 'Connect to post');
    network.mend();
  }
  await phone.tap('Close');
  await phone.confirm('Post');
  await phone.sees('Posted');

  assert.equal(network.passed.filter((line) => POSTING.test(line)).length, 3);
  const [note, ...others] = await company.all('/delivery-notes');
  assert.deepEqual(others, []);
  assert.deepEqual(await company.entryOf(note), ['Dr cogs 20.00', 'Cr inventory 20.00']);
  assert.deepEqual(await company.stockOf(company.flour), { qty: '6', value: '30.00' });
});

test('signal that returns while an unsent draft is being edited causes no conflict', async () => {
  const company = await FlourBuyer.open(server);
  const { id } = await company.draftOrder();
  const phone = await readyForNoSignal(await open({ as: company, screen: `purchase-orders/view?id=${id}` }));
  await phone.sees('20.00 USD');
  network.cut();
  await changeOrder(phone, '11');
  await phone.sees('Unsent', '11 pc');
  await phone.seesNo('20.00 USD');
  await phone.tap('Edit');
  await phone.fill({ Quantity: '12' });
  network.mend();
  await outboxIsEmpty(phone);
  await phone.confirm('Confirm');
  await phone.sees('Confirmed');
  assert.deepEqual(await company.orders(), ['confirmed 12']);
});

test('the sign-in page of a Wi-Fi network is not taken for the server', async () => {
  const { company, phone } = await atOrders();
  network.answer(/^POST \/purchase-orders/, 'text/html', '<p>Accept the terms to go online</p>');
  await saveUnsentOrder(phone, '5');
  network.mend();
  await outboxIsEmpty(phone);
  assert.deepEqual(await company.orders(), ['draft 5']);
});

test('a draft that the server keeps failing on is set aside, and can be tried again', async () => {
  const { company, phone } = await atOrders();
  network.answer(/^POST \/purchase-orders/, 'text/plain', 'Oops', 500);
  await saveUnsentOrder(phone, '5');
  await phone.tap(/1 refused/);
  await phone.sees('Unsent work', 'The server answered with error 500');
  network.mend();
  await phone.tap('Try again');
  await phone.sees('Everything has been sent');
  assert.deepEqual(await company.orders(), ['draft 5']);
});

test('two tabs share one outbox, and neither loses nor doubles a draft', async () => {
  const { company, phone } = await atOrders();
  const tab = new Phone(await phone.page.context().newPage(), network.url);
  await tab.visit('purchase-orders');
  await tab.sees('No purchase orders yet');
  network.cut();
  await saveUnsentOrder(phone, '1');
  await saveUnsentOrder(tab, '2');
  await changeOrder(phone, '3');
  await phone.sees('3 pc', 'Unsent', '2 unsent');
  await tab.sees('2 unsent');

  network.mend();
  await Promise.all([phone.sees('6.00 USD'), tab.sees('4.00 USD'), outboxIsEmpty(phone)]);
  await Promise.all([phone.seesNo(/\d (unsent|refused)/), tab.seesNo(/\d (unsent|refused)/)]);
  assert.deepEqual(await company.orders(), ['draft 3', 'draft 2']);
});

test('a full cache gives its room to a draft, and a phone with no room at all says so', async () => {
  const { company, phone } = await atOrders();
  const fillWith = (prefix) =>
    phone.page.evaluate((start) => {
      for (let length = 2 ** 20, row = 0; length >= 1; row++) {
        try {
          localStorage.setItem(start + row, JSON.stringify({ data: 'x'.repeat(length), savedAt: 1 }));
        } catch {
          length /= 2;
        }
      }
    }, prefix);
  network.cut();
  await typeOrder(phone, '5');
  await fillWith('cache/old');
  await phone.tap('Save draft');
  await phone.sees('Unsent');

  await phone.tap('Edit');
  await phone.sees('Save draft');
  await phone.page.evaluate(() =>
    Object.keys(localStorage).forEach((key) => key.startsWith('cache/') && localStorage.removeItem(key)),
  );
  await fillWith('other');
  await phone.fill({ Quantity: '6' });
  await phone.tap('Save draft');
  await phone.sees(/^This phone has no room/);
  assert.equal(await phone.field('Quantity').inputValue(), '6');
  network.mend();
  await outboxIsEmpty(phone);
  assert.deepEqual(await company.orders(), ['draft 5']);
});
