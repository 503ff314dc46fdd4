import { isoOf } from '../dates.js';
import { clipped, flattened, overlaid } from './spans.js';
import { workingTime } from './workingHours.js';

/**
 * Each day of a period with its `segments`, whose `state` is idle, running, planned or unplanned. Time outside
 * working hours in which nothing happened has no segment, and of the future only planned stops are known.
 */
export function timelineOf({ schedules, stops, runs }, period) {
  const idle = workingTime(schedules, period).map((span) => ({ ...span, state: 'idle' }));
  const running = flattened(runs).map(({ start, end }) => ({
    start,
    end,
    state: 'running',
  }));
  const stopped = flattened(stops).map(({ start, end, kind }) => ({
    start,
    end,
    state: kind,
  }));
  const segments = overlaid(clipped(overlaid(idle, running), period.elapsed), stopped);
  const asText = (span) => ({ ...span, start: isoOf(span.start), end: isoOf(span.end) });
  return period.days.map((day) => ({ ...asText(day), segments: clipped(segments, [day]).map(asText) }));
}
