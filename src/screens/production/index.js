import { documentScreens, masterScreens } from '../shared/describe';
import { machineScreens } from './machines';
import { productionOrders } from './orders';
import { recipes } from './recipes';

export const production = {
  title: 'Production',
  icon: 'factory',
  screens: [...machineScreens, ...documentScreens(productionOrders), ...masterScreens(recipes)],
};
