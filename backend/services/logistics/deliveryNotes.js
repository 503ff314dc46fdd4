import { sql } from 'kysely';
import { deliveryNote } from '../../../domain/documents/deliveryNote.js';
import { id, queryFlag } from '../../../domain/fields.js';
import { against } from '../../../domain/ledger/entry.js';
import { inHeader } from '../documents/filters.js';
import { ledgerLine, prepareStockLines } from '../documents/lines.js';
import { post } from '../ledger/post.js';
import { leaveShipment } from './shipments.js';

async function deliver(context, note) {
  await post(context, note, {
    outgoing: note.lines.map((line, index) => ledgerLine(note.warehouseId, line, index)),
    memo: `Delivery to ${note.customerName}`,
    entry: against('cogs'),
  });
}

export const deliveryNotes = {
  ...deliveryNote,
  filters: {
    warehouseId: id,
    productId: id,
    shipmentId: id,
    unplanned: queryFlag.describe('true leaves out notes that are in a shipment'),
  },
  conditions: { ...inHeader('shipmentId'), unplanned: () => sql`shipment_id is null` },
  prepare: prepareStockLines,
  actions: { post: deliver, reverse: leaveShipment },
};
