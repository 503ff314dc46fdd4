import { documentScreens } from '../shared/describe';
import { deliveryNotes } from './deliveryNotes';

export const logistics = {
  title: 'Logistics',
  icon: 'truck-outline',
  screens: [...documentScreens(deliveryNotes)],
};
