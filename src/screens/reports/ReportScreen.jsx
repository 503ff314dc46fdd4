import { useCallback, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { tableColumns, totalFacts } from '../../../domain/reports/columns';
import { periodsUpTo } from '../../../domain/reports/periods';
import { Card } from '../../components/Card';
import { ChartCard } from '../../components/charts/ChartCard';
import { CsvButton, PdfButton } from '../../components/export/ShareButtons';
import { Facts } from '../../components/Facts';
import { Row, Stack } from '../../components/Layout';
import { PagedList } from '../../components/list/PagedList';
import { ExplainedFigures } from '../../components/report/ExplainedFigures';
import { printedReport } from '../../components/report/printedReport';
import { ReportFilters } from '../../components/report/ReportFilters';
import { ROW_INSET, TableHead, TableRow, TableTotals } from '../../components/report/ReportTable';
import { tableLayout } from '../../components/report/tableLayout';
import { Screen } from '../../components/Screen';
import { useCompany, useFormat, useToday } from '../../hooks/useCompany';
import { usePages } from '../../hooks/useRead';
import { useWidth } from '../../hooks/useWidth';
import { useTextScale } from '../../theme/styles';
import { COLUMN, SPACE } from '../../theme/tokens';

// These stand among the rows, so that the list draws them too.
const HEAD = {};
const TOTALS = {};
const HEAD_STAYS = [0];

const withoutBlanks = (params = {}) =>
  Object.fromEntries(Object.entries(params).filter(([, value]) => value != null));

/** A role has only its own screens, so some rows lead nowhere. */
const openerOf = (navigation, [screen, params]) =>
  navigation.getState().routeNames.includes(screen)
    ? () => navigation.push(screen, withoutBlanks(params))
    : undefined;

/** Any report. The route's params are its filters. */
export function ReportScreen({ report, navigation, route }) {
  const { name, title, icon, emptyText, charts, opens } = report;
  const company = useCompany();
  const format = useFormat();
  const today = useToday();
  const [width, onLayout] = useWidth(Math.min(useWindowDimensions().width, COLUMN.maxWidth) - 2 * SPACE.l);
  const fontScale = useTextScale();
  const filters = useMemo(
    () => withoutBlanks({ ...periodsUpTo(today)[report.period], ...route.params }),
    [today, report, route.params],
  );
  const pages = usePages(`/reports/${name}`, filters);
  const { data, items: rows, hasMore } = pages;
  const hasRows = rows?.length > 0;
  const layout = useMemo(
    () =>
      rows &&
      tableLayout(tableColumns(report), [...rows, data.totals], {
        format,
        fontScale,
        width: width - ROW_INSET,
      }),
    [report, rows, data, format, fontScale, width],
  );

  const endsInTotals = hasRows && !hasMore && tableColumns(report).some(({ key }) => key in data.totals);

  const renderLine = useCallback(
    (line) => {
      if (line === HEAD) return <TableHead layout={layout} />;
      if (line === TOTALS) return <TableTotals layout={layout} totals={data.totals} />;
      return <TableRow layout={layout} row={line} onPress={openerOf(navigation, opens(line, filters))} />;
    },
    [layout, data, navigation, opens, filters],
  );

  const header = (
    <Stack gap="m" onLayout={onLayout}>
      <ReportFilters report={report} filters={filters} onChange={navigation.setParams} />
      {hasRows && (
        <>
          <Card title="Totals">
            {report.explained ? (
              <ExplainedFigures columns={report.explained} values={data.totals} />
            ) : (
              <Facts facts={totalFacts(report, data.totals, format)} size={16} />
            )}
          </Card>
          {charts.map((chart) => (
            <ChartCard key={chart.key} chart={chart} plot={data.charts[chart.key]} />
          ))}
        </>
      )}
    </Stack>
  );
  const file = { name: `${name}-${today}`, grow: true };
  const footer = (
    <Row wrap>
      <CsvButton {...file} path={`/reports/${name}`} params={{ ...filters, format: 'csv' }} />
      <PdfButton {...file} kind="main" page={() => printedReport(report, filters, company, format)} />
    </Row>
  );
  return (
    <Screen title={title} staleSince={pages.staleSince} scroll={false} footer={hasRows && footer}>
      <PagedList
        pages={{ ...pages, items: hasRows ? [HEAD, ...rows, ...(endsInTotals ? [TOTALS] : [])] : rows }}
        header={header}
        gap={null}
        stickyHeaderIndices={HEAD_STAYS}
        keyOf={(_line, index) => String(index)}
        renderItem={renderLine}
        empty={{ icon, title: 'Nothing to report', text: emptyText }}
      />
    </Screen>
  );
}
