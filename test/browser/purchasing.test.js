import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startBrowser } from '../support/browser.js';
import { Buyer } from '../support/buyer.js';
import { startServer } from '../support/server.js';

const server = await startServer();
const open = await startBrowser(server);

test('acceptance 5: paying 40 of 100 leaves 60 in the payables report, and 70 is then refused', async () => {
  const company = await Buyer.open(server);
  const receipt = await company.owe(100);
  const phone = await open({ as: await company.member('purchaser') });
  async function enterPayment(amount) {
    await phone.menu('Purchasing', 'Supplier payments');
    await phone.tap('New supplier payment');
    await phone.pick('Supplier', 'Mill');
    await phone.fill({ Amount: amount });
  }
  await enterPayment('40');
  await phone.sees('Owed: 100.00 USD');
  await phone.confirm('Post');
  await phone.sees('Invoices', receipt.number);

  await phone.visit('reports/payables');
  await phone.sees('Mill', '60.00 USD');
  await enterPayment('70');
  await phone.tap('Post');
  await phone.sees('Cannot pay 70.00: only 60.00 is owed to Mill');
  assert.deepEqual(await company.openBalances(), ['60.00']);
});

test('acceptance 12: the warehouse role does not see the Supplier payment screen', async () => {
  const company = await Buyer.open(server);
  const phone = await open({ as: await company.member('warehouse') });
  await phone.menu('Stock');
  await phone.sees('Goods receipts');
  await phone.seesNo('Purchasing');
  await phone.seesNo(/supplier payment/i);
  for (const screen of ['supplier-payments', 'supplier-payments/form']) {
    await phone.visit(screen);
    await phone.sees('Quick actions');
    await phone.seesNo(/supplier payment/i);
  }
});

test('a day’s purchasing: request, approval, order, receipt, return and payment, each by its role', async () => {
  const company = await Buyer.open(server);
  const purchaser = await open({ as: await company.member('purchaser') });
  await purchaser.menu('Purchasing', 'Purchase requests');
  await purchaser.tap('New purchase request');
  await purchaser.pick('Add line', 'A');
  await purchaser.fill({ Quantity: '10', 'Needed by': company.day(7) });
  await purchaser.confirm('Submit');
  await purchaser.sees(/^Submitted by/);

  const admin = await open({ as: await company.member('admin') });
  await admin.menu('Purchasing', 'Purchase requests');
  await admin.tap(/PR-\d+-0001/);
  await admin.tap('Approve');
  await admin.fill({ Note: 'Buy from Mill' });
  await admin.tap('Approve');
  await admin.sees(/^Approved by/);

  await purchaser.page.reload();
  await purchaser.sees('Buy from Mill');
  await purchaser.tap('Make an order');
  await purchaser.pick('Supplier', 'Mill');
  await purchaser.tap(/^A .*10.pc/);
  await purchaser.fill({ Price: '7', Tax: '10' });
  await purchaser.confirm('Confirm');
  await purchaser.sees(/^Confirmed by/);
  await purchaser.tap('Back');
  await purchaser.sees('Ordered');
  await purchaser.seesNo('Make an order');

  const [order] = await company.all('/purchase-orders');
  const storekeeper = await open({ as: await company.member('warehouse') });
  await storekeeper.tap('Receive goods');
  await storekeeper.pick('Purchase order', order.number);
  await storekeeper.sees('Outstanding: 10 pc');
  await storekeeper.confirm('Post');
  await storekeeper.sees(/^Posted by/);

  const [receipt] = await company.all('/goods-receipts');
  await purchaser.visit('purchase-returns');
  await purchaser.tap('New purchase return');
  await purchaser.pick('Goods receipt', receipt.number);
  await purchaser.sees('Left to return: 10 pc');
  await purchaser.fill({ Quantity: '2', Reason: 'Damp' });
  await purchaser.confirm('Post');
  await purchaser.tap(/^Off the invoice 15.40/);
  await purchaser.tap('Pay this invoice');
  await purchaser.sees('Total to pay', 'Open: 61.60 USD');
  await purchaser.confirm('Post');
  await purchaser.sees('Invoices');

  assert.deepEqual(await company.stockOf(company.goods), { qty: '8', value: '61.60' });
  assert.deepEqual([await company.balanceOf('cash'), await company.balanceOf('payable')], ['-61.60', '0.00']);
  await company.assertReconciled();
});

test('a payment goes by hand to the newer invoice, from a new bank account', async () => {
  const company = await Buyer.open(server);
  await company.owe(100);
  const newer = await company.owe(30);
  const phone = await open({ as: await company.member('purchaser'), screen: 'supplier-payments/form' });
  await phone.pick('Supplier', 'Mill');
  await phone.select('Paid from', 'Another cash or bank account');
  await phone.fill({ 'Account code': '1020' });
  await phone.pick('Add invoice', newer.number);
  await phone.sees('Open: 30.00 USD');
  await phone.fill({ Amount: '25' });
  await phone.confirm('Post');
  await phone.sees(/^Posted by/);
  assert.deepEqual(await company.openBalances(), ['100.00', '5.00']);
  assert.equal(await company.balanceOf('1020'), '-25.00');
});

test('an order takes two approved requests, and fills its prices from a list made in the editor', async () => {
  const company = await Buyer.open(server);
  const request = ({ id }) =>
    company.make('purchase-requests', { lines: [{ productId: id, qty: 4 }] }, 'submit', 'approve');
  const requests = [await request(company.goods), await request(await company.product('B'))];
  const phone = await open({ as: company });
  await phone.menu('Master', 'Price lists');
  await phone.tap('New price list');
  await phone.fill({ Name: 'Spring' });
  await phone.pick('Add price', 'A');
  await phone.fill({ Price: '2.5' });
  await phone.tap('Save');
  await phone.sees('1 price');

  await phone.visit('purchase-orders/form');
  await phone.pick('Supplier', 'Mill');
  for (const { number } of requests) {
    await phone.pick('Add approved request', number);
    await phone.button(`Remove ${number}`).waitFor();
  }
  await phone.pick('Fill prices from a list', 'Spring');
  await phone.sees(/^1 price filled from Spring.*none for B \(pc\)/, '10.00 USD');
  await phone.tap(/^B .*4.pc/);
  await phone.fill({ Price: '1' });
  await phone.confirm('Confirm');
  await phone.sees(/^Confirmed by/, '14.00 USD');
  assert.equal((await company.all('/purchase-requests?status=ordered')).length, 2);
});
