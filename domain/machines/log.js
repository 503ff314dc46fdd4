// What a machine's log of stops may hold.
import { byStart, isoOf, spanOf } from './spans.js';

/** What is wrong with a stop's times, as `{field, message}`, if anything is. */
export function timeProblem(stop, now) {
  const { start, end } = spanOf(stop, now);
  if (stop.end && end <= start) return { field: 'end', message: 'The end must be after the start' };
  if (stop.kind !== 'planned' && Math.max(start, end) > now)
    return { field: start > now ? 'start' : 'end', message: 'Only a planned stop may lie in the future' };
  if (!stop.end && start > now) return { field: 'end', message: 'A stop in the future needs an end' };
}

const runsIntoPlanned = (earlier, later) =>
  earlier.kind === 'unplanned' && later.kind === 'planned' && earlier.start < later.start;

/**
 * The overlaps among one machine's stops that the log does not allow, as `[earlier, later]`. The later stop of each
 * pair is then set aside unless it is already logged, so that one stop too many is not blamed on those that follow.
 */
export function overlapsAmong(stops, now) {
  const overlaps = [];
  let unfinished = [];
  // An open stop holds this very instant too, which is why there cannot be two.
  const spans = stops.map((stop) => ({ ...spanOf(stop, +now + 1), stop }));
  for (const span of spans.sort(byStart)) {
    unfinished = unfinished.filter(({ end }) => end > span.start);
    const earlier = unfinished.find((other) => !runsIntoPlanned(other, span));
    if (earlier) overlaps.push([earlier.stop, span.stop]);
    if (!earlier || span.version) unfinished.push(span);
  }
  return overlaps;
}

/** The times that make `stop` cover `wanted` as well, or null if it does already or the two do not meet. */
export function extensionOf(stop, wanted, now) {
  const [has, wants] = [stop, wanted].map((each) => spanOf(each, now));
  if (stop.machineId !== wanted.machineId || wants.start > has.end || wants.end < has.start) return null;
  if (wants.start >= has.start && wants.end <= has.end) return null;
  return {
    start: isoOf(Math.min(has.start, wants.start)),
    end: (wants.end > has.end ? wanted : stop).end ?? null,
  };
}
