import { shiftDay } from '../dates.js';

const monthStart = (day) => `${day.slice(0, 7)}-01`;
const yearStart = (day) => `${day.slice(0, 4)}-01-01`;
const lastMonthEnd = (today) => shiftDay(monthStart(today), -1);

/** The usual date ranges, by name. */
export const periodsUpTo = (today) => ({
  'All time': { from: undefined, to: undefined },
  '30 days': { from: shiftDay(today, -29), to: today },
  'This month': { from: monthStart(today), to: today },
  'Last month': { from: monthStart(lastMonthEnd(today)), to: lastMonthEnd(today) },
  'This year': { from: yearStart(today), to: today },
});

/** The usual days to value stock on, by name. */
export const closingDaysUpTo = (today) => ({
  Today: { asOf: undefined },
  'Last month end': { asOf: lastMonthEnd(today) },
  'Last year end': { asOf: shiftDay(yearStart(today), -1) },
});
