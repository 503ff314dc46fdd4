import { Decimal, isPositive } from '../decimal.js';
import { credit } from './entry.js';

/** The request that undoes a document's moves and journal lines, each at its original value. */
export function mirrorOf(moves, entryLines) {
  const request = { outgoing: [], incoming: [], offShelves: [], ontoShelves: [] };
  for (const { productId, warehouseId, shelfId, kind, qtyBase, value, layers } of moves) {
    const line = { productId, warehouseId, qty: Decimal(qtyBase).abs(), value: Decimal(value).abs() };
    if (isPositive(qtyBase)) {
      request[kind === 'shelf' ? 'offShelves' : 'outgoing'].push({
        ...line,
        preferredShelfId: shelfId,
        ownLayers: layers,
      });
    } else {
      request[kind === 'shelf' ? 'ontoShelves' : 'incoming'].push({
        ...line,
        shelfId,
        restoredLayers: layers,
      });
    }
  }
  return { ...request, entry: () => entryLines.map(({ account, amount }) => credit(account, amount)) };
}
