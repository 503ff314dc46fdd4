import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Bakery } from '../../support/bakery.js';
import { inMinutes, Plant } from '../../support/plant.js';
import { startServer } from '../../support/server.js';
import { rowsOfCsv } from '../../support/spreadsheets.js';

const server = await startServer();

test("a stop over the month's end is split at the company's midnight", async () => {
  const plant = await Plant.open(server, { timeZone: 'Asia/Jakarta' });
  await plant.stop('2026-01-31T20:00:00+07:00', '2026-02-01T05:00:00+07:00');
  const month = async (from, to) => {
    const [{ downtimeHours, failures, mttrHours }] = await plant.all(
      `/reports/downtime?from=${from}&to=${to}`,
    );
    return [downtimeHours, failures, mttrHours];
  };
  assert.deepEqual(await month('2026-01-01', '2026-01-31'), ['4.00', 1, '9.00']);
  assert.deepEqual(await month('2026-02-01', '2026-02-28'), ['5.00', 0, null]);
});

test('an open stop counts up to now, and a coming one not yet', async () => {
  const plant = await Plant.open(server);
  await plant.stop(inMinutes(60), inMinutes(120), { reason: 'Maintenance' });
  await plant.stop(inMinutes(-210));
  const { totals } = await plant.get(`/reports/downtime?to=${plant.day(7)}`);
  assert.deepEqual([totals.stops, totals.downtimeHours, totals.mttrHours], [1, '3.50', null]);
});

test('machines stand side by side, with totals over all their hours and the same figures in the CSV', async () => {
  const plant = await Plant.open(server);
  const schedules = [{ validFrom: '2026-01-01', shifts: [{ day: 1, start: '22:00', end: '06:00' }] }];
  const capper = await plant.post('/machines', { name: 'Capper', schedules });
  await plant.post('/machines', { name: 'Scrapped', archived: true });
  await plant.stop('2026-01-05 08:00', '2026-01-05 12:00');
  await plant.stop('2026-01-06 04:00', '2026-01-06 10:00', { machineId: capper.id, reason: 'Jam' });
  await plant.put(`/machines/${capper.id}`, { archived: true });

  const path = '/reports/downtime?from=2026-01-05&to=2026-01-06';
  const { totals, reasons } = await plant.get(`${path}&limit=1`);
  assert.deepEqual(
    [totals.scheduledHours, totals.uptimeHours, totals.availabilityPct],
    ['56.00', '50.00', '89.29'],
  );
  assert.deepEqual(
    reasons.map(({ reason, runningSharePct }) => [reason, runningSharePct]),
    [
      ['Jam', '60.00'],
      ['Breakdown', '100.00'],
    ],
  );
  const rows = rowsOfCsv(await plant.get(`${path}&format=csv`));
  assert.deepEqual(
    rows.map((row) => [row.Machine, row['Downtime (h)'], row['Availability (%)']]),
    [
      ['Capper', '6.00', '75.00'],
      ['Filler', '4.00', '91.67'],
    ],
  );
  assert.equal((await plant.get(`${path}&machineId=${capper.id}`)).totals.downtimeHours, '6.00');
});

test('impossible working hours and periods are refused', async () => {
  const plant = await Plant.open(server);
  const week = (...shifts) => ({ validFrom: '2026-01-01', shifts });
  for (const schedules of [
    [week({ day: 0, start: '08:00', end: '16:00' })],
    [week({ day: 1, start: '08:00', end: '25:00' })],
    [week(), week()],
  ])
    await plant.refused(422, `PUT /machines/${plant.machine.id}`, { schedules });
  for (const days of ['from=2026-01-02&to=2026-01-01', 'from=2026-01-01&to=2026-02-01'])
    await plant.refused(422, `GET /machines/${plant.machine.id}/timeline?${days}`);
});

test('any period can be asked for, unless it holds millions of shifts', async () => {
  const plant = await Plant.open(server);
  await plant.stop('2026-01-05 08:00', '2026-01-05 12:00');
  const always = '/reports/downtime?from=1900-01-01&to=2199-12-31';
  assert.equal((await plant.get(always)).totals.downtimeHours, '4.00');
  assert.equal((await plant.get('/reports/downtime?from=2199-01-01')).totals.scheduledHours, '0.00');
  const schedules = [
    { validFrom: '1900-01-01', shifts: Array(70).fill({ day: 1, start: '08:00', end: '09:00' }) },
  ];
  for (const name of 'ABCDE') await plant.post('/machines', { name, schedules });
  assert.match((await plant.refused(422, `GET ${always}`)).message, /too many shifts/);
});

test('an order runs its machine, and shows the stops inside its run with the hours they cost', async (t) => {
  t.mock.timers.enable({ apis: ['Date'], now: Date.parse('2026-06-01T08:00Z') });
  const wait = (minutes) => t.mock.timers.tick(minutes * 60_000);
  const bakery = await Bakery.open(server);
  await bakery.opening(bakery.flour, 5, 1);
  const { id: machineId } = await bakery.post('/machines', { name: 'Oven' });
  const stop = (reason, end) => bakery.post('/downtimes', { machineId, reason, start: inMinutes(0), end });
  const isListedAs = async (status) => (await bakery.all(`/machines?status=${status}`))[0]?.status === status;

  await stop('Cleaning', inMinutes(2));
  const order = await bakery.plan({ plannedQty: 10, machineId }, 'release');
  assert.equal(
    (await bakery.refused(409, `POST /production-orders/${order.id}/start`)).message,
    'Oven is down (Cleaning)',
  );
  wait(2);
  await bakery.post(`/production-orders/${order.id}/start`);
  assert.ok(await isListedAs('running'));
  wait(3);
  await stop('Jam');
  assert.ok(await isListedAs('down'));
  wait(15);
  await bakery.complete(order, { actualQty: 10 });
  wait(5);

  const { items, downtimeHours } = await bakery.get(`/production-orders/${order.id}/stops`);
  assert.deepEqual(
    [items.map(({ reason, hours }) => [reason, hours]), downtimeHours],
    [[['Jam', '0.25']], '0.25'],
  );
  const { days } = await bakery.get(`/machines/${machineId}/timeline`);
  assert.deepEqual(
    days[0].segments.map(({ state, end }) => `${state} until ${end.slice(11, 16)}`),
    ['idle until 08:00', 'planned until 08:02', 'running until 08:05', 'unplanned until 08:25'],
  );
});
