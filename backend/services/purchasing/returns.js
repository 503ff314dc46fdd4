import { groupBy, indexBy } from '../../../domain/collections.js';
import { amountText, Decimal, isPositive, qtyText, sum, unitCostText } from '../../../domain/decimal.js';
import { stands } from '../../../domain/documents/lifecycle.js';
import { purchaseReturn } from '../../../domain/documents/purchaseReturn.js';
import { id } from '../../../domain/fields.js';
import { credit, debit } from '../../../domain/ledger/entry.js';
import { unreturnedOf, valueReturnLines } from '../../../domain/purchasing/returning.js';
import { conflict, conflictInField } from '../../../domain/refusal.js';
import { hasWordsOf, searchable } from '../../../domain/search.js';
import { fromBase } from '../../../domain/units.js';
import { inHeader } from '../documents/filters.js';
import { badLine, completeLines, ledgerLine } from '../documents/lines.js';
import { DOCUMENT_COLUMNS, documentOf, requireDocument } from '../documents/rows.js';
import { post } from '../ledger/post.js';
import { withNames } from '../records/names.js';
import { adding, changeInvoices } from './credit.js';
import { standingOn } from './invoices.js';

function matchToReceipt({ company }, document, { find }) {
  const receipt = find('goods-receipts', document.receiptId);
  const { warehouseId, supplierId } = receipt;
  const unitsReceived = new Map(
    [...groupBy(receipt.lines, (line) => line.productId)].map(([productId, lines]) => [
      productId,
      indexBy(lines, (line) => line.unitId),
    ]),
  );
  const matched = document.lines.map((line, index) => {
    const units = unitsReceived.get(line.productId);
    if (!units)
      throw badLine(index, 'productId', `${find('products', line.productId).name} is not on the receipt`);
    // The receipt's own factor holds, even if the product's has changed since.
    return { ...line, factor: units.get(line.unitId)?.factor ?? line.factor };
  });
  const received = receipt.postedAt && unreturnedOf(receipt, []);
  function unitCostOf({ productId, factor }) {
    const { amount, qtyBase } = received.get(productId);
    return unitCostText(amount.times(factor), qtyBase, company.currencyDecimals);
  }
  const lines = completeLines(matched, find, { shelves: { shelfId: warehouseId } }).map((line) => ({
    ...line,
    unitCost: received && unitCostOf(line),
  }));
  return { ...document, warehouseId, supplierId, lines };
}

async function loadReceipt(context, receiptId) {
  const receipt = await requireDocument(context, 'goods-receipts', receiptId);
  if (!receipt.postedAt || !stands(receipt)) {
    throw conflict(
      'wrong_status',
      'Goods can only be returned from a receipt that is posted and not reversed',
    );
  }
  const returns = await standingOn(context, receipt, ['purchase-returns']).select(DOCUMENT_COLUMNS).execute();
  return { receipt, unreturned: unreturnedOf(receipt, returns.map(documentOf)) };
}

/** What can still go back from a receipt, by product, in the unit that it came in. */
export async function returnableGoods(context, receiptId, q = '') {
  const { receipt, unreturned } = await loadReceipt(context, receiptId);
  const received = indexBy(receipt.lines, (line) => line.productId);
  const goods = [...unreturned]
    .filter(([, { qtyBase }]) => isPositive(qtyBase))
    .map(([productId, { qtyBase }]) => {
      const { unitId, factor } = received.get(productId);
      return { id: productId, productId, unitId, qty: qtyText(fromBase(qtyBase, factor)) };
    });
  const hasWords = hasWordsOf(q);
  const items = (await withNames(context, goods)).filter(({ productName, productCode }) =>
    hasWords(searchable(`${productName} ${productCode}`)),
  );
  return {
    receiptId,
    supplierId: receipt.supplierId,
    warehouseId: receipt.warehouseId,
    items,
    nextCursor: null,
  };
}

async function overReturn(context, document, { index, returnableQty }) {
  const { productName, unitCode, qty } = await withNames(context, { ...document.lines[index] });
  const message = `Cannot return ${qty} ${unitCode} of ${productName}: only ${returnableQty.toString()} left to return`;
  return conflictInField(`lines.${index}.qty`, 'over_return', message);
}

const reduceInvoice = (context, { supplierId, invoiceId }, amount) =>
  changeInvoices(context, supplierId, adding('returned', [{ invoiceId, amount }]));

// A return can be drafted against a receipt that is itself still being edited.
const isAsDrafted = ({ warehouseId, supplierId, lines }, receipt, unreturned) =>
  warehouseId === receipt.warehouseId &&
  supplierId === receipt.supplierId &&
  lines.every(({ productId }) => unreturned.has(productId));

async function sendBack(context, document) {
  const decimals = context.company.currencyDecimals;
  const { receipt, unreturned } = await loadReceipt(context, document.receiptId);
  if (!isAsDrafted(document, receipt, unreturned)) {
    throw conflict('receipt_changed', `${receipt.number} has changed since this draft. Start a new return.`);
  }
  const { lines, excess } = valueReturnLines(unreturned, document.lines, decimals);
  if (excess) throw await overReturn(context, document, excess);

  const total = sum(lines, (line) => line.amount);
  await post(context, document, {
    outgoing: document.lines.map((line, index) =>
      ledgerLine(receipt.warehouseId, { ...line, ...lines[index] }, index),
    ),
    memo: `Returned from ${receipt.number}`,
    notBefore: { date: receipt.date, event: 'the goods were received' },
    entry: ({ valueOut }) => [
      debit('payable', total),
      credit('inventory', valueOut),
      credit('adjustment', total.minus(valueOut)),
    ],
  });
  await reduceInvoice(context, receipt, total);
  return {
    results: { total: amountText(total, decimals), invoiceId: receipt.invoiceId },
    lineResults: lines.map(({ qtyBase, amount }, index) => ({
      qtyBase,
      amount: amountText(amount, decimals),
      unitCost: unitCostText(amount, document.lines[index].qty, decimals),
    })),
  };
}

export const purchaseReturns = {
  ...purchaseReturn,
  filters: { receiptId: id, supplierId: id, warehouseId: id, productId: id, invoiceId: id },
  conditions: inHeader('invoiceId', 'supplierId', 'warehouseId'),
  searchedBy: ['supplierId'],
  prepare: matchToReceipt,
  actions: {
    post: sendBack,
    reverse: (context, document) => reduceInvoice(context, document, Decimal(document.total).neg()),
  },
};
