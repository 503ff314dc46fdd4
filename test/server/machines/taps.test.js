import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import { inMinutes, Plant } from '../../support/plant.js';
import { startServer } from '../../support/server.js';

const server = await startServer();

// The clock stands still unless a test moves it, so corrected times can be compared exactly.
beforeEach((t) => t.mock.timers.enable({ apis: ['Date'], now: Date.now() }));

/** The same instant by the clock of a phone that is two hours fast. */
const byFastClock = (minutes) => inMinutes(minutes + 120);

const sent = (body) => ({ ...body, sentAt: byFastClock(0) });

test('taps from a phone whose clock is two hours fast land at the true times, and retries change nothing', async (t) => {
  for (const [method, suffix] of [
    ['put', ''],
    ['post', '/end'],
  ]) {
    const plant = await Plant.open(server);
    const stopped = { ...plant.stopOf(byFastClock(-30)), id: randomUUID() };
    const runningAgain = { end: byFastClock(-10) };
    await plant.post('/downtimes', sent(stopped));
    const stop = await plant[method](`/downtimes/${stopped.id}${suffix}`, sent(runningAgain));
    assert.deepEqual([stop.start, stop.end], [inMinutes(-30), inMinutes(-10)]);

    t.mock.timers.tick(60_000);
    const clockPutRight = { sentAt: inMinutes(0) };
    assert.deepEqual(await plant.post('/downtimes', { ...stopped, ...clockPutRight }), stop);
    assert.deepEqual(
      await plant[method](`/downtimes/${stop.id}${suffix}`, { ...runningAgain, ...clockPutRight }),
      stop,
    );
  }
});

test('a slow request from a right clock moves nothing', async () => {
  const plant = await Plant.open(server);
  assert.equal((await plant.stop(inMinutes(-30), null, { sentAt: inMinutes(-0.05) })).start, inMinutes(-30));
});

test('sentAt never shifts a typed start, a correction or a plan', async () => {
  const plant = await Plant.open(server);
  const typed = await plant.stop(inMinutes(-60));
  const ended = await plant.put(`/downtimes/${typed.id}`, sent({ ...typed, end: byFastClock(-10) }));
  assert.deepEqual([ended.start, ended.end], [inMinutes(-60), inMinutes(-10)]);
  const corrected = await plant.put(
    `/downtimes/${typed.id}`,
    sent({ start: inMinutes(-50), end: inMinutes(-20) }),
  );
  assert.deepEqual([corrected.start, corrected.end], [inMinutes(-50), inMinutes(-20)]);
  const planned = await plant.stop(inMinutes(600), inMinutes(660), sent({ reason: 'Maintenance' }));
  assert.deepEqual([planned.start, planned.end], [inMinutes(600), inMinutes(660)]);
});

test('no clock is wrong enough to put a breakdown in the future or before 1900', async () => {
  const plant = await Plant.open(server);
  await plant.refusedStop(422, byFastClock(30), null, sent({}));
  await plant.refusedStop(422, '1950-01-01 08:00', null, { sentAt: '2199-01-01T08:00:00Z' });
});

test('a stop begun and ended with no signal is judged whole, so a later stop is not in its way', async () => {
  const plant = await Plant.open(server);
  await plant.stop(inMinutes(-20));
  const path = `/downtimes/${randomUUID()}/end`;
  const taps = { stop: plant.stopOf(byFastClock(-60)), end: byFastClock(-50) };
  const stop = await plant.post(path, sent(taps));
  assert.deepEqual([stop.start, stop.end], [inMinutes(-60), inMinutes(-50)]);
  assert.deepEqual(await plant.post(path, { ...taps, sentAt: byFastClock(3) }), stop);
});

test('if its first tap arrived after all, the whole stop only ends it', async () => {
  const plant = await Plant.open(server);
  const stop = plant.stopOf(byFastClock(-60));
  const { id } = await plant.post('/downtimes', sent(stop));
  await plant.post(`/downtimes/${id}/end`, sent({ stop, end: byFastClock(-50) }));
  assert.deepEqual(
    (await plant.all('/downtimes')).map(({ start, end }) => [start, end]),
    [[inMinutes(-60), inMinutes(-50)]],
  );
});

test('taps stay in order although the first request was slower than the next', async () => {
  const plant = await Plant.open(server);
  const first = await plant.stop(byFastClock(-10), null, { sentAt: byFastClock(-0.05) });
  const { start, end } = await plant.post(`/downtimes/${first.id}/end`, sent({ end: byFastClock(-9.99) }));
  const second = await plant.stop(byFastClock(-9.98), null, sent({ reason: 'Jam' }));
  assert.ok(start < end);
  assert.equal(second.start, end);
});

test('"Running again" cuts a planned stop short, but does not stretch one that someone else has ended', async () => {
  const plant = await Plant.open(server);
  const { id } = await plant.stop(inMinutes(-30), inMinutes(30), { reason: 'Maintenance' });
  assert.equal((await plant.post(`/downtimes/${id}/end`, sent({ end: byFastClock(-5) }))).end, inMinutes(-5));
  assert.match(
    (await plant.refused(409, `POST /downtimes/${id}/end`, sent({ end: byFastClock(-1) }))).message,
    /had already ended/,
  );
});

test('sentAt leaves a past stop that was typed to the minute where it is', async () => {
  const plant = await Plant.open(server);
  const typed = ['2025-05-01T08:00:00.000Z', '2025-05-01T09:30:00.000Z'];
  const { start, end } = await plant.stop(...typed, sent());
  assert.deepEqual([start, end], typed);
});
