import { daysText, shiftText } from '../../../../domain/machines/wording';
import { patternsOf } from '../../../../domain/machines/workingHours';
import { Facts } from '../../../components/Facts';
import { Stack } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../hooks/useCompany';

export function WeekSummary({ validFrom, shifts }) {
  const format = useFormat();
  const facts = patternsOf(shifts).map((pattern) => [daysText(pattern.days), shiftText(pattern)]);
  return (
    <Stack gap="xs">
      {validFrom ? (
        <Text size={14} bold>
          From {format.date(validFrom)}
        </Text>
      ) : null}
      <Facts facts={facts.length ? facts : [['Every day', 'Not working']]} />
    </Stack>
  );
}
