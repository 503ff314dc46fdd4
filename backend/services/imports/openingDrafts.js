import { sql } from 'kysely';
import { groupBy } from '../../../domain/collections.js';
import { poolKey } from '../../../domain/ledger/stockPool.js';
import { LIMITS } from '../../../domain/limits.js';
import { createDraft } from '../documents/drafts.js';
import { documentOf, STANDS } from '../documents/rows.js';
import { fingerprintOf } from '../records/retries.js';
import { fromCompany } from '../records/tables.js';
import { adjustments } from '../stock/adjustments.js';

/** One draft for each warehouse, or several where it has more lines than a document holds. */
function* draftsOf(lines) {
  for (const [warehouseId, all] of groupBy(lines, (line) => line.warehouseId)) {
    for (let start = 0; start < all.length; start += LIMITS.documentLines)
      yield { warehouseId, kind: 'opening', lines: all.slice(start, start + LIMITS.documentLines) };
  }
}

/** Opening stock in the drafts' warehouses that is still a draft, or is posted and not reversed. */
async function earlierOpenings(context, drafts) {
  const warehouseIds = drafts.map(({ warehouseId }) => warehouseId);
  const rows = await fromCompany(context, 'documents')
    .select(['id', 'details', 'lines'])
    .where('entity', '=', adjustments.entity)
    .where(sql`details ->> 'kind' = 'opening' and details ->> 'warehouseId' = any(${warehouseIds}::text[])`)
    .where(STANDS)
    .orderBy('seq')
    .execute();
  return rows.map(documentOf);
}

const lineText = ({ productId, shelfId, qty, factor = '1', unitCost }) =>
  [productId, shelfId, qty, factor, unitCost].join();

const contentOf = ({ warehouseId, lines }) =>
  fingerprintOf({ warehouseId, lines: lines.map(lineText).sort() });

const poolKeysOf = ({ warehouseId, lines }) =>
  lines.map(({ productId }) => poolKey({ productId, warehouseId }));

/**
 * Saves lines as drafts, except those that match an earlier opening line for line, so that a file can be sent again
 * after a lost reply. Gives the lines `saved`, and those of them that open a product's stock a second time.
 */
export async function saveOpeningDrafts(context, lines) {
  const drafts = [...draftsOf(lines)];
  const earlier = await earlierOpenings(context, drafts);
  const byContent = groupBy(earlier, contentOf);
  const adjustmentIds = [];
  const saved = [];
  for (const draft of drafts) {
    const twin = byContent.get(contentOf(draft))?.shift();
    const { id } = twin ?? (await createDraft(context, adjustments, adjustments.schema.parse(draft)));
    adjustmentIds.push(id);
    if (!twin) saved.push(...draft.lines);
  }
  const opened = new Set(earlier.flatMap(poolKeysOf));
  return { adjustmentIds, saved, openedTwice: saved.filter((line) => opened.has(poolKey(line))) };
}
