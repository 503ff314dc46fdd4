import { ENTITIES, REFERENCES } from '../../../domain/references';
import { cellText, hasMoney, isFigure, totalFacts } from '../../../domain/reports/columns';
import { capitalized } from '../../../domain/words';
import { readEveryPage } from '../../api/everyPage';
import { printedChart } from '../charts/printedChart';
import { printedFacts, printedTable } from '../export/printedPage';
import { DATE_LABELS } from './DateFilter';

const MOST_COLUMNS_UPRIGHT = 7;

const filterFacts = (filters, format) =>
  Object.entries(filters).map(([field, value]) => {
    if (field in DATE_LABELS) return [DATE_LABELS[field], format.date(value)];
    const reference = REFERENCES.get(field);
    return reference && [capitalized(ENTITIES[reference.entity].noun), filters[reference.nameKeys[0]]];
  });

/** Reads every row of a report, and gives the page for a PdfButton. */
export async function printedReport(report, filters, { currency }, format) {
  const { name, title, charts } = report;
  const columns = report.columns.filter(({ offTable, onPaper }) => onPaper || !offTable);
  const rowOf = (row) => columns.map((column) => cellText(column, row, format));
  const { first, rows } = await readEveryPage(`/reports/${name}`, { params: filters, rowOf });
  const totals = columns
    .slice(1)
    .map((column) => (column.key in first.totals ? cellText(column, first.totals, format) : ''));
  return {
    title,
    landscape: columns.length > MOST_COLUMNS_UPRIGHT,
    facts: [
      ...filterFacts(first.filters, format),
      ['Amounts in', hasMoney(columns) && currency],
      ['Printed', format.dateTime(Date.now())],
    ],
    sections: [
      printedFacts({ title: 'Totals', facts: totalFacts(report, first.totals, format) }),
      ...charts.map((chart) => printedChart(chart, first.charts[chart.key], format)),
      printedTable({
        columns: columns.map((column) => ({ label: column.label, figure: isFigure(column) })),
        rows,
        totals: totals.some(Boolean) && ['Total', ...totals],
      }),
    ],
  };
}
