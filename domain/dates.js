// Days are `YYYY-MM-DD` strings, which sort and compare as they are.
import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const isoOf = (time) => new Date(time).toISOString();

const dayText = (moment) => formatISO(moment, { representation: 'date' });

function midnight(day, timeZone) {
  const [year, month, dayOfMonth] = day.split('-').map(Number);
  return new TZDate(year, month - 1, dayOfMonth, timeZone);
}

/** The day that an instant falls on in a time zone. */
export const dayOf = (instant, timeZone) => dayText(new TZDate(+new Date(instant), timeZone));

export const todayIn = (timeZone) => dayOf(Date.now(), timeZone);

export const shiftDay = (day, days) => dayText(addDays(midnight(day, 'UTC'), days));

/** The instant at which a day begins in a time zone. */
export const dayStart = (day, timeZone) => new Date(+midnight(day, timeZone));

export const yearOf = (day) => Number(day.slice(0, 4));

export function isTimeZone(timeZone) {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}
