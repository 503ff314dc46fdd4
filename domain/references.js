// A field's name says what it points to. Checking references, counting uses and showing names all follow from that.
import { capitalized } from './words.js';

const master = (noun, labels = ['name']) => ({ noun, labels });
const document = (noun) => ({ noun, labels: ['number'], isDocument: true });

/** Every kind of record that can be pointed to, with the fields that name it to a person. */
export const ENTITIES = {
  units: master('unit', ['code']),
  categories: master('category'),
  warehouses: master('warehouse'),
  shelves: master('shelf', ['code']),
  products: master('product', ['name', 'code', 'unit']),
  suppliers: master('supplier'),
  'price-lists': master('price list'),
  recipes: master('recipe'),
  vehicles: master('vehicle', ['plate']),
  machines: master('machine'),
  'downtime-reasons': master('downtime reason'),
  downtimes: master('stop', []),
  users: master('person', ['email']),
  members: master('member', ['email']),
  'supplier-invoices': master('invoice', ['number']),
  'journal-entries': master('journal entry', []),
  documents: document('document'),
  adjustments: document('adjustment'),
  'stock-counts': document('stock count'),
  transfers: document('transfer'),
  'purchase-requests': document('purchase request'),
  'purchase-orders': document('purchase order'),
  'goods-receipts': document('goods receipt'),
  'purchase-returns': document('purchase return'),
  'supplier-payments': document('supplier payment'),
  'production-orders': document('production order'),
  'delivery-notes': document('delivery note'),
  shipments: document('shipment'),
  'canvas-loads': document('van load'),
};

const FIELDS = {
  units: ['unitId', 'baseUnitId'],
  categories: ['categoryId', 'categoryIds', 'parentId'],
  warehouses: ['warehouseId', 'fromWarehouseId', 'toWarehouseId'],
  shelves: ['shelfId', 'shelfIds', 'defaultShelfId', 'fromShelfId', 'toShelfId'],
  products: ['productId'],
  suppliers: ['supplierId'],
  recipes: ['recipeId'],
  vehicles: ['vehicleId'],
  machines: ['machineId'],
  users: ['createdBy', 'postedBy', 'requestedBy', 'approvedBy', 'overriddenBy', 'countedBy', 'doneBy'],
  'supplier-invoices': ['invoiceId'],
  documents: ['sourceId', 'reversalOfId', 'reversedById'],
  adjustments: ['adjustmentId'],
  'stock-counts': ['countId'],
  'purchase-requests': ['requestIds'],
  'purchase-orders': ['poId'],
  'goods-receipts': ['receiptId'],
  'delivery-notes': ['deliveryNoteIds'],
  shipments: ['shipmentId'],
};

function describe(field, entity) {
  const many = field.endsWith('Ids');
  const stem = field.replace(/Ids?$/, '');
  const nameKeys = ENTITIES[entity].labels.map((label) => `${stem}${capitalized(label)}${many ? 's' : ''}`);
  return [field, { entity, many, nameKeys }];
}

/** `poId` gives `{entity: 'purchase-orders', nameKeys: ['poNumber']}`; replies carry those keys beside the id. */
export const REFERENCES = new Map(
  Object.entries(FIELDS).flatMap(([entity, fields]) => fields.map((field) => describe(field, entity))),
);

/** Every filled reference field in a record and its lines, as `{holder, field, prefix, ids, entity}`. */
export function referencesIn(holder, prefix = '', found = []) {
  for (const field in holder) {
    const value = holder[field];
    if (value == null) continue;
    const reference = REFERENCES.get(field);
    if (reference)
      found.push({ holder, field, prefix, entity: reference.entity, ids: reference.many ? value : [value] });
    else if (Array.isArray(value) || value.constructor === Object)
      referencesIn(value, `${prefix}${field}.`, found);
  }
  return found;
}
