import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { shiftDay } from '../../domain/dates.js';
import { downtimeOf } from '../../domain/machines/figures.js';
import { periodOf } from '../../domain/machines/period.js';

const MINUTE = 60_000;
const DAY_MINUTES = 1440;
const WINDOW_MINUTES = 9 * DAY_MINUTES;

// Clocks that change at night, at midnight, by half an hour, by a whole day, and not at all.
const PLACES = [
  ['Europe/Berlin', '2026-03-29'],
  ['Europe/Berlin', '2026-10-25'],
  ['America/New_York', '2026-11-01'],
  ['America/Havana', '2025-03-09'],
  ['America/Havana', '2025-11-02'],
  ['America/Santiago', '2025-04-06'],
  ['Australia/Lord_Howe', '2026-04-05'],
  ['Australia/Lord_Howe', '2026-10-04'],
  ['Pacific/Apia', '2011-12-30'],
  ['Asia/Kathmandu', '2026-01-31'],
  ['UTC', '2024-02-29'],
].map(([timeZone, middleDay]) => {
  const clock = new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'short' });
  const origin = Date.parse(shiftDay(middleDay, -4));
  const readings = Array.from({ length: WINDOW_MINUTES }, (_, minute) =>
    clock.format(origin + minute * MINUTE).split(' '),
  );
  return { timeZone, middleDay, origin, readings, [fc.toStringMethod]: () => `${timeZone} ${middleDay}` };
});

function isWorking(schedules, day, time) {
  function shiftsBegunOn(date) {
    const [inForce] = schedules
      .filter(({ validFrom }) => new Date(validFrom) <= date)
      .sort((a, b) => b.validFrom.localeCompare(a.validFrom));
    return (
      inForce?.shifts.filter((shift) => shift.day % 7 === date.getUTCDay()) ?? [
        { start: '00:00', end: '24:00' },
      ]
    );
  }
  const yesterday = new Date(Date.parse(day) - DAY_MINUTES * MINUTE);
  return (
    shiftsBegunOn(new Date(day)).some(({ start, end }) => start <= time && (time < end || end <= start)) ||
    shiftsBegunOn(yesterday).some(({ start, end }) => end <= start && time < end)
  );
}

const ratio = (dividend, divisor) =>
  divisor ? (Math.floor((200 * dividend + divisor) / (2 * divisor)) / 100).toFixed(2) : null;

/** Looks at the wall clock once a minute and keeps count. */
function minuteByMinute({ readings, from, to, now, schedules, stops }) {
  const inPeriod = (minute) => minute < now && readings[minute][0] >= from && readings[minute][0] <= to;
  const minutes = { downtime: 0, scheduled: 0, planned: 0, unplanned: 0, up: 0 };
  const [byDay, byReason, seen] = [{}, {}, new Set()];
  readings.forEach(([day, time], minute) => {
    if (!inPeriod(minute)) return;
    const covering = stops.filter(({ start, end }) => start <= minute && minute < end);
    const stop = covering.find(({ kind }) => kind === 'planned') ?? covering[0];
    for (const each of covering) {
      seen.add(each);
      byReason[each.reason] = (byReason[each.reason] ?? 0) + (each === stop ? 1 : 0);
    }
    if (stop) {
      minutes.downtime++;
      byDay[day] = (byDay[day] ?? 0) + 1;
    }
    if (isWorking(schedules, day, time)) {
      minutes.scheduled++;
      minutes[stop?.kind ?? 'up']++;
    }
  });
  const failures = stops.filter(({ kind, start }) => kind === 'unplanned' && inPeriod(start));
  const repairs = failures.filter(({ isOpen }) => !isOpen).map(({ start, end }) => end - start);
  const inHours = (counts) =>
    Object.fromEntries(Object.entries(counts).map(([key, count]) => [key, ratio(count, 60)]));
  const hours = inHours(minutes);
  return {
    byDay,
    byReason: inHours(byReason),
    totals: {
      stops: seen.size,
      downtimeHours: hours.downtime,
      scheduledHours: hours.scheduled,
      plannedHours: hours.planned,
      unplannedHours: hours.unplanned,
      uptimeHours: hours.up,
      availabilityPct: ratio(100 * minutes.up, minutes.up + minutes.unplanned),
      failures: failures.length,
      mtbfHours: ratio(minutes.up, 60 * failures.length),
      mttrHours: ratio(
        repairs.reduce((total, length) => total + length, 0),
        60 * repairs.length,
      ),
    },
  };
}

/** Keeps the stops that a log would have accepted by `now`. */
function accepted(wishes, now) {
  const stops = [];
  for (const { length, ...wish } of [...wishes].sort((a, b) => a.start - b.start)) {
    const isOpen = wish.kind === 'unplanned' && wish.start + length > now;
    const stop = { ...wish, isOpen, end: isOpen ? now : wish.start + length };
    const mayShare = (other) =>
      other.kind === 'unplanned' && stop.kind === 'planned' && other.start < stop.start;
    if (stop.end > stop.start && stops.every((other) => other.end <= stop.start || mayShare(other)))
      stops.push(stop);
  }
  return stops;
}

const between = (min, max) => fc.noBias(fc.integer({ min, max }));
const clockTime = fc.oneof(
  fc.constantFrom('00:00', '00:30', '01:45', '02:00', '02:30', '23:30'),
  between(0, DAY_MINUTES - 1).map((minute) => new Date(minute * MINUTE).toISOString().slice(11, 16)),
);
const shift = fc.record({
  day: between(1, 7),
  start: clockTime,
  end: fc.oneof(clockTime, clockTime, fc.constant('24:00')),
});
const story = fc.record({
  place: fc.constantFrom(...PLACES),
  firstDay: between(-3, 0),
  moreDays: between(0, 3),
  now: between(3 * DAY_MINUTES, WINDOW_MINUTES),
  weeks: fc.uniqueArray(fc.record({ fromDay: between(-6, 2), shifts: fc.array(shift, { maxLength: 12 }) }), {
    maxLength: 3,
    selector: ({ fromDay }) => fromDay,
  }),
  wishes: fc.array(
    fc.record({
      start: between(0, WINDOW_MINUTES - 1),
      length: fc.oneof(between(1, 90), between(1, 3000)),
      kind: fc.constantFrom('planned', 'unplanned'),
      reason: fc.constantFrom('Jam', 'Belt', 'Power'),
    }),
    { maxLength: 30, size: 'max' },
  ),
});

test('the figures agree with a minute-by-minute count, across time zones and clock changes', () => {
  const agrees = ({
    place: { timeZone, middleDay, origin, readings },
    firstDay,
    moreDays,
    now,
    weeks,
    wishes,
  }) => {
    const [from, to] = [shiftDay(middleDay, firstDay), shiftDay(middleDay, firstDay + moreDays)];
    const schedules = weeks.map(({ fromDay, shifts }) => ({
      validFrom: shiftDay(middleDay, fromDay),
      shifts,
    }));
    const stops = accepted(wishes, now);
    const instantOf = (minute) => origin + minute * MINUTE;
    const spans = stops
      .map((stop) => ({ ...stop, start: instantOf(stop.start), end: instantOf(stop.end) }))
      .reverse();
    const { totals, days, reasons } = downtimeOf(
      [{ schedules, stops: spans }],
      periodOf({ from, to, timeZone, now: instantOf(now) }),
    );
    const minutesOf = (day) => Math.round(60 * day.plannedHours + 60 * day.unplannedHours);
    const byDay = Object.fromEntries(days.map((day) => [day.date, minutesOf(day)]));
    const byReason = Object.fromEntries(reasons.map(({ reason, hours }) => [reason, hours]));
    assert.deepEqual(
      { totals, byDay, byReason },
      minuteByMinute({ readings, from, to, now, schedules, stops }),
    );
  };
  fc.assert(fc.property(story, agrees), { seed: 20260329, numRuns: 400 });
});
