// What a machine's log of stops may hold.
import { isoOf } from '../dates.js';
import { byStart, spanOf } from './spans.js';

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

// An open stop holds this very instant too, which is why there cannot be two.
const heldBy = (stop, now) => spanOf(stop, +now + 1);

const clash = (a, b) =>
  a.start < b.end && b.start < a.end && !runsIntoPlanned(a, b) && !runsIntoPlanned(b, a);

/** The first of a machine's other stops that this one may not overlap, if it does. */
export const stopInTheWay = (stop, others, now) =>
  others.find((other) => clash(heldBy(stop, now), heldBy(other, now)));

/**
 * Among one machine's stops, the rows of a file that overlap an earlier row or a stop with no `row`, which is in the
 * log already. Gives `{stop, other}` for each, and the rest fit together.
 */
export function* overlappingRows(stops, now) {
  let unfinished = [];
  for (const span of stops.map((stop) => ({ row: 0, ...heldBy(stop, now), stop })).sort(byStart)) {
    unfinished = unfinished.filter(({ end }) => end > span.start);
    const clashing = unfinished.filter((other) => other.row !== span.row && clash(other, span));
    const earlier = clashing.find(({ row }) => row < span.row);
    if (earlier) yield { stop: span.stop, other: earlier.stop };
    else {
      for (const { stop } of clashing) yield { stop, other: span.stop };
      unfinished = [...unfinished.filter((other) => !clashing.includes(other)), span];
    }
  }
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
