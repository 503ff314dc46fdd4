import { rehearse } from '../../db/sql.js';
import { listJournal } from '../journal/entries.js';
import { firstMoves } from '../stock/moves.js';
import { requireDocument } from './rows.js';

const MOST_ENTRIES = 100;

/** The first moves and, for those who may read the journal, the entries. */
async function effectsWhere(context, moveFilter, entryFilter) {
  const moves = await firstMoves(context, moveFilter);
  if (!context.can('read:journal-entries')) return moves;
  const { items } = await listJournal(context, { ...entryFilter, limit: MOST_ENTRIES });
  return { ...moves, entries: items.reverse() };
}

export async function effectsOfDocument(context, type, id) {
  await requireDocument(context, type.entity, id);
  return effectsWhere(context, { sourceId: id }, { sourceId: id });
}

/** What `work` would post, or the refusal it would meet. It really runs, and is then rolled back. */
export function previewOf(context, work) {
  const { lastMoveSeq, lastEntrySeq } = context.company;
  return rehearse(context.db, async () => {
    await work();
    return effectsWhere(context, { afterSeq: lastMoveSeq }, { afterSeq: lastEntrySeq });
  });
}
