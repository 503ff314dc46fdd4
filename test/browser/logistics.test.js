import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startBrowser } from '../support/browser.js';
import { Company } from '../support/company.js';
import { startServer } from '../support/server.js';

const server = await startServer();
const open = await startBrowser(server);

test('acceptance 9: a transfer of 4 leaves W1 when dispatched, and reaches W2 when received', async () => {
  const company = await Company.open(server);
  await company.post('/warehouses', { name: 'W2' });
  await company.opening(await company.product('A'), 10, 5);
  const phone = await open({ as: await company.member('warehouse') });
  async function seesStock(warehouse, ...texts) {
    await phone.visit('stock-balances');
    await phone.select('Warehouse', warehouse);
    await phone.sees(...texts);
  }

  await phone.menu('Stock', 'Transfers');
  await phone.tap('New transfer');
  await phone.select('From warehouse', 'W1');
  await phone.select('To warehouse', 'W2');
  await phone.pick('Add line', 'A');
  await phone.fill({ Quantity: '4' });
  await phone.confirm('Post');
  await phone.sees('In transit', '20.00 USD');
  await seesStock('W1', '6 pc', '30.00 USD');
  await seesStock('W2', /No stock/);

  await phone.menu('Stock', 'Transfers');
  await phone.tap(/W1 to W2/);
  await phone.confirm('Receive');
  await phone.sees('Received', /Received by/);
  await seesStock('W2', '4 pc', '20.00 USD');
});

test('a dispatcher’s day: delivery notes, a shipment and its arrival, a van load and its settlement', async () => {
  const company = await Company.open(server);
  const rice = await company.product('Rice', { weightKg: 25 });
  await company.opening(rice, 40, 10);
  const items = [{ productId: rice.id, unitId: company.unit.id, price: 16, validFrom: company.day(-1) }];
  await company.post('/price-lists', { name: 'Retail', items });
  const phone = await open({ as: await company.member('logistics') });

  await phone.menu('Logistics', 'Fleet');
  await phone.tap('New vehicle');
  await phone.fill({ Plate: 'B 123', Capacity: '200' });
  await phone.tap('Save');
  await phone.sees('Carries 200 kg');

  await phone.menu('Logistics', 'Delivery notes');
  for (const [Customer, Quantity] of [
    ['Fish & <Chips>', '4'],
    ['Corner shop', '5'],
  ]) {
    await phone.tap('New delivery note');
    await phone.fill({ Customer });
    await phone.pick('Add line', 'Rice');
    await phone.fill({ Quantity });
    await phone.confirm('Post');
    await phone.sees(/Posted by/);
    await phone.tap('Back');
  }

  await phone.menu('Logistics', 'Shipments');
  await phone.tap('New shipment');
  for (const { number } of await company.all('/delivery-notes'))
    await phone.pick('Add delivery note', number);
  await phone.pick('Vehicle', 'B 123');
  await phone.fill({ Driver: 'Sam' });
  await phone.tap('Depart');
  await phone.sees('The load weighs 225 kg, which is over the 200 kg capacity of B 123');
  await phone.tap('Depart');
  await phone.sees('In transit', /Sent off by/);
  assert.equal((await company.all('/vehicles'))[0].status, 'on_trip');

  await phone.tap('Share PDF');
  const printed = await phone.page.locator('#printed-page').getAttribute('srcdoc');
  assert.match(printed, /Shipment SH-\d+-0001.*Sam.*Corner shop.*5\spc.*Fish &#38; &#60;Chips&#62;.*4\spc/s);

  await phone.confirm('Arrive');
  await phone.sees(/Delivered by/);
  assert.equal((await company.all('/delivery-notes?status=delivered')).length, 2);
  await phone.tap('Back');

  await phone.menu('Logistics', 'Van loads');
  await phone.tap('New van load');
  await phone.pick('Vehicle', 'B 123');
  await phone.pick('Add line', 'Rice');
  await phone.fill({ Quantity: '8' });
  await phone.pick('Fill prices from a list', 'Retail');
  await phone.confirm('Load van');
  await phone.tap('Settle');
  await phone.fill({ Sold: '6' });
  assert.equal(await phone.field('Returned').inputValue(), '2');
  await phone.fill({ Returned: '1' });
  await phone.sees(/Sold and returned must add up to the 8 loaded/);
  await phone.fill({ Sold: '7' });
  await phone.tap('Settle');
  await phone.sees('Settled', '7 pc sold · 1 pc returned', '112.00 USD');

  await phone.visit('reports/canvassing');
  await phone.sees('112.00 USD', '70.00 USD', '42.00 USD');
  assert.deepEqual(await company.stockOf(rice), { qty: '24', value: '240.00' });
  assert.equal(await company.balanceOf('cogs'), '160.00');
  await company.assertReconciled();
});

test('a transfer that was reversed on the way is no longer listed as in transit', async () => {
  const company = await Company.open(server);
  const [product, w2] = [await company.product('A'), await company.post('/warehouses', { name: 'W2' })];
  await company.opening(product, 10, 5);
  const dispatch = () =>
    company.posted('transfers', [{ product, qty: 1 }], {
      fromWarehouseId: company.warehouse.id,
      toWarehouseId: w2.id,
    });
  const [travelling, reversed] = [await dispatch(), await dispatch()];
  await company.reverse('transfers', reversed);

  const phone = await open({ as: company, screen: 'transfers?status=in_transit' });
  await phone.sees(travelling.number);
  assert.equal(await phone.text(/^TR-/).count(), 1);
});
