import assert from 'node:assert/strict';
import { test } from 'node:test';
import { amountText, sum } from '../../../domain/decimal.js';
import { Buyer } from '../../support/buyer.js';
import { startServer } from '../../support/server.js';

const company = await Buyer.open(await startServer());
const on = (offset) => ({ date: company.day(offset) });

// Mill: 100 and 50 invoiced, the first paid and then partly returned; a receipt and a payment are reversed today.
const mill = company.supplier;
const first = await company.owe(100, on(-40));
await company.owe(50, on(-35));
await company.pay(100, on(-20));
await company.sendBack(first, 30, on(-10));
await company.reverse('supplier-payments', await company.pay(5, on(-4)));
await company.reverse('goods-receipts', await company.owe(7, on(-3)));
await company.owe(11, on(-1));
await company.draftPayment(1);
await company.draftReturn(first, 1);
const unwanted = await company.order([{ product: company.goods, qty: 9, price: 9 }]);
await company.post(`/purchase-orders/${unwanted.id}/cancel`);

// Dairy, in W2: 40 invoiced and paid, then 15 returned; a further return is reversed today.
company.supplier = await company.post('/suppliers', { name: 'Dairy' });
company.warehouse = await company.post('/warehouses', { name: 'W2' });
const milk = await company.owe(40, on(-6));
await company.pay(40, on(-5));
await company.sendBack(milk, 15, on(-2));
await company.reverse('purchase-returns', await company.sendBack(milk, 2, on(-1)));

async function table(report, keys) {
  const rows = await company.all(`/reports/${report}`, 1);
  return rows.map((row) => ['supplierName', ...keys].map((key) => row[key]));
}
const payables = (query = '') => table(`payables?${query}`, ['due', 'notYetDue', 'credit', 'balance']);
const purchases = (query = '') =>
  table(`purchasing?${query}`, ['orders', 'ordered', 'received', 'returned', 'net']);

function creditedToPayable(entries) {
  const lines = entries.flatMap((entry) => entry.lines).filter(({ accountCode }) => accountCode === '2000');
  return amountText(sum(lines, (line) => line.credit).minus(sum(lines, (line) => line.debit)), 2);
}

test('payables show what is due as Home does, and credit as a negative balance', async () => {
  const rows = [
    ['Mill', '20.00', '11.00', '0.00', '31.00'],
    ['Dairy', '0.00', '0.00', '-15.00', '-15.00'],
  ];
  assert.deepEqual(await payables(), rows);
  assert.equal((await company.get('/reports/home')).payablesDue, '20.00');
  assert.deepEqual(await payables(`supplierId=${mill.id}`), [rows[0]]);
  assert.deepEqual(await payables(`warehouseId=${company.warehouse.id}`), [rows[1]]);
});

test('payables at the end of any day equal the payable account on that day', async () => {
  assert.deepEqual(await payables(`asOf=${company.day(-3)}`), [['Mill', '15.00', '7.00', '0.00', '22.00']]);
  for (const to of [-41, -40, -35, -20, -10, -6, -5, -4, -3, -2, -1, 0].map((offset) =>
    company.day(offset),
  )) {
    const { totals } = await company.get(`/reports/payables?to=${to}&limit=1`);
    assert.equal(totals.balance, creditedToPayable(await company.all(`/journal-entries?to=${to}`)), to);
  }
});

test('purchases leave out drafts and cancelled orders, and are net of reversals', async () => {
  const rows = [
    ['Mill', 4, '168.00', '161.00', '30.00', '131.00'],
    ['Dairy', 1, '40.00', '40.00', '15.00', '25.00'],
  ];
  assert.deepEqual(await purchases(), rows);
  assert.deepEqual(await purchases(`supplierId=${mill.id}`), [rows[0]]);
  assert.deepEqual(await purchases(`warehouseId=${company.warehouse.id}`), [rows[1]]);
});

test('net purchases in any period equal what receipts and returns posted to the payable account', async () => {
  for (const [from, to] of [
    [-40, 0],
    [-35, -10],
    [-3, -1],
    [0, 0],
  ]) {
    const period = `from=${company.day(from)}&to=${company.day(to)}`;
    const entries = await company.all(`/journal-entries?${period}`);
    const { totals, charts } = await company.get(`/reports/purchasing?${period}`);
    assert.equal(
      totals.net,
      creditedToPayable(entries.filter(({ sourceType }) => sourceType !== 'supplier-payments')),
    );
    assert.equal(
      amountText(
        sum(charts.netByDay.points, (point) => point.value),
        2,
      ),
      totals.net,
    );
  }
});
