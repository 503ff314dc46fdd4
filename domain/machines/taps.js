// "Machine stopped" and "Running again" carry the time of the tap by the phone's clock, and that clock's `sentAt`.
import { isoOf, MINUTE } from '../dates.js';

/** How long a request may take to arrive without that being taken for a wrong clock. */
const TRANSIT = 5000;

/** The time of a tap by the server's clock, which is never after `now`. */
export function correctedTap(time, sentAt, now) {
  const gap = now - Date.parse(sentAt);
  return isoOf(Math.min(Date.parse(time) + (gap < 0 || gap > TRANSIT ? gap : 0), now));
}

const isWholeMinute = (time) => Date.parse(time) % MINUTE === 0;

/** No tap comes after `sentAt`, and two taps do not both fall on the minute to the millisecond. */
const wasTyped = ({ start, end }, sentAt) =>
  Date.parse(end ?? start) > Date.parse(sentAt) + TRANSIT || [start, end].every(isWholeMinute);

/** A new stop with its taps corrected. */
export function withCorrectedTaps({ sentAt, ...stop }, now) {
  if (!sentAt || wasTyped(stop, sentAt)) return stop;
  const corrected = (time) => time && correctedTap(time, sentAt, now);
  return { ...stop, start: corrected(stop.start), end: corrected(stop.end) };
}

/** Two requests never take equally long, which can put a corrected tap just before the one that it followed. */
export function notJustBefore(time, earliest) {
  const early = earliest - Date.parse(time);
  return early > 0 && early <= TRANSIT ? isoOf(earliest) : time;
}
