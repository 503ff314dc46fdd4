import { memo } from 'react';
import { chartTitle, hasBars } from '../../../domain/reports/charts';
import { Card } from '../Card';
import { ColumnChart } from './ColumnChart';
import { RankedBars } from './RankedBars';

/** `chart` is a report's description of it, and `plot` what the server gave for it. */
export const ChartCard = memo(function ChartCard({ chart, plot }) {
  if (!hasBars(chart, plot)) return null;
  const Chart = chart.shape === 'ranked' ? RankedBars : ColumnChart;
  return (
    <Card title={chartTitle(chart, plot)}>
      <Chart chart={chart} points={plot.points} />
    </Card>
  );
});
