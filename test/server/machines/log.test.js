import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { inMinutes, Plant } from '../../support/plant.js';
import { startServer } from '../../support/server.js';

const server = await startServer();
const MAINTENANCE = { reason: 'Maintenance' };

test('a machine is down while a stop covers now, and Home counts it', async () => {
  const plant = await Plant.open(server);
  const seen = async () => [await plant.status(), (await plant.get('/reports/home')).machinesDown];
  await plant.stop(inMinutes(60), inMinutes(90), MAINTENANCE);
  assert.deepEqual(await seen(), ['idle', 0]);
  const stop = await plant.stop(inMinutes(-30));
  assert.deepEqual(await seen(), ['down', 1]);
  await plant.post('/machines', { name: 'Capper' });
  assert.deepEqual(
    (await plant.all('/machines?status=down')).map(({ name }) => name),
    ['Filler'],
  );
  await plant.post(`/downtimes/${stop.id}/end`);
  assert.deepEqual(await seen(), ['idle', 0]);
  assert.equal((await plant.put(`/machines/${plant.machine.id}`, { status: 'down' })).status, 'idle');
});

test('a reason brings its kind, and a new one joins the list once, whatever its case and spaces', async () => {
  const plant = await Plant.open(server);
  const usual = await plant.all('/downtime-reasons');
  const stops = [
    await plant.stop('2026-01-05 08:00', '2026-01-05 09:00', { reason: ' cleaning ' }),
    await plant.stop('2026-01-05 09:00', '2026-01-05 10:00', { reason: 'Cleaning', kind: 'unplanned' }),
    await plant.stop('2026-01-05 10:00', '2026-01-05 11:00', { reason: 'Fire  drill', kind: 'planned' }),
    await plant.stop('2026-01-05 11:00', '2026-01-05 12:00', { reason: 'FIRE DRILL' }),
  ];
  assert.deepEqual(
    stops.map(({ reason, kind }) => `${reason}, ${kind}`),
    ['Cleaning, planned', 'Cleaning, unplanned', 'Fire drill, planned', 'Fire drill, planned'],
  );
  assert.equal((await plant.all('/downtime-reasons')).length, usual.length + 1);

  await plant.put(`/downtime-reasons/${stops[2].reasonId}`, { name: 'Drill' });
  assert.equal((await plant.get(`/downtimes/${stops[3].id}`)).reason, 'Drill');
  assert.equal(
    (await plant.refused(409, `DELETE /downtime-reasons/${stops[2].reasonId}`)).message,
    'Used in 2 stops',
  );
});

test('a stop ends after it starts, and only a planned one with an end may lie ahead', async () => {
  const plant = await Plant.open(server);
  const problem = async (...stop) => (await plant.refusedStop(422, ...stop)).fields;
  assert.deepEqual(await problem('2026-01-05 08:00', '2026-01-05 08:00'), {
    end: 'The end must be after the start',
  });
  assert.deepEqual(await problem(inMinutes(5)), { start: 'Only a planned stop may lie in the future' });
  assert.deepEqual(await problem(inMinutes(-5), inMinutes(5)), {
    end: 'Only a planned stop may lie in the future',
  });
  assert.deepEqual(await problem(inMinutes(5), null, MAINTENANCE), {
    end: 'A stop in the future needs an end',
  });
});

test('stops may touch but not overlap, and the refusal names the one in the way in company time', async () => {
  const plant = await Plant.open(server, { timeZone: 'Europe/Berlin' });
  const first = await plant.stop('2026-01-05 07:00', '2026-01-05 10:00');
  await plant.stop('2026-01-05 10:00', '2026-01-05 11:00');
  const { message, details } = await plant.refusedStop(409, '2026-01-05 06:00', '2026-01-05 07:01', {
    reason: 'Never saved',
  });
  assert.equal(message, 'This overlaps the stop “Breakdown”, 5 Jan 2026, 08:00 – 11:00');
  assert.equal(details.stop.id, first.id);
  assert.deepEqual(await plant.all('/downtime-reasons?q=never'), []);

  await plant.refusedStop(409, '2026-01-04 08:00');
  await plant.refused(409, `PUT /downtimes/${first.id}`, { end: '2026-01-05T10:00:01Z' });
  await plant.refused(409, `PUT /downtimes/${first.id}`, { end: null });
  await plant.stop('2026-01-05 08:00', '2026-01-05 09:00', {
    machineId: (await plant.post('/machines', { name: 'Capper' })).id,
  });
});

test('of eight requests that open a stop on one machine at once, one succeeds', async () => {
  const plant = await Plant.open(server);
  const replies = await Promise.all(
    Array.from({ length: 8 }, () => plant.send('POST', '/downtimes', plant.stopOf(inMinutes(0)))),
  );
  assert.deepEqual(replies.map(({ status }) => status).sort(), [201, ...Array(7).fill(409)]);
  assert.equal((await plant.all('/downtimes')).length, 1);
});

test('a breakdown may run into a later planned stop, and nothing else may overlap one', async () => {
  const plant = await Plant.open(server);
  await plant.stop('2026-01-05 10:00', '2026-01-05 12:00', MAINTENANCE);
  await plant.refusedStop(409, '2026-01-05 10:00', '2026-01-05 13:00');
  await plant.refusedStop(409, '2026-01-05 11:00', '2026-01-05 13:00');
  await plant.refusedStop(409, '2026-01-05 09:00', '2026-01-05 11:00', MAINTENANCE);
  const breakdown = await plant.stop('2026-01-05 09:00');
  await plant.put(`/downtimes/${breakdown.id}`, { end: '2026-01-05T13:00:00Z' });
  await plant.refused(409, `PUT /downtimes/${breakdown.id}`, { kind: 'planned' });
});

test('an open planned stop that time has carried into the next one can still be ended', async (t) => {
  const plant = await Plant.open(server);
  await plant.stop(inMinutes(5), inMinutes(60), MAINTENANCE);
  const cleaning = await plant.stop(inMinutes(-5), null, { reason: 'Cleaning' });
  t.mock.timers.enable({ apis: ['Date'], now: Date.parse(inMinutes(10)) });
  assert.equal((await plant.post(`/downtimes/${cleaning.id}/end`)).end, inMinutes(0));
});

test('each correction and the deletion record who, when and what the stop was before', async () => {
  const plant = await Plant.open(server);
  const planner = await plant.member('planner');
  const body = { ...plant.stopOf('2026-01-05 08:00', '2026-01-05 09:00'), id: randomUUID() };
  const { id, version } = await plant.post('/downtimes', body);
  const correction = { end: '2026-01-05T11:00:00+01:00', reason: 'jam', version };
  assert.deepEqual(
    await planner.put(`/downtimes/${id}`, correction),
    await planner.put(`/downtimes/${id}`, correction),
  );
  assert.equal(
    (await plant.refused(409, `PUT /downtimes/${id}`, { note: 'Late', version })).code,
    'stale_version',
  );
  assert.equal((await plant.timeline('2026-01-05')).figures.downtimeHours, '2.00');

  await plant.delete(`/downtimes/${id}`);
  await plant.refused(404, `GET /downtimes/${id}`);
  assert.equal((await plant.post('/downtimes', body)).deleted, true);
  assert.equal((await plant.timeline('2026-01-05')).figures.downtimeHours, '0.00');
  const { history } = await plant.get(`/downtimes/${id}/history`);
  assert.deepEqual(
    history.map(({ action, doneByEmail, before }) => [action, doneByEmail, before.reason, before.end]),
    [
      ['corrected', planner.email, 'Breakdown', '2026-01-05T09:00:00.000Z'],
      ['deleted', plant.email, 'Jam', '2026-01-05T10:00:00.000Z'],
    ],
  );
  assert.ok(history.every(({ doneAt }) => doneAt > inMinutes(-10)));
  await plant.stop('2026-01-05 08:00', '2026-01-05 09:00');
});

test('the log is paged latest first, and narrowed by status, days and words', async () => {
  const plant = await Plant.open(server);
  await plant.delete(`/downtimes/${(await plant.stop('2026-01-01 08:00', null, { note: 'mistake' })).id}`);
  await plant.stop('2026-01-31 20:00', '2026-02-01 05:00', { note: 'night' });
  await plant.stop(inMinutes(-5), null, { note: 'now', reason: 'Jam' });
  await plant.stop(inMinutes(60), inMinutes(70), { note: 'soon', ...MAINTENANCE });
  const notes = async (query) => (await plant.all(`/downtimes?${query}`, 1)).map(({ note }) => note).join();
  for (const [query, expected] of Object.entries({
    'q=filler': 'soon,now,night',
    'q=JAM': 'now',
    'q=Night': 'night',
    'status=begun': 'now,night',
    'status=open': 'now',
    'status=coming': 'soon',
    'status=deleted': 'mistake',
    'from=2026-02-01&to=2026-02-01': 'night',
  }))
    assert.equal(await notes(query), expected, query);
});

test('a machine with history is archived, not deleted, and then takes no new stops', async () => {
  const plant = await Plant.open(server);
  const path = `/machines/${plant.machine.id}`;
  const stop = await plant.stop(inMinutes(-30));
  assert.equal((await plant.refused(409, `DELETE ${path}`)).message, 'Used in 1 stop');
  assert.match(
    (await plant.refused(409, `PUT ${path}`, { archived: true })).message,
    /End the stop on Filler/,
  );
  await plant.post(`/downtimes/${stop.id}/end`);
  await plant.put(path, { archived: true });
  assert.equal((await plant.refusedStop(422, inMinutes(0))).message, 'Filler is archived');
  assert.equal((await plant.put(`/downtimes/${stop.id}`, { note: 'Scrapped' })).note, 'Scrapped');
});

test('stops are for planners and managers of their own company', async () => {
  const [plant, other] = [await Plant.open(server), await Plant.open(server)];
  const stop = await plant.stop(inMinutes(-5), null, { note: 'Ours alone' });
  const storekeeper = await plant.member('warehouse');
  await storekeeper.refused(403, 'POST /downtimes', plant.stopOf(inMinutes(-5)));
  assert.doesNotMatch(JSON.stringify(await storekeeper.get('/machines')), /Ours alone/);
  await other.refused(422, 'POST /downtimes', plant.stopOf('2026-01-05 08:00', '2026-01-05 09:00'));
  for (const request of [
    `GET /downtimes/${stop.id}/history`,
    `POST /downtimes/${stop.id}/end`,
    `DELETE /downtimes/${stop.id}`,
    `GET /machines/${plant.machine.id}/timeline`,
  ]) {
    await other.refused(404, request);
    await storekeeper.refused(403, request);
  }
});
