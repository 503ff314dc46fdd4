import { canvassingReport, shipmentsReport } from '../../../domain/reports/logistics';
import { productionReport } from '../../../domain/reports/production';
import { downtime } from '../../../domain/reports/downtime';
import { payablesReport, purchasingReport } from '../../../domain/reports/purchasing';
import { inventoryAge, inventoryValue, lowStock, stockMovement } from '../../../domain/reports/stock';
import { ReportScreen } from './ReportScreen';

const REPORTS = [
  stockMovement,
  inventoryValue,
  inventoryAge,
  lowStock,
  purchasingReport,
  payablesReport,
  downtime,
  productionReport,
  shipmentsReport,
  canvassingReport,
];

export const reports = {
  title: 'Reports',
  icon: 'chart-bar',
  screens: REPORTS.map((report) => ({
    name: `reports/${report.name}`,
    component: ReportScreen,
    permission: `report:${report.name}`,
    props: { report },
    menu: { title: report.title, icon: report.icon },
  })),
};
