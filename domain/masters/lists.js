/** The lists that every role may read, and that every phone keeps whole. */
export const MASTER_LISTS = [
  'warehouses',
  'units',
  'categories',
  'suppliers',
  'vehicles',
  'machines',
  'downtime-reasons',
  'products',
  'shelves',
  'recipes',
  'price-lists',
];

/** A list falls into 16 parts by the first digit of its ids, so that a change costs a phone one part, not all. */
export const partOf = ({ id }) => id[0];
