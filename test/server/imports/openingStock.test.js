import assert from 'node:assert/strict';
import { test } from 'node:test';
import { companyWithProduct } from '../../support/company.js';
import { startServer } from '../../support/server.js';
import { csv } from '../../support/spreadsheets.js';

const server = await startServer();

const PATH = '/imports/opening-stock';
const stockFile = (...lines) => csv('product code,warehouse,shelf,quantity,unit cost', ...lines);

test('opening stock becomes a draft for each warehouse, which posts to the value shown', async () => {
  const [company, product] = await companyWithProduct(server);
  const file = stockFile(
    'a,w1,A-1,10,5',
    'A,W1,a-1,3,0.335',
    'A,Shop,,2,7',
    'A,shop,general,1,0',
    'Gone,Attic,,0,',
  );
  const { adjustmentIds, ...reply } = await company.post(PATH, file);
  assert.deepEqual(reply, {
    rows: 5,
    created: 4,
    updated: 0,
    value: '65.01',
    added: { warehouses: ['Shop'], shelves: ['A-1'] },
    warnings: ['Skipped: 1 row with a quantity of 0.'],
  });
  assert.deepEqual(await company.shelvesOf(product), {});

  for (const id of adjustmentIds) await company.post(`/adjustments/${id}/post`);
  assert.deepEqual(await company.shelvesOf(product), { 'A-1': '13', GENERAL: '3' });
  assert.equal(await company.balanceOf('inventory'), '65.01');
  await company.assertReconciled();
});

test('a dry run leaves no draft, warehouse or shelf', async () => {
  const [company] = await companyWithProduct(server);
  const { value, adjustmentIds } = await company.post(`${PATH}?dryRun=true`, stockFile('A,Shop,B,2,7'));
  assert.deepEqual([value, adjustmentIds], ['14.00', []]);
  const lists = await Promise.all(
    ['/adjustments', '/warehouses', '/shelves'].map((path) => company.all(path)),
  );
  assert.deepEqual(
    lists.map((list) => list.length),
    [0, 1, 1],
  );
});

test('unknown products, services, missing costs and negative stock are named by cell', async () => {
  const [company] = await companyWithProduct(server);
  await company.product('Freight', { type: 'service' });
  const badCells = async (...lines) =>
    (await company.refused(422, `POST ${PATH}`, stockFile(...lines))).fields;
  assert.deepEqual(await badCells('A,W1,,1,1', 'Z,W1,,1,1', 'Freight,W1,,1,1', 'A,W1,,1,'), {
    'rows.3.product code': 'No product has the code Z. Add or import it first.',
    'rows.4.product code': 'Freight is a service, so it has no stock',
    'rows.5.unit cost': 'Required. Enter 0 for goods that cost nothing.',
  });
  assert.deepEqual(await badCells('A,W1,,-1,1'), { 'rows.2.quantity': 'Cannot be negative' });
  assert.deepEqual(await company.all('/adjustments'), []);
});

test('a file sent again, at once or after posting, gives the same draft', async () => {
  const [company, product] = await companyWithProduct(server);
  const send = async () => (await company.post(PATH, stockFile('A,W1,,10,5.00', 'A,W1,B,1,5'))).adjustmentIds;
  const [first, second] = await Promise.all([send(), send()]);
  await company.post(`/adjustments/${first[0]}/post`);
  assert.deepEqual([second, await send()], [first, first]);
  assert.equal((await company.all('/adjustments')).length, 1);
  assert.deepEqual(await company.stockOf(product), { qty: '11', value: '55.00' });
});

test('a file whose draft was deleted or reversed can be imported anew', async () => {
  const [company, product] = await companyWithProduct(server);
  const send = async () => (await company.post(PATH, stockFile('A,W1,,10,5'))).adjustmentIds[0];
  await company.delete(`/adjustments/${await send()}`);
  await company.reverse('adjustments', await company.post(`/adjustments/${await send()}/post`));
  await company.post(`/adjustments/${await send()}/post`);
  assert.deepEqual(await company.stockOf(product), { qty: '10', value: '50.00' });
});

test('a corrected file warns that its products already have opening stock', async () => {
  const [company] = await companyWithProduct(server);
  await company.post(PATH, stockFile('A,W1,,10,5'));
  const { warnings } = await company.post(`${PATH}?dryRun=true`, stockFile('A,W1,,12,5'));
  assert.deepEqual(warnings, [
    'The same warehouse already has opening stock of A. Posting both adds them together.',
  ]);
});

test('a storekeeper imports stock, but cannot add warehouses or shelves that way', async () => {
  const [company] = await companyWithProduct(server);
  const storekeeper = await company.member('warehouse');
  assert.equal((await storekeeper.post(PATH, stockFile('A,W1,,1,1'))).created, 1);
  const { message } = await storekeeper.refused(403, `POST ${PATH}`, stockFile('A,Shop,,1,1'));
  assert.equal(message, 'The file has 1 new warehouse: Shop. Ask an owner or an admin to add what is new.');
  await storekeeper.refused(403, `POST ${PATH}`, stockFile('A,W1,B-1,1,1'));
});

test('a warehouse with more lines than a document holds gets several drafts', async () => {
  const [company] = await companyWithProduct(server);
  await company.post(PATH, stockFile('A,W1,,1,1\n'.repeat(10_001)));
  const drafts = await company.all('/adjustments?lines=false');
  assert.deepEqual(
    drafts.map(({ lineCount }) => lineCount),
    [1, 10_000],
  );
});
