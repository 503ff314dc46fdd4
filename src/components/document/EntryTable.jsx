import { isZero, sum } from '../../../domain/decimal';
import { useCompany, useFormat } from '../../hooks/useCompany';
import { useColors } from '../../theme/styles';
import { SPACE } from '../../theme/tokens';
import { Row, Stack } from '../Layout';
import { Text } from '../Text';

const DIGIT_WIDTH = 0.62;

/** A journal entry's lines, with debit and credit in columns and their totals. */
export function EntryTable({ lines }) {
  const format = useFormat();
  const rule = { borderTopWidth: 1, borderColor: useColors().line, paddingTop: SPACE.xs };
  const totals = ['debit', 'credit'].map((side) => format.amount(sum(lines, (line) => line[side])));
  // The totals are the widest figures, so they size the columns.
  const size = totals[0].length > 10 ? 12 : 14;
  const minWidth = Math.max(6, totals[0].length) * size * DIGIT_WIDTH;

  const row = (label, figures, { key = label, style, ...look }) => (
    <Row key={key} align="flex-start" style={style}>
      <Text size={size} grow {...look}>
        {label}
      </Text>
      {figures.map((figure, column) => (
        <Text key={column} size={size} figure {...look} style={{ minWidth }}>
          {figure}
        </Text>
      ))}
    </Row>
  );
  const shown = (amount) => (isZero(amount) ? '' : format.amount(amount));
  return (
    <Stack gap="xs">
      {row(`Account (${useCompany().currency})`, ['Debit', 'Credit'], { tone: 'muted', size: 12 })}
      {lines.map((line, key) =>
        row(`${line.accountCode} ${line.accountName}`, [line.debit, line.credit].map(shown), { key }),
      )}
      {row('Total', totals, { bold: true, style: rule })}
    </Stack>
  );
}
