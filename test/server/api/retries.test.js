import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { sql } from 'kysely';
import { Company } from '../../support/company.js';
import { startServer } from '../../support/server.js';

const server = await startServer();
const company = await Company.open(server);

const eightTimes = (send) => Promise.all(Array.from({ length: 8 }, send));

async function newAdjustment() {
  const product = await company.product(randomUUID());
  const lines = [{ productId: product.id, qty: 10, unitCost: 5 }];
  return { product, body: { id: randomUUID(), warehouseId: company.warehouse.id, lines } };
}

test('the same create again gives the record as it now stands; other details under its id are refused', async () => {
  const { body } = await newAdjustment();
  await eightTimes(() => company.post('/adjustments', body));
  await company.post(`/adjustments/${body.id}/post`);
  assert.equal((await company.post('/adjustments', { ...body, sentAt: new Date() })).status, 'posted');
  await company.refused(409, 'POST /adjustments', { ...body, reason: 'Other' });

  const supplier = { id: randomUUID(), name: 'Twice' };
  await eightTimes(() => company.post('/suppliers', supplier));
  assert.equal((await company.all('/suppliers?q=twice')).length, 1);
  await company.refused(409, 'POST /suppliers', { ...supplier, name: 'Other' });
});

test('eight posts of one draft at once post it once, and all get the same answer', async () => {
  const { product, body } = await newAdjustment();
  const { version } = await company.post('/adjustments', body);
  const replies = await eightTimes(() => company.post(`/adjustments/${body.id}/post`, { version }));
  for (const reply of replies) assert.deepEqual(reply, replies[0]);
  assert.deepEqual(await company.stockOf(product), { qty: '10', value: '50.00' });
});

test('eight deliveries that race for 10 units take no more than there is, and leave no gap in the numbers', async () => {
  const { product, body } = await newAdjustment();
  await company.make('adjustments', body, 'post');
  const drafts = await eightTimes(() =>
    company.draft('delivery-notes', [{ product, qty: 3 }], { customerName: 'Shop' }),
  );
  const replies = await Promise.all(
    drafts.map(({ id }) => company.send('POST', `/delivery-notes/${id}/post`)),
  );
  const serials = replies.filter(({ status }) => status === 200).map((reply) => reply.body.number.slice(-4));
  assert.deepEqual(serials.sort(), ['0001', '0002', '0003']);
  assert.equal((await company.stockOf(product)).qty, '1');
  await company.assertReconciled();
});

test('a PUT keeps what it omits, ignores what the server sets, and can be retried', async () => {
  const { body } = await newAdjustment();
  const draft = await company.post('/adjustments', body);
  const change = { version: draft.version, reason: 'Found', status: 'posted', number: 'X-1' };
  const changed = await company.put(`/adjustments/${draft.id}`, change);
  assert.deepEqual(changed, { ...draft, reason: 'Found', version: draft.version + 1 });
  assert.deepEqual(await company.put(`/adjustments/${draft.id}`, change), changed);
});

test('a stale version is refused, for a change and for an action', async () => {
  const { body } = await newAdjustment();
  const { id, version } = await company.post('/adjustments', body);
  await company.put(`/adjustments/${id}`, { reason: 'First' });
  assert.equal(
    (await company.refused(409, `PUT /adjustments/${id}`, { version, reason: 'Second' })).code,
    'stale_version',
  );
  assert.equal(
    (await company.refused(409, `POST /adjustments/${id}/post`, { version })).code,
    'stale_version',
  );
});

test('a posted document cannot be edited or deleted, and the database itself refuses to change it', async () => {
  const { id } = await company.buy((await newAdjustment()).product, 1, 1);
  await company.refused(409, `PUT /goods-receipts/${id}`, { note: 'Changed' });
  await company.refused(409, `DELETE /goods-receipts/${id}`);
  for (const statement of [
    sql`update documents set lines = '[]' where id = ${id}`,
    sql`delete from documents where id = ${id}`,
    sql`update stock_moves set value = 0`,
    sql`delete from stock_moves`,
    sql`update journal_lines set debit = 0`,
    sql`truncate journal_entries`,
    sql`update supplier_invoices set amount = 0`,
  ]) {
    await assert.rejects(statement.execute(server.db), /never change/);
  }
});
