import { amountText, sum } from '../../../domain/decimal.js';
import { goodsReceipt } from '../../../domain/documents/goodsReceipt.js';
import { OPEN_ORDER_STATUSES } from '../../../domain/documents/purchaseOrder.js';
import { id } from '../../../domain/fields.js';
import { credit, debit } from '../../../domain/ledger/entry.js';
import { receiveLines, unreceiveLines } from '../../../domain/purchasing/receiving.js';
import { conflict, conflictInField, forbidden } from '../../../domain/refusal.js';
import { inHeader } from '../documents/filters.js';
import { badLine, completeLines, ledgerLine } from '../documents/lines.js';
import { requireDocument } from '../documents/rows.js';
import { post } from '../ledger/post.js';
import { withNames } from '../records/names.js';
import { resolveReferences } from '../records/references.js';
import { raiseInvoice, voidInvoice } from './invoices.js';
import { saveProgress } from './orders.js';

/** Others may still edit a draft that an admin has priced, as long as they leave the prices alone. */
function checkMayPrice(context, lines, existing) {
  const pricesIn = (some = []) =>
    some.filter(({ price }) => price).map((line) => `${line.poLineIdx} ${line.price}`);
  const given = new Set(pricesIn(existing?.lines));
  if (!context.can('manage') && pricesIn(lines).some((price) => !given.has(price))) {
    throw forbidden('Only an owner or an admin can change the price on a receipt');
  }
}

async function matchToOrder(context, receipt, { existing, find: findInInput }) {
  checkMayPrice(context, receipt.lines, existing);
  const { lines: orderLines, warehouseId, supplierId } = findInInput('purchase-orders', receipt.poId);
  const matched = receipt.lines.map((line, index) => {
    const ordered = orderLines[line.poLineIdx];
    if (!ordered) throw badLine(index, 'poLineIdx', 'The order has no such line');
    const unitId = line.unitId ?? ordered.unitId;
    // The order's own factor holds, even if the product's has changed since.
    return {
      ...line,
      productId: ordered.productId,
      unitId,
      factor: unitId === ordered.unitId ? ordered.factor : line.factor,
    };
  });
  const find = await resolveReferences(context, matched);
  const lines = completeLines(matched, find, { shelves: { shelfId: warehouseId }, allowServices: true }).map(
    (line) => ({
      ...line,
      isService: find('products', line.productId).type === 'service',
    }),
  );
  return { ...receipt, warehouseId, supplierId, lines };
}

function checkReceivable(order, receipt) {
  if (![...OPEN_ORDER_STATUSES, 'received'].includes(order.status)) {
    throw conflict('wrong_status', `Goods cannot be received while the order’s status is ${order.status}`);
  }
  // A receipt can be drafted against an order that is itself still being edited.
  const isAsDrafted =
    order.warehouseId === receipt.warehouseId &&
    order.supplierId === receipt.supplierId &&
    receipt.lines.every(({ poLineIdx, productId }) => order.lines[poLineIdx]?.productId === productId);
  if (!isAsDrafted)
    throw conflict('order_changed', `${order.number} has changed since this draft. Start a new receipt.`);
}

async function overReceipt(context, receipt, { index, outstandingQty }) {
  const { productName, unitCode, qty } = await withNames(context, { ...receipt.lines[index] });
  const message = `Cannot receive ${qty} ${unitCode} of ${productName}: only ${outstandingQty.toString()} outstanding`;
  return conflictInField(`lines.${index}.qty`, 'over_receipt', message);
}

async function receive(context, receipt) {
  const decimals = context.company.currencyDecimals;
  const order = await requireDocument(context, 'purchase-orders', receipt.poId);
  checkReceivable(order, receipt);
  const { lines, progress, excess } = receiveLines(order, receipt.lines, decimals);
  if (excess) throw await overReceipt(context, receipt, excess);

  const total = sum(lines, (line) => line.amount);
  await post(context, receipt, {
    incoming: receipt.lines.flatMap((line, index) => {
      const { qtyBase: qty, amount: value } = lines[index];
      return line.isService ? [] : { ...ledgerLine(receipt.warehouseId, line, index), qty, value };
    }),
    memo: `Received on ${order.number}`,
    entry: ({ valueIn }) => [
      debit('inventory', valueIn),
      debit('cogs', total.minus(valueIn)),
      credit('payable', total),
    ],
  });
  await saveProgress(context, order, progress);
  const invoice = await raiseInvoice(context, receipt, total);
  return {
    results: { total: amountText(total, decimals), invoiceId: invoice.id, dueDate: invoice.dueDate },
    lineResults: lines.map(({ qtyBase, amount, orderedAmount }) => ({
      qtyBase,
      amount: amountText(amount, decimals),
      orderedAmount: amountText(orderedAmount, decimals),
    })),
  };
}

async function unreceive(context, receipt) {
  await voidInvoice(context, receipt);
  const order = await requireDocument(context, 'purchase-orders', receipt.poId);
  await saveProgress(context, order, unreceiveLines(order, receipt.lines));
}

export const goodsReceipts = {
  ...goodsReceipt,
  filters: { poId: id, supplierId: id, warehouseId: id, productId: id, invoiceId: id },
  conditions: inHeader('invoiceId', 'supplierId', 'warehouseId'),
  searchedBy: ['supplierId'],
  prepare: matchToOrder,
  actions: { post: receive, reverse: unreceive },
};
