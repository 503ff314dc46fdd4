import { deliveryNotes } from '../services/logistics/deliveryNotes.js';
import { documentRoutes } from './shared/documentRoutes.js';

export const logisticsRoutes = [deliveryNotes].flatMap(documentRoutes);
