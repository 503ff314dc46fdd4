import assert from 'node:assert/strict';
import { test } from 'node:test';
import { amountText, sum } from '../../../domain/decimal.js';
import { Company, companyWithProduct } from '../../support/company.js';
import { startServer } from '../../support/server.js';

const server = await startServer();

const pick = (rows, ...fields) => rows.map((row) => fields.map((field) => row[field]));
const AGES = ['days0to30', 'days31to60', 'days61to90', 'over90'];
const FLOW = ['openingQty', 'inQty', 'outQty', 'closingQty'];

/** The inventory account's debits and credits in the entries that `query` selects. */
async function inventoryAccount(company, query) {
  const entries = await company.all(`/journal-entries?${query}`);
  const lines = entries.flatMap((entry) => entry.lines).filter((line) => line.accountCode === '1300');
  const [debit, credit] = ['debit', 'credit'].map((side) => sum(lines, (line) => line[side]));
  return {
    debit: amountText(debit, 2),
    credit: amountText(credit, 2),
    balance: amountText(debit.minus(credit), 2),
  };
}

async function tenDaysOfTrading() {
  const company = await Company.open(server);
  const [flour, salt] = [await company.product('Flour'), await company.product('Salt')];
  const shop = await company.post('/warehouses', { name: 'Shop' });
  await company.opening(flour, 10, 5, { date: company.day(-10) });
  await company.opening(salt, 3, '3.333333', { date: company.day(-8), warehouseId: shop.id });
  await company.deliver(flour, 4, { date: company.day(-3) });
  await company.opening(flour, '2.5', 8, { date: company.day(-6) });
  await company.deliver(salt, 3, { date: company.day(-2), warehouseId: shop.id });
  await company.reverse('delivery-notes', await company.deliver(flour, 1, { date: company.day(-1) }));
  await company.buy(flour, 10, 7);
  return { company, flour, shop };
}

test('inventory value equals the inventory account at the end of every day', async () => {
  const { company } = await tenDaysOfTrading();
  for (let offset = -11; offset <= 0; offset += 1) {
    const { rows, totals } = await company.get(`/reports/inventory-value?asOf=${company.day(offset)}`);
    const { balance } = await inventoryAccount(company, `to=${company.day(offset)}`);
    assert.equal(totals.value, balance, `day ${offset}`);
    assert.equal(
      amountText(
        sum(rows, (row) => row.value),
        2,
      ),
      balance,
      `day ${offset}`,
    );
  }
});

test('a past day is valued with its own quantities and costs, back-dated documents included', async () => {
  const { company, shop } = await tenDaysOfTrading();
  const path = `/reports/inventory-value?asOf=${company.day(-5)}`;
  const { rows, charts } = await company.get(path);
  assert.deepEqual(pick(rows, 'productName', 'warehouseName', 'qtyBase', 'avgCost', 'value'), [
    ['Flour', 'W1', '12.5', '5.60', '70.00'],
    ['Salt', 'Shop', '3', '3.333333', '10.00'],
  ]);
  assert.deepEqual(pick(charts.valueByDay.points, 'value').flat(), ['50', '50', '60', '60', '80', '80']);
  assert.equal((await company.get(`${path}&warehouseId=${shop.id}`)).totals.value, '10.00');
  assert.deepEqual(pick(await company.all('/reports/inventory-value'), 'productName'), [['Flour']]);
});

test('stock movement runs from opening to closing, and its values are the inventory account’s', async () => {
  const { company, shop } = await tenDaysOfTrading();
  const period = `from=${company.day(-6)}&to=${company.day(-2)}`;
  const { rows, totals } = await company.get(`/reports/stock-movement?${period}`);
  assert.deepEqual(pick(rows, 'productName', ...FLOW), [
    ['Flour', '10', '2.5', '4', '8.5'],
    ['Salt', '3', '0', '3', '0'],
  ]);
  const { debit, credit } = await inventoryAccount(company, period);
  assert.deepEqual(totals, {
    openingValue: '60.00',
    inValue: debit,
    outValue: credit,
    closingValue: '50.00',
  });

  const inShop = await company.all(`/reports/stock-movement?warehouseId=${shop.id}`);
  assert.deepEqual(pick(inShop, 'productName', ...FLOW), [['Salt', '0', '3', '3', '0']]);
  const today = await company.all(`/reports/stock-movement?from=${company.day()}`);
  assert.deepEqual(pick(today, 'productName', ...FLOW), [['Flour', '7.5', '11', '0', '18.5']]);
});

test('a move between shelves is neither in nor out, and travel does not make stock younger', async () => {
  const company = await Company.open(server);
  const [product, shelf] = [await company.product('A'), await company.shelf('B-1')];
  const shop = await company.post('/warehouses', { name: 'Shop' });
  await company.opening(product, 10, 5, { date: company.day(-45) });
  const from = { fromWarehouseId: company.warehouse.id };
  const line = { productId: product.id, qty: 4 };
  await company.make(
    'transfers',
    { ...from, toWarehouseId: company.warehouse.id, lines: [{ ...line, toShelfId: shelf.id }] },
    'post',
  );
  assert.deepEqual(pick(await company.all('/reports/stock-movement'), ...FLOW), [['0', '10', '0', '10']]);

  await company.make('transfers', { ...from, toWarehouseId: shop.id, lines: [line] }, 'post', 'receive');
  assert.deepEqual(pick(await company.all('/reports/inventory-age'), 'warehouseName', ...AGES), [
    ['Shop', '0', '4', '0', '0'],
    ['W1', '0', '6', '0', '0'],
  ]);
});

// At any hour, one of these two is on another day than UTC.
for (const timeZone of ['Pacific/Kiritimati', 'Pacific/Pago_Pago']) {
  test(`ages of exactly 30, 31, 60, 61, 90 and 91 days fall on the right side in ${timeZone}`, async () => {
    const [company, product] = await companyWithProduct(server, { timeZone });
    const qtyByAge = [
      [91, 64],
      [90, 32],
      [61, 16],
      [60, 8],
      [31, 4],
      [30, 2],
    ];
    for (const [age, qty] of qtyByAge) await company.opening(product, qty, 1, { date: company.day(-age) });
    await company.opening(product, 1, 1);
    assert.deepEqual(pick(await company.all('/reports/inventory-age'), ...AGES), [['3', '12', '48', '64']]);

    await company.deliver(product, 70);
    const { rows, totals } = await company.get('/reports/inventory-age');
    assert.deepEqual(pick(rows, ...AGES), [['3', '12', '42', '0']]);
    assert.equal(totals.value61to90, '42.00');
    assert.equal(totals.value, await company.balanceOf('inventory'));
    const today = await company.all(`/reports/stock-movement?from=${company.day()}&to=${company.day()}`);
    assert.deepEqual(pick(today, ...FLOW), [['126', '1', '70', '57']]);
  });
}

test('the ages share out a value that does not divide evenly, to the cent', async () => {
  const [company, product] = await companyWithProduct(server);
  for (const [age, cost] of [
    [100, 3],
    [70, 3],
    [40, 4],
  ])
    await company.opening(product, 1, cost, { date: company.day(-age) });
  assert.deepEqual((await company.get('/reports/inventory-age')).totals, {
    value0to30: '0.00',
    value31to60: '3.33',
    value61to90: '3.34',
    valueOver90: '3.33',
    value: '10.00',
  });
});

test('low stock counts every warehouse, shows what is on order, and agrees with Home', async () => {
  const company = await Company.open(server);
  const shop = await company.post('/warehouses', { name: 'Shop' });
  const atLevel = await company.product('At level', { reorderLevel: 5 });
  const spread = await company.product('Spread', { reorderLevel: 5 });
  await company.product('Never bought', { reorderLevel: 2 });
  await company.product('No level');
  await company.product('Archived', { reorderLevel: 5, archived: true });
  await company.product('Service', { reorderLevel: 5, type: 'service' });
  await company.opening(atLevel, 5, 1);
  await company.opening(spread, 3, 1);
  await company.opening(spread, '2.000001', 1, { warehouseId: shop.id });
  await company.receive(await company.order([{ product: atLevel, qty: 20, price: 1 }]), [{ qty: 8 }]);
  await company.order([{ product: atLevel, qty: 3, price: 1 }]);
  await company.deliver(atLevel, 8);

  const { rows, totals } = await company.get('/reports/low-stock');
  assert.deepEqual(pick(rows, 'productName', 'qtyBase', 'reorderLevel', 'shortQty', 'onOrderQty'), [
    ['At level', '5', '5', '0', '15'],
    ['Never bought', '0', '2', '2', '0'],
  ]);
  assert.deepEqual(totals, { products: 2, outOfStock: 1 });
  assert.equal((await company.get('/reports/home')).lowStock, 2);
  const inW1 = await company.all(`/reports/low-stock?warehouseId=${company.warehouse.id}`);
  assert.deepEqual(pick(inW1, 'productName'), [['At level']]);
});

for (const name of ['inventory-value', 'stock-movement', 'inventory-age', 'low-stock']) {
  test(`the pages of ${name} show one moment, though others post between them`, async () => {
    const company = await Company.open(server);
    const products = [];
    for (const code of ['A', 'B', 'C', 'D']) products.push(await company.product(code, { reorderLevel: 10 }));
    const [, b, c, d] = products;
    for (const product of products.slice(0, 3))
      await company.opening(product, 10, 2, { date: company.day(-40) });
    const path = `/reports/${name}?from=${company.day(-5)}`;
    const before = await company.get(path);

    const first = await company.get(`${path}&limit=1`);
    await company.deliver(b, 10);
    await company.opening(c, 7, 9, { date: company.day(-95) });
    await company.opening(d, 50, 1);
    const rest = await company.get(`${path}&cursor=${first.nextCursor}`);

    assert.deepEqual([...first.rows, ...rest.rows], before.rows);
    assert.deepEqual(rest.totals, before.totals);
    assert.notDeepEqual((await company.get(path)).totals, before.totals);
  });
}

test('rows that lie thousands of products apart are each found once', async () => {
  const company = await Company.open(server);
  const chosen = ['P0', 'P4999', 'P5000', 'P5199'];
  const lines = Array.from(
    { length: 5200 },
    (_none, n) => `P${n},P${n},pc,${chosen.includes(`P${n}`) ? 1 : ''}`,
  );
  await company.post('/imports/products', Buffer.from(['code,name,unit,reorder level', ...lines].join('\n')));
  const products = await company.all('/products');
  const stock = (code, qty, daysAgo) =>
    company.adjust([{ product: products[code.slice(1)], qty, unitCost: qty > 0 ? 0 : null }], {
      date: company.day(-daysAgo),
    });
  for (const code of [...chosen, 'P5100', 'P5101']) await stock(code, 1, 5);
  await stock('P5100', -1, 4);
  await stock('P5101', -1, 3);
  await stock('P5102', 1, 1);
  await stock('P5199', -1, 1);
  // Back-dated: a spell long before the product's other one, and a receipt that lengthens a spell.
  await stock('P5100', 1, 60);
  await stock('P5100', -1, 40);
  await stock('P5103', 1, 0);
  await stock('P5103', 1, 55);

  const heldNow = ['P0', 'P4999', 'P5000', 'P5102', 'P5103'];
  const expected = {
    'low-stock': chosen,
    'inventory-value': heldNow,
    'inventory-age': heldNow,
    [`inventory-value?asOf=${company.day(-2)}`]: [...chosen, 'P5103'].sort(),
    [`inventory-value?asOf=${company.day(-50)}`]: ['P5100', 'P5103'],
    [`inventory-value?asOf=${company.day(-20)}`]: ['P5103'],
    [`stock-movement?from=${company.day(-3)}&to=${company.day(-2)}`]: [...chosen, 'P5101', 'P5103'].sort(),
  };
  for (const [report, codes] of Object.entries(expected))
    for (const limit of [1, 3, 100])
      assert.deepEqual(
        pick(await company.all(`/reports/${report}`, limit), 'productCode').flat(),
        codes,
        report,
      );
});

test('a report refuses bad filters and other roles, and never shows another company’s stock', async () => {
  const { company, shop } = await tenDaysOfTrading();
  const backwards = await company.refused(422, 'GET /reports/stock-movement?from=2026-02-01&to=2026-01-01');
  assert.deepEqual(backwards.fields, { to: 'The last day is before the first' });
  for (const query of ['asOf=2026-02-30', 'warehouseId=W1', 'cursor=x', 'format=xml'])
    await company.refused(422, `GET /reports/inventory-value?${query}`);
  await (await company.member('logistics')).refused(403, 'GET /reports/inventory-value?format=csv');

  const { rows, totals } = await (
    await Company.open(server)
  ).get(`/reports/inventory-value?warehouseId=${shop.id}`);
  assert.deepEqual([rows, totals], [[], { value: '0.00' }]);
});
