import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startBrowser } from '../support/browser.js';
import { Company } from '../support/company.js';
import { newEmail, startServer } from '../support/server.js';

const server = await startServer();
const open = await startBrowser(server);

test('an owner invites someone, changes their role and removes them', async () => {
  const company = await Company.open(server);
  const [phone, email] = [await open({ as: company }), newEmail()];
  await phone.menu('Master', 'Members');
  await phone.tap('New member');
  await phone.sees(/This server sends no mail.*in the window where the server runs/);
  await phone.fill({ Email: email.toUpperCase() });
  await phone.tap('Invite');

  await phone.tap(`${email} Warehouse`);
  await phone.select('Role', 'Planner');
  await phone.tap('Save');
  await phone.tap(`${email} Planner`);
  await phone.confirm('Remove');
  await phone.sees('New member');
  await phone.seesNo(email);
  assert.equal((await company.all('/members')).length, 1);

  await phone.tap(`${company.email} Owner`);
  await phone.confirm('Remove');
  await phone.sees('A company always keeps an owner. Make someone else an owner first.');
});

test('someone invited while at Create company gets in from there', async () => {
  const [company, newcomer] = [await Company.open(server), await server.signIn()];
  const phone = await open({ as: newcomer });
  await phone.tap('I was invited');
  await phone.sees(`Nobody has invited ${newcomer.email} yet. Ask an owner or an admin to.`);
  await company.post('/members', { email: newcomer.email, role: 'logistics' });
  await phone.tap('I was invited');
  await phone.sees('Shipments in transit');
});

test('settings are saved, and reach another phone that stays signed in', async () => {
  const company = await Company.open(server);
  const clerk = await open({ as: await company.member('warehouse') });
  await clerk.sees('Low on stock');
  const owner = await open({ as: company });
  await owner.menu('Master', 'Company settings');
  await owner.fill({ 'Company name': 'Roti Pagi', 'Lock date': company.day(-10), Inventory: '2000' });
  await owner.tap('Time zone');
  await owner.fill({ 'Search by city or country': 'surabaya' });
  await owner.tap(/^Asia\/Jakarta/);
  await owner.tap('Save');
  await owner.sees('Inventory and Accounts payable cannot share the code 2000');
  await owner.fill({ Inventory: '1400' });
  await owner.tap('Save');
  await owner.seesNo('Account codes');

  const { timeZone, lockDate } = await company.get('/company');
  assert.deepEqual([timeZone, lockDate], ['Asia/Jakarta', company.day(-10)]);
  assert.equal((await company.get('/account-map')).inventory, '1400');
  await clerk.menu('Stock', 'Adjustments');
  await clerk.tap('Menu');
  await clerk.sees('Roti Pagi');
});

test('a clerk starts a company of their own and switches back, with each company’s own role', async () => {
  const bakery = await Company.open(server, { name: 'Harbour Bakery' });
  const phone = await open({ as: await bakery.member('warehouse') });
  await phone.menu('Account');
  await phone.tap('Start another company');
  await phone.fill({ 'Company name': 'Corner Shop', Currency: 'eur' });
  await phone.tap('Create company');
  await phone.button('Payables due: 0.00 EUR').waitFor();

  await phone.menu('Account');
  await phone.tap('Switch to Harbour Bakery');
  await phone.seesNo('Corner Shop');
  await phone.page.reload();
  await phone.sees('Harbour Bakery', 'Low on stock');
  await phone.seesNo('Payables due');
});
