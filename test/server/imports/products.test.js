import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Company } from '../../support/company.js';
import { startServer } from '../../support/server.js';
import { csv } from '../../support/spreadsheets.js';

const server = await startServer();

const importInto = (company, ...lines) => company.post('/imports/products', csv(...lines));
const badCells = async (company, ...lines) =>
  (await company.refused(422, 'POST /imports/products', csv(...lines))).fields;
const codesAt = async (company, path) => (await company.all(path)).map(({ code }) => code);

test('imported products sort, search and hold their units and categories as typed ones do', async () => {
  const company = await Company.open(server);
  const { rows, created, updated, added } = await importInto(
    company,
    'code,name,unit,type,category,reorder level,barcode,weight kg',
    'A-10,Crème fraîche,KG,,Dairy,2.5,0012345,1',
    'A-2,Butter,kg,Goods,DAIRY,,,',
    'B,Delivery,PC,Service,,,,',
  );
  assert.deepEqual([rows, created, updated, added], [3, 3, 0, { units: ['KG'], categories: ['Dairy'] }]);
  assert.deepEqual(await codesAt(company, '/products'), ['A-2', 'A-10', 'B']);
  assert.deepEqual(await codesAt(company, '/products?type=service'), ['B']);

  const [cream] = await company.all('/products?q=creme');
  assert.deepEqual(
    [cream.baseUnitCode, cream.categoryName, cream.reorderLevel, cream.barcode, cream.weightKg],
    ['KG', 'Dairy', '2.5', '0012345', '1'],
  );
  assert.equal(
    (await company.refused(409, `DELETE /units/${cream.baseUnitId}`)).message,
    'Used in 2 products',
  );
  await company.refused(409, 'POST /products', { code: 'a-2', name: 'Twin', baseUnitId: company.unit.id });
});

test('a dry run shows the rows as understood and writes nothing', async () => {
  const company = await Company.open(server);
  const file = csv('Name;Code;Unit;Weight kg', '', 'Flour;007;sack;12,5');
  const { created, preview } = await company.post('/imports/products?dryRun=true', file);
  assert.deepEqual(
    [created, preview],
    [1, [{ row: 3, code: '007', name: 'Flour', unit: 'sack', weightKg: '12.5' }]],
  );
  await company.refused(422, 'POST /imports/products?dryRun', file);
  assert.deepEqual([await codesAt(company, '/products'), await codesAt(company, '/units')], [[], ['pc']]);
});

test('an update sets only the columns that the file has', async () => {
  const company = await Company.open(server);
  const [box, old] = [
    await company.post('/units', { code: 'box' }),
    await company.post('/categories', { name: 'Old' }),
  ];
  const conversions = [{ unitId: box.id, factorToBase: 12 }];
  const before = await company.product('Ab', {
    barcode: '1',
    reorderLevel: 5,
    categoryId: old.id,
    conversions,
  });
  const file = ['code,name,unit,category,reorder level', 'AB,Apple,pc,Fruit,'];
  assert.equal((await importInto(company, ...file)).updated, 1);
  await importInto(company, ...file);

  const after = await company.get(`/products/${before.id}`);
  const changes = {
    name: 'Apple',
    categoryId: after.categoryId,
    categoryName: 'Fruit',
    reorderLevel: null,
    version: 2,
  };
  assert.deepEqual(after, { ...before, ...changes });
  await company.delete(`/categories/${old.id}`);
  await company.refused(409, `DELETE /categories/${after.categoryId}`);
});

test('the rules of the product form hold, and one bad cell stops the whole file', async () => {
  const company = await Company.open(server);
  for (const code of ['A', 'B']) await company.opening(await company.product(code), 1, 1);
  await company.product('Kept', { barcode: '111' });
  const box = await company.post('/units', { code: 'box' });
  await company.product('F', { conversions: [{ unitId: box.id, factorToBase: 12 }] });
  const file = [
    'code,name,unit,type,barcode',
    'A,A,kg,,',
    'B,B,pc,service,',
    'C,C,pc,,111',
    'D,D,pc,,222',
    'E,E,pc,,222',
    'd,D,pc,,',
    'F,F,kg,,',
  ];
  assert.deepEqual(await badCells(company, ...file), {
    'rows.2.unit': 'Used in 1 document, so its base unit cannot change',
    'rows.3.type': 'Used in 1 document, so its type cannot change',
    'rows.4.barcode': 'Kept already has this barcode',
    'rows.6.barcode': 'Row 5 has the same barcode',
    'rows.7.code': 'Row 5 has the same code',
    'rows.8.unit':
      'Its other units are measured in its base unit. Change them together on the product’s form.',
  });
  assert.deepEqual(await codesAt(company, '/units'), ['box', 'pc']);
  assert.deepEqual(await codesAt(company, '/products'), ['A', 'B', 'F', 'Kept']);
});

test('two products can swap barcodes, and an unused one can change its unit', async () => {
  const company = await Company.open(server);
  await importInto(company, 'code,name,unit,barcode', 'A,A,pc,1', 'B,B,pc,2');
  await importInto(company, 'code,name,unit,barcode', 'A,A,kg,2', 'B,B,pc,1');
  const products = await company.all('/products');
  assert.deepEqual(
    products.map(({ barcode, baseUnitCode }) => `${barcode} ${baseUnitCode}`),
    ['2 kg', '1 pc'],
  );
});

test('the template can be filled in, and text that an export guarded reads back as it was', async () => {
  const company = await Company.open(server);
  const template = (await company.get('/imports/products/template')).trim();
  await importInto(company, template, `"'-5",'=SUM(A1),pc`, `T,'t Hoekje {\\NULL},pc`);
  const products = await company.all('/products');
  assert.deepEqual(
    products.map(({ code, name }) => [code, name]),
    [
      ['-5', '=SUM(A1)'],
      ['T', "'t Hoekje {\\NULL}"],
    ],
  );
});

test('an import stays within its company and its role', async () => {
  const [ours, theirs] = [await Company.open(server), await Company.open(server)];
  const product = await theirs.product('A', { barcode: '1' });
  assert.equal((await importInto(ours, 'code,name,unit,barcode', 'A,Ours,pc,1')).created, 1);
  assert.deepEqual(await theirs.all('/products'), [product]);
  await (
    await ours.member('warehouse')
  ).refused(403, 'POST /imports/products', csv('code,name,unit', 'B,B,pc'));
});

test('a request with no file, or with one past 10 MB, is refused', async () => {
  const company = await Company.open(server);
  assert.equal((await company.refused(422, 'POST /imports/products')).message, 'The file is empty');
  await company.refused(413, 'POST /imports/products', Buffer.alloc(11 * 2 ** 20, 'a'));
});

test('a file whose code page had to be guessed comes with a warning', async () => {
  const company = await Company.open(server);
  const warningsFor = async (encoding) =>
    (await company.post('/imports/products', Buffer.from('code,name,unit\nA,Crêpe,pc', encoding))).warnings;
  assert.match((await warningsFor('latin1'))[0], /read as Windows-1252/);
  assert.equal((await company.all('/products'))[0].name, 'Crêpe');
  assert.deepEqual(await warningsFor('utf8'), []);
  assert.deepEqual((await importInto(company, 'code,name,unit', 'B,Bun,pc')).warnings, []);
});
