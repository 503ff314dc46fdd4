import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { startBrowser } from '../support/browser.js';
import { startNetwork } from '../support/network.js';
import { FlourBuyer, typeOrder } from '../support/offlineCompany.js';
import { startServer } from '../support/server.js';
import { outboxIsEmpty, readyForNoSignal } from '../support/waits.js';

const server = await startServer();
const network = await startNetwork(server);
const open = await startBrowser(network);

async function signIn(phone, email) {
  await phone.fill({ Email: email });
  await phone.tap('Send me a code');
  await phone.field('Code').waitFor();
  await phone.fill({ Code: server.codes.get(email) });
  await phone.tap('Sign in');
  await phone.button('Menu').waitFor();
  await phone.visit('purchase-orders');
}

test('signing out warns of unsent work, which the next person never sees and its owner finds again', async () => {
  const company = await FlourBuyer.open(server);
  const colleague = await company.member('purchaser');
  const phone = await readyForNoSignal(
    await open({ as: await server.signIn(company.email), screen: 'purchase-orders' }),
  );
  network.cut();
  await typeOrder(phone, '5');
  await phone.tap('Save draft');
  await phone.sees(/^This draft is safe/);
  await phone.tap('Back');
  await typeOrder(phone, '7');
  await phone.tap('Back');
  await phone.menu('Sign out');
  await phone.sees(/^1 change has not been sent/);
  await phone.tap('Sign out');
  await phone.field('Email').waitFor();

  network.mend();
  await signIn(phone, colleague.email);
  await phone.sees('No purchase orders yet');
  await phone.tap('New purchase order');
  await phone.sees('0.00 USD');
  await phone.seesNo(/unsent|so it was kept/);
  await phone.tap('Back');
  await phone.menu('Sign out');
  assert.deepEqual(await company.orders(), []);

  await signIn(phone, company.email);
  await phone.sees('Draft', '10.00 USD');
  const orders = await company.all('/purchase-orders');
  assert.deepEqual(
    orders.map((order) => order.createdByEmail),
    [company.email],
  );
  await phone.tap('New purchase order');
  await phone.sees(/so it was kept/, '14.00 USD');
});

/** The fixture is as the app stored it, but for {{names}} in place of what differs from run to run. */
function storedRows(name, values) {
  const text = readFileSync(new URL(`../fixtures/${name}`, import.meta.url), 'utf8');
  return Object.entries(JSON.parse(text.replace(/{{(\w+)}}/g, (_all, key) => values[key])));
}

test('an outbox stored in format 1 opens whole and is sent', async () => {
  const company = await FlourBuyer.open(server);
  const salt = await company.product('SA', { name: 'Salt' });
  await company.opening(company.flour, 10, 2);
  await company.opening(salt, 10, 1);
  const machine = await company.post('/machines', { name: 'Oven' });
  const { id: countId } = await company.post('/stock-counts', { warehouseId: company.warehouse.id });
  const countLines = async () => (await company.get(`/stock-counts/${countId}`)).lines;
  const rows = storedRows('outbox-1.json', {
    user: (await company.get('/me')).user.id,
    company: company.profile.id,
    warehouse: company.warehouse.id,
    shelf: (await countLines())[0].shelfId,
    unit: company.unit.id,
    supplier: company.supplier.id,
    flour: company.flour.id,
    salt: salt.id,
    machine: machine.id,
    count: countId,
    today: company.day(),
    now: new Date().toISOString(),
  });

  const phone = await readyForNoSignal(await open({ as: company }));
  network.cut();
  await phone.page.evaluate(
    (all) => all.forEach(([key, item]) => localStorage.setItem(key, JSON.stringify(item))),
    rows,
  );
  await phone.visit('unsent');
  await phone.sees('4 unsent', 'Mill', /Flour/, /Salt/, 'Oven');
  await phone.tap(/Mill/);
  await phone.sees('Flour', '6 pc');
  await phone.visit('machines');
  await phone.button('Running again: Oven').waitFor();

  network.mend();
  await outboxIsEmpty(phone);
  assert.deepEqual(await company.orders(), ['draft 6']);
  assert.deepEqual(
    (await countLines()).map((line) => line.countedQty),
    ['8', '11'],
  );
  assert.deepEqual(
    (await company.all('/downtimes')).map((stop) => [stop.machineName, stop.reason]),
    [['Oven', 'Door stuck']],
  );
});
