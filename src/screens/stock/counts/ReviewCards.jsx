import { BLOCKERS } from '../../../../domain/counts/differences';
import { isDifferent } from '../../../../domain/counts/line';
import { isNegative, isPositive } from '../../../../domain/decimal';
import { counted, dotted } from '../../../../domain/words';
import { Card } from '../../../components/Card';
import { EntryTable } from '../../../components/document/EntryTable';
import { CsvButton, PdfButton } from '../../../components/export/ShareButtons';
import { Facts } from '../../../components/Facts';
import { Row, Stack } from '../../../components/Layout';
import { RecordCard } from '../../../components/list/RecordCard';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../hooks/useCompany';
import { useOpener } from '../../../hooks/useOpener';
import { Cautions } from './Cautions';
import { closingFacts, resultFacts, scopeFacts } from './countFacts';
import { variancePage } from './printouts';
import { RefusedEntries } from './RefusedEntries';

const toneOf = (figure) => (isNegative(figure) ? 'danger' : 'success');

export function AboutCount({ count }) {
  const format = useFormat();
  const opener = useOpener();
  const adjustment = ['Adjustment', count.adjustmentNumber, opener('adjustments', count.adjustmentId)];
  return (
    <RecordCard
      title={count.warehouseName}
      subtitle={`Frozen ${format.dateTime(count.frozenAt)}`}
      status={count.status}
      facts={[...scopeFacts(count), ...closingFacts(count, format), adjustment]}
    />
  );
}

export function ReviewSummary({ count, review: { totals, entry, rows } }) {
  const format = useFormat();
  const isOpen = count.status === 'open';
  const name = `${count.number}-variance`;
  const net = (
    <Text size={18} bold figure tone={toneOf(totals.netValue)}>
      {format.signedMoney(totals.netValue)}
    </Text>
  );
  return (
    <Stack gap="m">
      <RefusedEntries countId={count.id} />
      {totals.blockedLines > 0 && (
        <Notice tone="danger">{`${counted(totals.blockedLines, 'line')} to settle before finalizing, listed first below.`}</Notice>
      )}
      {!isOpen && <AboutCount count={count} />}
      <Card title="Net change" aside={net}>
        <Facts facts={resultFacts(totals, format)} />
        <Row wrap>
          <CsvButton grow name={name} path={`/stock-counts/${count.id}/review`} params={{ format: 'csv' }} />
          <PdfButton grow name={name} page={() => variancePage(count, format)} />
        </Row>
      </Card>
      {entry.length > 0 && (
        <Card title={isOpen ? 'Entry that will post' : 'Journal entry'}>
          <EntryTable lines={entry} />
        </Card>
      )}
      {rows.length > 0 && (
        <Text size={18} bold accessibilityRole="header">
          Differences by value
        </Text>
      )}
    </Stack>
  );
}

export function DifferenceCard({ line, onPress }) {
  const format = useFormat();
  const qty = (figure) => figure && format.qty(figure, line.productUnit);
  const figures = isDifferent(line) && {
    figure: format.signedQty(line.difference, line.productUnit),
    figureTone: toneOf(line.difference),
    note: format.signedMoney(line.value),
  };
  const facts = [
    ['Expected', qty(line.expectedQty)],
    ['Counted', line.rivals?.map((rival) => qty(rival.countedQty)).join(' or ') ?? qty(line.countedQty)],
    ['Only changed shelf', isPositive(line.shelvedQty ?? '0') && qty(line.shelvedQty)],
    ['Note', line.note],
  ];
  return (
    <RecordCard
      title={line.productName}
      subtitle={dotted(line.shelfCode, line.productCode)}
      {...figures}
      facts={facts}
      onPress={onPress}
    >
      {line.blocker && <Notice tone="danger">{BLOCKERS[line.blocker]}</Notice>}
      <Cautions line={line} />
    </RecordCard>
  );
}
