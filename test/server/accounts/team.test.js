import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { todayIn } from '../../../domain/dates.js';
import { Company, companyWithProduct } from '../../support/company.js';
import { newEmail, startServer } from '../../support/server.js';

const server = await startServer();

const pathOf = async (company, { email }) =>
  `/members/${(await company.all('/members')).find((member) => member.email === email).id}`;

test('only an owner makes, changes or removes an owner', async () => {
  const company = await Company.open(server);
  const admin = await company.member('admin');
  const [owner, self] = [await pathOf(company, company), await pathOf(company, admin)];
  await admin.refused(403, 'POST /members', { email: newEmail(), role: 'owner' });
  await admin.refused(403, `PUT ${self}`, { role: 'owner' });
  await admin.refused(403, `PUT ${owner}`, { role: 'warehouse' });
  await admin.refused(403, `PUT ${owner}`, { active: false });
  await admin.refused(403, `DELETE ${owner}`);

  await company.put(self, { role: 'owner' });
  await admin.delete(owner);
});

test('a company always keeps an owner', async () => {
  const company = await Company.open(server);
  const owner = await pathOf(company, company);
  await company.post('/members', { email: newEmail(), role: 'owner', active: false });
  await company.refused(409, `PUT ${owner}`, { role: 'admin' });
  await company.refused(409, `PUT ${owner}`, { active: false });
  assert.match((await company.refused(409, `DELETE ${owner}`)).message, /always keeps an owner/);
});

test('when two owners remove each other at once, one stays', async () => {
  const company = await Company.open(server);
  const partner = await company.member('owner');
  const [first, second] = [await pathOf(company, company), await pathOf(company, partner)];
  const replies = await Promise.all([company.send('DELETE', second), partner.send('DELETE', first)]);
  assert.equal(replies.filter(({ status }) => status === 204).length, 1);
});

test('an address is invited once and never changes', async () => {
  const company = await Company.open(server);
  const { id, email } = await company.post('/members', { email: newEmail(), role: 'planner' });
  await company.refused(409, 'POST /members', { email: email.toUpperCase(), role: 'admin' });
  await company.refused(422, `PUT /members/${id}`, { email: newEmail() });
});

test('a new role holds from the next request', async () => {
  const company = await Company.open(server);
  const clerk = await company.member('warehouse');
  await clerk.refused(403, 'POST /suppliers', { name: 'Mill' });
  await company.put(`/members/${clerk.member.id}`, { role: 'purchaser' });
  await clerk.post('/suppliers', { name: 'Mill' });
  await clerk.refused(403, 'GET /adjustments');
});

test('a removed member is refused at once, and their documents still name them', async () => {
  const company = await Company.open(server);
  const clerk = await company.member('warehouse');
  const draft = await company.draft('adjustments', [
    { product: await company.product('A'), qty: 1, unitCost: 1 },
  ]);
  await clerk.post(`/adjustments/${draft.id}/post`);
  await company.delete(`/members/${clerk.member.id}`);

  assert.equal((await clerk.refused(401, 'GET /products')).code, 'not_a_member');
  assert.equal((await clerk.refused(401, 'POST /auth/refresh', clerk.tokens)).code, 'not_a_member');
  const { createdByEmail, postedByEmail } = await company.get(`/adjustments/${draft.id}`);
  assert.deepEqual([createdByEmail, postedByEmail], [company.email, clerk.email]);
});

test('creating a company can be retried, but not by someone else', async () => {
  const [founder, stranger] = [await server.signIn(), await server.signIn()];
  const body = { id: randomUUID(), name: 'Harbour Bakery', currency: 'eur', defaultWarehouse: 'Main' };
  await founder.post('/companies', body);
  founder.tokens = await founder.post('/companies', body);
  assert.equal((await founder.get('/me')).companies.length, 1);
  assert.equal((await founder.all('/warehouses')).length, 1);
  await stranger.refused(409, 'POST /companies', body);
});

test('a change of settings keeps what it omits, and refuses bad values and a stale version', async () => {
  const company = await Company.open(server, { timeZone: 'Asia/Jakarta' });
  const { name, timeZone } = await company.put('/company', { name: 'Renamed', version: 1 });
  assert.deepEqual([name, timeZone], ['Renamed', 'Asia/Jakarta']);
  await company.refused(409, 'PUT /company', { name: 'Too late', version: 1 });
  for (const bad of [
    { name: ' ' },
    { timeZone: 'Mars/Base' },
    { timeZone: '+01:00' },
    { lockDate: '2025-02-30' },
  ])
    assert.deepEqual(Object.keys((await company.refused(422, 'PUT /company', bad)).fields), Object.keys(bad));
});

test('today follows the company’s time zone', async () => {
  const [company, product] = await companyWithProduct(server);
  for (const timeZone of ['Pacific/Pago_Pago', 'Pacific/Kiritimati']) {
    await company.put('/company', { timeZone });
    assert.equal((await company.opening(product, 1, 1)).date, todayIn(timeZone));
  }
});

test('nothing posts on or before the lock date, until it is lifted', async () => {
  const company = await Company.open(server);
  const lines = [{ product: await company.product('A'), qty: 1, unitCost: 1 }];
  await company.put('/company', { lockDate: company.day(-2) });
  const { message } = await company.unpostable('adjustments', lines, { date: company.day(-2) });
  assert.match(message, /locked/);
  await company.adjust(lines, { date: company.day(-1) });
  await company.put('/company', { lockDate: null });
  await company.adjust(lines, { date: company.day(-2) });
});

test('the currency is fixed once it has been used', async () => {
  const company = await Company.open(server);
  assert.equal((await company.put('/company', { currency: 'JPY' })).currencyDecimals, 0);
  await company.opening(await company.product('A'), 1, 100);
  await company.refused(409, 'PUT /company', { currency: 'USD' });
});

test('a new account code renumbers past entries and posts nothing', async () => {
  const company = await Company.open(server);
  await company.opening(await company.product('A'), 10, 5);
  await company.put('/account-map', { inventory: '1400' });
  const entries = await company.all('/journal-entries');
  assert.deepEqual(
    entries.map(({ lines }) => lines.map((line) => line.accountCode)),
    [['1400', '3900']],
  );
  await company.assertReconciled();
});

test('no two accounts share a code, but two may swap theirs', async () => {
  const company = await Company.open(server);
  const before = await company.get('/account-map');
  await company.refused(409, 'PUT /account-map', { cash: '1001', cogs: before.inventory });
  assert.deepEqual(await company.get('/account-map'), before);

  const swapped = { cash: before.payable, payable: before.cash };
  await company.put('/account-map', swapped);
  assert.deepEqual(await company.get('/account-map'), { ...before, ...swapped });
});
