import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Bakery } from '../../support/bakery.js';
import { startServer } from '../../support/server.js';

const server = await startServer();

test('the production report adds up to what the journal took through work in progress', async () => {
  const bakery = await Bakery.open(server);
  const report = (query = '') => bakery.get(`/reports/production?${query}`);
  assert.deepEqual((await report()).totals, { orders: 0, cost: '0.00', ruined: '0.00' });

  await bakery.buy(bakery.flour, 30, '0.333333', { date: bakery.day(-9) });
  const oven = await bakery.post('/machines', { name: 'Oven' });
  await bakery.complete(await bakery.started(20), { actualQty: 19, date: bakery.day(-2) });
  await bakery.complete(await bakery.started(10, { machineId: oven.id }), { actualQty: 11 });
  await bakery.complete(await bakery.started(10), { actualQty: 0 });
  await bakery.reverse(
    'production-orders',
    await bakery.complete(await bakery.started(10), { actualQty: 10 }),
  );
  await bakery.started(10);

  const { rows, totals } = await report();
  const [{ productName, plannedQty, actualQty, yieldPct, unitCost }] = rows;
  assert.deepEqual(
    [productName, plannedQty, actualQty, yieldPct, unitCost],
    ['Bread', '40', '30', '75', '0.166667'],
  );
  assert.deepEqual(totals, { orders: 3, cost: '5.00', ruined: '1.67' });
  assert.equal(totals.cost, (await bakery.stockOf(bakery.bread)).value);
  assert.equal(totals.ruined, await bakery.balanceOf('adjustment'));

  assert.equal((await report(`to=${bakery.day(-1)}`)).totals.cost, '3.33');
  assert.equal((await report(`machineId=${oven.id}`)).totals.cost, '1.67');
  assert.match(await report('format=csv'), /Bread,Bread,3,40,30,75,0.166667,1.67,5.00,pc/);
});

test('an order reversed in a later period stays in its own period and is taken off the later one', async () => {
  const bakery = await Bakery.open(server);
  await bakery.opening(bakery.flour, 5, 2, { date: bakery.day(-9) });
  await bakery.reverse(
    'production-orders',
    await bakery.complete(await bakery.started(10), { actualQty: 10, date: bakery.day(-2) }),
  );
  const costIn = async (period) => (await bakery.get(`/reports/production?${period}`)).totals.cost;
  assert.deepEqual(await Promise.all([`to=${bakery.day(-1)}`, `from=${bakery.day()}`, ''].map(costIn)), [
    '10.00',
    '-10.00',
    '0.00',
  ]);
});
