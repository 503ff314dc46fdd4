import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { companyWithProduct } from '../../support/company.js';
import { startServer } from '../../support/server.js';

const server = await startServer();

async function tradingCompany() {
  const [company, product] = await companyWithProduct(server);
  await company.opening(product, 10, 5, { date: company.day(-5) });
  await company.buy(product, 10, 7);
  await company.deliver(product, 1);
  const { id: toWarehouseId } = await company.post('/warehouses', { name: 'W2' });
  await company.posted('transfers', [{ product, qty: 4 }], {
    fromWarehouseId: company.warehouse.id,
    toWarehouseId,
  });
  return company;
}

/** With the triggers off, as someone at the database's own prompt could. */
const behindItsBack = (company, change, condition = 'true') =>
  server.db.transaction().execute(async (db) => {
    await sql`set local session_replication_role = replica`.execute(db);
    await sql`alter table stock_balances drop constraint if exists stock_balances_qty_check`.execute(db);
    await sql`update ${sql.raw(change)} where company_id = ${company.profile.id} and ${sql.raw(condition)}`.execute(
      db,
    );
  });

const account = (key) => `(select id from accounts a where a.company_id = l.company_id and key = '${key}')`;

const CORRUPTIONS = [
  [
    /Every journal entry balances/,
    'journal_lines l set debit = debit + 0.01',
    `account_id = ${account('cogs')}`,
  ],
  [/inventory account equals/, 'stock_pools set value = value + 0.01'],
  [/every past day/, 'journal_entries set date = date + 1', 'seq = 1'],
  [/payable account/, 'supplier_invoices set paid = 0.01'],
  [/payable account/, 'supplier_invoices set credited = 0.01'],
  [/in-transit account/, `documents set status = 'received'`, `entity = 'transfers'`],
  [
    /work-in-progress/,
    `journal_lines l set account_id = ${account('wip')}`,
    `account_id = ${account('cogs')}`,
  ],
  [/sum of its moves/, 'stock_balances set qty = qty + 1'],
  [/sum of its moves/, 'stock_days set in_value = in_value + 0.01'],
  [/Age layers/, 'stock_layers set qty = qty + 1'],
  [/negative/, 'stock_balances set qty = -1'],
  [/numbers/, 'counters set next = next + 1'],
  [/numbers/, `documents set number = replace(number, '0001', '0002')`],
];

for (const [fault, change, condition] of CORRUPTIONS) {
  test(`reconciliation names the fault after "update ${change.slice(0, 50)}"`, async () => {
    const company = await tradingCompany();
    await company.assertReconciled();
    await behindItsBack(company, change, condition);
    const { ok, checks } = await company.get('/reports/reconciliation');
    assert.equal(ok, false);
    assert.match(checks.flatMap((check) => (check.ok ? [] : check.name)).join(), fault);
  });
}

test('the latest result is kept until the books are checked again', async () => {
  const company = await tradingCompany();
  const first = await company.get('/reports/reconciliation?latest=true');
  await behindItsBack(company, 'counters set next = 9');
  assert.deepEqual(await company.get('/reports/reconciliation?latest=true'), first);
  await company.get('/reports/reconciliation');
  assert.equal((await company.get('/reports/reconciliation?latest=true')).ok, false);
});
