import { cellText, hasMoney } from '../../../domain/reports/columns';
import { dotted } from '../../../domain/words';
import { useCompany, useFormat } from '../../hooks/useCompany';
import { themedStyles } from '../../theme/styles';
import { RADIUS, SPACE } from '../../theme/tokens';
import { Row, Stack } from '../Layout';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

/** What a row's padding and borders take from the table's width. */
export const ROW_INSET = 2 * (SPACE.m + 1);

const Heading = (props) => <Text size={12} tone="muted" {...props} />;

function Line({ layout: { beside, below, isGrid }, name, cellOf, style, ...props }) {
  const cells = (figures, isLabelled) =>
    figures.map((column) => (
      <Stack key={column.key} style={{ width: column.width, paddingLeft: SPACE.s }}>
        {isLabelled && <Heading figure>{column.label}</Heading>}
        {cellOf(column)}
      </Stack>
    ));
  return (
    <Tappable {...props} style={[useStyles().line, style]}>
      <Row gap={null} align={below.length ? 'flex-start' : 'center'}>
        <Stack grow>{name}</Stack>
        {cells(beside)}
      </Row>
      {below.length > 0 && (
        <Row wrap gap={null} align="flex-end" style={{ rowGap: SPACE.xs }}>
          {cells(below, isGrid)}
        </Row>
      )}
    </Tappable>
  );
}

export function TableHead({ layout }) {
  const { currency } = useCompany();
  const { words, beside, below, isGrid } = layout;
  return (
    <Line
      layout={isGrid ? { beside, below: [] } : layout}
      style={useStyles().head}
      name={
        <Heading bold>
          {dotted(words[0].label, hasMoney([...beside, ...below]) && `amounts in ${currency}`)}
        </Heading>
      }
      cellOf={({ label }) => (
        <Heading bold figure>
          {label}
        </Heading>
      )}
    />
  );
}

/** The first column of words names the row, and the others stand under it. */
export function TableRow({ layout, row, onPress }) {
  const format = useFormat();
  const [first, ...others] = layout.words;
  const textOf = (column) => cellText(column, row, format);
  const details = dotted(...others.filter(({ key }) => row[key]).map(textOf));
  const name = (
    <>
      <Text size={14} bold>
        {textOf(first)}
      </Text>
      {details ? (
        <Text size={12} tone="muted">
          {details}
        </Text>
      ) : null}
    </>
  );
  return (
    <Line
      layout={layout}
      name={name}
      onPress={onPress}
      cellOf={(column) => (
        <Text size={14} figure bold={column.lead}>
          {textOf(column)}
        </Text>
      )}
    />
  );
}

export function TableTotals({ layout, totals }) {
  const format = useFormat();
  const hasTotal = ({ key }) => key in totals;
  return (
    <Line
      layout={layout.isGrid ? { ...layout, below: layout.below.filter(hasTotal) } : layout}
      style={useStyles().totals}
      name={
        <Text size={14} bold>
          Total
        </Text>
      }
      cellOf={(column) => (
        <Text size={14} bold figure>
          {hasTotal(column) ? cellText(column, totals, format) : ''}
        </Text>
      )}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  line: {
    backgroundColor: colors.card,
    borderColor: colors.line,
    borderWidth: 1,
    borderBottomWidth: 0,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
    gap: SPACE.xs,
    justifyContent: 'center',
  },
  head: {
    backgroundColor: colors.mutedTint,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  totals: {
    backgroundColor: colors.mutedTint,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));
