import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startBrowser } from '../support/browser.js';
import { startNetwork } from '../support/network.js';
import { changeOrder, FlourBuyer, typeOrder } from '../support/offlineCompany.js';
import { startServer } from '../support/server.js';
import { outboxIsEmpty, readyForNoSignal } from '../support/waits.js';

const server = await startServer();
const network = await startNetwork(server);
const open = await startBrowser(network);

async function atDraftOrder() {
  const company = await FlourBuyer.open(server);
  const { id } = await company.draftOrder();
  const path = `/purchase-orders/${id}`;
  const phone = await readyForNoSignal(await open({ as: company, screen: `purchase-orders/view?id=${id}` }));
  await phone.sees('10 pc');
  const changeElsewhere = (qty) =>
    company.put(path, { lines: [{ productId: company.flour.id, qty, price: 2 }] });
  return { company, phone, path, changeElsewhere };
}

for (const [choice, orders] of [
  ['Keep mine', ['draft 11']],
  ['Use theirs', ['draft 99']],
  ['Keep both', ['draft 99', 'draft 11']],
]) {
  test(`a draft changed offline and by someone else is kept until one chooses: ${choice}`, async () => {
    const { company, phone, changeElsewhere } = await atDraftOrder();
    network.cut();
    await changeOrder(phone, '11');
    await phone.sees('Unsent');
    await changeElsewhere(99);
    network.mend();
    await phone.sees('Refused', '11 pc', 'Someone else changed this meanwhile.');
    assert.deepEqual(await company.orders(), ['draft 99']);

    await phone.tap('Choose');
    await phone.sees('99 pc');
    await phone.tap(choice);
    await phone.sees('Draft');
    await outboxIsEmpty(phone);
    assert.deepEqual(await company.orders(), orders);
  });
}

test('a form saved over a stale version offers the same choice', async () => {
  const { company, phone, changeElsewhere } = await atDraftOrder();
  await phone.tap('Edit');
  await phone.fill({ Quantity: '11' });
  await changeElsewhere(99);
  await phone.tap('Save draft');
  await phone.sees('Someone else changed this', '99 pc');
  await phone.tap('Keep mine');
  await outboxIsEmpty(phone);
  assert.deepEqual(await company.orders(), ['draft 11']);
});

test('changes to an order that was confirmed meanwhile can become a new draft', async () => {
  const { company, phone, path } = await atDraftOrder();
  await phone.tap('Edit');
  await phone.fill({ Quantity: '11' });
  await company.post(`${path}/confirm`);
  await phone.tap('Save draft');
  await phone.sees(/is now confirmed/);
  await phone.tap('Save mine as new');
  await phone.sees('Draft', '11 pc');
  assert.deepEqual(await company.orders(), ['confirmed 10', 'draft 11']);
});

test('a draft that the server refuses is kept, and is sent once corrected', async () => {
  const company = await FlourBuyer.open(server);
  await company.post('/suppliers', { name: 'Farm' });
  const phone = await readyForNoSignal(await open({ as: company, screen: 'purchase-orders' }));
  network.cut();
  await typeOrder(phone, '5');
  await phone.tap('Save draft');
  await phone.sees('Unsent');
  await company.delete(`/suppliers/${company.supplier.id}`);
  network.mend();
  await phone.visit('home');
  await phone.tap(/1 refused/);
  await phone.tap('Open');
  await phone.tap('Edit');
  await phone.pick('Supplier', 'Farm');
  await phone.tap('Save draft');
  await outboxIsEmpty(phone);
  assert.deepEqual(await company.orders(), ['draft 5']);
});

test('a master record saved over a stale version offers the choice', async () => {
  const company = await FlourBuyer.open(server);
  const path = `/suppliers/${company.supplier.id}`;
  const phone = await open({ as: company, screen: 'suppliers' });
  await phone.tap(/Mill/);
  await phone.fill({ Name: 'Mill & Sons' });
  await company.put(path, { name: 'Old Mill' });
  await phone.tap('Save');
  await phone.sees('Someone else changed this', 'Old Mill');
  await phone.tap('Keep mine');
  await phone.sees('Mill & Sons');
  assert.equal((await company.get(path)).name, 'Mill & Sons');
});

test('leaving a form, by Back or by a reload, never loses what was typed', async () => {
  const company = await FlourBuyer.open(server);
  const phone = await open({ as: company, screen: 'purchase-orders' });
  await typeOrder(phone, '5');
  await phone.tap('Back');
  await phone.tap('New purchase order');
  await phone.sees(/so it was kept/, 'Mill', '10.00 USD');
  await phone.tap(/Flour/);
  await phone.fill({ Quantity: '6' });
  await phone.page.reload();
  await phone.sees(/so it was kept/, '12.00 USD');
  await phone.tap('Save draft');
  await phone.sees('Draft');
  assert.deepEqual(await company.orders(), ['draft 6']);

  await phone.visit('purchase-orders');
  await typeOrder(phone, '7');
  await phone.tap('Save draft');
  await phone.sees('7 pc', 'Draft');
  assert.deepEqual(await company.orders(), ['draft 6', 'draft 7']);
});

test('kept input that comes back onto a changed draft asks whose version stands', async () => {
  const { company, phone, changeElsewhere } = await atDraftOrder();
  await phone.tap('Edit');
  await phone.fill({ Quantity: '11' });
  await phone.tap('Back');
  await changeElsewhere(99);
  await phone.tap('Edit');
  await phone.sees('Someone else changed this', '99 pc');
  await phone.tap('Keep mine');
  await phone.tap('Save draft');
  await phone.sees('Draft', '11 pc');
  assert.deepEqual(await company.orders(), ['draft 11']);
});
