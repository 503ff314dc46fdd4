import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { Company } from '../../support/company.js';
import { countOf } from '../../support/count.js';
import { Plant } from '../../support/plant.js';
import { startServer } from '../../support/server.js';

const server = await startServer();

test('a list narrows by each id that its records carry', async () => {
  const { company, product, count } = await countOf(server, 10);
  await count.enter(product, 8);
  await count.finalize();
  await company.product('B', { defaultShelfId: company.warehouse.generalShelfId });
  const request = await company.posted('purchase-requests', [{ product, qty: 5 }], {}, 'submit');
  await company.post(`/purchase-requests/${request.id}/approve`);
  const order = await company.order([{ product, qty: 5, price: 5 }], { requestIds: [request.id] });
  const receipt = await company.receive(order, [{ qty: 5 }]);
  const sentBack = await company.posted('purchase-returns', [{ product, qty: 1 }], { receiptId: receipt.id });
  await company.reverse('purchase-returns', sentBack);

  for (const [entity, ...fields] of [
    ['products', 'baseUnitId', 'defaultShelfId'],
    ['members', 'userId'],
    ['adjustments', 'countId'],
    ['stock-counts', 'adjustmentId'],
    ['purchase-requests', 'requestedBy', 'approvedBy', 'poId'],
    ['goods-receipts', 'invoiceId'],
    ['purchase-returns', 'invoiceId', 'reversalOfId', 'reversedById'],
  ]) {
    const records = await company.all(`/${entity}`);
    for (const field of fields) {
      const wanted = records.find((record) => record[field])[field];
      const matching = records.filter((record) => record[field] === wanted);
      assert.deepEqual(await company.all(`/${entity}?${field}=${wanted}`), matching, field);
      assert.deepEqual(await company.all(`/${entity}?${field}=${randomUUID()}`), [], field);
    }
  }
});

test('stock moves are found by their product’s name and by their source', async () => {
  const company = await Company.open(server);
  await company.opening(await company.product('Flour'), 1, 1);
  await company.buy(await company.product('Salt'), 1, 1);
  const namesAt = async (query) =>
    (await company.all(`/stock-moves?${query}`)).map((move) => move.productName);
  assert.deepEqual(await namesAt('q=flo'), ['Flour']);
  assert.deepEqual(await namesAt('sourceType=goods-receipts'), ['Salt']);
});

test('a line keeps its factor until that line is changed', async () => {
  const company = await Company.open(server);
  const box = await company.post('/units', { code: 'box' });
  const boxOf = (factorToBase) => ({ conversions: [{ unitId: box.id, factorToBase }] });
  const [eggs, cake] = [await company.product('Eggs', boxOf(12)), await company.product('Cake')];
  const line = { productId: eggs.id, qty: 1, unitId: box.id };
  const draft = await company.draft('adjustments', [line]);
  const recipe = await company.post('/recipes', { productId: cake.id, outputQty: 1, components: [line] });
  const piecesAfter = async (change) =>
    (await company.put(`/adjustments/${draft.id}`, change)).lines[0].qtyBase;

  await company.put(`/products/${eggs.id}`, boxOf(10));
  assert.equal(await piecesAfter({ reason: 'Found' }), '12');
  assert.equal(await piecesAfter({ lines: [{ ...line, qty: 2 }] }), '20');

  await company.put(`/products/${eggs.id}`, { conversions: [] });
  assert.equal(await piecesAfter({ reason: 'Found again' }), '20');
  assert.deepEqual(await company.put(`/recipes/${recipe.id}`, recipe), recipe);
});

test('figures that a later step gives are null until then', async () => {
  const company = await Company.open(server);
  const [flour, bread] = [await company.product('Flour'), await company.product('Bread')];
  const components = [{ productId: flour.id, qty: 1 }];
  const recipe = await company.post('/recipes', { productId: bread.id, outputQty: 1, components });
  const order = await company.draft('production-orders', [], { recipeId: recipe.id, plannedQty: 1 });
  const van = await company.post('/vehicles', { plate: 'V1' });
  const load = await company.draft('canvas-loads', [{ product: bread, loadedQty: 1, price: 2 }], {
    vehicleId: van.id,
  });
  assert.deepEqual([order.actualQty, load.lines[0].soldQty, load.lines[0].returnedQty], [null, null, null]);
});

test('an instant may leave out its seconds, but not its offset', async () => {
  const plant = await Plant.open(server);
  const { fields } = await plant.refused(422, 'POST /downtimes', plant.stopOf('2025-05-01T08:00'));
  assert.match(fields.start, /with an offset/);
  assert.equal((await plant.stop('2025-05-01T08:00+02:00')).start, '2025-05-01T06:00:00.000Z');
});
