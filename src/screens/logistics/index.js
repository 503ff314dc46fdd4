import { documentScreens, masterScreens } from '../shared/describe';
import { canvasLoads } from './canvasLoads';
import { deliveryNotes } from './deliveryNotes';
import { shipments } from './shipments';
import { vehicles } from './vehicles';

export const logistics = {
  title: 'Logistics',
  icon: 'truck-outline',
  screens: [...[deliveryNotes, shipments, canvasLoads].flatMap(documentScreens), ...masterScreens(vehicles)],
};
