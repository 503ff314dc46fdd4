import { id } from '../../domain/fields.js';
import { listInvoices } from '../services/purchasing/invoices.js';
import { purchaseOrders } from '../services/purchasing/orders.js';
import { goodsReceipts } from '../services/purchasing/receipts.js';
import { suppliers } from '../services/purchasing/suppliers.js';
import { documentRoutes } from './shared/documentRoutes.js';
import { masterRoutes } from './shared/masterRoutes.js';
import { readOnlyRoutes } from './shared/recordRoutes.js';
import { DATE_RANGE, listQuery } from './shared/schemas.js';

export const purchasingRoutes = [
  ...masterRoutes(suppliers),
  ...[purchaseOrders, goodsReceipts].flatMap(documentRoutes),
  ...readOnlyRoutes(
    'supplier-invoices',
    listQuery({ ...DATE_RANGE, supplierId: id, receiptId: id }),
    listInvoices,
  ),
];
