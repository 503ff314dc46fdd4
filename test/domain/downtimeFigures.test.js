import assert from 'node:assert/strict';
import { test } from 'node:test';
import { downtimeOf } from '../../domain/machines/figures.js';
import { periodOf } from '../../domain/machines/period.js';
import { spanOf } from '../../domain/machines/spans.js';
import { timelineOf } from '../../domain/machines/timeline.js';

const LATER = Date.parse('2027-01-01T00:00Z');

const stop = (start, end, kind = 'unplanned', reason = kind) => spanOf({ start, end, kind, reason });

const period = (from, to, { timeZone = 'UTC', now = LATER } = {}) => periodOf({ from, to, timeZone, now });

/** Compares only the figures that `expected` names. */
function assertFigures(machine, days, expected) {
  const { totals } = downtimeOf([{ schedules: [], stops: [], ...machine }], days);
  assert.deepEqual(totals, { ...totals, ...expected });
}

const onWeekdays = (validFrom, start, end) => ({
  validFrom,
  shifts: [1, 2, 3, 4, 5].map((day) => ({ day, start, end })),
});

test('31 Jan 20:00 to 1 Feb 05:00 is 4 h and a failure in January, and 5 h in February', () => {
  const stops = [stop('2026-01-31T20:00Z', '2026-02-01T05:00Z')];
  assertFigures({ stops }, period('2026-01-01', '2026-01-31'), {
    downtimeHours: '4.00',
    failures: 1,
    mttrHours: '9.00',
  });
  assertFigures({ stops }, period('2026-02-01', '2026-02-28'), {
    downtimeHours: '5.00',
    failures: 0,
    mtbfHours: null,
    mttrHours: null,
  });
});

test('01:00 to 04:00 in Berlin is 2 h when the clocks go forward and 4 h when they go back', () => {
  const stops = [
    stop('2026-03-29T01:00+01:00', '2026-03-29T04:00+02:00'),
    stop('2026-10-25T01:00+02:00', '2026-10-25T04:00+01:00'),
  ];
  const inBerlin = (day) => period(day, day, { timeZone: 'Europe/Berlin' });
  assertFigures({ stops }, inBerlin('2026-03-29'), { downtimeHours: '2.00', scheduledHours: '23.00' });
  assertFigures({ stops }, inBerlin('2026-10-25'), { downtimeHours: '4.00', scheduledHours: '25.00' });
});

test('three stops of 20 minutes are 1.00 h', () => {
  const stops = ['08', '09', '10'].map((hour) => stop(`2026-01-05T${hour}:00Z`, `2026-01-05T${hour}:20Z`));
  assertFigures({ stops }, period('2026-01-05', '2026-01-05'), { downtimeHours: '1.00' });
});

test('down since 09:00 is 3.5 h at 12:30, and is left out of MTTR', () => {
  const now = Date.parse('2026-01-05T12:30Z');
  const stops = [{ ...stop('2026-01-05T09:00Z', now), isOpen: true }];
  assertFigures({ stops }, period('2026-01-05', '2026-01-31', { now }), {
    downtimeHours: '3.50',
    scheduledHours: '12.50',
    failures: 1,
    mttrHours: null,
  });
});

test('4 days with breakdowns of 2 h and 4 h and 6 h planned are 93.33% available', () => {
  const stops = [
    stop('2026-01-05T08:00Z', '2026-01-05T10:00Z'),
    stop('2026-01-06T08:00Z', '2026-01-06T12:00Z'),
    stop('2026-01-07T08:00Z', '2026-01-07T14:00Z', 'planned'),
  ];
  assertFigures({ stops }, period('2026-01-05', '2026-01-08'), {
    uptimeHours: '84.00',
    availabilityPct: '93.33',
    mtbfHours: '42.00',
    mttrHours: '3.00',
  });
});

test('time that a breakdown shares with a planned stop counts once, as planned', () => {
  const stops = [
    stop('2026-01-05T09:00Z', '2026-01-05T14:00Z'),
    stop('2026-01-05T10:00Z', '2026-01-05T12:00Z', 'planned'),
  ];
  assertFigures({ stops }, period('2026-01-05', '2026-01-05'), {
    downtimeHours: '5.00',
    plannedHours: '2.00',
    unplannedHours: '3.00',
    mttrHours: '5.00',
  });
});

test("Friday's night shift runs into Saturday, and only stops inside it cost availability", () => {
  const machine = {
    schedules: [onWeekdays('2025-01-01', '22:00', '06:00')],
    stops: [stop('2026-01-10T03:00Z', '2026-01-10T12:00Z')],
  };
  assertFigures(machine, period('2026-01-10', '2026-01-10'), {
    scheduledHours: '6.00',
    downtimeHours: '9.00',
    availabilityPct: '50.00',
  });
  assertFigures(machine, period('2026-01-11', '2026-01-11'), {
    scheduledHours: '0.00',
    availabilityPct: null,
  });
});

test('new working hours apply from their date and leave earlier figures as they were', () => {
  const schedules = [onWeekdays('2026-01-19', '06:00', '22:00'), onWeekdays('2026-01-12', '08:00', '16:00')];
  assertFigures({ schedules }, period('2026-01-05', '2026-01-11'), { scheduledHours: '168.00' });
  assertFigures({ schedules }, period('2026-01-12', '2026-01-18'), { scheduledHours: '40.00' });
  assertFigures({ schedules }, period('2026-01-19', '2026-01-25'), { scheduledHours: '80.00' });
});

test('a holiday, and a period that has not begun, leave nothing to divide by', () => {
  const stops = [stop('2026-12-25T00:00Z', '2027-01-03T00:00Z', 'planned')];
  assertFigures({ stops }, period('2026-12-25', '2026-12-25'), {
    plannedHours: '24.00',
    availabilityPct: null,
  });
  assertFigures({ stops }, period('2027-01-02', '2027-01-02'), {
    stops: 0,
    scheduledHours: '0.00',
    availabilityPct: null,
  });
});

test('reasons are ranked by hours with a running share, and hours are split over the days', () => {
  const { reasons, days } = downtimeOf(
    [
      {
        schedules: [],
        stops: [
          stop('2026-01-05T08:00Z', '2026-01-05T09:00Z', 'planned', 'Cleaning'),
          stop('2026-01-05T23:00Z', '2026-01-06T00:30Z', 'unplanned', 'Jam'),
        ],
      },
      { schedules: [], stops: [stop('2026-01-06T08:00Z', '2026-01-06T08:30Z', 'unplanned', 'Jam')] },
    ],
    period('2026-01-01', '2026-01-31'),
  );
  assert.deepEqual(reasons, [
    { reason: 'Jam', stops: 2, hours: '2.00', sharePct: '66.67', runningSharePct: '66.67' },
    { reason: 'Cleaning', stops: 1, hours: '1.00', sharePct: '33.33', runningSharePct: '100.00' },
  ]);
  assert.deepEqual(days, [
    { date: '2026-01-05', plannedHours: '1.000000', unplannedHours: '1.000000' },
    { date: '2026-01-06', plannedHours: '0.000000', unplannedHours: '1.000000' },
  ]);
});

test('a timeline lays stops over runs over working hours, and shows only plans after now', () => {
  const now = Date.parse('2026-01-05T14:00Z');
  const machine = {
    schedules: [onWeekdays('2026-01-01', '08:00', '16:00')],
    runs: [spanOf({ start: '2026-01-05T09:00Z', end: '2026-01-05T12:00Z' })],
    stops: [
      stop('2026-01-05T10:00Z', '2026-01-05T10:30Z'),
      stop('2026-01-05T15:00Z', '2026-01-05T17:00Z', 'planned'),
    ],
  };
  const [{ segments }] = timelineOf(machine, period('2026-01-05', '2026-01-05', { now }));
  assert.deepEqual(
    segments.map(({ start, end, state }) => `${start.slice(11, 16)}–${end.slice(11, 16)} ${state}`),
    [
      '08:00–09:00 idle',
      '09:00–10:00 running',
      '10:00–10:30 unplanned',
      '10:30–12:00 running',
      '12:00–14:00 idle',
      '15:00–17:00 planned',
    ],
  );
});
