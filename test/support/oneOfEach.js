import { recipeFor } from './bakery.js';

/** Gives a company one record of every kind, and gives them by their route's name. */
export async function oneOfEach(company) {
  const records = { warehouses: company.warehouse, units: company.unit };
  const add = async (entity, body) => (records[entity] = await company.post(`/${entity}`, body)).id;

  const flour = await company.product('Flour');
  const bread = await company.product('Bread');
  const { id: receiptId } = await company.buy(flour, 100, 1);
  const warehouseId = company.warehouse.id;
  const productId = flour.id;
  const lines = [{ productId, qty: 1 }];
  records.products = flour;

  await add('categories', { name: 'Baking' });
  await add('price-lists', { name: 'Retail' });
  await add('downtime-reasons', { name: 'Dough jam' });
  await add('adjustments', { warehouseId, lines });
  await add('purchase-requests', { lines });
  await add('purchase-returns', { receiptId, lines });
  await add('supplier-payments', { supplierId: company.supplier.id, amount: 1 });
  const toWarehouseId = await add('warehouses', { name: 'W2' });
  await add('transfers', { fromWarehouseId: warehouseId, toWarehouseId, lines });
  const recipeId = await add('recipes', recipeFor(bread, 10, [flour, 5]));
  await add('production-orders', { recipeId, warehouseId, plannedQty: 10 });
  const machineId = await add('machines', { name: 'Oven' });
  await add('downtimes', { machineId, start: `${company.day(-2)}T08:00:00Z`, reason: 'Dough jam' });
  const vehicleId = await add('vehicles', { plate: 'VAN 1' });
  await add('shipments', { vehicleId, deliveryNoteIds: [(await company.deliver(flour, 1)).id] });
  await add('canvas-loads', { vehicleId, warehouseId, lines: [{ productId, loadedQty: 1, price: 2 }] });
  await add('stock-counts', { warehouseId });

  const madeOnTheWay =
    'members shelves suppliers purchase-orders goods-receipts supplier-invoices delivery-notes journal-entries';
  for (const entity of madeOnTheWay.split(' ')) [records[entity]] = await company.all(`/${entity}`);
  return records;
}
