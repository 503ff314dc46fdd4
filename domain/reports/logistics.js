import { money, PRODUCT_COLUMNS, productQty } from './columns.js';

const FILTERS = { filters: ['period', 'warehouseId', 'vehicleId'], period: '30 days' };

export const shipmentsReport = {
  ...FILTERS,
  name: 'shipments',
  title: 'Shipments',
  icon: 'truck-delivery-outline',
  summary: 'Each trip in a period, with the weight and the cost of what it carried',
  emptyText: 'No shipment left or was planned in this period.',
  columns: [
    { key: 'vehiclePlate', label: 'Vehicle' },
    { key: 'number', label: 'Shipment' },
    { key: 'date', label: 'Date', kind: 'date' },
    { key: 'status', label: 'Status', kind: 'status' },
    { key: 'driverLabel', label: 'Driver' },
    { key: 'notes', label: 'Delivery notes', kind: 'count' },
    { key: 'weightKg', label: 'Weight (kg)', kind: 'qty' },
    money('cost', 'Cost of goods'),
  ],
  charts: [{ key: 'shipmentsByDay', title: 'Shipments', shape: 'timeline', kind: 'count' }],
  opens: ({ shipmentId }) => ['shipments/view', { id: shipmentId }],
};

export const canvassingReport = {
  ...FILTERS,
  name: 'canvassing',
  title: 'Canvassing',
  icon: 'van-utility',
  summary: 'What the vans sold in a period, with the takings and the margin',
  emptyText: 'No van load was settled in this period.',
  columns: [
    ...PRODUCT_COLUMNS,
    productQty('loadedQty', 'Loaded'),
    productQty('soldQty', 'Sold'),
    productQty('returnedQty', 'Returned'),
    money('cost', 'Cost'),
    money('margin', 'Margin'),
    money('takings', 'Takings'),
  ],
  charts: [{ key: 'takingsByDay', title: 'Takings', shape: 'timeline', kind: 'money' }],
  opens: ({ productId, productName }, { from, to, ...filters }) => [
    'canvas-loads',
    { ...filters, productId, finishedFrom: from, finishedTo: to, status: 'settled', about: productName },
  ],
};
