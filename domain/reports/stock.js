import { money, PRODUCT_COLUMNS, productQty, WAREHOUSE_COLUMN } from './columns.js';

// Where a row has many quantities, its unit is given once.
const UNIT_COLUMN = { key: 'productUnit', label: 'Unit' };
const qty = (key, label) => ({ key, label, kind: 'qty' });
const offTable = (column) => ({ ...column, offTable: true });

export const stockMovement = {
  name: 'stock-movement',
  title: 'Stock movement',
  icon: 'swap-vertical',
  summary: 'What each product began with, what came in and went out, and what is left',
  emptyText: 'No stock was held or moved on these dates.',
  filters: ['period', 'warehouseId'],
  period: '30 days',
  columns: [
    ...PRODUCT_COLUMNS,
    UNIT_COLUMN,
    qty('openingQty', 'Opening'),
    qty('inQty', 'In'),
    qty('outQty', 'Out'),
    qty('closingQty', 'Closing'),
    offTable(money('openingValue', 'Opening value')),
    offTable(money('inValue', 'Value in')),
    offTable(money('outValue', 'Value out')),
    money('closingValue', 'Closing value'),
  ],
  charts: [
    {
      key: 'valueByDay',
      title: 'Value moved',
      shape: 'timeline',
      kind: 'money',
      series: [
        { key: 'inValue', label: 'In' },
        { key: 'outValue', label: 'Out' },
      ],
    },
  ],
  opens: ({ productId }, filters) => ['stock-moves', { ...filters, productId }],
};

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
    money('value', 'Value'),
  ],
  charts: [{ key: 'valueByDay', title: 'Closing value', shape: 'timeline', kind: 'money', running: true }],
  opens: ({ productId, warehouseId }, { asOf }) => ['stock-moves', { productId, warehouseId, to: asOf }],
};

export const AGES = [
  { days: '0–30', fromDays: 0, qtyKey: 'days0to30', valueKey: 'value0to30' },
  { days: '31–60', fromDays: 31, qtyKey: 'days31to60', valueKey: 'value31to60' },
  { days: '61–90', fromDays: 61, qtyKey: 'days61to90', valueKey: 'value61to90' },
  { days: '>90', fromDays: 91, qtyKey: 'over90', valueKey: 'valueOver90' },
];

export const inventoryAge = {
  name: 'inventory-age',
  title: 'Inventory age',
  icon: 'timer-sand',
  summary: 'How long the stock on hand has been held, taking the oldest goods to leave first',
  emptyText: 'There is no stock on hand.',
  filters: ['warehouseId'],
  columns: [
    ...PRODUCT_COLUMNS,
    WAREHOUSE_COLUMN,
    UNIT_COLUMN,
    ...AGES.map(({ days, qtyKey }) => qty(qtyKey, `${days} days`)),
    ...AGES.map(({ days, valueKey }) => offTable(money(valueKey, `Value, ${days} days`))),
    money('value', 'Value'),
  ],
  charts: [
    {
      key: 'valueByAge',
      title: 'Value by days held',
      shape: 'columns',
      kind: 'money',
      series: [{ key: 'value', label: 'Value' }],
    },
  ],
  opens: ({ productId, warehouseId }) => ['stock-moves', { productId, warehouseId }],
};

export const lowStock = {
  name: 'low-stock',
  title: 'Low stock',
  icon: 'alert-outline',
  summary: 'Products whose stock in all warehouses is at or below their reorder level',
  emptyText: 'No product is at or below its reorder level. A level is set on the product’s form.',
  filters: ['warehouseId'],
  columns: [
    ...PRODUCT_COLUMNS,
    productQty('reorderLevel', 'Reorder level'),
    productQty('shortQty', 'Short by'),
    productQty('onOrderQty', 'On order'),
    productQty('qtyBase', 'In stock'),
  ],
  totals: [
    { key: 'products', label: 'Products low on stock', kind: 'count' },
    { key: 'outOfStock', label: 'Out of stock', kind: 'count' },
  ],
  charts: [
    {
      key: 'productsByBand',
      title: 'Left of the reorder level',
      shape: 'columns',
      kind: 'count',
      series: [{ key: 'value', label: 'Products' }],
    },
  ],
  opens: ({ productId }) => ['stock-moves', { productId }],
};
