import { useState } from 'react';
import { View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { valueText } from '../../../domain/reports/columns';
import { useFormat } from '../../hooks/useCompany';
import { useWidth } from '../../hooks/useWidth';
import { REGULAR } from '../../theme/fonts';
import { useColors } from '../../theme/styles';
import { RADIUS, SPACE } from '../../theme/tokens';
import { Row, Stack } from '../Layout';
import { Text } from '../Text';
import { coloredSeries } from './scale';

const HEIGHT = 180;
const EDGE = 16;
const SIZES = ['', 'k', 'M', 'B', 'T'];
const DOT = { width: SPACE.s, height: SPACE.s, borderRadius: RADIUS.round };

function tickText(tick, kind, format) {
  if (kind === 'count' && !Number.isInteger(tick)) return '';
  const size = Math.min(SIZES.length - 1, Math.floor(Math.log10(Math.max(1, Math.abs(tick))) / 3));
  return format.qty((tick / 1000 ** size).toFixed(3)) + SIZES[size];
}

const themeOf = (colors) => ({
  background: colors.card,
  plotBackground: colors.card,
  grid: colors.line,
  axis: colors.line,
  text: colors.text,
  mutedText: colors.muted,
  typography: { fontFamily: REGULAR.fontFamily, axisLabelSize: 12 },
});

/** A column for each of `points`: `{label}` and a value per series. Tapping one writes out its figures below. */
export function ColumnChart({ chart, points }) {
  const colors = useColors();
  const format = useFormat();
  const [width, onLayout] = useWidth();
  const [tapped, setTapped] = useState();
  const series = coloredSeries(chart, colors);
  const shown =
    points[tapped] ?? points.filter((point) => series.some(({ key }) => Number(point[key]))).pop();
  const data = points.map((point, position) => ({
    position: String(position),
    ...Object.fromEntries(series.map(({ key }) => [key, Number(point[key])])),
  }));
  // A label is centred under its column, so one too near the right edge would be cut off.
  const labelAt = (position) =>
    (points.length - position - 0.5) * (width / points.length) < EDGE ? '' : points[position].label;
  return (
    <Stack onLayout={onLayout}>
      <View style={{ height: HEIGHT }}>
        {width > 0 && (
          <BarChart
            data={data}
            width={width}
            height={HEIGHT}
            xKey="position"
            series={series.map(({ key, label, color }) => ({ yKey: key, label, color }))}
            mode={chart.stacked ? 'stacked' : 'grouped'}
            theme={themeOf(colors)}
            legend={false}
            barRadius={2}
            yTickCount={4}
            labelStrategy={chart.shape === 'columns' ? 'show' : 'auto'}
            formatXLabel={labelAt}
            formatYLabel={(tick) => tickText(tick, chart.kind, format)}
            interaction={{ mode: 'tap', onSelect: ({ dataIndex }) => setTapped(dataIndex) }}
          />
        )}
      </View>
      {shown && (
        <Row wrap style={{ rowGap: 0 }}>
          <Text size={12} bold>
            {shown.label}
          </Text>
          {series.map(({ key, label, color }) => (
            <Row key={key} gap="xs">
              <View style={[DOT, { backgroundColor: color }]} />
              <Text size={12} tone="muted">
                {label} {valueText(chart.kind, shown[key], format)}
              </Text>
            </Row>
          ))}
        </Row>
      )}
    </Stack>
  );
}
