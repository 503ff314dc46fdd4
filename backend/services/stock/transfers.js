import { isShelfMove, transfer } from '../../../domain/documents/transfer.js';
import { id } from '../../../domain/fields.js';
import { against } from '../../../domain/ledger/entry.js';
import { completeLines, ledgerLine } from '../documents/lines.js';
import { post } from '../ledger/post.js';
import { sendOff, withoutAges } from '../logistics/transit.js';
import { withNames } from '../records/names.js';

const leaving = ({ fromWarehouseId, lines }) =>
  lines.map((line, index) => ({ ...ledgerLine(fromWarehouseId, line, index), shelfId: line.fromShelfId }));

const arriving = ({ toWarehouseId, lines }) =>
  lines.map((line, index) => ({
    ...ledgerLine(toWarehouseId, line, index),
    shelfId: line.toShelfId,
    value: line.value,
    ages: line.ages,
  }));

async function routeOf(context, { fromWarehouseId, toWarehouseId }) {
  const { fromWarehouseName, toWarehouseName } = await withNames(context, { fromWarehouseId, toWarehouseId });
  return `from ${fromWarehouseName} to ${toWarehouseName}`;
}

async function moveBetweenShelves(context, document) {
  await post(context, document, {
    offShelves: leaving(document),
    ontoShelves: arriving(document),
    entry: () => [],
  });
  return { status: 'received', results: { receivedOn: document.date } };
}

async function dispatch(context, document) {
  if (isShelfMove(document)) return moveBetweenShelves(context, document);
  const memo = `Transfer ${await routeOf(context, document)} dispatched`;
  return sendOff(context, document, { outgoing: leaving(document), memo });
}

async function receive(context, document, { date }) {
  const receivedOn = date ?? context.today;
  await post(context, document, {
    date: receivedOn,
    notBefore: { date: document.date, event: 'the goods left' },
    incoming: arriving(document),
    memo: `Transfer ${await routeOf(context, document)} received`,
    entry: against('in_transit'),
  });
  return { results: { receivedOn } };
}

function prepareTransfer(_context, document, { find }) {
  const shelves = { fromShelfId: document.fromWarehouseId, toShelfId: document.toWarehouseId };
  return { ...document, lines: completeLines(document.lines, find, { shelves }) };
}

export const transfers = {
  ...transfer,
  filters: { warehouseId: id, fromWarehouseId: id, toWarehouseId: id, productId: id },
  searchedBy: ['fromWarehouseId', 'toWarehouseId'],
  prepare: prepareTransfer,
  present: withoutAges,
  actions: { post: dispatch, receive },
};
