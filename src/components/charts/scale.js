// Only the length of a bar is a float. Every figure that is written out comes from the exact text.
import { sum } from '../../../domain/decimal';
import { seriesOf } from '../../../domain/reports/charts';

const TONES = ['accent', 'warning', 'success', 'danger'];

export const coloredSeries = (chart, colors) =>
  seriesOf(chart).map((series, index) => ({ ...series, color: colors[series.tone ?? TONES[index]] }));

/** The value of the longest bar, and any other's length beside it as a percentage. */
export function scaleOf(chart, points) {
  const bars = points.flatMap((point) => {
    const parts = seriesOf(chart).map(({ key }) => String(point[key]));
    return chart.stacked ? String(sum(parts)) : parts;
  });
  const longest = bars.reduce((most, bar) => (Math.abs(bar) > Math.abs(most) ? bar : most), '0');
  return { longest, lengthOf: (value) => `${Math.abs((100 * value) / longest) || 0}%` };
}
