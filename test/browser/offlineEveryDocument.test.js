import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ENTITIES } from '../../domain/references.js';
import { startBrowser } from '../support/browser.js';
import { startNetwork } from '../support/network.js';
import { FlourBuyer } from '../support/offlineCompany.js';
import { startServer } from '../support/server.js';
import { eventually, outboxIsEmpty, readyForNoSignal, storedKeys } from '../support/waits.js';

const server = await startServer();
const network = await startNetwork(server);
const open = await startBrowser(network);

const FLOUR = { 'Add line': 'Flour' };

test('a draft of every document is saved with no signal, listed as unsent, and sent once', async () => {
  const company = await FlourBuyer.open(server);
  const { flour } = company;
  const order = await company.order([{ product: flour, qty: 20, price: 2 }]);
  const receipt = await company.receive(order, [{ qty: 10 }]);
  const note = await company.deliver(flour, 1);
  await company.post('/warehouses', { name: 'W2' });
  await company.post('/vehicles', { plate: 'VAN 1' });
  const bread = await company.product('Bread');
  const recipe = await company.post('/recipes', {
    productId: bread.id,
    outputQty: 10,
    components: [{ productId: flour.id, qty: 5 }],
  });
  const inW1 = { Warehouse: 'W1' };
  const forms = {
    adjustments: { select: inW1, pick: FLOUR, fill: { Quantity: '1' } },
    transfers: {
      select: { 'From warehouse': 'W1', 'To warehouse': 'W2' },
      pick: FLOUR,
      fill: { Quantity: '1' },
    },
    'purchase-requests': { pick: FLOUR, fill: { Quantity: '1' } },
    'purchase-orders': {
      select: inW1,
      pick: { Supplier: 'Mill', ...FLOUR },
      fill: { Quantity: '1', Price: '2' },
    },
    'goods-receipts': { pick: { 'Purchase order': order.number }, see: 'Flour' },
    'purchase-returns': { pick: { 'Goods receipt': receipt.number }, fill: { Quantity: '1' } },
    'supplier-payments': { pick: { Supplier: 'Mill' }, fill: { Amount: '5' } },
    'production-orders': { select: inW1, pick: { Recipe: recipe.name }, fill: { 'Planned quantity': '10' } },
    'delivery-notes': { select: inW1, pick: FLOUR, fill: { Quantity: '1', Customer: 'Cafe' } },
    shipments: { pick: { 'Add delivery note': note.number, Vehicle: 'VAN 1' } },
    'canvas-loads': {
      select: inW1,
      pick: { Vehicle: 'VAN 1', ...FLOUR },
      fill: { Quantity: '1', 'Selling price': '3' },
    },
  };
  const counts = () =>
    Promise.all(Object.keys(forms).map(async (entity) => (await company.all(`/${entity}`)).length));
  const before = await counts();

  const phone = await readyForNoSignal(await open({ as: company, screen: 'delivery-notes' }));
  await phone.sees('Corner shop');
  for (const list of ['purchase-orders', 'goods-receipts']) {
    await phone.visit(list);
    await phone.tap(/Mill/);
    await phone.sees('Flour');
  }
  await eventually(async () => (await storedKeys(phone, 'cache/')).join().includes('returnable'));
  network.cut();

  for (const [entity, { select = {}, pick, fill = {}, see }] of Object.entries(forms)) {
    await phone.visit(entity);
    await phone.tap(`New ${ENTITIES[entity].noun}`);
    for (const choice of Object.entries(select)) await phone.select(...choice);
    for (const choice of Object.entries(pick)) await phone.pick(...choice);
    if (see) await phone.sees(see);
    await phone.fill(fill);
    await phone.tap('Save draft');
    await phone.sees(/^This draft is safe on this phone/, 'Connect to post');
    assert.doesNotMatch(await phone.page.locator('body').innerText(), /undefined|NaN/, entity);
    await phone.tap('Back');
    await phone.button(/Unsent/).waitFor();
  }

  network.mend();
  await outboxIsEmpty(phone);
  assert.deepEqual(
    await counts(),
    before.map((count) => count + 1),
  );
});
