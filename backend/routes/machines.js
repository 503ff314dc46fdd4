import { machines, reasons } from '../services/machines/masters.js';
import { masterRoutes } from './shared/masterRoutes.js';

export const machineRoutes = [machines, reasons].flatMap(masterRoutes);
