import { deliveryNote } from '../../../domain/documents/deliveryNote.js';
import { id } from '../../../domain/fields.js';
import { against } from '../../../domain/ledger/entry.js';
import { ledgerLine, prepareStockLines } from '../documents/lines.js';
import { post } from '../ledger/post.js';

async function deliver(context, note) {
  await post(context, note, {
    outgoing: note.lines.map((line, index) => ledgerLine(note.warehouseId, line, index)),
    memo: `Delivery to ${note.customerName}`,
    entry: against('cogs'),
  });
}

export const deliveryNotes = {
  ...deliveryNote,
  filters: { warehouseId: id, productId: id },
  searchedBy: ['customerName', 'destination'],
  prepare: prepareStockLines,
  actions: { post: deliver },
};
