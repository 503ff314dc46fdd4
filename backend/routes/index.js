import { accountRoutes } from './accounts.js';
import { countRoutes } from './counts.js';
import { importRoutes } from './imports.js';
import { journalRoutes } from './journal.js';
import { logisticsRoutes } from './logistics.js';
import { machineRoutes } from './machines.js';
import { masterListRoutes } from './masters.js';
import { productionRoutes } from './production.js';
import { purchasingRoutes } from './purchasing.js';
import { reportRoutes } from './reports.js';
import { stockRoutes } from './stock.js';

/** Every route, as data: the server mounts this table and /openapi.json describes it. */
export const routes = [
  ...accountRoutes,
  ...countRoutes,
  ...importRoutes,
  ...journalRoutes,
  ...logisticsRoutes,
  ...machineRoutes,
  ...masterListRoutes,
  ...productionRoutes,
  ...purchasingRoutes,
  ...reportRoutes,
  ...stockRoutes,
];
