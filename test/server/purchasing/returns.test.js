import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Buyer } from '../../support/buyer.js';
import { startServer } from '../../support/server.js';

const server = await startServer();

const refusedReturn = async (company, ...draft) =>
  company.refused(409, `POST /purchase-returns/${(await company.draftReturn(...draft)).id}/post`);

test('2 of 10 @ 7 go back from an average of 6: payable 14.00, inventory 12.00, adjustment 2.00', async () => {
  const company = await Buyer.open(server);
  await company.opening(company.goods, 10, 5);
  const receipt = await company.buy(company.goods, 10, 7);
  const sentBack = await company.posted(
    'purchase-returns',
    [{ product: company.goods, qty: 2, unitCost: 99 }],
    { receiptId: receipt.id },
  );
  assert.deepEqual(await company.entryOf(sentBack), [
    'Dr payable 14.00',
    'Cr inventory 12.00',
    'Cr adjustment 2.00',
  ]);
  assert.equal(sentBack.lines[0].unitCost, '7.00');
  assert.deepEqual(await company.openBalances(), ['56.00']);
  assert.equal((await company.get(`/purchase-orders/${receipt.poId}`)).status, 'received');

  await company.reverse('purchase-returns', sentBack);
  assert.deepEqual(await company.stockOf(company.goods), { qty: '20', value: '120.00' });
  assert.deepEqual(await company.openBalances(), ['70.00']);
  assert.equal((await company.sendBack(receipt, 10)).total, '70.00');
  await company.assertReconciled();
});

test('goods that were cheaper than the average go back at a loss', async () => {
  const company = await Buyer.open(server);
  await company.opening(company.goods, 10, 9);
  const sentBack = await company.sendBack(await company.buy(company.goods, 10, 7), 2);
  assert.deepEqual(await company.entryOf(sentBack), [
    'Dr payable 14.00',
    'Cr inventory 16.00',
    'Dr adjustment 2.00',
  ]);
});

test('returns share out the unreturned amount, and never add up to more than was received', async () => {
  const company = await Buyer.open(server);
  await company.opening(company.goods, 10, 5);
  const receipt = await company.buy(company.goods, 3, '3.333333');
  assert.equal(
    (await refusedReturn(company, receipt, 4)).message,
    'Cannot return 4 pc of A: only 3 left to return',
  );
  for (const total of ['3.33', '3.34', '3.33'])
    assert.equal((await company.sendBack(receipt, 1)).total, total);
  assert.equal((await refusedReturn(company, receipt, '0.000001')).code, 'over_return');
  assert.deepEqual(await company.openBalances(), ['0.00']);
  await company.assertReconciled();
});

test('a product that came on two lines goes back at their joint price, tax included', async () => {
  const company = await Buyer.open(server);
  const product = company.goods;
  const order = await company.order([
    { product, qty: 10, price: 6, taxPct: 10 },
    { product, qty: 2, price: 0 },
  ]);
  const receipt = await company.receive(order, [{ qty: 10 }, { qty: 2 }]);
  assert.equal((await company.sendBack(receipt, 11)).total, '60.50');
});

test('returning the shown remainder in cases takes exactly what is left', async () => {
  const company = await Buyer.open(server);
  const [product, cases] = await company.productInCases();
  const receipt = await company.receive(
    await company.order([{ product, qty: 2, unitId: cases.id, price: 10 }]),
    [{ qty: 2 }],
  );
  assert.equal((await company.sendBack(receipt, 8)).total, '3.33');
  const { items } = await company.get(`/goods-receipts/${receipt.id}/returnable`);
  assert.deepEqual([items[0].qty, items[0].unitCode], ['1.666667', 'case']);
  assert.equal((await company.posted('purchase-returns', items, { receiptId: receipt.id })).total, '16.67');
  assert.deepEqual(await company.stockOf(product), { qty: '0', value: '0.00' });
  assert.deepEqual((await company.get(`/goods-receipts/${receipt.id}/returnable`)).items, []);
});

test('a return needs goods from its receipt, in stock, and a date no earlier than theirs', async () => {
  const company = await Buyer.open(server);
  const receipt = await company.owe(10, { date: company.day(-2) });
  const other = { productId: (await company.product('B')).id, qty: 1 };
  const { message } = await company.refused(422, 'POST /purchase-returns', {
    receiptId: receipt.id,
    lines: [other],
  });
  assert.equal(message, 'Line 1: B is not on the receipt');
  assert.equal((await refusedReturn(company, receipt, 1, { date: company.day(-3) })).code, 'too_early');
  await company.deliver(company.goods, 9);
  assert.equal(
    (await refusedReturn(company, receipt, 2)).message,
    'Insufficient stock of A in W1 (available 1)',
  );
  assert.deepEqual(await company.openBalances(), ['10.00']);
});

test('nothing goes back from a draft receipt, a reversed one or a reversal', async () => {
  const company = await Buyer.open(server);
  await company.opening(company.goods, 10, 5);
  const receipt = await company.owe(10);
  const reversal = await company.reverse('goods-receipts', receipt);
  const draft = await company.draft('goods-receipts', [{ poLineIdx: 0, qty: 1 }], { poId: receipt.poId });
  for (const unfit of [draft, receipt, reversal])
    assert.equal((await refusedReturn(company, unfit, 1)).code, 'wrong_status');
});

test('of two returns that race for one receipt, one wins and one is told what is left', async () => {
  const company = await Buyer.open(server);
  await company.opening(company.goods, 50, 1);
  const receipt = await company.owe(10);
  const [winner, loser] = await company.race('purchase-returns', [
    await company.draftReturn(receipt, 6),
    await company.draftReturn(receipt, 6),
  ]);
  assert.deepEqual([winner.status, loser.status], [200, 409]);
  assert.equal(loser.body.error.message, 'Cannot return 6 pc of A: only 4 left to return');
  assert.deepEqual(await company.openBalances(), ['4.00']);
  await company.assertReconciled();
});
