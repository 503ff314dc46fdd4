import { money, PRODUCT_COLUMNS, productQty } from './columns.js';

export const productionReport = {
  name: 'production',
  title: 'Production',
  icon: 'factory',
  summary: 'What the orders completed in a period made, and what it cost',
  emptyText: 'No production order was completed in this period.',
  filters: ['period', 'warehouseId', 'machineId'],
  period: '30 days',
  columns: [
    ...PRODUCT_COLUMNS,
    { key: 'orders', label: 'Orders', kind: 'count' },
    productQty('plannedQty', 'Planned'),
    productQty('actualQty', 'Made'),
    { key: 'yieldPct', label: 'Yield', kind: 'percent' },
    { key: 'unitCost', label: 'Unit cost', kind: 'price' },
    money('ruined', 'Ruined'),
    money('cost', 'Cost of output'),
  ],
  charts: [
    {
      key: 'costByDay',
      title: 'Cost',
      shape: 'timeline',
      kind: 'money',
      stacked: true,
      series: [
        { key: 'cost', label: 'Output' },
        { key: 'ruined', label: 'Ruined', tone: 'danger' },
      ],
    },
  ],
  opens: ({ productId, productName }, { from, to, ...filters }) => [
    'production-orders',
    { ...filters, productId, finishedFrom: from, finishedTo: to, status: 'completed', about: productName },
  ],
};
