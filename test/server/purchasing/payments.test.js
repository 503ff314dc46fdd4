import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Buyer } from '../../support/buyer.js';
import { startServer } from '../../support/server.js';

const server = await startServer();

const refusedPayment = async (company, ...draft) =>
  company.refused(409, `POST /supplier-payments/${(await company.draftPayment(...draft)).id}/post`);

const unsavable = async (company, fields) =>
  (
    await company.refused(422, 'POST /supplier-payments', {
      supplierId: company.supplier.id,
      amount: 10,
      ...fields,
    })
  ).fields;

test('40 paid on an invoice of 100 leaves 60, and 70 more is refused', async () => {
  const company = await Buyer.open(server);
  await company.owe(100);
  assert.deepEqual(await company.entryOf(await company.pay(40)), ['Dr payable 40.00', 'Cr cash 40.00']);
  assert.equal((await refusedPayment(company, 70)).message, 'Cannot pay 70.00: only 60.00 is owed to Mill');
  assert.deepEqual(await company.openBalances(), ['60.00']);
  await company.assertReconciled();
});

test('a payment goes to the oldest invoices, by date and then order of posting, and its reversal reopens them', async () => {
  const company = await Buyer.open(server);
  const [second] = [await company.owe(20), await company.owe(30)];
  const first = await company.owe(10, { date: company.day(-1) });
  const payment = await company.pay(25);
  assert.deepEqual(
    payment.allocations.map(({ invoiceNumber, amount }) => [invoiceNumber, amount]),
    [
      [first.number, '10.00'],
      [second.number, '15.00'],
    ],
  );
  await company.post(`/supplier-payments/${payment.id}/post`);
  assert.deepEqual(await company.openBalances(), ['0.00', '5.00', '30.00']);

  const reversal = await company.reverse('supplier-payments', payment);
  assert.deepEqual(await company.entryOf(reversal), ['Dr cash 25.00', 'Cr payable 25.00']);
  assert.deepEqual(await company.openBalances(), ['10.00', '20.00', '30.00']);
  await company.assertReconciled();
});

test('by hand, a payment goes to the invoice named, up to its balance', async () => {
  const company = await Buyer.open(server);
  await company.owe(100);
  const newer = await company.owe(30);
  const payment = await company.payOn(newer, 20);
  assert.deepEqual(await company.openBalances(), ['100.00', '10.00']);
  const { fields } = await refusedPayment(company, '10.01', {
    allocations: [{ invoiceId: newer.invoiceId, amount: '10.01' }],
  });
  assert.deepEqual(fields, {
    'allocations.0.amount': `Cannot pay 10.01 on ${newer.number}: only 10.00 is open`,
  });
  const onInvoice = await company.all(`/supplier-payments?status=posted&invoiceId=${newer.invoiceId}`);
  assert.deepEqual(
    onInvoice.map(({ id }) => id),
    [payment.id],
  );
});

test('allocations must add up to the payment, name each invoice once and be the supplier’s own', async () => {
  const company = await Buyer.open(server);
  const { invoiceId, number } = await company.owe(100);
  const half = { invoiceId, amount: 5 };
  assert.deepEqual(await unsavable(company, { allocations: [half] }), {
    amount: 'The payment is 10.00, but its invoices are given 5.00',
  });
  assert.deepEqual(await unsavable(company, { allocations: [half, half] }), {
    'allocations.1.invoiceId': `${number} is on this payment twice`,
  });
  const dairy = await company.post('/suppliers', { name: 'Dairy' });
  assert.deepEqual(await unsavable(company, { supplierId: dairy.id, amount: 5, allocations: [half] }), {
    'allocations.0.invoiceId': `${number} is another supplier’s invoice`,
  });
});

test('an amount finer than the currency is refused, never rounded', async () => {
  assert.deepEqual(await unsavable(await Buyer.open(server), { amount: '1.005' }), {
    amount: 'An amount in USD has 2 decimals',
  });
  assert.deepEqual(await unsavable(await Buyer.open(server, { currency: 'JPY' }), { amount: '1.5' }), {
    amount: 'An amount in JPY has 0 decimals',
  });
});

test('a payment may name a further bank code, but not another key’s', async () => {
  const company = await Buyer.open(server);
  await company.owe(100);
  const furtherCodes = async () =>
    (await company.all('/accounts')).filter(({ key }) => !key).map(({ code }) => code);
  await refusedPayment(company, 101, { accountCode: '1030' });
  await company.pay(10, { accountCode: '1020' });
  const payment = await company.pay(15, { accountCode: '1020' });
  assert.deepEqual(await company.entryOf(payment), ['Dr payable 15.00', 'Cr 1020 15.00']);
  assert.deepEqual(await company.entryOf(await company.reverse('supplier-payments', payment)), [
    'Dr 1020 15.00',
    'Cr payable 15.00',
  ]);
  assert.deepEqual(await furtherCodes(), ['1020']);

  assert.match((await unsavable(company, { accountCode: '1300' })).accountCode, /code of Inventory/);
  await company.refused(409, 'PUT /account-map', { cogs: '1020' });
});

test('a draft stays with the cash account when that is renumbered', async () => {
  const company = await Buyer.open(server);
  await company.owe(100);
  const path = `/supplier-payments/${(await company.draftPayment(10)).id}`;
  await company.put('/account-map', { cash: '1111' });
  await company.put(path, { amount: 12 });
  const payment = await company.post(`${path}/post`);
  assert.equal(payment.accountCode, '1111');
  assert.deepEqual(await company.entryOf(payment), ['Dr payable 12.00', 'Cr cash 12.00']);
});

test('a payment cannot be dated in the future or in a locked period', async () => {
  const company = await Buyer.open(server);
  await company.owe(100, { date: company.day(-5) });
  await company.put('/company', { lockDate: company.day(-2) });
  assert.equal((await refusedPayment(company, 1, { date: company.day(1) })).code, 'future_date');
  assert.equal((await refusedPayment(company, 1, { date: company.day(-2) })).code, 'locked_date');
});

test('of two payments that race for one invoice, one wins and one is told what is owed', async () => {
  const company = await Buyer.open(server);
  await company.owe(100);
  const [winner, loser] = await company.race('supplier-payments', [
    await company.draftPayment(70),
    await company.draftPayment(70),
  ]);
  assert.deepEqual([winner.status, loser.status], [200, 409]);
  assert.equal(loser.body.error.message, 'Cannot pay 70.00: only 30.00 is owed to Mill');
  assert.deepEqual(await company.openBalances(), ['30.00']);
  await company.assertReconciled();
});

test('invoices are found by status, number and supplier', async () => {
  const company = await Buyer.open(server);
  const overdue = await company.owe(10, { date: company.day(-31) });
  const dueToday = await company.owe(20, { date: company.day(-30) });
  const paid = await company.owe(30);
  await company.payOn(paid, 30);
  company.supplier = await company.post('/suppliers', { name: 'Crème dairy' });
  const voided = await company.owe(40);
  await company.reverse('goods-receipts', voided);

  for (const [query, receipts] of [
    ['status=open', [overdue, dueToday]],
    ['status=open&newestFirst=true', [dueToday, overdue]],
    ['status=overdue', [overdue]],
    ['status=paid', [paid]],
    ['status=void', [voided]],
    ['q=creme', [voided]],
    [`q=${paid.number.toLowerCase()}`, [paid]],
  ]) {
    const numbersOf = (records) => records.map(({ number }) => number);
    assert.deepEqual(
      numbersOf(await company.all(`/supplier-invoices?${query}`, 1)),
      numbersOf(receipts),
      query,
    );
  }
  assert.deepEqual(
    (await company.all('/supplier-invoices')).map(({ status }) => status),
    ['overdue', 'open', 'paid', 'void'],
  );
});

test('warehouse staff can neither read nor make payments', async () => {
  const company = await Buyer.open(server);
  const storekeeper = await company.member('warehouse');
  await storekeeper.refused(403, 'GET /supplier-payments');
  await storekeeper.refused(403, 'GET /supplier-invoices');
  await storekeeper.refused(403, 'POST /supplier-payments', { supplierId: company.supplier.id, amount: 1 });
});
