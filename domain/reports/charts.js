import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { addYears } from 'date-fns/addYears';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';
import { Decimal, isZero, ZERO } from '../decimal.js';

export const seriesOf = ({ title, series = [{ key: 'value', label: title }] }) => series;

// The first step that keeps a timeline to about as many bars as a phone can show.
const STEPS = [
  { name: 'day', upToDays: 31, start: startOfDay, add: addDays, pattern: 'd MMM' },
  { name: 'week', upToDays: 183, start: startOfISOWeek, add: addWeeks, pattern: 'd MMM' },
  { name: 'month', upToDays: 1461, start: startOfMonth, add: addMonths, pattern: 'MMM ’yy' },
  { name: 'year', upToDays: Infinity, start: startOfYear, add: addYears, pattern: 'yyyy' },
];

function timeline(chart, days, { from, to }) {
  if (!days.length) return { points: [] };
  const sorted = [...days].sort((a, b) => (a.date < b.date ? -1 : 1));
  const [first, last] = [from ?? sorted[0].date, to ?? sorted[sorted.length - 1].date].map((day) =>
    parseISO(day),
  );
  const step = STEPS.find(({ upToDays }) => differenceInCalendarDays(last, first) < upToDays);
  const keys = seriesOf(chart).map(({ key }) => key);
  const points = [];
  let next = 0;
  for (let start = step.start(first); start <= last; start = step.start(step.add(start, 1))) {
    const end = format(step.add(start, 1), 'yyyy-MM-dd');
    const point = { label: format(start < first ? first : start, step.pattern) };
    for (const key of keys) point[key] = (chart.running && points[points.length - 1]?.[key]) || ZERO;
    for (; sorted[next]?.date < end; next += 1)
      for (const key of keys) point[key] = point[key].plus(String(sorted[next][key] ?? 0));
    points.push(point);
  }
  return { step: step.name, points };
}

function ranked({ most = 8 }, candidates) {
  const points = candidates
    .map((point) => ({ ...point, value: Decimal(String(point.value)) }))
    .filter(({ value }) => !isZero(value))
    .sort((a, b) => b.value.cmp(a.value));
  return { points: points.slice(0, most), leftOut: Math.max(0, points.length - most) };
}

const SHAPES = { timeline, ranked, columns: (_chart, points) => ({ points }) };

/** Turns what a report found for a chart into the few points that are drawn. */
export const plotted = (chart, found, period) => SHAPES[chart.shape](chart, found, period);

export function chartTitle({ title }, { points, step, leftOut }) {
  if (leftOut) return `${title}, top ${points.length}`;
  return step ? `${title}, by ${step}` : title;
}

export const hasBars = (chart, { points }) =>
  points.some((point) => seriesOf(chart).some(({ key }) => !isZero(String(point[key]))));
