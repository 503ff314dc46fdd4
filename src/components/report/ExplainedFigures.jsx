import { valueText } from '../../../domain/reports/columns';
import { useFormat } from '../../hooks/useCompany';
import { Row, Stack } from '../Layout';
import { Text } from '../Text';

/** The `values` of a report's columns, each over the line that explains it. */
export function ExplainedFigures({ columns, values }) {
  const format = useFormat();
  return columns.map(({ key, label, kind, explain }) => (
    <Stack key={key}>
      <Row>
        <Text grow>{label}</Text>
        <Text bold figure>
          {valueText(kind, values[key], format)}
        </Text>
      </Row>
      <Text size={12} tone="muted">
        {explain}
      </Text>
    </Stack>
  ));
}
