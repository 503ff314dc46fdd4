import { productionReport } from '../../domain/reports/production.js';
import { requireDocument } from '../services/documents/rows.js';
import { productionOrders } from '../services/production/orders.js';
import { recipes } from '../services/production/recipes.js';
import { readProduction } from '../services/production/report.js';
import { requirementsOf } from '../services/production/requirements.js';
import { documentRoutes } from './shared/documentRoutes.js';
import { masterRoutes } from './shared/masterRoutes.js';
import { reportRoute } from './shared/reportRoute.js';

export const productionRoutes = [
  ...masterRoutes(recipes),
  ...documentRoutes(productionOrders),
  {
    method: 'get',
    path: '/production-orders/:id/requirements',
    permission: 'read:production-orders',
    summary: 'What is needed, available and short of each component, in base units',
    handle: async (context, { id }) => ({
      items: await requirementsOf(context, await requireDocument(context, 'production-orders', id)),
    }),
  },
  reportRoute(productionReport, readProduction),
];
