import { View } from 'react-native';
import { valueText } from '../../../domain/reports/columns';
import { useFormat } from '../../hooks/useCompany';
import { useColors } from '../../theme/styles';
import { RADIUS, SPACE } from '../../theme/tokens';
import { Row, Stack } from '../Layout';
import { Text } from '../Text';
import { coloredSeries, scaleOf } from './scale';

const BAR = { height: SPACE.s, minWidth: SPACE.xs, borderRadius: RADIUS.round };

/** Points `{label, value, note?}`, each name above its bar: an axis has no room for names on a phone. */
export function RankedBars({ chart, points }) {
  const colors = useColors();
  const format = useFormat();
  const [{ color }] = coloredSeries(chart, colors);
  const { lengthOf } = scaleOf(chart, points);
  return points.map(({ label, value, note }, index) => (
    <Stack key={index} gap="xs">
      <Row align="flex-end">
        <Text size={14} grow>
          {label}
          {note ? <Text size={12} tone="muted">{` · ${note}`}</Text> : null}
        </Text>
        <Text size={14} bold figure>
          {valueText(chart.kind, value, format)}
        </Text>
      </Row>
      <View style={[BAR, { backgroundColor: colors.mutedTint }]}>
        <View style={[BAR, { backgroundColor: value < 0 ? colors.muted : color, width: lengthOf(value) }]} />
      </View>
    </Stack>
  ));
}
