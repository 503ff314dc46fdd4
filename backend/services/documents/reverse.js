import { checkDateIsOpen } from '../ledger/checks.js';
import { takeNumber } from '../ledger/numbers.js';
import { postMirror } from '../ledger/reversal.js';
import { relink } from '../records/links.js';
import { findDocumentRow, insertDocument, updateDocument } from './rows.js';
import { stepColumns } from './steps.js';

/**
 * Posts the exact mirror of a document as a linked document dated today. The type's own `actions.reverse` runs first:
 * it may refuse, undo what the document did outside the ledger, and give changes for the original.
 */
export async function reverseDocument(context, type, original) {
  // A change of time zone can put today before the original's date.
  const notBefore = { date: original.date, event: `${original.number} was posted` };
  checkDateIsOpen(context, { date: context.today, notBefore });
  const outcome = await type.actions?.reverse?.(context, original);
  const { details, results } = await findDocumentRow(context, original.id);
  const content = { ...details, ...results, ...outcome?.results, lines: original.lines, date: context.today };
  const reversal = await insertDocument(context, {
    entity: type.entity,
    number: await takeNumber(context, type, context.today),
    status: outcome?.status ?? original.status,
    reversalOfId: original.id,
    postedBy: context.user.id,
    postedAt: context.now,
    content,
  });
  await relink(context, type.entity, [{ id: reversal.id, after: content }]);
  await postMirror(context, original, reversal);
  await updateDocument(context, original, {
    ...stepColumns(context, original, 'reverse'),
    ...outcome,
    reversedById: reversal.id,
  });
  return reversal;
}
