import { inventoryValue } from '../../domain/reports/stock.js';
import { homeFigures } from '../services/reports/home.js';
import { readInventoryValue } from '../services/reports/inventoryValue.js';
import { reportRoute } from './shared/reportRoute.js';

export const reportRoutes = [
  {
    method: 'get',
    path: '/reports/home',
    permission: 'report:home',
    summary: 'The figures on Home, less what the role may not see',
    handle: homeFigures,
  },
  reportRoute(inventoryValue, readInventoryValue),
];
