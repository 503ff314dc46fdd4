import assert from 'node:assert/strict';
import { test } from 'node:test';
import { companyWithProduct } from '../../support/company.js';
import { startServer } from '../../support/server.js';

const server = await startServer();

async function openingTenAtFive() {
  const [company, product] = await companyWithProduct(server);
  return { company, product, opening: await company.opening(product, 10, 5, { date: company.day(-40) }) };
}

async function remainingByDate(company, product) {
  const moves = await company.all(`/stock-moves?productId=${product.id}`);
  return moves.filter((move) => move.remainingQty !== '0').map((move) => [move.date, move.remainingQty]);
}

test('a mistyped receipt is undone once the delivery that used its cost has been reversed', async () => {
  const { company, product } = await openingTenAtFive();
  const receipt = await company.buy(product, 10, 700);
  const note = await company.deliver(product, 1);
  const { message } = await company.refused(409, `POST /goods-receipts/${receipt.id}/reverse`);
  assert.match(message, new RegExp(`because of ${note.number}.*purchase return.*adjustment`));

  await company.reverse('delivery-notes', note);
  await company.reverse('goods-receipts', receipt);
  assert.deepEqual(await company.stockOf(product), { qty: '10', value: '50.00' });
  assert.deepEqual([await company.balanceOf('cogs'), await company.balanceOf('payable')], ['0.00', '0.00']);
  await company.assertReconciled();
});

test('a reversal is a linked mirror, dated today, at the original value', async () => {
  const { company, product } = await openingTenAtFive();
  const note = await company.deliver(product, 4, { date: company.day(-1) });
  await company.buy(product, 6, 50);
  const reversal = await company.reverse('delivery-notes', note);
  const original = await company.get(`/delivery-notes/${note.id}`);

  assert.deepEqual([reversal.reversalOfId, reversal.date], [note.id, company.day()]);
  assert.notEqual(reversal.number, note.number);
  assert.deepEqual([original.reversedById, original.status], [reversal.id, 'posted']);
  assert.deepEqual(await company.entryOf(reversal), ['Dr inventory 20.00', 'Cr cogs 20.00']);
});

test('goods that had gone out come back to their shelves and age layers', async () => {
  const { company, product } = await openingTenAtFive();
  await company.adjust([{ product, qty: 5, shelfId: (await company.shelf('A-1')).id }], {
    date: company.day(-10),
  });
  await company.reverse('delivery-notes', await company.deliver(product, 12));
  assert.deepEqual(await company.shelvesOf(product), { 'A-1': '5', GENERAL: '10' });
  assert.deepEqual(await remainingByDate(company, product), [
    [company.day(-10), '5'],
    [company.day(-40), '10'],
  ]);
});

test('goods that had come in leave their own shelf and age layer, not the oldest', async () => {
  const { company, product } = await openingTenAtFive();
  const gain = await company.adjust([{ product, qty: 5, shelfId: (await company.shelf('A-1')).id }]);
  await company.reverse('adjustments', gain);
  assert.deepEqual(await company.shelvesOf(product), { GENERAL: '10' });
  assert.deepEqual(await remainingByDate(company, product), [[company.day(-40), '10']]);
});

test('a back-dated delivery posted since is in the way; one from another warehouse is not', async () => {
  const { company, product } = await openingTenAtFive();
  const { id: warehouseId } = await company.post('/warehouses', { name: 'W2' });
  const [here, there] = [
    await company.opening(product, 1, 5),
    await company.opening(product, 1, 5, { warehouseId }),
  ];
  await company.deliver(product, 1, { date: company.day(-20) });
  assert.equal((await company.refused(409, `POST /adjustments/${here.id}/reverse`)).code, 'reverse_blocked');
  assert.equal((await company.reverse('adjustments', there)).reversalOfId, there.id);
});

test('reversing twice gives the one reversal, which cannot itself be reversed', async () => {
  const { company, opening } = await openingTenAtFive();
  const [first, second] = await Promise.all([1, 2].map(() => company.reverse('adjustments', opening)));
  assert.equal(second.id, first.id);
  assert.equal((await company.all('/journal-entries')).length, 2);
  assert.equal((await company.refused(409, `POST /adjustments/${first.id}/reverse`)).code, 'reversal');
});

test('only an owner or an admin reverses, and never a draft', async () => {
  const { company, product, opening } = await openingTenAtFive();
  await (await company.member('warehouse')).refused(403, `POST /adjustments/${opening.id}/reverse`);
  const draft = await company.draft('adjustments', [{ product, qty: 1 }]);
  assert.equal((await company.refused(409, `POST /adjustments/${draft.id}/reverse`)).code, 'wrong_status');
});

test('a reversed transfer keeps its status, but is no longer listed as in transit', async () => {
  const { company, product } = await openingTenAtFive();
  const route = {
    fromWarehouseId: company.warehouse.id,
    toWarehouseId: (await company.post('/warehouses', { name: 'W2' })).id,
  };
  await company.reverse('transfers', await company.posted('transfers', [{ product, qty: 1 }], route));
  assert.deepEqual(await company.all('/transfers?status=in_transit'), []);
  assert.equal((await company.all('/transfers?status=in_transit&standing=false')).length, 2);
});
