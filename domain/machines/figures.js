// The figures of docs/machines.md. Time is added up in whole milliseconds, and rounded only as it is given out.
// A stop here is a span with its `kind`, its `reason`, and `isOpen` if its end is only now.
import { HOUR } from '../dates.js';
import { divide, QTY_DECIMALS } from '../decimal.js';
import { clipped, flattened, lengthOf, shared } from './spans.js';
import { workingTime } from './workingHours.js';

const quotient = (dividend, divisor, decimals = 2) =>
  divisor ? divide(String(dividend), String(divisor), decimals).toFixed(decimals) : null;

export const hoursOf = (time) => quotient(time, HOUR);

const percentOf = (part, whole) => quotient(`${part}00`, whole);

const isPlanned = ({ kind }) => kind === 'planned';

/** The time that one machine's stops take up inside `bounds`, with any shared time counted once. */
export const stoppedTime = (stops, bounds) => clipped(flattened(stops), bounds);

export const stopsIn = (stops, { elapsed: [bounds] }) =>
  bounds ? stops.filter(({ start, end }) => start < bounds.end && end > bounds.start) : [];

const NO_TIME = {
  stops: 0,
  downtime: 0,
  scheduled: 0,
  planned: 0,
  unplanned: 0,
  failures: 0,
  repairs: 0,
  repairTime: 0,
};

function tallyOf({ schedules, stops, stopped }, period) {
  const working = shared(workingTime(schedules, period), period.elapsed);
  const lost = shared(stopped, working);
  const planned = lengthOf(lost.filter(({ of }) => isPlanned(of)));
  const failures = stops.filter((stop) => !isPlanned(stop) && stop.start >= period.elapsed[0].start);
  const repaired = failures.filter(({ isOpen }) => !isOpen);
  return {
    stops: stops.length,
    downtime: lengthOf(stopped),
    scheduled: lengthOf(working),
    planned,
    unplanned: lengthOf(lost) - planned,
    failures: failures.length,
    repairs: repaired.length,
    repairTime: lengthOf(repaired),
  };
}

const added = (total, tally) =>
  Object.fromEntries(Object.entries(total).map(([key, value]) => [key, value + tally[key]]));

function figuresOf({ stops, downtime, scheduled, planned, unplanned, failures, repairs, repairTime }) {
  const uptime = scheduled - planned - unplanned;
  return {
    stops,
    downtimeHours: hoursOf(downtime),
    scheduledHours: hoursOf(scheduled),
    plannedHours: hoursOf(planned),
    unplannedHours: hoursOf(unplanned),
    uptimeHours: hoursOf(uptime),
    availabilityPct: percentOf(uptime, scheduled - planned),
    failures,
    mtbfHours: quotient(uptime, failures * HOUR),
    mttrHours: quotient(repairTime, repairs * HOUR),
  };
}

function rankedReasons(logs) {
  const reasons = new Map();
  for (const { stops, stopped } of logs) {
    for (const { reason } of stops) {
      if (!reasons.has(reason)) reasons.set(reason, { reason, stops: 0, time: 0 });
      reasons.get(reason).stops++;
    }
    for (const { reason, start, end } of stopped) reasons.get(reason).time += end - start;
  }
  const ranked = [...reasons.values()].sort((a, b) => b.time - a.time || (a.reason < b.reason ? -1 : 1));
  const whole = ranked.reduce((total, { time }) => total + time, 0);
  let soFar = 0;
  return ranked.map(({ time, ...reason }) => ({
    ...reason,
    hours: hoursOf(time),
    sharePct: percentOf(time, whole),
    runningSharePct: percentOf((soFar += time), whole),
  }));
}

/** With more decimals than are shown, since a chart adds days up to weeks and months. */
function hoursPerDay(logs, period) {
  const days = new Map(period.days.map(({ day }) => [day, { planned: 0, unplanned: 0 }]));
  for (const { stopped } of logs) {
    for (const { of, within, start, end } of shared(stopped, period.days))
      days.get(within.day)[of.kind] += end - start;
  }
  return [...days]
    .filter(([, { planned, unplanned }]) => planned || unplanned)
    .map(([day, { planned, unplanned }]) => ({
      date: day,
      plannedHours: quotient(planned, HOUR, QTY_DECIMALS),
      unplannedHours: quotient(unplanned, HOUR, QTY_DECIMALS),
    }));
}

/**
 * For machines given as `{schedules, stops}`: the figures of `each` and their `totals`, the `reasons` ranked by hours,
 * and the `days` on which any of them stood.
 */
export function downtimeOf(machines, period) {
  const logs = machines.map(({ schedules, stops }) => ({
    schedules,
    stops: stopsIn(stops, period),
    stopped: stoppedTime(stops, period.elapsed),
  }));
  const tallies = logs.map((log) => tallyOf(log, period));
  return {
    each: tallies.map(figuresOf),
    totals: figuresOf(tallies.reduce(added, NO_TIME)),
    reasons: rankedReasons(logs),
    days: hoursPerDay(logs, period),
  };
}
