import assert from 'node:assert/strict';
import { test } from 'node:test';
import { plotted } from '../../domain/reports/charts.js';
import { periodsUpTo } from '../../domain/reports/periods.js';

const barsOf = ({ points }) => points.map(({ label, value }) => `${label}: ${value}`);

const DAYS = [
  { date: '2026-02-02', value: '-0.05' },
  { date: '2026-01-01', value: '0.1' },
  { date: '2026-01-04', value: '0.2' },
];

test('a timeline of more than a month is drawn by week, with the quiet weeks left in', () => {
  const weeks = ['1 Jan: 0.3', '5 Jan: 0', '12 Jan: 0', '19 Jan: 0', '26 Jan: 0', '2 Feb: -0.05'];
  assert.deepEqual(barsOf(plotted({ shape: 'timeline' }, DAYS, {})), weeks);
});

test('a running timeline carries its level to the end of the period', () => {
  const bars = barsOf(plotted({ shape: 'timeline', running: true }, DAYS, { to: '2026-12-31' }));
  assert.deepEqual([bars.length, bars[0], bars[11]], [12, 'Jan ’26: 0.3', 'Dec ’26: 0.25']);
});

test('a ranking keeps the largest, and says how many it left out', () => {
  const found = Object.entries({ A: '9', B: '100', C: '0', D: '20' }).map(([label, value]) => ({
    label,
    value,
  }));
  const plot = plotted({ shape: 'ranked', most: 2 }, found);
  assert.deepEqual([barsOf(plot), plot.leftOut], [['B: 100', 'D: 20'], 1]);
});

test('last month is a whole month, across a new year and a leap day', () => {
  assert.deepEqual(periodsUpTo('2027-01-31')['Last month'], { from: '2026-12-01', to: '2026-12-31' });
  assert.deepEqual(periodsUpTo('2028-03-01')['Last month'], { from: '2028-02-01', to: '2028-02-29' });
});
