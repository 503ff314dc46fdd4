import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Buyer } from '../../support/buyer.js';
import { startServer } from '../../support/server.js';

const company = await Buyer.open(await startServer());
const purchaser = await company.member('purchaser');
const line = { productId: company.goods.id, qty: 10 };

const submitted = () =>
  purchaser.make(
    'purchase-requests',
    { note: 'Running low', lines: [{ ...line, neededBy: company.day(7) }] },
    'submit',
  );
const approved = async () => company.post(`/purchase-requests/${(await submitted()).id}/approve`);
const reread = (request) => company.get(`/purchase-requests/${request.id}`);
const draftOrder = (...requests) =>
  company.draft('purchase-orders', [{ ...line, price: 2 }], {
    supplierId: company.supplier.id,
    requestIds: requests.map(({ id }) => id),
  });

test('a purchaser submits a request, and only an owner or an admin approves it', async () => {
  const request = await submitted();
  const path = `/purchase-requests/${request.id}`;
  assert.match(request.number, /^PR-\d{4}-0001$/);
  assert.equal(request.requestedByEmail, purchaser.email);
  await purchaser.refused(409, `PUT ${path}`, { note: 'More' });
  await purchaser.refused(403, `POST ${path}/approve`);
  await purchaser.refused(403, `POST ${path}/reject`, { note: 'No' });
  const { status, approvedByEmail, note } = await company.post(`${path}/approve`);
  assert.deepEqual([status, approvedByEmail, note], ['approved', company.email, 'Running low']);
});

test('a rejection needs a note, keeps the requester’s own, and is final', async () => {
  const path = `/purchase-requests/${(await submitted()).id}`;
  await company.refused(422, `POST ${path}/reject`);
  await company.post(`${path}/reject`, { note: 'Too dear' });
  const { status, note, requestNote } = await company.get(path);
  assert.deepEqual([status, note, requestNote], ['rejected', 'Too dear', 'Running low']);
  await company.refused(409, `POST ${path}/approve`);
});

test('confirming an order makes its requests ordered, and no second order can take them', async () => {
  const requests = [await approved(), await approved()];
  const [first, second] = [await draftOrder(...requests), await draftOrder(requests[1])];
  assert.equal((await reread(requests[0])).status, 'approved');
  const order = await company.post(`/purchase-orders/${first.id}/confirm`);
  for (const request of requests) {
    const { status, poNumber } = await reread(request);
    assert.deepEqual([status, poNumber], ['ordered', order.number]);
  }
  const { message } = await company.refused(409, `POST /purchase-orders/${second.id}/confirm`);
  assert.equal(message, `${requests[1].number} has already been ordered on ${order.number}`);

  await company.post(`/purchase-orders/${second.id}/cancel`);
  assert.equal((await reread(requests[1])).status, 'ordered');
});

test('a request that is not approved cannot be ordered', async () => {
  const [sound, waiting] = [await approved(), await submitted()];
  const { message } = await company.refused(
    409,
    `POST /purchase-orders/${(await draftOrder(sound, waiting)).id}/confirm`,
  );
  assert.equal(message, `${waiting.number} has not been approved`);
  assert.equal((await reread(sound)).status, 'approved');
});

test('cancelling an order lets its requests be ordered again', async () => {
  const request = await approved();
  const order = await draftOrder(request);
  await company.post(`/purchase-orders/${order.id}/confirm`);
  await company.post(`/purchase-orders/${order.id}/cancel`);
  const again = await company.post(`/purchase-orders/${(await draftOrder(request)).id}/confirm`);
  assert.equal((await reread(request)).poId, again.id);
});

test('of two orders that race for one request, one wins', async () => {
  const request = await approved();
  const replies = await company.race(
    'purchase-orders',
    [await draftOrder(request), await draftOrder(request)],
    'confirm',
  );
  assert.deepEqual(
    replies.map(({ status }) => status),
    [200, 409],
  );
});
