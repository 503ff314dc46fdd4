import { accuracyPercent } from '../../../../domain/counts/differences';
import { stockCount } from '../../../../domain/counts/stockCount';
import { dotted } from '../../../../domain/words';
import { ChartCard } from '../../../components/charts/ChartCard';
import { useFormat } from '../../../hooks/useCompany';
import { statusChips } from '../../shared/describe';
import { RecordListScreen } from '../../shared/RecordListScreen';
import { accuracyText, scopeFacts } from './countFacts';
import { CountFormScreen } from './CountFormScreen';
import { CountScreen } from './CountScreen';
import { Progress, progressText } from './Progress';
import { ReviewScreen } from './ReviewScreen';

const COUNTS_CHARTED = 12;
const ACCURACY = {
  title: 'Accuracy over time',
  kind: 'percent',
  shape: 'timeline',
  series: [{ key: 'value', label: 'Lines that matched' }],
};

function AccuracyChart({ records }) {
  const format = useFormat();
  const points = records
    .filter(({ accuracy }) => accuracy)
    .slice(0, COUNTS_CHARTED)
    .reverse()
    .map(({ date, accuracy }) => ({ label: format.date(date), value: accuracyPercent(accuracy) }));
  return <ChartCard chart={ACCURACY} plot={{ points }} />;
}

function cardOf(count, format) {
  const tally = { all: count.lineCount, uncounted: count.lineCount - count.countedLines };
  return {
    title: count.number,
    subtitle: dotted(count.warehouseName, format.date(count.date)),
    status: count.status,
    facts: [
      ...scopeFacts(count),
      ['Lines counted', progressText(tally, format)],
      ['Accuracy', accuracyText(count.accuracy, format)],
      ['Net change', count.netValue && format.signedMoney(count.netValue)],
    ],
    children: count.status === 'open' && <Progress tally={tally} />,
  };
}

const menu = { title: 'Stock counts', icon: 'clipboard-check-outline' };

const description = {
  ...stockCount,
  ...menu,
  emptyText: 'Count a warehouse, some shelves or a category, with or without signal, while trading goes on.',
  chips: statusChips(stockCount.statuses),
  cardOf,
  ListHeader: AccuracyChart,
  Form: CountFormScreen,
};

export const stockCountScreens = [
  { name: 'stock-counts', component: RecordListScreen, props: { description }, menu },
  { name: 'stock-counts/form', component: CountFormScreen },
  { name: 'stock-counts/view', component: CountScreen },
  { name: 'stock-counts/review', component: ReviewScreen },
].map((screen) => ({ ...screen, permission: 'write:stock-counts' }));
