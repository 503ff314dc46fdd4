import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Company } from '../../support/company.js';
import { startServer } from '../../support/server.js';

const server = await startServer();

async function companyWithFleet(settings) {
  const company = await Company.open(server, settings);
  const product = await company.product('A', { weightKg: '2.5' });
  await company.opening(product, 30, '0.333333', { date: company.day(-9) });
  const [van, truck] = [
    await company.post('/vehicles', { plate: 'VAN' }),
    await company.post('/vehicles', { plate: 'TRUCK' }),
  ];
  return { company, product, van, truck };
}

test('the shipments report carries the cost of goods sold, by the company’s day of departure', async () => {
  const { company, product, van, truck } = await companyWithFleet({ timeZone: 'Asia/Tokyo' });
  const w2 = await company.post('/warehouses', { name: 'W2' });
  await company.opening(product, 1, 7, { warehouseId: w2.id });
  const ship = (vehicle, notes) =>
    company.post('/shipments', { vehicleId: vehicle.id, deliveryNoteIds: notes.map(({ id }) => id) });
  const [kept, reversed] = [await company.deliver(product, 10), await company.deliver(product, 1)];
  const early = await ship(truck, [
    kept,
    reversed,
    await company.deliver(product, 1, { warehouseId: w2.id }),
  ]);
  await company.post(`/shipments/${early.id}/depart`, { departAt: `${company.day(-2)}T00:30:00+09:00` });
  await company.reverse('delivery-notes', reversed);
  await ship(van, [await company.deliver(product, 5)]);

  const report = (query = '') => company.get(`/reports/shipments?${query}`);
  const { rows, totals } = await report();
  assert.deepEqual(
    rows.map((row) => [row.vehiclePlate, row.status, row.date, row.notes, row.weightKg, row.cost]),
    [
      ['VAN', 'planned', company.day(), 1, '12.5', '1.67'],
      ['TRUCK', 'in_transit', company.day(-2), 2, '27.5', '10.33'],
    ],
  );
  assert.deepEqual(totals, { notes: 3, weightKg: '40', cost: await company.balanceOf('cogs') });
  assert.equal((await report(`from=${company.day(-2)}&to=${company.day(-2)}`)).totals.cost, '10.33');
  assert.equal((await report(`vehicleId=${van.id}`)).totals.cost, '1.67');
  assert.deepEqual((await report(`warehouseId=${w2.id}`)).totals, {
    notes: 1,
    weightKg: '2.5',
    cost: '7.00',
  });
});

test('the canvassing report shows the takings beside the cost that settling posted', async () => {
  const { company, product, van, truck } = await companyWithFleet();
  const load = (vehicle, loadedQty, price) =>
    company.posted('canvas-loads', [{ product, loadedQty, price }], {
      vehicleId: vehicle.id,
      date: company.day(-3),
    });
  const settle = ({ id }, soldQty, returnedQty, date) =>
    company.post(`/canvas-loads/${id}/settle`, {
      lines: [{ productId: product.id, soldQty, returnedQty }],
      date,
    });
  await settle(await load(van, 10, '0.505'), 7, 3, company.day(-2));
  await settle(await load(truck, 5, 1), 5, 0);
  await company.reverse('canvas-loads', await settle(await load(van, 2, 1), 1, 1));
  await load(van, 4, 1);

  const report = (query = '') => company.get(`/reports/canvassing?${query}`);
  const { rows, totals } = await report();
  assert.deepEqual(
    rows.map((row) => [row.productName, row.loadedQty, row.soldQty, row.returnedQty]),
    [['A', '15', '12', '3']],
  );
  assert.deepEqual(totals, { takings: '8.54', cost: await company.balanceOf('cogs'), margin: '4.54' });
  assert.equal((await report(`from=${company.day(-2)}&to=${company.day(-1)}`)).totals.takings, '3.54');
  assert.equal((await report(`vehicleId=${truck.id}`)).totals.takings, '5.00');
});

test('a shipment keeps the weight that it left with, and a planned one is weighed afresh', async () => {
  const { company, product, van, truck } = await companyWithFleet();
  const ship = async ({ id: vehicleId }, ...actions) =>
    company.make(
      'shipments',
      { vehicleId, deliveryNoteIds: [(await company.deliver(product, 2)).id] },
      ...actions,
    );
  const gone = await ship(truck, 'depart');
  await ship(van);
  await company.put(`/products/${product.id}`, { weightKg: 4 });
  await company.post(`/shipments/${gone.id}/arrive`);
  for (const path of ['/shipments', '/reports/shipments'])
    assert.deepEqual(
      (await company.all(path, 1)).map((row) => row.weightKg),
      ['8', '5'],
      path,
    );
});

test('the canvassing report pages by product, with the whole period’s totals on every page', async () => {
  const { company, product, van } = await companyWithFleet();
  const products = [await company.product('B-10'), await company.product('B-2')];
  for (const other of products) await company.opening(other, 1, 1);
  const lines = [...products, product].map(({ id }) => ({
    productId: id,
    loadedQty: 1,
    price: 3,
    soldQty: 1,
    returnedQty: 0,
  }));
  const load = await company.posted('canvas-loads', lines, { vehicleId: van.id });
  await company.post(`/canvas-loads/${load.id}/settle`, { lines });

  const first = await company.get('/reports/canvassing?limit=2');
  const second = await company.get(`/reports/canvassing?limit=2&cursor=${first.nextCursor}`);
  assert.deepEqual(
    [first, second].map(({ rows, totals }) => [rows.map((row) => row.productCode), totals.takings]),
    [
      [['A', 'B-2'], '9.00'],
      [['B-10'], '9.00'],
    ],
  );
  assert.equal(second.nextCursor, null);
});

test('the canvassing file has each product sold, and no other, past its first thousand rows', async () => {
  const { company, van } = await companyWithFleet();
  const codes = Array.from({ length: 1004 }, (_, index) => `P-${index}`);
  await company.post(
    '/imports/products',
    Buffer.from(['code,name,unit', ...codes.map((code) => `${code},${code},pc`)].join('\n')),
  );
  const sold = (await company.all('/products')).filter(({ code }) => !['A', 'P-1002'].includes(code));
  await company.adjust(sold.map((product) => ({ product, qty: 2, unitCost: 1 })));
  const lines = sold.map(({ id }) => ({ productId: id, loadedQty: 2, price: 3, soldQty: 2, returnedQty: 0 }));
  const load = await company.posted('canvas-loads', lines, { vehicleId: van.id });
  await company.post(`/canvas-loads/${load.id}/settle`, { lines });

  const [, ...rows] = (await company.get('/reports/canvassing?format=csv')).trim().split('\r\n');
  assert.match(rows[0], /,2\.00,4\.00,6\.00,/);
  assert.deepEqual(
    rows,
    sold.map(({ code }) => rows[0].replaceAll('P-0', code)),
  );
});
