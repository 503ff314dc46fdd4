import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { badCellsIn } from '../../../domain/imports/badCells.js';
import { Plant } from '../../support/plant.js';
import { startServer } from '../../support/server.js';
import { csv } from '../../support/spreadsheets.js';

const server = await startServer();

const BOTTLING_LINE = new URL('../../../../shared/data/bottling-line/downtimes.csv', import.meta.url);

test('an old log is read in company time, with its machines, reasons and kinds filled in', async () => {
  const plant = await Plant.open(server, { timeZone: 'Europe/Berlin' });
  const file = csv(
    'machine,start,end,reason,kind,note',
    'FILLER,2026-01-05 08:00,2026-01-05 09:00,,,',
    'filler,2026-01-05 08:30,2026-01-05 10:00,cleaning,,Weekly',
    'Capper,2026-01-05T10:00:00Z,2026-01-05T11:00:00Z,Audit,Planned,',
  );
  assert.equal((await plant.post('/imports/downtimes?dryRun=true', file)).preview.length, 3);
  assert.deepEqual(await plant.all('/downtimes'), []);

  assert.equal((await plant.post('/imports/downtimes', file)).created, 3);
  assert.equal((await plant.post('/imports/downtimes', file)).created, 0);
  assert.deepEqual(
    (await plant.all('/downtimes')).map((stop) => [
      stop.machineName,
      stop.start,
      stop.reason,
      stop.kind,
      stop.note,
    ]),
    [
      ['Capper', '2026-01-05T10:00:00.000Z', 'Audit', 'planned', null],
      ['Filler', '2026-01-05T07:30:00.000Z', 'Cleaning', 'planned', 'Weekly'],
      ['Filler', '2026-01-05T07:00:00.000Z', 'Unknown', 'unplanned', null],
    ],
  );
});

test('every row that breaks a rule of the log is named, and nothing is imported', async () => {
  const plant = await Plant.open(server);
  await plant.stop('2026-01-05 08:00', '2026-01-05 12:00');
  const { fields } = await plant.refused(
    422,
    'POST /imports/downtimes',
    csv(
      'machine,start,end',
      'Filler,2026-01-05 07:00,2026-01-05 09:00',
      'Filler,2026-01-05 11:00,2026-01-05 13:00',
      'Capper,2026-01-05 09:00,2026-01-05 08:00',
      'Capper,2190-01-05 08:00,2190-01-05 09:00',
      'Capper,2026-01-06 08:00,2026-01-06 09:00:40',
      'Capper,2026-01-06 08:00,2026-01-06 09:00:40',
    ),
  );
  const logged = 'This overlaps the stop “Breakdown”, 5 Jan 2026, 08:00 – 12:00';
  assert.deepEqual(fields, {
    'rows.2.end': logged,
    'rows.3.start': logged,
    'rows.4.end': 'The end must be after the start',
    'rows.5.start': 'Only a planned stop may lie in the future',
    'rows.7.start': 'This overlaps row 6, 6 Jan 2026, 08:00 – 09:00:40',
  });
  assert.deepEqual([(await plant.all('/machines')).length, (await plant.all('/downtimes')).length], [1, 1]);
});

test(
  "a real bottling line's log has six overlapping rows, and 131.48 h without them",
  { skip: !existsSync(BOTTLING_LINE) && 'the bottling line data is not here' },
  async () => {
    const plant = await Plant.open(server);
    const lines = readFileSync(BOTTLING_LINE, 'utf8').split('\n');
    const overlapping = [951, 952, 953, 955, 956, 957];
    const { fields } = await plant.refused(422, 'POST /imports/downtimes', csv(...lines));
    assert.deepEqual(
      badCellsIn({ fields }).map(({ row }) => row),
      overlapping,
    );

    await plant.post(
      '/imports/downtimes',
      csv(...lines.filter((_, index) => !overlapping.includes(index + 1))),
    );
    const { totals, charts } = await plant.get('/reports/downtime');
    const { totals: december } = await plant.get('/reports/downtime?from=2022-12-01&to=2022-12-31');
    assert.deepEqual([totals.stops, totals.downtimeHours], [1382, '131.48']);
    assert.deepEqual([december.stops, december.downtimeHours], [266, '50.24']);
    assert.match(charts.days.points.find(({ label }) => label.startsWith('Dec')).unplannedHours, /^50\.24/);
  },
);
