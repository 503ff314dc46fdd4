import { categories, products, units } from '../services/masters/catalog.js';
import { shelves, warehouses } from '../services/masters/places.js';
import { masterStamps } from '../services/masters/stamps.js';
import { masterRoutes } from './shared/masterRoutes.js';

export const masterListRoutes = [
  ...[units, categories, products, warehouses, shelves].flatMap(masterRoutes),
  {
    method: 'get',
    path: '/master-lists',
    permission: 'read:products',
    summary: 'Stamps that tell which parts of the master lists have changed',
    handle: masterStamps,
  },
];
