import { canvasLoads } from '../services/logistics/canvasLoads.js';
import { deliveryNotes } from '../services/logistics/deliveryNotes.js';
import { shipments } from '../services/logistics/shipments.js';
import { vehicles } from '../services/logistics/vehicles.js';
import { documentRoutes } from './shared/documentRoutes.js';
import { masterRoutes } from './shared/masterRoutes.js';

export const logisticsRoutes = [
  ...masterRoutes(vehicles),
  ...[deliveryNotes, shipments, canvasLoads].flatMap(documentRoutes),
];
