import { tzOffset } from '@date-fns/tz';
import { unique } from '../collections.js';
import { DAY, MINUTE } from '../dates.js';

const LONGEST_TIME = 80;
const EXAMPLE = '2026-03-31 14:05';

const MONTHS = 'january february march april may june july august september october november december'.split(
  ' ',
);
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /;
const CLOCK =
  /^(?<date>.+?)(?:,? at |,? |t)(?<hour>\d\d?)[:.](?<minute>\d\d)(?:[:.](?<second>\d\d)(?:[.,](?<fraction>\d+))?)? ?(?:(?<half>[ap])\.?m\.?)? ?(?<zone>.*)$/;
const ZONE = /^(?:z|utc|gmt)?(?:([+-])(0?\d|1[0-4]):?([0-5]\d)?)?$/;

const monthNamed = (word) => (word.length < 3 ? 0 : MONTHS.findIndex((name) => name.startsWith(word)) + 1);

/** Midnight UTC of a day in milliseconds, or null if there is no such day. */
function dayAt(year, month, day) {
  if (!/^(\d\d|[12]\d{3})-\d\d?-\d\d?$/.test(`${year}-${month}-${day}`)) return null;
  const date = new Date(Date.UTC(Number(year.padStart(4, '20')), month - 1, Number(day)));
  return date.getUTCMonth() === month - 1 && date.getUTCDate() === Number(day) ? +date : null;
}

/** The day meant where the day is written before the month, and where it is written after. */
function dayReadings(text) {
  const parts = text
    .replace(WEEKDAY, '')
    .replace(/(\d)(?:st|nd|rd|th)\b/, '$1')
    .split(/[-/., ]+/);
  if (parts.length !== 3) return {};
  const [first, second, third] = parts;
  const certain = (day) => ({ dayFirst: day, monthFirst: day });
  if (monthNamed(first)) return certain(dayAt(third, monthNamed(first), second));
  if (first.length === 4) return certain(dayAt(first, monthNamed(second) || second, third));
  if (monthNamed(second)) return certain(dayAt(third, monthNamed(second), first));
  // 26-03-04 may as well start with its year.
  if (third.length < 4 && text.includes('-')) return {};
  const dayFirst = dayAt(third, second, first);
  const monthFirst = dayAt(third, first, second);
  return text.includes('.') ? certain(dayFirst) : { dayFirst, monthFirst };
}

/** `{dayFirst, monthFirst, sinceMidnight, offset}`, with no day if the text is not a date and a time. */
function timeReadings(text) {
  const clock = text.length <= LONGEST_TIME && CLOCK.exec(text.toLowerCase().replace(/\s+/g, ' '));
  if (!clock) return {};
  const { date, hour, minute, second = '0', fraction = '', half, zone } = clock.groups;
  const [isZone, sign, zoneHours = 0, zoneMinutes = 0] = ZONE.exec(zone) ?? [];
  if (isZone === undefined || hour > (half ? 12 : 23) || minute > 59 || second > 59) return {};
  const hours = half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour;
  return {
    ...dayReadings(date),
    sinceMidnight: Date.UTC(1970, 0, 1, hours, minute, second, fraction.padEnd(3, '0').slice(0, 3)),
    offset: zone ? (sign === '-' ? -1 : 1) * (zoneHours * 60 + Number(zoneMinutes)) * MINUTE : null,
  };
}

/** Gives the instants at which a zone's clocks show a time: none or two of them on the nights when they change. */
function clockOf(timeZone) {
  const offsetAt = (instant) => tzOffset(timeZone, new Date(instant)) * MINUTE;
  const offsetsByDay = new Map();
  return (day, sinceMidnight) => {
    if (!offsetsByDay.has(day)) offsetsByDay.set(day, unique([day - DAY, day + 2 * DAY].map(offsetAt)));
    const offsets = offsetsByDay.get(day);
    const shown = day + sinceMidnight;
    return offsets
      .filter((offset) => offsets.length === 1 || offsetAt(shown - offset) === offset)
      .map((offset) => shown - offset);
  };
}

/**
 * Reads a file's dates and times together, since 25/04/2026 in one cell says what 03/04/2026 means in another.
 * Gives `{value}`, an ISO instant, or `{problem}` for each. A time with no offset is in `timeZone`.
 */
export function readTimeCells(cells, { timeZone }) {
  const readings = cells.map((cell) => timeReadings(cell.text));
  const showsDayFirst = readings.some(({ dayFirst, monthFirst }) => dayFirst != null && monthFirst == null);
  const showsMonthFirst = readings.some(({ dayFirst, monthFirst }) => monthFirst != null && dayFirst == null);
  const instantsAt = clockOf(timeZone);

  return readings.map(({ dayFirst, monthFirst, sinceMidnight, offset }, index) => {
    const { text } = cells[index];
    const days = unique([dayFirst, monthFirst].filter((day) => day != null));
    if (!days.length) return { problem: `Enter a date and a time, such as ${EXAMPLE}` };
    if (days.length > 1 && showsDayFirst === showsMonthFirst)
      return { problem: `${text} could have the day or the month first. Write it like ${EXAMPLE}.` };
    const day = showsMonthFirst ? days[days.length - 1] : days[0];
    const instants = offset === null ? instantsAt(day, sinceMidnight) : [day + sinceMidnight - offset];
    if (!instants.length) return { problem: `The clocks in ${timeZone} skipped ${text}` };
    if (instants.length > 1)
      return { problem: `The clocks in ${timeZone} showed ${text} twice. Add its offset, such as +01:00.` };
    return { value: new Date(instants[0]).toISOString() };
  });
}
