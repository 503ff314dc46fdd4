import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Company, companyWithProduct } from '../../support/company.js';
import { startServer } from '../../support/server.js';

const server = await startServer();

test('opening stock of 10 @ 5 is worth 50.00, against the adjustment account', async () => {
  const [company, product] = await companyWithProduct(server);
  const opening = await company.opening(product, 10, '5.00');
  assert.deepEqual(await company.stockOf(product), { qty: '10', value: '50.00' });
  assert.deepEqual(await company.entryOf(opening), ['Dr inventory 50.00', 'Cr adjustment 50.00']);
  await company.assertReconciled();
});

test('receiving 10 @ 7 onto 10 @ 5 moves the average to 6.00', async () => {
  const [company, product] = await companyWithProduct(server);
  await company.opening(product, 10, 5);
  await company.buy(product, 10, 7);
  const [balance] = await company.all('/stock-balances');
  assert.deepEqual([balance.qtyBase, balance.avgCost, balance.value], ['20', '6.00', '120.00']);
});

test('3 units worth 10.00 leave at 3.33, 3.34 and 3.33', async () => {
  const [company, product] = await companyWithProduct(server);
  await company.opening(product, 3, '3.333333');
  for (const cost of ['3.33', '3.34', '3.33']) {
    assert.deepEqual(await company.entryOf(await company.deliver(product, 1)), [
      `Dr cogs ${cost}`,
      `Cr inventory ${cost}`,
    ]);
  }
  assert.equal(await company.balanceOf('inventory'), '0.00');
});

test('amounts have the decimals of the currency, and halves round away from zero', async () => {
  for (const [currency, unitCost, value] of [
    ['JPY', '2.5', '3'],
    ['USD', '1.005', '1.01'],
    ['KWD', '1.0005', '1.001'],
  ]) {
    const [company, product] = await companyWithProduct(server, { currency });
    await company.opening(product, 1, unitCost);
    assert.equal((await company.stockOf(product)).value, value);
  }
});

test('figures too long for a float stay exact', async () => {
  const [company, product] = await companyWithProduct(server);
  await company.opening(product, '999999999999.999999', '123456.654321');
  await company.deliver(product, '0.000001');
  assert.deepEqual(await company.stockOf(product), {
    qty: '999999999999.999998',
    value: '123456654320999999.76',
  });
  await company.assertReconciled();
});

test('a delivery of 6 from 5 is refused, points at its line and leaves nothing behind', async () => {
  const [company, product] = await companyWithProduct(server);
  await company.opening(product, 5, 1);
  const refusal = await company.unpostable('delivery-notes', [{ product, qty: 6 }], { customerName: 'Shop' });
  assert.equal(refusal.message, 'Insufficient stock of A in W1 (available 5)');
  assert.deepEqual(Object.keys(refusal.fields), ['lines.0.qty']);
  assert.equal((await company.all('/journal-entries')).length, 1);
  assert.match((await company.deliver(product, 5)).number, /^DN-\d{4}-0001$/);
});

test('outgoing lines post first and must fit the stock held before the document', async () => {
  const [company, product] = await companyWithProduct(server);
  await company.opening(product, 10, 700);
  const bringIn = { product, qty: 10, unitCost: 7 };
  const refusal = await company.unpostable('adjustments', [bringIn, { product, qty: -11 }]);
  assert.match(refusal.message, /available 10/);

  const correction = await company.adjust([bringIn, { product, qty: -10 }]);
  assert.deepEqual(await company.stockOf(product), { qty: '10', value: '70.00' });
  assert.deepEqual(await company.entryOf(correction), [
    'Dr adjustment 7000.00',
    'Cr inventory 7000.00',
    'Dr inventory 70.00',
    'Cr adjustment 70.00',
  ]);
});

test('a gain with no cost takes the average held before the document', async () => {
  const [company, product] = await companyWithProduct(server);
  await company.opening(product, 3, '3.333333');
  await company.adjust([
    { product, qty: -3 },
    { product, qty: 1, unitCost: 100 },
    { product, qty: 300 },
  ]);
  assert.deepEqual(await company.stockOf(product), { qty: '301', value: '1100.00' });
});

test('with no stock, a gain takes the last standing incoming move: this warehouse first, then any', async () => {
  const [company, product] = await companyWithProduct(server);
  const refusal = await company.unpostable('adjustments', [{ product, qty: 1 }]);
  assert.deepEqual([refusal.code, Object.keys(refusal.fields)], ['cost_needed', ['lines.0.unitCost']]);

  const other = await company.post('/warehouses', { name: 'W2' });
  await company.opening(product, 3, '3.333333', { warehouseId: other.id });
  await company.adjust([{ product, qty: 3_000_000 }]);
  assert.equal((await company.stockOf(product)).value, '10000000.00');

  await company.deliver(product, 3_000_000);
  await company.opening(product, 1, 50, { warehouseId: other.id });
  await company.reverse('adjustments', await company.opening(product, 1, 999));
  await company.adjust([{ product, qty: 3 }]);
  assert.equal((await company.stockOf(product)).value, '10.00');
});

test('a document that moves no value has moves but no entry', async () => {
  const [company, product] = await companyWithProduct(server);
  const gift = await company.opening(product, 4, 0);
  assert.equal((await company.all(`/stock-moves?sourceId=${gift.id}`)).length, 1);
  assert.deepEqual(await company.entryOf(gift), []);
});

test('a line keeps its unit and factor, and its cost is per that unit', async () => {
  const company = await Company.open(server);
  const box = await company.post('/units', { code: 'box' });
  const product = await company.product('A', { conversions: [{ unitId: box.id, factorToBase: 12 }] });
  const draft = await company.draft('adjustments', [{ product, qty: 2, unitId: box.id, unitCost: 6 }]);
  await company.put(`/products/${product.id}`, { conversions: [{ unitId: box.id, factorToBase: 10 }] });
  await company.post(`/adjustments/${draft.id}/post`);
  assert.deepEqual(await company.stockOf(product), { qty: '24', value: '12.00' });
});

test('outgoing goods use up the oldest layers, whatever the order of posting', async () => {
  const [company, product] = await companyWithProduct(server);
  for (const age of [-5, -20, -10]) await company.opening(product, 10, 1, { date: company.day(age) });
  await company.deliver(product, 13);
  const moves = await company.all(`/stock-moves?productId=${product.id}`, 2);
  assert.deepEqual(
    moves.map((move) => [move.date, move.remainingQty, move.balanceQty]),
    [
      [company.day(0), '0', '17'],
      [company.day(-5), '10', '30'],
      [company.day(-10), '7', '20'],
      [company.day(-20), '0', '10'],
    ],
  );
  const [earlier] = await company.all(`/stock-moves?productId=${product.id}&to=${company.day(-6)}`);
  assert.deepEqual([earlier.balanceQty, earlier.balanceValue], ['20', '20.00']);
});

test('a preview shows the moves and entry that posting would make, and writes nothing', async () => {
  const [company, product] = await companyWithProduct(server);
  await company.opening(product, 10, 5);
  const draft = await company.draft('adjustments', [{ product, qty: -2 }]);
  const { moves, entries } = await company.post(`/adjustments/${draft.id}/post/preview`);
  assert.deepEqual(
    moves.map((move) => [move.productName, move.qtyBase, move.value]),
    [['A', '-2', '-10.00']],
  );
  assert.deepEqual(
    entries[0].lines.map((line) => line.debit),
    ['10.00', '0.00'],
  );
  assert.deepEqual(await company.get(`/adjustments/${draft.id}`), draft);
  assert.equal((await company.stockOf(product)).qty, '10');

  const keeper = await company.member('warehouse');
  await keeper.post(`/adjustments/${draft.id}/post`);
  const effects = await keeper.get(`/adjustments/${draft.id}/effects`);
  assert.deepEqual([effects.moveCount, effects.entries], [1, undefined]);
});
