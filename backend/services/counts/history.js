// Entries are only ever added. Each write moves the count's version on, and marks the lines it touched with it.
import { sql } from 'kysely';
import { isCounted } from '../../../domain/counts/line.js';
import { qtyText } from '../../../domain/decimal.js';
import { pageOf } from '../../db/paging.js';
import { filtered, tableOf } from '../../db/sql.js';
import { updateDocument } from '../documents/rows.js';
import { fromCompany } from '../records/tables.js';
import { loadLines, PLACE_COLUMNS } from './lines.js';

const ENTRY_COLUMNS = {
  ...PLACE_COLUMNS,
  id: 'uuid',
  kind: 'text',
  qty: 'numeric',
  countedAt: 'timestamptz',
  claimedAt: 'timestamptz',
  fingerprint: 'text',
};

export const insertEntries = ({ db, company, user, now }, count, entries) =>
  sql`
    insert into count_entries (company_id, count_id, counted_by, received_at,
      id, product_id, shelf_id, kind, qty, counted_at, claimed_at, fingerprint)
    select ${company.id}, ${count.id}, ${user.id}, ${now},
      coalesce(id, gen_random_uuid()), product_id, shelf_id, kind, qty, coalesce(counted_at, ${now}),
      claimed_at, fingerprint
    from ${tableOf('entry', entries, ENTRY_COLUMNS)}`.execute(db);

const KEPT_ON_A_LINE = {
  ...PLACE_COLUMNS,
  note: 'text',
  unitCost: 'numeric',
  value: 'numeric',
  shelvedQty: 'numeric',
};

// An upsert finds each line by its key, where the plan of a joined update would depend on statistics.
export const saveLines = ({ db, company }, count, lines) =>
  sql`
    insert into count_lines (company_id, count_id, revision, system_qty,
      product_id, shelf_id, note, unit_cost, value, shelved_qty)
    select ${company.id}, ${count.id}, ${count.version + 1}, 0, * from ${tableOf('line', lines, KEPT_ON_A_LINE)}
    on conflict (company_id, count_id, product_id, shelf_id) do update
      set (revision, note, unit_cost, value, shelved_qty)
        = (excluded.revision, excluded.note, excluded.unit_cost, excluded.value, excluded.shelved_qty)`.execute(
    db,
  );

/** Saves `lines` and adds `entries` to them, `added` of the lines being new. Gives the count and the lines afterwards. */
export async function revise(context, count, { lines, entries, added = 0 }) {
  await insertEntries(context, count, entries);
  await saveLines(context, count, lines);
  const after = await loadLines(context, count, lines);
  const newlyCounted = after.filter(isCounted).length - lines.filter(isCounted).length;
  const revised = await updateDocument(context, count, {
    lineCount: count.lineCount + added,
    results: { countedLines: count.countedLines + newlyCounted },
  });
  return { ...revised, lines: after };
}

/** Who entered what and when, the latest to arrive first. */
export async function listEntries(context, count, query) {
  const entries = filtered(fromCompany(context, 'countEntries'), [
    ['countId', '=', count.id],
    ['productId', '=', query.productId],
    ['shelfId', '=', query.shelfId],
  ]).select(['id', 'productId', 'shelfId', 'kind', 'qty', 'countedBy', 'countedAt', 'receivedAt']);
  const { items, nextCursor } = await pageOf(entries, { keys: { seq: 'bigint' }, descending: true }, query);
  return { items: items.map((entry) => ({ ...entry, qty: entry.qty && qtyText(entry.qty) })), nextCursor };
}
