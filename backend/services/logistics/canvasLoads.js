import { amountsAsText, Decimal, isPositive, sum } from '../../../domain/decimal.js';
import { canvasLoad } from '../../../domain/documents/canvasLoad.js';
import { indexBy } from '../../../domain/collections.js';
import { id } from '../../../domain/fields.js';
import { credit, debit } from '../../../domain/ledger/entry.js';
import { settleLine } from '../../../domain/logistics/settlement.js';
import { invalidField } from '../../../domain/refusal.js';
import { badLine, completeLines, ledgerLine } from '../documents/lines.js';
import { post } from '../ledger/post.js';
import { withNames } from '../records/names.js';
import { FINISHED_FILTERS, finishedConditions } from '../reports/finishedDocuments.js';
import { sendOff, withoutAges } from './transit.js';

const plateOf = async (context, { vehicleId }) => (await withNames(context, { vehicleId })).vehiclePlate;

function prepareLoad(_context, load, { find }) {
  const lines = completeLines(load.lines, find, {
    shelves: { shelfId: load.warehouseId },
    qtyField: 'loadedQty',
  });
  return {
    ...load,
    lines: lines.map((line) => ({
      ...line,
      baseUnitId: find('products', line.productId).baseUnitId,
      soldQty: null,
      returnedQty: null,
    })),
  };
}

const loadVan = async (context, load) =>
  sendOff(context, load, {
    outgoing: load.lines.map((line, index) => ({
      ...ledgerLine(load.warehouseId, line, index),
      qtyField: 'loadedQty',
    })),
    memo: `Van ${await plateOf(context, load)} loaded`,
  });

/** The sold and the returned part of each of the load's lines, in their order. */
async function partsOf(context, load, counts) {
  const loaded = indexBy(load.lines, (line) => line.productId);
  const parts = new Map();
  counts.forEach((count, index) => {
    const line = loaded.get(count.productId);
    if (!line) throw badLine(index, 'productId', 'This product is not on the van');
    const { problem, field, ...part } = settleLine(line, count, context.company.currencyDecimals);
    if (problem) throw badLine(index, field, problem);
    parts.set(count.productId, part);
  });
  const missed = load.lines.find((line) => !parts.has(line.productId));
  if (missed) {
    const { productName } = await withNames(context, { productId: missed.productId });
    throw invalidField('lines', `Say how much ${productName} was sold and returned`);
  }
  return load.lines.map((line) => parts.get(line.productId));
}

async function settle(context, load, { lines: counts, date }) {
  const decimals = context.company.currencyDecimals;
  const settledOn = date ?? context.today;
  const parts = await partsOf(context, load, counts);
  const takings = sum(parts, (part) => part.takings);
  const soldCost = sum(parts, (part) => part.soldCost);
  const returned = load.lines.map((line, index) => ({
    ...ledgerLine(load.warehouseId, line, index),
    qty: parts[index].returnedBase,
    value: Decimal(line.value).minus(parts[index].soldCost),
    ages: parts[index].returnedAges,
  }));
  await post(context, load, {
    date: settledOn,
    notBefore: { date: load.date, event: 'the van was loaded' },
    incoming: returned.filter(({ qty }) => isPositive(qty)),
    memo: `Van ${await plateOf(context, load)} settled`,
    entry: () => [
      debit('inventory', load.value),
      credit('in_transit', load.value),
      debit('cogs', soldCost),
      credit('inventory', soldCost),
    ],
  });
  const withAmounts = (record) => amountsAsText(record, ['takings', 'soldCost'], decimals);
  return {
    results: withAmounts({ settledOn, takings, soldCost }),
    lineResults: parts.map(({ returnedAges, ...part }, index) =>
      withAmounts({ ...part, value: load.lines[index].value }),
    ),
  };
}

export const canvasLoads = {
  ...canvasLoad,
  filters: { vehicleId: id, warehouseId: id, productId: id, ...FINISHED_FILTERS },
  conditions: finishedConditions('settledOn'),
  searchedBy: ['vehicleId'],
  prepare: prepareLoad,
  present: withoutAges,
  actions: { post: loadVan, settle },
};
