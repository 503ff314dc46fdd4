import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Buyer } from '../../support/buyer.js';
import { startServer } from '../../support/server.js';

const server = await startServer();

async function companyWithOrder(line) {
  const company = await Buyer.open(server);
  return [company, await company.order([{ product: company.goods, ...line }])];
}

async function progressOf(company, order) {
  const { status, lines } = await company.get(`/purchase-orders/${order.id}`);
  return [status, ...lines.map((line) => line.outstandingQty)];
}

const refusedReceipt = (company, order, ...quantities) =>
  company.unpostable(
    'goods-receipts',
    quantities.map((qty) => ({ poLineIdx: 0, qty })),
    { poId: order.id },
  );

test('10 @ 7.00 with 10% tax is worth 77.00, at 7.70, and is invoiced on the supplier’s terms', async () => {
  const [company, order] = await companyWithOrder({ qty: 10, price: 7, taxPct: 10 });
  const receipt = await company.receive(order, [{ qty: 10 }]);
  const [{ value, avgCost }] = await company.all('/stock-balances');
  const { amount, balance, dueDate } = await company.invoiceOf(receipt);
  assert.deepEqual(
    [value, avgCost, amount, balance, dueDate],
    ['77.00', '7.70', '77.00', '77.00', company.day(30)],
  );
  assert.deepEqual(await company.entryOf(receipt), ['Dr inventory 77.00', 'Cr payable 77.00']);
});

test('received one at a time, invoices add up to the order: 3 @ 0.335 and 4 @ 0.005', async () => {
  for (const [price, total, invoices] of [
    ['0.335', '1.01', ['0.34', '0.34', '0.33']],
    ['0.005', '0.02', ['0.01', '0.01', '0.00', '0.00']],
  ]) {
    const [company, order] = await companyWithOrder({ qty: invoices.length, price });
    assert.equal(order.total, total);
    for (const amount of invoices) assert.equal((await company.receive(order, [{ qty: 1 }])).total, amount);
    await company.assertReconciled();
  }
});

test('of 2 cases of 24, 8 pieces and then 1.666667 cases make 48', async () => {
  const company = await Buyer.open(server);
  const [product, cases] = await company.productInCases();
  const order = await company.order([{ product, qty: 2, unitId: cases.id, price: 10 }]);
  await company.receive(order, [{ qty: 8, unitId: company.unit.id }]);
  assert.deepEqual(await progressOf(company, order), ['partial', '1.666667']);
  await company.receive(order, [{ qty: '1.666667' }]);
  assert.deepEqual(await progressOf(company, order), ['received', '0']);
  assert.deepEqual(await company.stockOf(product), { qty: '48', value: '20.00' });
});

test('only an admin gives a billed price, and the order is used up at its own', async () => {
  const [company, order] = await companyWithOrder({ qty: 10, price: 7, taxPct: 10 });
  const storekeeper = await company.member('warehouse');
  await storekeeper.refused(403, 'POST /goods-receipts', {
    poId: order.id,
    lines: [{ poLineIdx: 0, qty: 4, price: 8 }],
  });
  assert.equal((await company.receive(order, [{ qty: 4, price: 8 }])).total, '35.20');
  assert.equal((await company.receive(order, [{ qty: 6 }])).total, '46.20');
  await company.assertReconciled();
});

test('a service is billed with the receipt, to cogs, and makes no stock move', async () => {
  const company = await Buyer.open(server);
  const order = await company.order([
    { product: company.goods, qty: 10, price: 7 },
    { product: await company.product('Freight', { type: 'service' }), qty: 1, price: 15 },
  ]);
  const receipt = await company.receive(order, [{ qty: 10 }, { qty: 1 }]);
  assert.deepEqual(await company.entryOf(receipt), [
    'Dr inventory 70.00',
    'Dr cogs 15.00',
    'Cr payable 85.00',
  ]);
  assert.deepEqual(
    (await company.all('/stock-moves')).map((move) => move.productName),
    ['A'],
  );
  await company.refused(422, 'POST /purchase-returns', { receiptId: receipt.id, lines: [receipt.lines[1]] });

  await company.reverse('goods-receipts', receipt);
  assert.equal(await company.balanceOf('cogs'), '0.00');
  await company.assertReconciled();
});

test('more than is outstanding is refused, on one line or over two', async () => {
  const [company, order] = await companyWithOrder({ qty: 20, price: 1 });
  await company.receive(order, [{ qty: 8 }]);
  assert.equal(
    (await refusedReceipt(company, order, 13)).message,
    'Cannot receive 13 pc of A: only 12 outstanding',
  );
  assert.deepEqual(Object.keys((await refusedReceipt(company, order, 7, 6)).fields), ['lines.1.qty']);
  assert.deepEqual(await progressOf(company, order), ['partial', '12']);
});

test('an order that has received goods is closed, not cancelled, and neither kind takes more', async () => {
  const [company, order] = await companyWithOrder({ qty: 20, price: 1 });
  await company.receive(order, [{ qty: 8 }]);
  await company.refused(409, `POST /purchase-orders/${order.id}/cancel`);
  await company.post(`/purchase-orders/${order.id}/close`);
  assert.match((await refusedReceipt(company, order, 1)).message, /closed/);

  const unwanted = await company.order([{ product: company.goods, qty: 1, price: 1 }]);
  await company.post(`/purchase-orders/${unwanted.id}/cancel`);
  assert.match((await refusedReceipt(company, unwanted, 1)).message, /cancelled/);
});

test('reversing a receipt voids its invoice and reopens its order, unless that was closed', async () => {
  const [company, order] = await companyWithOrder({ qty: 20, price: 1 });
  const [first, second] = [
    await company.receive(order, [{ qty: 8 }]),
    await company.receive(order, [{ qty: 12 }]),
  ];
  await company.reverse('goods-receipts', second);
  assert.deepEqual(await progressOf(company, order), ['partial', '12']);
  await company.reverse('goods-receipts', first);
  assert.deepEqual(await progressOf(company, order), ['confirmed', '20']);
  const { status, balance } = await company.invoiceOf(first);
  assert.deepEqual([status, balance], ['void', '0.00']);

  const whole = await company.receive(order, [{ qty: 20 }]);
  assert.equal(whole.total, '20.00');
  await company.post(`/purchase-orders/${order.id}/close`);
  await company.reverse('goods-receipts', whole);
  assert.equal((await progressOf(company, order))[0], 'closed');
  await company.assertReconciled();
});

test('a mistyped receipt of 10 @ 700 is reversed once the delivery that used its cost is', async () => {
  const company = await Buyer.open(server);
  await company.opening(company.goods, 10, 5);
  const receipt = await company.buy(company.goods, 10, 700);
  const delivery = await company.deliver(company.goods, 1);
  const { message } = await company.refused(409, `POST /goods-receipts/${receipt.id}/reverse`);
  assert.match(message, new RegExp(`${delivery.number}.*a purchase return`));
  await company.reverse('delivery-notes', delivery);
  await company.reverse('goods-receipts', receipt);
  assert.deepEqual(await company.stockOf(company.goods), { qty: '10', value: '50.00' });
  assert.deepEqual([await company.balanceOf('cogs'), await company.balanceOf('payable')], ['0.00', '0.00']);
});

test('a payment or a return on its invoice blocks a receipt’s reversal while it stands; a draft does not', async () => {
  const company = await Buyer.open(server);
  const receipt = await company.owe(100);
  await company.draftReturn(receipt, 1);
  await company.draftPayment(1, { allocations: [{ invoiceId: receipt.invoiceId, amount: 1 }] });
  const [payment, sentBack] = [await company.pay(40), await company.sendBack(receipt, 5)];
  const refusal = async () =>
    (await company.refused(409, `POST /goods-receipts/${receipt.id}/reverse`)).message;
  const because = `${receipt.number} cannot be reversed because of`;

  assert.equal(await refusal(), `${because} ${sentBack.number} and ${payment.number}. Reverse those first.`);
  await company.reverse('purchase-returns', sentBack);
  assert.equal(await refusal(), `${because} ${payment.number}. Reverse that first.`);
  await company.reverse('supplier-payments', payment);
  await company.reverse('goods-receipts', receipt);
  assert.equal(await company.balanceOf('payable'), '0.00');
  await company.assertReconciled();
});
