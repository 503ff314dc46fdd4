import { PRODUCT_COLUMNS, productQty, WAREHOUSE_COLUMN } from './columns.js';

export const inventoryValue = {
  name: 'inventory-value',
  title: 'Inventory value',
  icon: 'cash-multiple',
  summary: 'What the stock is worth, today or at the end of a past day',
  emptyText: 'No stock was held on this day.',
  filters: ['asOf', 'warehouseId'],
  columns: [
    ...PRODUCT_COLUMNS,
    WAREHOUSE_COLUMN,
    productQty('qtyBase', 'Quantity'),
    { key: 'avgCost', label: 'Average cost', kind: 'price' },
    { key: 'value', label: 'Value', kind: 'money' },
  ],
  charts: [{ key: 'valueByDay', title: 'Closing value', shape: 'timeline', kind: 'money', running: true }],
  opens: ({ productId, warehouseId }, { asOf }) => ['stock-moves', { productId, warehouseId, to: asOf }],
};
