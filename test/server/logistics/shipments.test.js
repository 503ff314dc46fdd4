import assert from 'node:assert/strict';
import { test } from 'node:test';
import { race } from '../../support/client.js';
import { Company } from '../../support/company.js';
import { startServer } from '../../support/server.js';

const server = await startServer();

/** A truck that carries 100 kg, and sacks of 25 kg to deliver. */
async function depot() {
  const company = await Company.open(server);
  const sack = await company.product('Sack', { weightKg: 25 });
  await company.opening(sack, 100, 1);
  const truck = await company.post('/vehicles', { plate: 'B 123', capacityKg: 100 });
  const planFor = (notes) => ({ vehicleId: truck.id, deliveryNoteIds: notes.map(({ id }) => id) });
  return {
    ...{ company, sack, truck, planFor },
    note: (qty = 1) => company.deliver(sack, qty),
    ship: (notes, ...actions) => company.make('shipments', planFor(notes), ...actions),
    statusOf: async (entity, { id }) => (await company.get(`/${entity}/${id}`)).status,
  };
}

test('departure and arrival follow through to the notes and the vehicle, and post nothing', async () => {
  const { company, truck, note, ship, statusOf } = await depot();
  const notes = [await note(), await note()];
  const shipment = await ship(notes);
  const statuses = async () => [
    await statusOf('shipments', shipment),
    await statusOf('delivery-notes', notes[1]),
    await statusOf('vehicles', truck),
    (await company.get('/reports/home')).shipmentsInTransit,
  ];
  assert.deepEqual(await statuses(), ['planned', 'posted', 'available', 0]);
  await company.post(`/shipments/${shipment.id}/depart`);
  assert.deepEqual(await statuses(), ['in_transit', 'shipped', 'on_trip', 1]);
  const arrived = await company.post(`/shipments/${shipment.id}/arrive`);
  assert.deepEqual(await statuses(), ['delivered', 'delivered', 'available', 0]);
  assert.ok(arrived.departAt <= arrived.arriveAt);
  assert.deepEqual(await company.entryOf(shipment), []);

  await ship([await note()], 'depart');
  await company.post(`/shipments/${shipment.id}/arrive`);
  assert.equal(await statusOf('vehicles', truck), 'on_trip', 'a retried arrival does not end the next trip');
  await company.assertReconciled();
});

test('only posted notes that stand can be shipped', async () => {
  const { company, sack, note, planFor } = await depot();
  const draft = await company.draft('delivery-notes', [{ product: sack, qty: 1 }], { customerName: 'Inn' });
  const reversed = await note();
  const reversal = await company.reverse('delivery-notes', reversed);
  for (const unfit of [draft, reversed, reversal])
    await company.refused(409, 'POST /shipments', planFor([unfit]));
  const posted = await note();
  for (const notes of [[], [posted, posted]]) await company.refused(422, 'POST /shipments', planFor(notes));
});

test('a note is in one shipment at most, and is free again once taken out', async () => {
  const { company, note, ship, planFor } = await depot();
  const [first, second] = [await note(), await note()];
  const numbersOf = async (query) =>
    (await company.all(`/delivery-notes?${query}`)).map(({ number }) => number);
  const shipment = await ship([first, second]);
  const { message } = await company.refused(409, 'POST /shipments', planFor([second]));
  assert.equal(message, `${second.number} is already in a shipment planned for B 123`);

  await company.put(`/shipments/${shipment.id}`, planFor([first]));
  assert.deepEqual(await numbersOf('unplanned=true'), [second.number]);
  assert.deepEqual(await numbersOf(`shipmentId=${shipment.id}`), [first.number]);
  await company.delete(`/shipments/${shipment.id}`);
  const delivered = await ship([first, second], 'depart', 'arrive');
  assert.match(
    (await company.refused(409, 'POST /shipments', planFor([first]))).message,
    new RegExp(delivered.number),
  );
});

test('weight over capacity gives a warning, and the shipment may still leave', async () => {
  const { company, note, ship } = await depot();
  assert.deepEqual((await ship([await note(4)])).warnings, []);
  const feathers = await company.product('Feathers');
  await company.opening(feathers, 1, 1);
  const heavy = await ship([await note(3), await note(2), await company.deliver(feathers, 1)], 'depart');
  assert.deepEqual(heavy.warnings, ['The load weighs 125 kg, which is over the 100 kg capacity of B 123']);
  assert.deepEqual(
    heavy.notes.map(({ isWeighed }) => isWeighed),
    [true, true, false],
  );
});

test('a vehicle on a trip joins no second shipment, and only its arrival frees it', async () => {
  const { company, truck, note, ship, planFor } = await depot();
  const trip = await ship([await note()], 'depart');
  const { message } = await company.refused(409, 'POST /shipments', planFor([await note()]));
  assert.equal(message, `B 123 is on a trip until ${trip.number} arrives`);
  await company.refused(409, `PUT /vehicles/${truck.id}`, { status: 'available' });
  assert.equal((await company.put(`/vehicles/${truck.id}`, { capacityKg: 90 })).status, 'on_trip');
  assert.equal((await company.post('/vehicles', { plate: 'B 9', status: 'on_trip' })).status, 'available');
});

test('a vehicle in maintenance can be planned for, but does not leave', async () => {
  const { company, truck, note, ship } = await depot();
  await company.put(`/vehicles/${truck.id}`, { status: 'maintenance' });
  const { id } = await ship([await note()]);
  assert.equal(
    (await company.refused(409, `POST /shipments/${id}/depart`)).message,
    'B 123 is in maintenance',
  );
});

test('two shipments that race for one vehicle, or for one note, leave one winner and one refusal', async () => {
  const { company, note, ship, planFor } = await depot();
  const plan = planFor([await note()]);
  const [planned, unplanned] = await race(
    [plan, plan].map((body) => company.send('POST', '/shipments', body)),
  );
  assert.deepEqual([planned.status, unplanned.body.error.code], [201, 'already_shipped']);

  const rivals = [planned.body, await ship([await note()])];
  const [won, lost] = await race(rivals.map(({ id }) => company.send('POST', `/shipments/${id}/depart`)));
  assert.deepEqual([won.status, lost.status], [200, 409]);
  assert.equal(lost.body.error.message, `B 123 is on a trip until ${won.body.number} arrives`);
  assert.equal((await company.all('/delivery-notes?status=shipped')).length, 1);
  await company.assertReconciled();
});

test('a reversed note leaves its shipment and follows it no further', async () => {
  const { company, note, ship } = await depot();
  const [kept, refused] = [await note(1), await note(4)];
  const shipment = await ship([kept, refused], 'depart');
  await company.reverse('delivery-notes', refused);
  const arrived = await company.post(`/shipments/${shipment.id}/arrive`);
  assert.deepEqual([arrived.deliveryNoteIds, arrived.weightKg, arrived.warnings], [[kept.id], '25', []]);
  const { status, shipmentId } = await company.get(`/delivery-notes/${refused.id}`);
  assert.deepEqual([status, shipmentId], ['shipped', null]);
  await company.assertReconciled();
});

test('a planned shipment whose only note was reversed cannot leave until it has another', async () => {
  const { company, note, ship, planFor } = await depot();
  const only = await note();
  const { id } = await ship([only]);
  await company.reverse('delivery-notes', only);
  assert.equal((await company.refused(409, `POST /shipments/${id}/depart`)).code, 'empty');
  await company.put(`/shipments/${id}`, planFor([await note()]));
  assert.equal((await company.post(`/shipments/${id}/depart`)).status, 'in_transit');
});

test('a trip can be recorded afterwards, but not ahead of time or arriving before it left', async () => {
  const { company, note, ship } = await depot();
  const { id } = await ship([await note()]);
  const at = (day, time) => `${company.day(day)}T${time}:00.000Z`;
  await company.refused(422, `POST /shipments/${id}/depart`, { departAt: at(2, '08:00') });
  await company.post(`/shipments/${id}/depart`, { departAt: at(-1, '08:00') });
  await company.refused(422, `POST /shipments/${id}/arrive`, { arriveAt: at(-1, '07:59') });
  const trip = await company.post(`/shipments/${id}/arrive`, { arriveAt: at(-1, '09:30') });
  assert.deepEqual([trip.departAt, trip.arriveAt], [at(-1, '08:00'), at(-1, '09:30')]);
});
