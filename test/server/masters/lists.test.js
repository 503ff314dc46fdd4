import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Company } from '../../support/company.js';
import { startServer } from '../../support/server.js';

const server = await startServer();

const deletionRefusal = async (company, path) => (await company.refused(409, `DELETE ${path}`)).message;

test('a record in use says in how many documents, and can be deleted once it is in none', async () => {
  const company = await Company.open(server);
  const [product, other] = [await company.product('A'), await company.product('B')];
  const line = { product, qty: 1, unitCost: 1 };
  const drafts = [
    await company.draft('adjustments', [line, line]),
    await company.draft('adjustments', [line]),
  ];
  for (const path of [
    `/products/${product.id}`,
    `/warehouses/${company.warehouse.id}`,
    `/units/${company.unit.id}`,
  ]) {
    assert.equal(await deletionRefusal(company, path), 'Used in 2 documents');
  }

  await company.delete(`/adjustments/${drafts[0].id}`);
  await company.put(`/adjustments/${drafts[1].id}`, { lines: [{ productId: other.id, qty: 1 }] });
  await company.delete(`/products/${product.id}`);
  await company.refused(404, `GET /products/${product.id}`);
});

test('a unit that only products use says so', async () => {
  const company = await Company.open(server);
  const box = await company.post('/units', { code: 'box' });
  await company.product('A', { conversions: [{ unitId: box.id, factorToBase: 6 }] });
  assert.equal(await deletionRefusal(company, `/units/${box.id}`), 'Used in 1 product');
});

test('a shelf that posting chose is in use, though no line names it', async () => {
  const company = await Company.open(server);
  const shelf = await company.shelf('A-1');
  const product = await company.product('A', { defaultShelfId: shelf.id });
  await company.opening(product, 1, 1);
  await company.adjust([{ product, qty: -1, shelfId: shelf.id }]);
  assert.equal(await deletionRefusal(company, `/shelves/${shelf.id}`), 'Used in 2 documents');
});

test('a warehouse keeps its GENERAL shelf, and takes its unused shelves with it', async () => {
  const company = await Company.open(server);
  const { id, generalShelfId } = company.warehouse;
  await company.shelf('A-1');
  await company.refused(409, `DELETE /shelves/${generalShelfId}`);
  await company.refused(422, `PUT /shelves/${generalShelfId}`, { code: 'Floor' });
  await company.delete(`/warehouses/${id}`);
  assert.deepEqual(await company.all('/shelves'), []);
});

test('a product’s base unit and type are fixed once it is used', async () => {
  const company = await Company.open(server);
  const kg = await company.post('/units', { code: 'kg' });
  const product = await company.put(`/products/${(await company.product('A')).id}`, { baseUnitId: kg.id });
  await company.opening(product, 1, 1);
  await company.refused(409, `PUT /products/${product.id}`, { baseUnitId: company.unit.id });
  await company.refused(409, `PUT /products/${product.id}`, { type: 'service' });
  assert.equal((await company.put(`/products/${product.id}`, { name: 'Almonds' })).baseUnitCode, 'kg');
});

test('codes and barcodes are unique, whatever the letter case', async () => {
  const company = await Company.open(server);
  await company.product('Ä-007', { barcode: '4006381333931' });
  const another = { name: 'Other', baseUnitId: company.unit.id };
  assert.deepEqual(
    Object.keys((await company.refused(409, 'POST /products', { ...another, code: ' ä-007 ' })).fields),
    ['code'],
  );
  await company.refused(409, 'POST /products', { ...another, code: 'B', barcode: '4006381333931' });
  assert.equal((await company.product('Ä-7')).code, 'Ä-7');
});

test('a category cannot end up inside itself', async () => {
  const company = await Company.open(server);
  const food = await company.post('/categories', { name: 'Food' });
  const nuts = await company.post('/categories', { name: 'Nuts', parentId: food.id });
  await company.refused(422, `PUT /categories/${food.id}`, { parentId: nuts.id });
});

test('a service is refused on a stock document', async () => {
  const company = await Company.open(server);
  const { id: productId } = await company.product('Freight', { type: 'service' });
  const body = { warehouseId: company.warehouse.id, customerName: 'Shop', lines: [{ productId, qty: 1 }] };
  for (const entity of ['adjustments', 'delivery-notes']) {
    assert.match((await company.refused(422, `POST /${entity}`, body)).message, /Freight is a service/);
  }
});

test('lists come in natural order, page by page, and search ignores case, accents and word order', async () => {
  const company = await Company.open(server);
  for (const [code, name] of [
    ['P-10', 'Crème brûlée 100%'],
    ['p-2', 'Cream'],
    ['P-1', 'Salt'],
  ]) {
    await company.product(code, { name });
  }
  const codes = async (query) =>
    (await company.all(`/products?q=${encodeURIComponent(query)}`, 2)).map(({ code }) => code);
  assert.deepEqual(await codes(''), ['P-1', 'p-2', 'P-10']);
  assert.deepEqual(await codes('BRULEE creme'), ['P-10']);
  assert.deepEqual(await codes('%'), ['P-10']);
});

test('one company can neither see nor point to another’s records', async () => {
  const [ours, theirs] = [await Company.open(server), await Company.open(server)];
  const product = await theirs.product('A');
  const opening = await theirs.opening(product, 1, 1);
  for (const list of ['products', 'adjustments', 'stock-balances', 'stock-moves', 'journal-entries']) {
    assert.deepEqual(await ours.all(`/${list}`), []);
  }
  await ours.refused(404, `POST /adjustments/${opening.id}/reverse`);
  await ours.refused(422, 'POST /products', { code: 'B', name: 'B', baseUnitId: theirs.unit.id });
  await ours.refused(422, 'POST /adjustments', {
    warehouseId: ours.warehouse.id,
    lines: [{ productId: product.id, qty: 1 }],
  });
  assert.equal((await ours.product('Ours', { id: product.id })).name, 'Ours');
  assert.equal((await theirs.get(`/products/${product.id}`)).name, 'A');
});
