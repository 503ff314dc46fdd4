import { choice, id, queryFlag, text } from '../../domain/fields.js';
import { INVOICE_STATUSES } from '../../domain/purchasing/invoices.js';
import { payablesReport, purchasingReport } from '../../domain/reports/purchasing.js';
import { listInvoices } from '../services/purchasing/invoices.js';
import { purchaseOrders } from '../services/purchasing/orders.js';
import { supplierPayments } from '../services/purchasing/payments.js';
import { priceLists } from '../services/purchasing/priceLists.js';
import { goodsReceipts } from '../services/purchasing/receipts.js';
import { readPayables, readPurchasing } from '../services/purchasing/reports.js';
import { purchaseRequests } from '../services/purchasing/requests.js';
import { purchaseReturns, returnableGoods } from '../services/purchasing/returns.js';
import { suppliers } from '../services/purchasing/suppliers.js';
import { documentRoutes } from './shared/documentRoutes.js';
import { masterRoutes } from './shared/masterRoutes.js';
import { readOnlyRoutes } from './shared/recordRoutes.js';
import { reportRoute } from './shared/reportRoute.js';
import { DATE_RANGE, listQuery, queryOf } from './shared/schemas.js';

const DOCUMENTS = [purchaseRequests, purchaseOrders, goodsReceipts, purchaseReturns, supplierPayments];

const invoiceQuery = listQuery({
  ...DATE_RANGE,
  supplierId: id,
  warehouseId: id,
  receiptId: id,
  status: choice(INVOICE_STATUSES).describe('open includes the overdue ones'),
  newestFirst: queryFlag.describe('Otherwise the oldest come first, as they are paid'),
});

export const purchasingRoutes = [
  ...[suppliers, priceLists].flatMap(masterRoutes),
  ...DOCUMENTS.flatMap(documentRoutes),
  {
    method: 'get',
    path: '/goods-receipts/:id/returnable',
    permission: 'read:goods-receipts',
    summary: 'The goods on a receipt that have not been returned',
    query: queryOf({ q: text() }),
    handle: (context, input) => returnableGoods(context, input.id, input.query.q),
  },
  ...readOnlyRoutes('supplier-invoices', invoiceQuery, listInvoices),
  reportRoute(purchasingReport, readPurchasing),
  reportRoute(payablesReport, readPayables),
];
