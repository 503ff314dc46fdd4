import { chartTitle, hasBars } from '../../../domain/reports/charts';
import { valueText } from '../../../domain/reports/columns';
import { LIGHT } from '../../theme/tokens';
import { markup } from '../export/html';
import { coloredSeries, scaleOf } from './scale';

const MOST_LABELS = 12;

function rankedBars(chart, points, textOf) {
  const [{ color }] = coloredSeries(chart, LIGHT);
  const { lengthOf } = scaleOf(chart, points);
  const barOf = ({ label, note, value }) => markup`
    <span>${label}${note && ` · ${note}`}</span>
    <i style="width: ${lengthOf(value)}; background: ${value < 0 ? LIGHT.muted : color}"></i>
    <span class="figure">${textOf(value)}</span>`;
  return markup`<div class="ranked">${points.map(barOf)}</div>`;
}

function columns(chart, points, textOf) {
  const series = coloredSeries(chart, LIGHT);
  const { longest, lengthOf } = scaleOf(chart, points);
  const every = Math.ceil(points.length / MOST_LABELS);
  const hasLabel = (index) => index % every === 0 && index + every <= points.length;
  const columnOf = (point, index) => markup`<div>
    ${series.map(({ key, color }) => markup`<i style="height: ${lengthOf(Math.max(0, point[key]))}; background: ${color}"></i>`)}
    ${hasLabel(index) && markup`<small>${point.label}</small>`}</div>`;
  return markup`
    <figcaption>
      <span>${textOf(longest)}</span>
      ${series.length > 1 && series.map(({ label, color }) => markup`<span><i style="background: ${color}"></i> ${label}</span>`)}
    </figcaption>
    <div class="columns ${chart.stacked && 'stacked'} ${every > 1 && 'crowded'}">${points.map(columnOf)}</div>`;
}

/** A ChartCard, as a section of a printed page. */
export function printedChart(chart, plot, format) {
  if (!hasBars(chart, plot)) return null;
  const draw = chart.shape === 'ranked' ? rankedBars : columns;
  const bars = draw(chart, plot.points, (value) => valueText(chart.kind, value, format));
  return markup`<figure><h2>${chartTitle(chart, plot)}</h2>${bars}</figure>`;
}
