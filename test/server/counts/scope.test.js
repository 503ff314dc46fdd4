import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { LIMITS } from '../../../domain/limits.js';
import { Company } from '../../support/company.js';
import { Count, countOf } from '../../support/count.js';
import { startServer } from '../../support/server.js';
import { csv } from '../../support/spreadsheets.js';

const server = await startServer();

/** Milk (Food › Dairy) on, and soap (Household) on B-1. */
async function shop() {
  const company = await Company.open(server);
  const category = (name, parent) => company.post('/categories', { name, parentId: parent?.id });
  const [food, household] = [await category('Food'), await category('Household')];
  const milk = await company.product('MILK', { categoryId: (await category('Dairy', food)).id });
  const soap = await company.product('SOAP', { categoryId: household.id });
  const [a10, a2, b1] = await Promise.all(['A-10', 'A-2', 'B-1'].map((code) => company.shelf(code)));
  const stock = [
    [milk, a10],
    [milk, a2],
    [soap, b1],
  ];
  await company.adjust(
    stock.map(([product, shelf]) => ({ product, shelfId: shelf.id, qty: 5, unitCost: 1 })),
  );
  const refused = (status, scope) =>
    company.refused(status, 'POST /stock-counts', { warehouseId: company.warehouse.id, ...scope });
  return { company, food, milk, a2, b1, refused };
}

const placesOf = ({ lines }) => lines.map((line) => `${line.shelfCode} ${line.productCode}`);

test('a count opens numbered, with its lines in shelf order, and opening it again gives the same one', async () => {
  const { company, refused } = await shop();
  const id = randomUUID();
  const count = await Count.open(company, { id });
  assert.match(count.number, /^SC-\d{4}-0001$/);
  assert.deepEqual(placesOf(count), ['A-2 MILK', 'A-10 MILK', 'B-1 SOAP']);
  assert.deepEqual((await Count.open(company, { id })).lines, count.lines);
  assert.equal((await refused(409, { id, blind: true })).code, 'id_taken');
});

test('two open counts may not cover the same product and shelf, and the refusal names the other', async () => {
  const { company, food, milk, a2, b1, refused } = await shop();
  const ofFood = await Count.open(company, { categoryIds: [food.id] });
  assert.deepEqual(placesOf(ofFood), ['A-2 MILK', 'A-10 MILK']);
  for (const scope of [{}, { shelfIds: [a2.id] }, { categoryIds: [milk.categoryId] }])
    assert.ok((await refused(409, scope)).message.includes(ofFood.number));

  const ofShelf = await Count.open(company, { shelfIds: [b1.id] });
  assert.deepEqual(placesOf(ofShelf), ['B-1 SOAP']);
  await ofShelf.enter(milk, 1, { shelfId: b1.id });
  const entries = [ofFood.on(milk, { shelfId: b1.id, qty: 1 })];
  assert.ok((await ofFood.refused(409, 'entries', { entries })).message.includes(ofShelf.number));
  await company.assertReconciled();
});

test('a shelf of another warehouse is refused, and so is a count past the limit of lines', async (t) => {
  const { company, refused } = await shop();
  const { generalShelfId } = await company.post('/warehouses', { name: 'W2' });
  assert.match((await refused(422, { shelfIds: [generalShelfId] })).message, /another warehouse/);
  const { countLines } = LIMITS;
  t.after(() => Object.assign(LIMITS, { countLines }));
  LIMITS.countLines = 2;
  assert.match((await refused(422)).message, /Count some shelves or categories at a time/);
  assert.deepEqual(await company.all('/stock-counts'), []);
});

test('a blind count keeps its figures from the warehouse role, and an admin finalizes it', async () => {
  const { company, product, count } = await countOf(server, 4321, { blind: true });
  const keeper = await company.member('warehouse');
  await count.enter(product, 7);
  const replies = [await count.enter(product, 8, { by: keeper })];
  replies.push(await keeper.post(`${count.path}/resolve`, count.on(product, { qty: 8 })));
  for (const action of ['finalize', 'finalize/preview'])
    await keeper.refused(403, `POST ${count.path}/${action}`);
  const admin = await company.member('admin');
  assert.equal((await admin.post(`${count.path}/finalize`)).lines[0].difference, '-4313');

  for (const view of ['review', 'review?format=csv']) await keeper.refused(403, `GET ${count.path}/${view}`);
  for (const view of ['', '/changes', '/entries', '/sheet'])
    replies.push(await keeper.get(count.path + view));
  replies.push(await keeper.get('/stock-counts'));
  assert.doesNotMatch(JSON.stringify(replies), /[",]-?(4321|4313|21565)\b|expected|differen|accuracy|value/i);
});

test('other roles and other companies cannot reach a count', async () => {
  const { company, product, count } = await countOf(server, 1);
  const body = { entries: [count.on(product, { qty: 0 })] };
  for (const [status, person] of [
    [403, await company.member('purchaser')],
    [404, await Company.open(server)],
  ]) {
    await person.refused(status, `GET ${count.path}`);
    await person.refused(status, `POST ${count.path}/entries`, body);
  }
});

test('a count is a use of the products that it froze or found', async () => {
  const { company, product, count } = await countOf(server, 1);
  const [found, other] = [await company.product('B'), await company.product('C')];
  await count.enter(found, 0);
  const inUse = async ({ id }) => (await company.refused(409, `DELETE /products/${id}`)).message;
  assert.match(await inUse(product), /Used in 2 documents/);
  assert.match(await inUse(found), /Used in 1 document/);
  const otherUnits = csv('code,name,unit', `${product.code},A,kg`, 'B,B,kg');
  const { fields } = await company.refused(422, 'POST /imports/products', otherUnits);
  assert.deepEqual(
    Object.values(fields)
      .join()
      .match(/Used in \d/g),
    ['Used in 2', 'Used in 1'],
  );
  const countsOf = async ({ id }) => (await company.all(`/stock-counts?productId=${id}`)).length;
  assert.deepEqual(await Promise.all([product, found, other].map(countsOf)), [1, 1, 0]);
});
