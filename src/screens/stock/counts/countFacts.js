import { accuracyPercent } from '../../../../domain/counts/differences';
import { capitalized, listed } from '../../../../domain/words';

const MOST_NAMED = 4;

export const scopeFacts = (count) => [
  ['Shelves', listed(count.shelfCodes, MOST_NAMED)],
  ['Categories', listed(count.categoryNames, MOST_NAMED)],
  ['Kind', count.blind && 'Blind count'],
];

export const countFacts = (count, format) => [
  ['Warehouse', count.warehouseName],
  ...scopeFacts(count),
  ['Frozen', format.dateTime(count.frozenAt)],
];

export const accuracyText = (accuracy, format) => accuracy && `${format.qty(accuracyPercent(accuracy))}%`;

export const resultFacts = (totals, format) => [
  ['Lines counted', format.count(totals.countedLines)],
  ['Not counted', totals.uncountedLines && format.count(totals.uncountedLines)],
  ['Different', format.count(totals.differentLines)],
  ['Accuracy', accuracyText(totals.accuracy, format)],
  ['Gains', format.money(totals.gains)],
  ['Losses', format.money(totals.losses)],
];

export const closingFacts = ({ status, history: [step] }, format) =>
  step
    ? [
        [capitalized(status), format.dateTime(step.doneAt)],
        ['By', step.doneByEmail],
      ]
    : [];
