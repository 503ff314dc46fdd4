import { categories, products, units } from '../services/masters/catalog.js';
import { shelves, warehouses } from '../services/masters/places.js';
import { masterRoutes } from './shared/masterRoutes.js';

export const masterListRoutes = [units, categories, products, warehouses, shelves].flatMap(masterRoutes);
