import assert from 'node:assert/strict';
import { test } from 'node:test';
import { agesOf } from '../../support/ages.js';
import { Company } from '../../support/company.js';
import { startServer } from '../../support/server.js';

const server = await startServer();

async function companyWithVan(settings) {
  const company = await Company.open(server, settings);
  const crate = await company.post('/units', { code: 'case' });
  const product = await company.product('A', { conversions: [{ unitId: crate.id, factorToBase: 24 }] });
  const van = { vehicleId: (await company.post('/vehicles', { plate: 'VAN 1' })).id };
  const count = (soldQty, returnedQty, line) => ({
    lines: [{ productId: product.id, soldQty, returnedQty, ...line }],
  });
  return {
    ...{ company, product, crate, van, count },
    load: (loadedQty, price, fields, line) =>
      company.posted('canvas-loads', [{ product, loadedQty, price, ...line }], { ...van, ...fields }),
    settle: (load, body) => company.post(`/canvas-loads/${load.id}/settle`, body),
  };
}

test('a van takes 10, sells 7 and returns 3: the sold part costs what it was loaded at', async () => {
  const { company, product, load, settle, count } = await companyWithVan();
  await company.opening(product, 12, 5);
  const loaded = await load(10, 8);
  assert.deepEqual([loaded.status, await company.balanceOf('in_transit')], ['loaded', '50.00']);
  await company.assertReconciled();

  await company.buy(product, 2, 100);
  const settled = await settle(loaded, count(7, 3));
  assert.deepEqual([settled.status, settled.takings, settled.soldCost], ['settled', '56.00', '35.00']);
  assert.deepEqual(await company.entryOf(loaded), [
    ...['Dr in_transit 50.00', 'Cr inventory 50.00'],
    ...['Dr inventory 50.00', 'Cr in_transit 50.00', 'Dr cogs 35.00', 'Cr inventory 35.00'],
  ]);
  const moves = await company.all(`/stock-moves?sourceId=${loaded.id}`);
  assert.deepEqual(
    moves.map(({ qtyBase, value }) => `${qtyBase} ${value}`),
    ['3 15.00', '-10 -50.00'],
  );
  await company.assertReconciled();
});

test('the oldest goods on the van are the ones sold, and the rest keep their age', async () => {
  const { company, product, load, settle, count } = await companyWithVan();
  await company.opening(product, 2, 1, { date: company.day(-100) });
  await company.opening(product, 3, 1, { date: company.day(-40) });
  await company.opening(product, 1, 1, { date: company.day(-5) });
  await settle(await load(6, 2), count(3, 3));
  assert.deepEqual(await agesOf(company, product), { 40: '2', 5: '1' });
});

test('the sold and the returned part add up to the loaded value, to the minor unit', async () => {
  const { company, product, load, settle, count } = await companyWithVan({ currency: 'JPY' });
  await company.opening(product, 2, '50.5');
  const settled = await settle(await load(2, '80.5'), count(1, 1));
  assert.deepEqual([settled.value, settled.soldCost, settled.takings], ['101', '51', '81']);
  assert.deepEqual(await company.stockOf(product), { qty: '1', value: '50' });
  await company.assertReconciled();
});

test('a van may sell everything or nothing', async () => {
  const { company, product, load, settle, count } = await companyWithVan();
  await company.opening(product, 3, '3.333333');
  await settle(await load(3, 5), count(0, 3));
  assert.deepEqual(await company.stockOf(product), { qty: '3', value: '10.00' });
  await settle(await load(3, 5), count(3, 0));
  assert.deepEqual(
    [await company.balanceOf('cogs'), await company.balanceOf('inventory')],
    ['10.00', '0.00'],
  );
  await company.assertReconciled();
});

test('cases that were opened on the road are settled in pieces', async () => {
  const { company, product, crate, load, settle, count } = await companyWithVan();
  await company.opening(product, 48, 1);
  const inPieces = await settle(
    await load(2, 36, {}, { unitId: crate.id }),
    count(8, 40, { unitId: company.unit.id }),
  );
  assert.deepEqual([inPieces.takings, inPieces.soldCost], ['12.00', '8.00']);
  assert.deepEqual(await company.stockOf(product), { qty: '40', value: '40.00' });

  const inCases = await settle(await load(1, 36, {}, { unitId: crate.id }), count('0.5', '0.5'));
  assert.deepEqual([inCases.takings, inCases.soldCost], ['18.00', '12.00']);
  await company.assertReconciled();
});

test('a settlement must account for exactly what was loaded, and happens once', async () => {
  const { company, product, van, settle, count } = await companyWithVan();
  const [other, stranger] = [await company.product('B'), await company.product('C')];
  const lines = [product, other].map((loaded) => ({
    product: loaded,
    qty: 10,
    unitCost: 1,
    loadedQty: 10,
    price: 2,
  }));
  await company.adjust(lines, { date: company.day(-3) });
  const load = await company.posted('canvas-loads', lines, { ...van, date: company.day(-1) });
  const refusalOf = async (body, status = 422) =>
    (await company.refused(status, `POST /canvas-loads/${load.id}/settle`, body)).message;
  const both = (sold) => ({
    lines: [...count(sold, 10 - sold).lines, ...count(10, 0, { productId: other.id }).lines],
  });

  assert.equal(await refusalOf(count(7, 2)), 'Line 1: Sold and returned must add up to the 10 loaded');
  assert.equal(await refusalOf(count(11, -1)), 'Line 1, returned qty: Cannot be negative');
  assert.equal(await refusalOf(count(7, 3)), 'Say how much B was sold and returned');
  assert.equal(
    await refusalOf(count(7, 3, { productId: stranger.id })),
    'Line 1: This product is not on the van',
  );
  assert.match(await refusalOf({ ...both(7), date: company.day(-2) }, 409), /when the van was loaded/);

  assert.deepEqual(await settle(load, both(7)), await settle(load, both(7)));
  assert.match(await refusalOf(both(6), 409), /with other figures/);
  assert.equal(await company.balanceOf('cogs'), '17.00');
});

test('a van cannot be loaded with more than is in stock, or with one product on two lines', async () => {
  const { company, product, van } = await companyWithVan();
  await company.opening(product, 5, 1);
  const line = { productId: product.id, loadedQty: 6, price: 1 };
  const { fields } = await company.unpostable('canvas-loads', [line], van);
  assert.deepEqual(fields, { 'lines.0.loadedQty': 'Insufficient stock of A in W1 (available 5)' });
  await company.refused(422, 'POST /canvas-loads', {
    ...van,
    warehouseId: company.warehouse.id,
    lines: [line, line],
  });
});

test('reversing a load, settled or not, leaves the books as they were before it', async () => {
  const { company, product, load, settle, count } = await companyWithVan();
  await company.opening(product, 1, 4, { date: company.day(-100) });
  await company.opening(product, 2, 3, { date: company.day(-40) });
  for (const counted of [null, count(2, 1), count(3, 0), count(0, 3)]) {
    const loaded = await load(3, 9);
    if (counted) await settle(loaded, counted);
    await company.reverse('canvas-loads', loaded);
    assert.deepEqual(await company.stockOf(product), { qty: '3', value: '10.00' });
    assert.deepEqual(await agesOf(company, product), { 100: '1', 40: '2' });
    assert.deepEqual(
      [await company.balanceOf('cogs'), await company.balanceOf('in_transit')],
      ['0.00', '0.00'],
    );
    await company.assertReconciled();
  }
});

test('a settled load cannot be reversed once its returned goods have been delivered', async () => {
  const { company, product, load, settle, count } = await companyWithVan();
  await company.opening(product, 5, 1);
  const settled = await settle(await load(5, 2), count(3, 2));
  const delivery = await company.deliver(product, 1);
  const { message } = await company.refused(409, `POST /canvas-loads/${settled.id}/reverse`);
  assert.match(message, new RegExp(delivery.number));
});
