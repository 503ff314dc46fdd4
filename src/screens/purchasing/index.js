import { documentScreens, masterScreens } from '../shared/describe';
import { purchaseOrders } from './orders';
import { suppliers } from './suppliers';

export const purchasing = {
  title: 'Purchasing',
  icon: 'cart-outline',
  screens: [...documentScreens(purchaseOrders), ...masterScreens(suppliers)],
};
