import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startBrowser } from '../support/browser.js';
import { companyWithProduct } from '../support/company.js';
import { startNetwork } from '../support/network.js';
import { changeOrder, FlourBuyer } from '../support/offlineCompany.js';
import { startServer } from '../support/server.js';
import { eventually, outboxIsEmpty, readyForNoSignal } from '../support/waits.js';

const server = await startServer();
const network = await startNetwork(server);
const open = await startBrowser(network);

test('master lists never opened are listed, searched and picked from with no signal', async () => {
  const company = await FlourBuyer.open(server);
  const box = await company.post('/units', { code: 'box' });
  for (let number = 1; number <= 120; number++)
    await company.product(`B${number}`, { name: `Bolt ${number}` });
  await company.product('Z1', { name: 'Crème fraîche', conversions: [{ unitId: box.id, factorToBase: 12 }] });
  await company.product('Z2', { name: 'Crème delivery', type: 'service' });
  const phone = await readyForNoSignal(await open({ as: company }));
  network.cut();

  await phone.visit('products');
  await phone.sees('Bolt 1', 'Bolt 2', /^Offline · saved .* ago$/);
  await phone.fill({ Search: 'fraiche creme' });
  await phone.sees('Crème fraîche');
  await phone.seesNo('Bolt 1');
  await phone.fill({ Search: 'delivry' });
  await phone.sees('Crème delivery');

  await phone.visit('delivery-notes/form');
  await phone.tap('Add line');
  await phone.fill({ Search: 'creme' });
  await phone.sees('Crème fraîche');
  await phone.seesNo('Crème delivery');
  await phone.tap(/Crème fraîche/);
  await phone.fill({ Customer: 'Corner shop', Quantity: '2' });
  await phone.select('Unit', 'box');
  await phone.tap('Save draft');
  await phone.sees('Unsent', '2 box');
  network.mend();
  await outboxIsEmpty(phone);
  assert.equal((await company.all('/delivery-notes'))[0].lines[0].qtyBase, '24');
});

test('only the part of a master list that has changed is fetched again', async () => {
  const company = await FlourBuyer.open(server);
  const salt = await company.product('Salt', {
    id: `${company.flour.id[0] === 'a' ? 'b' : 'a'}${company.flour.id.slice(1)}`,
  });
  const phone = await readyForNoSignal(await open({ as: company, screen: 'unsent' }));
  await company.put(`/products/${salt.id}`, { name: 'Sea salt' });
  network.passed.length = 0;
  await phone.page.reload();
  await eventually(() => phone.page.evaluate(() => Object.values(localStorage).join().includes('Sea salt')));
  assert.deepEqual(
    network.passed.filter((line) => line.includes('parts=')),
    [`GET /products?parts=${salt.id[0]}&limit=1000`],
  );
  network.cut();
  await phone.visit('products');
  await phone.sees('Flour', 'Sea salt');
});

test('documents already seen are filtered, searched and opened with no signal', async () => {
  const company = await FlourBuyer.open(server);
  const farm = await company.post('/suppliers', { name: 'Farm' });
  await company.draftOrder({ supplierId: farm.id });
  await company.order([{ product: company.flour, qty: 8, price: 2 }]);
  const phone = await readyForNoSignal(await open({ as: company, screen: 'purchase-orders' }));
  await phone.tap(/Mill/);
  await phone.sees('8 pc');
  network.cut();

  await phone.visit('purchase-orders');
  await phone.sees('Mill', 'Farm');
  await phone.choose('Draft');
  await phone.seesNo('Mill');
  await phone.tap(/Farm/);
  await phone.sees('Not on this phone yet');
  await phone.tap('Back');
  await phone.choose('All');
  await phone.fill({ Search: 'mill' });
  await phone.seesNo('Farm');
  await phone.tap(/Mill/);
  await phone.sees('8 pc', 'Connect to post', /^Offline · saved/);
  await phone.tap('Receive goods');
  await phone.sees('Flour');
  await phone.tap('Save draft');
  await phone.sees('Unsent', '8 pc');
});

test('with requests that hang, searching, editing and saving go on from what the phone has', async () => {
  const company = await FlourBuyer.open(server);
  const { id } = await company.draftOrder();
  const phone = await readyForNoSignal(await open({ as: company, screen: `purchase-orders/view?id=${id}` }));
  await phone.sees('10 pc');
  // With no timeout to end a request, a screen that waited for one would wait for ever.
  await phone.page.addInitScript(() =>
    Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set() {} }),
  );
  network.hang();
  await phone.page.reload();
  await phone.sees(/^Not up to date · saved/);
  await changeOrder(phone, '11');
  await phone.sees('Unsent', '11 pc');
  await phone.tap('Edit');
  await phone.pick('Add line', 'Flour');
  await phone.sees('2');

  network.mend();
  await outboxIsEmpty(phone);
  assert.deepEqual(await company.orders(), ['draft 11']);
});

test('a slow server shows progress, then times out after 20 seconds with nothing lost', async () => {
  const company = await FlourBuyer.open(server);
  const phone = await open({ as: company, screen: 'suppliers' });
  await phone.tap('New supplier');
  await phone.fill({ Name: 'Farm' });
  network.hang(/^POST \/suppliers/);
  await phone.tap('Save');
  await phone.button('Save').getByRole('progressbar').waitFor();
  await phone.text(/did not answer in 20 seconds/).waitFor({ timeout: 60_000 });
  network.mend();
  await phone.tap('Save');
  await phone.sees('Farm', 'Mill');
});

test('a list that was read ahead at the start gives way to what the server has said since', async () => {
  const [company, product] = await companyWithProduct(server);
  await company.opening(product, 5, 1);
  const phone = await open({ as: company, screen: 'stock-balances' });
  await phone.sees('5 pc');
  await readyForNoSignal(phone);
  await company.deliver(product, 2);

  for (const offline of [false, true]) {
    await phone.setOffline(offline);
    await phone.visit('home');
    await phone.menu('Stock', 'Stock by warehouse');
    await phone.sees('3 pc');
    await phone.seesNo('5 pc');
  }
});
