import { Decimal, isNegative } from '../../../domain/decimal.js';
import { adjustment, valueAtCost } from '../../../domain/documents/adjustment.js';
import { choice, id } from '../../../domain/fields.js';
import { against } from '../../../domain/ledger/entry.js';
import { conflict } from '../../../domain/refusal.js';
import { ledgerLine, prepareStockLines } from '../documents/lines.js';
import { post } from '../ledger/post.js';

async function postAdjustment(context, document) {
  const outgoing = [];
  const incoming = [];
  document.lines.forEach((line, index) => {
    const wanted = ledgerLine(document.warehouseId, line, index);
    const value = line.unitCost && valueAtCost(line, context.company.currencyDecimals);
    if (isNegative(line.qty)) outgoing.push({ ...wanted, qty: Decimal(line.qtyBase).abs() });
    else incoming.push({ ...wanted, value });
  });
  const memo = document.reason ?? (document.kind === 'opening' ? 'Opening stock' : 'Stock adjustment');
  await post(context, document, { outgoing, incoming, memo, entry: against('adjustment') });
}

function checkNotFromCount(_context, { kind }) {
  if (kind === 'count')
    throw conflict('from_count', 'A count’s adjustment cannot be reversed. Count the goods again.');
}

export const adjustments = {
  ...adjustment,
  filters: { warehouseId: id, productId: id, countId: id, kind: choice(['adjust', 'opening', 'count']) },
  prepare: prepareStockLines,
  actions: { post: postAdjustment, reverse: checkNotFromCount },
};
