import { groupBy } from '../collections.js';
import { DAY, HOUR, MINUTE } from '../dates.js';
import { wallMidnight } from './period.js';
import { clipped, merged } from './spans.js';

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

const ROUND_THE_CLOCK = WEEKDAYS.map((day) => ({ day, start: '00:00', end: '00:00' }));

function sinceMidnight(clock) {
  const [hours, minutes] = clock.split(':').map(Number);
  return hours * HOUR + minutes * MINUTE;
}

/** A shift that does not end later in the day ends on the next one. */
export const endsNextDay = ({ start, end }) => end <= start;

const weekOf = (shifts) =>
  groupBy(
    shifts.map((shift) => ({
      day: shift.day,
      start: sinceMidnight(shift.start),
      end: sinceMidnight(shift.end) + (endsNextDay(shift) ? DAY : 0),
    })),
    ({ day }) => day,
  );

export const oldestFirst = (schedules) => [...schedules].sort((a, b) => (a.validFrom < b.validFrom ? -1 : 1));

/** The weekly shifts in force on a day. Until its first schedule, a machine works round the clock. */
export const shiftsOn = (schedules, day) =>
  oldestFirst(schedules).findLast(({ validFrom }) => validFrom <= day)?.shifts ?? ROUND_THE_CLOCK;

/** The wall days on which each schedule's shifts begin, from the eve of a period to its end. */
function termsOf(schedules, { wall }) {
  const starts = oldestFirst(schedules).map(({ validFrom, shifts }) => ({
    start: wallMidnight(validFrom),
    shifts,
  }));
  const terms = [{ start: -Infinity }, ...starts].map((term, index) => ({
    ...term,
    end: starts[index]?.start ?? Infinity,
  }));
  return clipped(terms, [{ start: wall.start - DAY, end: wall.end }]);
}

/** About how many shifts `workingTime` has to lay out. */
export const shiftCount = (schedules, period) =>
  termsOf(schedules, period)
    .filter(({ shifts }) => shifts)
    .reduce(
      (count, { start, end, shifts }) =>
        count + Math.max(1, shifts.length / WEEKDAYS.length) * ((end - start) / DAY),
      0,
    );

function shiftsDuring(term) {
  if (!term.shifts) return [term];
  const week = weekOf(term.shifts);
  const shifts = [];
  for (let midnight = term.start; midnight < term.end; midnight += DAY) {
    for (const { start, end } of week.get(new Date(midnight).getUTCDay() || 7) ?? [])
      shifts.push({ start: midnight + start, end: midnight + end });
  }
  return shifts;
}

/** A machine's working time around a period. A night shift follows the hours in force on the day it begins. */
export const workingTime = (schedules, period) =>
  period.whenClockShows(merged(termsOf(schedules, period).flatMap(shiftsDuring)));

/** Shifts as people give them: `{start, end, days}` for each pair of times. */
export const patternsOf = (shifts) =>
  [...groupBy(shifts, ({ start, end }) => start + end).values()].map((same) => ({
    start: same[0].start,
    end: same[0].end.replace('24:', '00:'),
    days: WEEKDAYS.filter((day) => same.some((shift) => shift.day === day)),
  }));

export const shiftsOf = (patterns) =>
  patterns.flatMap(({ start, end, days }) => days.map((day) => ({ day, start, end })));
