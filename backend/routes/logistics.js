import { canvassingReport, shipmentsReport } from '../../domain/reports/logistics.js';
import { canvasLoads } from '../services/logistics/canvasLoads.js';
import { readCanvassing } from '../services/logistics/canvassingReport.js';
import { deliveryNotes } from '../services/logistics/deliveryNotes.js';
import { shipments } from '../services/logistics/shipments.js';
import { readShipments } from '../services/logistics/shipmentsReport.js';
import { vehicles } from '../services/logistics/vehicles.js';
import { documentRoutes } from './shared/documentRoutes.js';
import { masterRoutes } from './shared/masterRoutes.js';
import { reportRoute } from './shared/reportRoute.js';

export const logisticsRoutes = [
  ...masterRoutes(vehicles),
  ...[deliveryNotes, shipments, canvasLoads].flatMap(documentRoutes),
  reportRoute(shipmentsReport, readShipments),
  reportRoute(canvassingReport, readCanvassing),
];
