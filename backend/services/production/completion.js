import { amountText, isPositive, unitCostText } from '../../../domain/decimal.js';
import { credit, debit } from '../../../domain/ledger/entry.js';
import { needsOf } from '../../../domain/production/materials.js';
import { badLine, completeLines } from '../documents/lines.js';
import { post } from '../ledger/post.js';
import { relink } from '../records/links.js';
import { resolveReferences } from '../records/references.js';

/** The actual amounts that were given, and then the planned need of every other component. */
async function consumptionOf(context, order, actual) {
  const { warehouseId } = order;
  const own = actual.findIndex((line) => line.productId === order.productId);
  if (own >= 0) throw badLine(own, 'productId', 'An order cannot use up its own product', 'components');

  const options = { list: 'components', shelves: { shelfId: warehouseId }, allowZero: true };
  const given = completeLines(actual, await resolveReferences(context, { components: actual }), options).map(
    ({ productId, shelfId, qtyBase }, index) => ({
      productId,
      shelfId,
      qty: qtyBase,
      path: `components.${index}`,
    }),
  );
  const named = new Set(given.map((line) => line.productId));
  const planned = needsOf(order, order.plannedQty)
    .filter(({ productId }) => !named.has(productId))
    .map(({ productId, needed }) => ({ productId, qty: needed }));
  return [...given, ...planned]
    .filter(({ qty }) => isPositive(qty))
    .map((line) => ({ ...line, warehouseId }));
}

/** Posts the issue and the completion together, so nothing is ever left in work in progress. */
export async function complete(context, order, { actualQty, components, date }) {
  const { productId, warehouseId } = order;
  const decimals = context.company.currencyDecimals;
  const completedOn = date ?? context.today;
  const hasOutput = isPositive(actualQty);
  const used = await consumptionOf(context, order, components);
  const { outgoing, valueOut: cost } = await post(context, order, {
    date: completedOn,
    outgoing: used,
    incoming: hasOutput ? [{ productId, warehouseId, qty: actualQty, costsWhatWentOut: true }] : [],
    memo: hasOutput ? 'Production' : 'Ruined batch',
    entry: ({ valueOut }) => [
      debit('wip', valueOut),
      credit('inventory', valueOut),
      debit(hasOutput ? 'inventory' : 'adjustment', valueOut),
      credit('wip', valueOut),
    ],
  });
  const consumed = used.map((line, index) => ({
    productId: line.productId,
    qtyBase: line.qty,
    value: amountText(outgoing[index].value, decimals),
  }));
  await relink(context, order.entity, [{ id: order.id, after: { consumed } }]);
  return {
    results: {
      actualQty,
      consumed,
      cost: amountText(cost, decimals),
      unitCost: hasOutput ? unitCostText(cost, actualQty, decimals) : null,
      completedOn,
      endedAt: context.now,
    },
  };
}
