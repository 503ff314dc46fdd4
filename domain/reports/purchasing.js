import { money } from './columns.js';

const SUPPLIER_COLUMN = { key: 'supplierName', label: 'Supplier' };

export const purchasingReport = {
  name: 'purchasing',
  title: 'Purchases',
  icon: 'cart-outline',
  summary: 'What was ordered, received and returned, by supplier and with tax',
  emptyText: 'Nothing was ordered, received or returned in this period.',
  filters: ['period', 'warehouseId', 'supplierId'],
  period: '30 days',
  columns: [
    SUPPLIER_COLUMN,
    { key: 'orders', label: 'Orders', kind: 'count' },
    money('ordered', 'Ordered'),
    money('received', 'Received'),
    money('returned', 'Returned'),
    money('net', 'Net purchases'),
  ],
  charts: [{ key: 'netByDay', title: 'Net purchases', shape: 'timeline', kind: 'money' }],
  opens: ({ supplierId, supplierName, orders }, { from, to, warehouseId }) => [
    orders ? 'purchase-orders' : 'goods-receipts',
    { supplierId, warehouseId, from, to, about: supplierName },
  ],
};

export const payablesReport = {
  name: 'payables',
  title: 'Supplier payables',
  icon: 'cash-clock',
  summary: 'What each supplier is owed, today or at the end of a past day; credit is negative',
  emptyText: 'Nothing is owed to any supplier on this day.',
  filters: ['asOf', 'warehouseId', 'supplierId'],
  columns: [
    SUPPLIER_COLUMN,
    money('due', 'Due'),
    money('notYetDue', 'Not yet due'),
    money('credit', 'Credit'),
    money('balance', 'Balance'),
  ],
  charts: [{ key: 'bySupplier', title: 'Most owed', shape: 'ranked', kind: 'money' }],
  opens: ({ supplierId, supplierName }, { asOf, warehouseId }) => [
    'supplier-invoices',
    { supplierId, warehouseId, to: asOf, about: supplierName },
  ],
};
