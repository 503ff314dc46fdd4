// A narrowed list takes a short cut to its rows. It must find just what sifting the whole list would.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { Company, companyWithProduct } from '../../support/company.js';
import { countOfItems } from '../../support/counting.js';
import { startServer } from '../../support/server.js';

const server = await startServer();

/** Goods come into two warehouses on scattered days, posted out of order, and some leave today. */
async function scatteredTrading() {
  const company = await Company.open(server);
  const products = [
    await company.product('Nut'),
    await company.product('Walnut'),
    await company.product('Bolt'),
  ];
  const far = await company.post('/warehouses', { name: 'W2' });
  const shelves = [await company.shelf('A'), await company.shelf('B'), await company.shelf('C', far)];
  const posting = fc.tuple(fc.constantFrom(...products), fc.constantFrom(...shelves), fc.nat(5));
  for (const [product, shelf, daysAgo] of fc.sample(posting, { seed: 7, numRuns: 30 })) {
    const line = { product, qty: 2, unitCost: 1, shelfId: shelf.id };
    await company.adjust([line, line], { warehouseId: shelf.warehouseId, date: company.day(-daysAgo) });
  }
  for (const product of products) {
    await company.buy(product, 3, 2);
    await company.deliver(product, 1);
  }
  return { company, far, shelves };
}

async function assertNarrows(company, list, tests) {
  const whole = await company.all(list);
  const [from, to] = [company.day(-4), company.day(-1)];
  for (const [query, passes] of Object.entries(tests)) {
    const expected = whole.filter(passes);
    assert.ok(expected.length > 2 && expected.length < whole.length, query);
    assert.deepEqual(await company.all(`${list}?${query}`, 2), expected, query);
    assert.deepEqual(
      await company.all(`${list}?${query}&from=${from}&to=${to}`, 3),
      expected.filter(({ date }) => date >= from && date <= to),
    );
  }
}

test('moves and entries narrow by place, source, account and words, on every page', async () => {
  const { company, far, shelves } = await scatteredTrading();
  await assertNarrows(company, '/stock-moves', {
    [`warehouseId=${far.id}`]: (move) => move.warehouseId === far.id,
    [`shelfId=${shelves[0].id}`]: (move) => move.shelfId === shelves[0].id,
    'sourceType=adjustments': (move) => move.sourceType === 'adjustments',
    'q=nut': (move) => move.productName !== 'Bolt',
    [`q=nut&warehouseId=${far.id}`]: (move) => move.productName !== 'Bolt' && move.warehouseId === far.id,
  });
  await assertNarrows(company, '/journal-entries', {
    'sourceType=adjustments': (entry) => entry.sourceType === 'adjustments',
    'accountCode=3900': (entry) => entry.lines.some((line) => line.accountCode === '3900'),
    'accountCode=1300&sourceType=goods-receipts': (entry) => entry.sourceType === 'goods-receipts',
    'q=dn-': (entry) => entry.sourceNumber.startsWith('DN-'),
    'q=corner+shop': (entry) => entry.memo.includes('Corner shop'),
    'q=shop+dn-': (entry) => entry.sourceNumber.startsWith('DN-'),
  });
  assert.deepEqual(await company.all('/journal-entries?accountCode=9999'), []);

  const file = await company.get('/journal-entries?format=csv&accountCode=3900');
  const oldestFirst = (await company.all('/journal-entries?accountCode=3900')).reverse();
  assert.deepEqual(
    [...new Set(file.match(/ADJ-[\d-]+/g))],
    oldestFirst.map((entry) => entry.sourceNumber),
  );
});

test('a search or a place that takes in thousands of products finds them all, and no others', async () => {
  const { company } = await countOfItems(server, 2100);
  const far = await company.post('/warehouses', { name: 'W2' });
  await company.opening(await company.product('Other'), 1, 1, { warehouseId: far.id });
  const sizeOf = async (path) => (await company.all(path)).length;
  assert.equal(await sizeOf('/stock-moves?q=item'), 2100);
  assert.equal(await sizeOf(`/stock-balances?warehouseId=${company.warehouse.id}`), 2100);
  assert.equal(await sizeOf(`/stock-balances?shelfId=${company.warehouse.generalShelfId}`), 2100);
  assert.equal(await sizeOf(`/stock-balances?shelfId=${far.generalShelfId}`), 1);
});

test('a document is found by its words in any order, case or accent, by its number and by its supplier', async () => {
  const [company, product] = await companyWithProduct(server);
  const receipt = await company.buy(product, 9, 1);
  const note = await company.deliver(product, 1, {
    customerName: 'Café Ondine',
    destination: '4 Quay Street',
  });
  const long = { customerName: '한'.repeat(200), destination: `${'글'.repeat(490)} 100%` };
  const draft = await company.draft('delivery-notes', [{ product, qty: 1 }], long);
  const found = async (q, entity = 'delivery-notes') =>
    (await company.all(`/${entity}?q=${encodeURIComponent(q)}`)).map(({ id }) => id);

  for (const q of ['quay CAFE', note.number.toLowerCase(), 'ondine 0001'])
    assert.deepEqual(await found(q), [note.id], q);
  for (const q of ['%', '한 글']) assert.deepEqual(await found(q), [draft.id], q);
  for (const q of ['_', '\\', 'cafe harbour']) assert.deepEqual(await found(q), [], q);

  await company.put(`/delivery-notes/${draft.id}`, { customerName: 'Harbour café', destination: null });
  assert.deepEqual([await found('cafe harbour'), await found('%')], [[draft.id], []]);
  await company.put(`/suppliers/${company.supplier.id}`, { name: 'Granary' });
  assert.deepEqual(await found('granary', 'goods-receipts'), [receipt.id]);
});
