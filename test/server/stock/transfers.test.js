import assert from 'node:assert/strict';
import { test } from 'node:test';
import { agesOf } from '../../support/ages.js';
import { Company } from '../../support/company.js';
import { startServer } from '../../support/server.js';

const server = await startServer();

async function twoWarehouses() {
  const company = await Company.open(server);
  const [product, w2] = [await company.product('A'), await company.post('/warehouses', { name: 'W2' })];
  const route = { fromWarehouseId: company.warehouse.id, toWarehouseId: w2.id };
  return {
    ...{ company, product, w2, route },
    dispatch: (qty, fields, line) =>
      company.posted('transfers', [{ product, qty, ...line }], { ...route, ...fields }),
    receive: (transfer, body) => company.post(`/transfers/${transfer.id}/receive`, body),
  };
}

test('a transfer of 4 leaves W1 at once and reaches W2 only when it is received', async () => {
  const { company, product, w2, dispatch, receive } = await twoWarehouses();
  await company.opening(product, 10, 5);
  const transfer = await dispatch(4);
  assert.deepEqual([transfer.status, transfer.value], ['in_transit', '20.00']);
  assert.deepEqual(await company.stockOf(product), { qty: '6', value: '30.00' });
  assert.deepEqual(await company.stockOf(product, w2), { qty: '0', value: '0.00' });
  await company.assertReconciled();

  assert.equal((await receive(transfer)).status, 'received');
  await receive(transfer);
  assert.deepEqual(await company.stockOf(product, w2), { qty: '4', value: '20.00' });
  assert.deepEqual(await company.entryOf(transfer), [
    'Dr in_transit 20.00',
    'Cr inventory 20.00',
    'Dr inventory 20.00',
    'Cr in_transit 20.00',
  ]);
  await company.assertReconciled();
});

test('goods arrive with the value and the ages they left with, whatever was bought meanwhile', async () => {
  const { company, product, w2, dispatch, receive } = await twoWarehouses();
  await company.opening(product, 1, 4, { date: company.day(-100) });
  await company.opening(product, 2, 3, { date: company.day(-40) });
  const transfer = await dispatch(2);
  await company.buy(product, 10, 700);
  await receive(transfer);
  assert.deepEqual(await company.stockOf(product, w2), { qty: '2', value: '6.67' });
  assert.deepEqual(await agesOf(company, product, w2), { 100: '1', 40: '1' });
  await company.assertReconciled();
});

test('more than is in stock cannot be dispatched', async () => {
  const { company, product, route } = await twoWarehouses();
  await company.opening(product, 5, 1);
  const { message } = await company.unpostable(
    'transfers',
    [
      { product, qty: 3 },
      { product, qty: 3 },
    ],
    route,
  );
  assert.equal(message, 'Insufficient stock of A in W1 (available 5)');
  assert.equal(await company.balanceOf('in_transit'), '0.00');
});

test('receiving has a date of its own: not before the goods left, not in the future, not locked', async () => {
  const { company, product, dispatch, receive } = await twoWarehouses();
  await company.opening(product, 5, 1, { date: company.day(-9) });
  const transfer = await dispatch(5, { date: company.day(-5) });
  const refusalOn = async (day) =>
    (await company.refused(409, `POST /transfers/${transfer.id}/receive`, { date: company.day(day) })).code;
  assert.deepEqual([await refusalOn(-6), await refusalOn(1)], ['too_early', 'future_date']);
  await company.put('/company', { lockDate: company.day(-4) });
  assert.equal(await refusalOn(-4), 'locked_date');

  await receive(transfer, { date: company.day(-2) });
  for (const list of ['stock-moves', 'journal-entries']) {
    const rows = await company.all(`/${list}?sourceId=${transfer.id}`);
    assert.deepEqual(
      rows.map(({ date }) => date),
      [company.day(-2), company.day(-5)],
    );
  }
  await company.assertReconciled();
});

test('within one warehouse goods change shelf at once, with no entry and the same cost and age', async () => {
  const { company, product, dispatch } = await twoWarehouses();
  const opening = await company.opening(product, 3, '3.333333', { date: company.day(-70) });
  const move = await dispatch(
    2,
    { toWarehouseId: company.warehouse.id },
    { toShelfId: (await company.shelf('A-1')).id },
  );
  assert.equal(move.status, 'received');
  assert.deepEqual(await company.shelvesOf(product), { 'A-1': '2', GENERAL: '1' });
  assert.deepEqual(await company.stockOf(product), { qty: '3', value: '10.00' });
  assert.deepEqual(await agesOf(company, product), { 70: '3' });
  assert.deepEqual(await company.entryOf(move), []);

  await company.reverse('transfers', move);
  assert.deepEqual(await company.shelvesOf(product), { GENERAL: '3' });

  // A shelf move takes nothing out of the warehouse, so it does not stand in the way of a reversal.
  await dispatch(2, { toWarehouseId: company.warehouse.id }, { toShelfId: move.lines[0].toShelfId });
  await company.reverse('adjustments', opening);
  assert.deepEqual(await company.shelvesOf(product), {});
  await company.assertReconciled();
});

test('a transfer refuses a shelf of the wrong warehouse, a move to nowhere and a service', async () => {
  const { company, product, route } = await twoWarehouses();
  const shelf = await company.shelf('A-1');
  const fieldsRefused = async (line, fields) => {
    const body = { ...route, ...fields, lines: [{ productId: product.id, qty: 1, ...line }] };
    return Object.keys((await company.refused(422, 'POST /transfers', body)).fields);
  };
  assert.deepEqual(await fieldsRefused({ toShelfId: shelf.id }), ['lines.0.toShelfId']);
  assert.deepEqual(await fieldsRefused({}, { toWarehouseId: company.warehouse.id }), ['lines.0.toShelfId']);
  const service = await company.product('S', { type: 'service' });
  assert.deepEqual(await fieldsRefused({ productId: service.id }), ['lines.0.productId']);
});

test('a transfer reversed on the way goes back to its shelf and can no longer be received', async () => {
  const { company, product, dispatch } = await twoWarehouses();
  const shelf = await company.shelf('A-1');
  await company.adjust([{ product, qty: 5, unitCost: 2, shelfId: shelf.id }], { date: company.day(-35) });
  const transfer = await dispatch(4);
  await company.reverse('transfers', transfer);
  assert.deepEqual(await company.shelvesOf(product), { 'A-1': '5' });
  assert.deepEqual(await agesOf(company, product), { 35: '5' });
  assert.equal(await company.balanceOf('in_transit'), '0.00');
  await company.refused(409, `POST /transfers/${transfer.id}/receive`);
  await company.assertReconciled();
});

test('a received transfer is reversed in both warehouses, once nothing has used its cost', async () => {
  const { company, product, w2, dispatch, receive } = await twoWarehouses();
  await company.opening(product, 10, 5, { date: company.day(-10) });
  await company.opening(product, 1, 9, { warehouseId: w2.id, date: company.day(-50) });
  const transfer = await receive(await dispatch(4));
  const delivery = await company.deliver(product, 1, { warehouseId: w2.id });
  const { message } = await company.refused(409, `POST /transfers/${transfer.id}/reverse`);
  assert.match(message, new RegExp(delivery.number));

  await company.reverse('delivery-notes', delivery);
  await company.reverse('transfers', transfer);
  assert.deepEqual(await company.stockOf(product), { qty: '10', value: '50.00' });
  assert.deepEqual(await company.stockOf(product, w2), { qty: '1', value: '9.00' });
  assert.deepEqual(await agesOf(company, product, w2), { 50: '1' });
  await company.assertReconciled();
});
