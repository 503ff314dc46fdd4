import { isZero, sum } from '../../../domain/decimal';
import { useCompany, useFormat } from '../../hooks/useCompany';
import { stylesFor, themedStyles } from '../../theme/styles';
import { SPACE } from '../../theme/tokens';
import { Row, Stack } from '../Layout';
import { Text } from '../Text';

const DIGIT_WIDTH = 0.62;
const [SHORTEST, LONGEST] = [6, 30];

const sizeFor = (length) => (length > 10 ? 12 : 14);

const COLUMNS = stylesFor([...Array(LONGEST + 1).keys()], (length) => ({
  minWidth: Math.max(SHORTEST, length) * sizeFor(length) * DIGIT_WIDTH,
}));

/** A journal entry's lines, with debit and credit in columns and their totals. */
export function EntryTable({ lines }) {
  const format = useFormat();
  const { rule } = useStyles();
  const totals = ['debit', 'credit'].map((side) => format.amount(sum(lines, (line) => line[side])));
  // The totals are the widest figures, so they size the columns.
  const [{ length }] = totals;
  const size = sizeFor(length);

  const row = (label, figures, { key = label, style, ...look }) => (
    <Row key={key} align="flex-start" style={style}>
      <Text size={size} grow {...look}>
        {label}
      </Text>
      {figures.map((figure, column) => (
        <Text key={column} size={size} figure {...look} style={COLUMNS[length]}>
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

const useStyles = themedStyles((colors) => ({
  rule: { borderTopWidth: 1, borderColor: colors.line, paddingTop: SPACE.xs },
}));
