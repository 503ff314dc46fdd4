import { unique } from '../../../domain/collections.js';
import { amountText, qtyText, sum } from '../../../domain/decimal.js';
import { orderLineAmount, purchaseOrder } from '../../../domain/documents/purchaseOrder.js';
import { id } from '../../../domain/fields.js';
import { outstandingBase, statusAt } from '../../../domain/purchasing/receiving.js';
import { fromBase } from '../../../domain/units.js';
import { completeLines } from '../documents/lines.js';
import { updateDocument } from '../documents/rows.js';
import { orderRequests, releaseRequests } from './requests.js';

function priceOrder({ company: { currencyDecimals: decimals } }, order, { find }) {
  const lines = completeLines(order.lines, find, { allowServices: true }).map((line) => ({
    ...line,
    amount: amountText(orderLineAmount(line, decimals), decimals),
  }));
  return {
    ...order,
    requestIds: unique(order.requestIds),
    lines,
    total: amountText(
      sum(lines, (line) => line.amount),
      decimals,
    ),
  };
}

const withProgress = ({ receivedBase = '0', receivedAmount, ...line }) => ({
  ...line,
  receivedQty: qtyText(fromBase(receivedBase, line.factor)),
  outstandingQty: qtyText(fromBase(outstandingBase(line, { receivedBase }), line.factor)),
});

export const purchaseOrders = {
  ...purchaseOrder,
  filters: { supplierId: id, warehouseId: id, productId: id },
  searchedBy: ['supplierId'],
  prepare: priceOrder,
  present: (_context, orders) => orders.map((order) => ({ ...order, lines: order.lines?.map(withProgress) })),
  actions: { confirm: orderRequests, cancel: releaseRequests },
};

export const saveProgress = (context, order, progress) =>
  updateDocument(context, order, { status: statusAt(order, progress), lineResults: progress });
