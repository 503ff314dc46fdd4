// Days and shifts are set by the clock on the wall. A wall time here is that reading as if it were UTC, so that its
// days all have 24 hours; a period turns wall times into instants.
import { tzOffset } from '@date-fns/tz';
import { DAY, isoOf, MINUTE } from '../dates.js';
import { byStart, clipped, merged, shared } from './spans.js';

export const wallMidnight = (day) => Date.parse(day);

/** The stretches between clock changes, as spans of wall time with their `offset` from UTC. */
function steadyStretches(timeZone, start, end) {
  const offsetAt = (time) => Math.round(tzOffset(timeZone, new Date(time)) * MINUTE);
  const stretches = [];
  let current = { start: -Infinity, offset: offsetAt(start) };
  for (let time = start; time < end; time += DAY) {
    if (offsetAt(time + DAY) === current.offset) continue;
    let before = time;
    let change = time + DAY;
    while (change - before > 1) {
      const middle = Math.floor((before + change) / 2);
      if (offsetAt(middle) === current.offset) before = middle;
      else change = middle;
    }
    stretches.push({ ...current, end: change + current.offset });
    current = { start: change + offsetAt(change), offset: offsetAt(change) };
  }
  return [...stretches, { ...current, end: Infinity }];
}

/** A day on which the clock changes comes in two pieces. */
function joinedByDay(pieces) {
  const days = [];
  for (const piece of pieces.sort(byStart)) {
    const last = days[days.length - 1];
    if (last && piece.day <= last.day) last.end = piece.end;
    else days.push(piece);
  }
  return days;
}

/**
 * The whole days `from` to `to` in a time zone. `days` has a span for each, `elapsed` is the part of them that is not
 * after `now`, and `whenClockShows(wallSpans)` gives the instants at which the clock shows those times: twice for the
 * hour that is repeated in autumn, and never for the one skipped in spring.
 */
export function periodOf({ from, to, timeZone, now }) {
  const wall = { start: wallMidnight(from), end: wallMidnight(to) + DAY };
  const stretches = steadyStretches(timeZone, wall.start - DAY, wall.end + DAY);
  // Neighbouring stretches overlap on the wall where the clock goes back, so every second one is taken together.
  const alternating = [0, 1].map((turn) => stretches.filter((_, index) => index % 2 === turn));
  const asInstants = (wallSpans) =>
    alternating
      .flatMap((some) => shared(wallSpans, some))
      .map(({ of, start, end, within: { offset } }) => ({
        day: of.day,
        start: start - offset,
        end: end - offset,
      }));

  const wallDays = [];
  for (let start = wall.start; start < wall.end; start += DAY)
    wallDays.push({ day: isoOf(start).slice(0, 10), start, end: start + DAY });
  const whenClockShows = (wallSpans) => merged(asInstants(wallSpans));
  return {
    wall,
    now: +now,
    days: joinedByDay(asInstants(wallDays)),
    elapsed: clipped(whenClockShows([wall]), [{ start: -Infinity, end: +now }]),
    whenClockShows,
  };
}
