import { masterScreens } from '../shared/describe';
import { products } from './products';
import { categories, shelves, units, warehouses } from './simpleLists';

export const master = {
  title: 'Master',
  icon: 'database-outline',
  screens: [products, units, categories, warehouses, shelves].flatMap(masterScreens),
};
