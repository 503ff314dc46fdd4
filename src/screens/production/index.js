import { documentScreens, masterScreens } from '../shared/describe';
import { productionOrders } from './orders';
import { recipes } from './recipes';

export const production = {
  title: 'Production',
  icon: 'factory',
  screens: [...documentScreens(productionOrders), ...masterScreens(recipes)],
};
