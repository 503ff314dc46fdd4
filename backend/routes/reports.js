import { inventoryAge, inventoryValue, lowStock, stockMovement } from '../../domain/reports/stock.js';
import { homeFigures } from '../services/reports/home.js';
import { readInventoryAge } from '../services/reports/inventoryAge.js';
import { readInventoryValue } from '../services/reports/inventoryValue.js';
import { readLowStock } from '../services/reports/lowStock.js';
import { readStockMovement } from '../services/reports/stockMovement.js';
import { reportRoute } from './shared/reportRoute.js';

export const reportRoutes = [
  {
    method: 'get',
    path: '/reports/home',
    permission: 'report:home',
    summary: 'The figures on Home, less what the role may not see',
    handle: homeFigures,
  },
  reportRoute(stockMovement, readStockMovement),
  reportRoute(inventoryValue, readInventoryValue),
  reportRoute(inventoryAge, readInventoryAge),
  reportRoute(lowStock, readLowStock),
];
