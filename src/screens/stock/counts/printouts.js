import { readEveryPage } from '../../../api/everyPage';
import { printedFacts, printedSignatures, printedTable } from '../../../components/export/printedPage';
import { closingFacts, countFacts, resultFacts } from './countFacts';

const LINE_COLUMNS = ['Shelf', 'Code', 'Product', 'Unit'].map((label) => ({ label }));

const lineCells = (line) => [line.shelfCode, line.productCode, line.productName, line.productUnit];

const figures = (...labels) => labels.map((label) => ({ label, figure: true }));

/** The sheet is for the counters, so a blind count's has no expected figures whoever prints it. */
export function countSheetPage(count, list, format) {
  const unlessBlind = (cells) => (count.blind ? [] : cells);
  const table = printedTable({
    columns: [...LINE_COLUMNS, ...unlessBlind(figures('Expected')), { label: 'Counted', blank: true }],
    rows: list.keys
      .map(list.line)
      .map((line) => [...lineCells(line), ...unlessBlind([format.qty(line.bookQty)])]),
  });
  return {
    title: `Count sheet ${count.number}`,
    facts: countFacts(count, format),
    sections: [table, printedSignatures(['Counted by', 'Date and time of counting'])],
  };
}

export async function variancePage(count, format) {
  const { first, rows: lines } = await readEveryPage(`/stock-counts/${count.id}/review`);
  const table = printedTable({
    title: 'Differences by value',
    columns: [
      ...LINE_COLUMNS,
      ...figures('Expected', 'Counted', 'Difference', 'Value'),
      { label: 'Counted by' },
      { label: 'Note' },
    ],
    rows: lines.map((line) => [
      ...lineCells(line),
      format.qty(line.expectedQty),
      format.qty(line.countedQty),
      format.signedQty(line.difference),
      format.signedMoney(line.value),
      line.countedByEmail,
      line.note,
    ]),
    totals: ['Total', ...Array(6), format.signedMoney(first.totals.netValue)],
  });
  return {
    title: `Variance report ${count.number}${count.status === 'open' ? ' (not finalized)' : ''}`,
    landscape: true,
    facts: [
      ...countFacts(count, format),
      ...closingFacts(count, format),
      ['Adjustment', count.adjustmentNumber],
    ],
    sections: [printedFacts({ title: 'Result', facts: resultFacts(first.totals, format) }), table],
  };
}
