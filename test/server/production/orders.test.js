import assert from 'node:assert/strict';
import { test } from 'node:test';
import { agesOf } from '../../support/ages.js';
import { Bakery, recipeFor } from '../../support/bakery.js';
import { startServer } from '../../support/server.js';

const server = await startServer();

async function bakeryWithFlour(qty, unitCost = 2) {
  const bakery = await Bakery.open(server);
  await bakery.opening(bakery.flour, qty, unitCost, { date: bakery.day(-20) });
  return bakery;
}

const action = (order, name) => `POST /production-orders/${order.id}/${name}`;

test('20 bread need 10 kg of flour; with 2 kg in stock 8 are short, and Start is refused', async () => {
  const bakery = await bakeryWithFlour(2);
  const elsewhere = await bakery.post('/warehouses', { name: 'W2' });
  await bakery.opening(bakery.flour, 50, 2, { warehouseId: elsewhere.id });
  const order = await bakery.plan({ plannedQty: 20 }, 'release');
  assert.deepEqual(await bakery.requirementsOf(order), { Flour: ['10', '2', '8'] });
  assert.match((await bakery.refused(409, action(order, 'start'))).message, /shortage of 8 kg of Flour/);
});

test('only an admin overrides a shortage; the order says who, and stock still cannot go negative', async () => {
  const bakery = await bakeryWithFlour(2);
  const [planner, admin] = [await bakery.member('planner'), await bakery.member('admin')];
  const order = await bakery.plan({ plannedQty: 20 }, 'release');
  await planner.refused(403, action(order, 'start'), { override: true });
  const started = await admin.post(`/production-orders/${order.id}/start`, { override: true });
  assert.deepEqual([started.status, started.overriddenByEmail], ['in_progress', admin.email]);

  const { message } = await admin.refused(409, action(order, 'complete'), { actualQty: 20 });
  assert.equal(message, 'Insufficient stock of Flour in W1 (available 2)');
  assert.deepEqual(await bakery.entryOf(order), []);
});

test('Start moves nothing; Complete uses the planned need and costs the actual output', async () => {
  const bakery = await bakeryWithFlour(12);
  const order = await bakery.started(20);
  assert.equal(order.overriddenBy, null);
  assert.deepEqual(await bakery.stockOf(bakery.flour), { qty: '12', value: '24.00' });

  const done = await bakery.complete(order, { actualQty: 18 });
  assert.deepEqual([done.status, done.cost, done.unitCost], ['completed', '20.00', '1.111111']);
  assert.ok(done.startedAt <= done.endedAt);
  assert.deepEqual(await bakery.stockOf(bakery.flour), { qty: '2', value: '4.00' });
  assert.deepEqual(await bakery.stockOf(bakery.bread), { qty: '18', value: '20.00' });
  assert.deepEqual(await bakery.complete(order, { actualQty: '18.0' }), done);
  await bakery.refused(409, action(order, 'complete'), { actualQty: 19 });
  assert.deepEqual(await bakery.entryOf(order), [
    'Dr wip 20.00',
    'Cr inventory 20.00',
    'Dr inventory 20.00',
    'Cr wip 20.00',
  ]);
  await bakery.assertReconciled();
});

test('a draft follows its recipe, and a released order keeps its own copy', async () => {
  const bakery = await Bakery.open(server);
  const [draft, released] = [
    await bakery.plan({ plannedQty: 10 }),
    await bakery.plan({ plannedQty: 10 }, 'release'),
  ];
  await bakery.put(
    `/recipes/${bakery.breadRecipe.id}`,
    recipeFor(bakery.bread, 5, [await bakery.product('Rye'), 3]),
  );
  assert.deepEqual(await bakery.requirementsOf(draft), { Rye: ['6', '0', '6'] });
  assert.deepEqual(await bakery.requirementsOf(released), { Flour: ['5', '0', '5'] });
  assert.equal(
    (await bakery.refused(409, `DELETE /products/${bakery.flour.id}`)).message,
    'Used in 1 document',
  );
});

test('a need is in base units, adds up the lines of one product, and rounds to 6 decimals', async () => {
  const bakery = await bakeryWithFlour(100, 3);
  const { flour, bread } = bakery;
  const sack = await bakery.post('/units', { code: 'sack' });
  await bakery.put(`/products/${flour.id}`, { conversions: [{ unitId: sack.id, factorToBase: 25 }] });
  await bakery.put(`/recipes/${bakery.breadRecipe.id}`, recipeFor(bread, 300, [flour, 1, sack], [flour, 1]));
  const order = await bakery.started(100);
  assert.deepEqual(await bakery.requirementsOf(order), { Flour: ['8.666667', '100', '0'] });
  await bakery.complete(order, { actualQty: 100 });
  assert.deepEqual(await bakery.stockOf(flour), { qty: '91.333333', value: '274.00' });

  const crumb = await bakery.plan({ plannedQty: '0.000001' });
  assert.match((await bakery.refused(422, action(crumb, 'release'))).message, /too little Flour/);
});

test('actual amounts replace the plan for the components that they name', async () => {
  const bakery = await bakeryWithFlour(10);
  const { flour, bread } = bakery;
  const [salt, yeast, soda] = [
    await bakery.product('Salt'),
    await bakery.product('Yeast'),
    await bakery.product('Soda'),
  ];
  await bakery.adjust([salt, yeast, soda].map((product) => ({ product, qty: 5, unitCost: 1 })));
  await bakery.put(
    `/recipes/${bakery.breadRecipe.id}`,
    recipeFor(bread, 10, [flour, 5], [salt, 1], [yeast, 2]),
  );
  const order = await bakery.started(10);
  const using = (...amounts) => ({ actualQty: 10, components: recipeFor(bread, 1, ...amounts).components });

  const { fields } = await bakery.refused(409, action(order, 'complete'), using([yeast, 0], [flour, 11]));
  assert.deepEqual(Object.keys(fields), ['components.1.qty']);
  await bakery.refused(422, action(order, 'complete'), using([bread, 1]));
  await bakery.refused(422, action(order, 'complete'), using([bakery.warehouse, 1]));

  const { consumed, cost } = await bakery.complete(order, using([flour, '5.5'], [yeast, 0], [soda, 3]));
  assert.deepEqual(
    consumed.map(({ productName, qtyBase, value }) => `${qtyBase} ${productName} ${value}`),
    ['5.5 Flour 11.00', '3 Soda 3.00', '1 Salt 1.00'],
  );
  assert.deepEqual(await bakery.stockOf(bread), { qty: '10', value: cost });
  await bakery.assertReconciled();
});

test('a ruined batch makes nothing, and its cost goes from wip to adjustment', async () => {
  const bakery = await bakeryWithFlour(5);
  const order = await bakery.complete(await bakery.started(10), { actualQty: 0 });
  assert.deepEqual(await bakery.entryOf(order), [
    'Dr wip 10.00',
    'Cr inventory 10.00',
    'Dr adjustment 10.00',
    'Cr wip 10.00',
  ]);
  assert.deepEqual(await bakery.all('/stock-balances'), []);
  await bakery.assertReconciled();

  await bakery.reverse('production-orders', order);
  assert.deepEqual(await bakery.stockOf(bakery.flour), { qty: '5', value: '10.00' });
  await bakery.assertReconciled();
});

test('completion has a date of its own, which the output ages from', async () => {
  const bakery = await bakeryWithFlour(5);
  const order = await bakery.started(10);
  const refusalOn = async (day) =>
    (await bakery.refused(409, action(order, 'complete'), { actualQty: 10, date: bakery.day(day) })).code;
  assert.deepEqual([await refusalOn(1), await refusalOn(-21)], ['future_date', 'back_dated']);
  await bakery.complete(order, { actualQty: 10, date: bakery.day(-3) });
  assert.deepEqual(await agesOf(bakery, bakery.bread), { 3: '10' });
});

test('an order can be cancelled until it is completed, and only reversed afterwards', async () => {
  const bakery = await bakeryWithFlour(5);
  const running = await bakery.started(10);
  await bakery.refused(409, action(running, 'reverse'));
  assert.equal((await bakery.get('/reports/home')).productionInProgress, 1);
  const cancelled = await bakery.post(`/production-orders/${running.id}/cancel`);
  assert.ok(cancelled.startedAt <= cancelled.endedAt);
  await bakery.refused(409, action(cancelled, 'complete'), { actualQty: 10 });

  const completed = await bakery.complete(await bakery.started(10), { actualQty: 10 });
  await bakery.refused(409, action(completed, 'cancel'));
  assert.equal((await bakery.get('/reports/home')).productionInProgress, 0);
});

test('reversing an order gives the flour back with its age, once none of the bread has left', async () => {
  const bakery = await bakeryWithFlour(6, '1.666667');
  const order = await bakery.complete(await bakery.started(10), { actualQty: 7 });
  const delivery = await bakery.deliver(bakery.bread, 1);
  assert.match((await bakery.refused(409, action(order, 'reverse'))).message, new RegExp(delivery.number));

  await bakery.reverse('delivery-notes', delivery);
  await bakery.reverse('production-orders', order);
  assert.deepEqual(await bakery.stockOf(bakery.flour), { qty: '6', value: '10.00' });
  assert.deepEqual(await agesOf(bakery, bakery.flour), { 20: '6' });
  assert.deepEqual(await bakery.stockOf(bakery.bread), { qty: '0', value: '0.00' });
  await bakery.assertReconciled();
});

test('of two orders that race for the same flour, one completes', async () => {
  const bakery = await bakeryWithFlour(5);
  const orders = [await bakery.started(10), await bakery.started(10)];
  const replies = await Promise.all(
    orders.map(({ id }) => bakery.send('POST', `/production-orders/${id}/complete`, { actualQty: 10 })),
  );
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409]);
  await bakery.assertReconciled();
});

test('a list without lines leaves out the components of an order and of its reversal', async () => {
  const bakery = await bakeryWithFlour(12);
  await bakery.reverse(
    'production-orders',
    await bakery.complete(await bakery.started(20), { actualQty: 18 }),
  );
  const listed = async (query) =>
    (await bakery.all(`/production-orders?${query}`)).map(({ cost, components, consumed }) => [
      cost,
      components?.length,
      consumed?.length,
    ]);
  assert.deepEqual(await listed('lines=true'), Array(2).fill(['20.00', 1, 1]));
  assert.deepEqual(await listed('lines=false'), Array(2).fill(['20.00', undefined, undefined]));
});
