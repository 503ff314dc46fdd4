// Stops and working hours as people read them. `format` comes from `formatsFor`.
import { HOUR, isoOf, MINUTE } from '../dates.js';
import { endsNextDay } from './workingHours.js';

export const DAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

/** "3 Mar 2026, 08:00 – 11:00", with the second date only where it differs. */
export function timesText({ start, end }, format) {
  if (!end) return `since ${format.dateTime(start)}`;
  const [from, to] = [start, end].map((time) => format.dateTime(time));
  const isSameDay = from.split(',')[0] === to.split(',')[0];
  return `${from} – ${isSameDay ? format.time(end) : to}`;
}

/** Adds the seconds of a time that has any, for where a few of them make the difference. */
function toTheSecond({ dateTime, time }) {
  const exact = (show) => (instant) => show(instant) + isoOf(instant).slice(16, 19).replace(':00', '');
  return { dateTime: exact(dateTime), time: exact(time) };
}

/** `other` is a stop in the log, or a `row` of the file being imported. */
export const overlapMessage = (other, format) =>
  `This overlaps ${other.row ? `row ${other.row}` : `the stop “${other.reason}”`}, ${timesText(other, toTheSecond(format))}`;

const partsOf = (time) =>
  [time / HOUR, (time % HOUR) / MINUTE, (time % MINUTE) / 1000].map((part) => Math.max(0, Math.floor(part)));

/** "1:05:09", for a timer. */
export function timerText(time) {
  const [hours, ...rest] = partsOf(time);
  return [hours, ...rest.map((part) => String(part).padStart(2, '0'))].join(':');
}

/** "2 h 5 min", "3 min 30 s" or "45 s". */
export function durationText(time) {
  const [hours, minutes, seconds] = partsOf(time);
  const parts = [hours && `${hours} h`, minutes && `${minutes} min`, !hours && seconds && `${seconds} s`];
  return parts.filter(Boolean).join(' ') || '0 s';
}

/** "Mon–Fri" or "Mon, Wed". */
export function daysText(days) {
  if (days.length === DAY_NAMES.length) return 'Every day';
  const names = days.map((day) => DAY_NAMES[day - 1].slice(0, 3));
  const isUnbroken = days.length > 2 && days[days.length - 1] - days[0] === days.length - 1;
  return isUnbroken ? `${names[0]}–${names[names.length - 1]}` : names.join(', ');
}

export function shiftText({ start, end }) {
  if (end === '00:00') return start === end ? 'All day' : `${start} – 24:00`;
  return `${start} – ${end}${endsNextDay({ start, end }) ? ' next day' : ''}`;
}

/** What a correction changed, such as "Reason: Jam → Breakdown". */
export function changesIn(before, after, format) {
  const { dateTime } = toTheSecond(format);
  const asText = (value) => value;
  const fields = [
    ['Machine', 'machineName', asText],
    ['Start', 'start', dateTime],
    ['End', 'end', dateTime],
    ['Reason', 'reason', asText],
    ['Kind', 'kind', asText],
    ['Note', 'note', asText],
  ];
  return fields
    .filter(([, key]) => before[key] !== after[key])
    .map(
      ([label, key, show]) =>
        `${label}: ${[before, after].map((stop) => (stop[key] ? show(stop[key]) : 'none')).join(' → ')}`,
    );
}
