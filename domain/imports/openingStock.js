import { notNegative } from '../fields.js';
import { shelfSchema, warehouseSchema } from '../masters/places.js';
import { PRODUCT_CODE } from './products.js';

const figure = { type: 'figure', schema: notNegative, required: true };

export const openingStockImport = {
  name: 'opening-stock',
  title: 'Opening stock',
  noun: 'stock line',
  entity: 'adjustments',
  explain: 'Each warehouse gets a draft for you to check and post. New warehouses and shelves are created.',
  columns: {
    productCode: PRODUCT_CODE,
    warehouse: { title: 'warehouse', schema: warehouseSchema.shape.name, required: true },
    quantity: { ...figure, title: 'quantity', aliases: ['qty'], hint: 'in the base unit' },
    // A row with no stock is skipped, so it needs no cost.
    unitCost: { ...figure, title: 'unit cost', aliases: ['cost price', 'average cost'], mayBeBlank: true },
    shelf: { title: 'shelf', aliases: ['shelf code', 'bin'], type: 'code', schema: shelfSchema.shape.code },
  },
};
