// List, read, create, change and delete for every master list. docs/extending.md describes a `master`.
import { randomUUID } from 'node:crypto';
import { ENTITIES } from '../../../domain/references.js';
import { conflict, conflictInField, notFound } from '../../../domain/refusal.js';
import { pageOf } from '../../db/paging.js';
import { filtered } from '../../db/sql.js';
import { changesTo } from '../records/changes.js';
import { relink, usedInMessage, usesOf } from '../records/links.js';
import { resolveReferences } from '../records/references.js';
import { checkSameCreate, fingerprintOf } from '../records/retries.js';
import { matchesWords } from '../records/search.js';
import { fromCompany, onRecord, tableFor } from '../records/tables.js';
import { recordOf, rowOf } from './rows.js';
import { PART } from './stamps.js';

const rowsIn = (context, master) => fromCompany(context, tableFor(master.entity)).selectAll();

const findRow = (context, master, id) => rowsIn(context, master).where('id', '=', id).executeTakeFirst();

async function requireRow(context, master, id) {
  const row = await findRow(context, master, id);
  if (!row) throw notFound(ENTITIES[master.entity].noun);
  return row;
}

async function presentAll(context, master, rows) {
  const records = rows.map(recordOf);
  return master.present ? master.present(context, records) : records;
}

const present = async (context, master, row) => (await presentAll(context, master, [row]))[0];

async function complete(context, master, input, existing) {
  const find = await resolveReferences(context, input);
  return (await master.prepare?.(context, input, { existing, find })) ?? input;
}

async function uniqueRow(context, master, record) {
  const row = rowOf(master, record);
  const twins = rowsIn(context, master).where('sortKey', '=', row.sortKey).where('id', '<>', record.id);
  const twin = await twins.executeTakeFirst();
  if (!twin) return row;
  const message = `The ${ENTITIES[master.entity].noun} ${twin[master.namedBy]} already exists`;
  throw conflictInField(master.namedBy, 'duplicate', message);
}

export async function listRecords(context, master, query) {
  const columnOf = (field) => master.derived?.[field]?.(context) ?? field;
  const conditions = Object.keys(master.filters ?? {}).map((field) => [columnOf(field), '=', query[field]]);
  conditions.push([PART, 'in', query.parts?.split('')]);
  const rows = filtered(rowsIn(context, master), conditions).$if(Boolean(query.q), (all) =>
    all.where(matchesWords('searchText', query.q)),
  );
  const { items, nextCursor } = await pageOf(rows, { keys: { sortKey: 'text' } }, query);
  return { items: await presentAll(context, master, items), nextCursor };
}

export const readRecord = async (context, master, id) =>
  present(context, master, await requireRow(context, master, id));

export async function createRecord(context, master, { id: chosenId, ...input }) {
  const earlier = chosenId && (await findRow(context, master, chosenId));
  if (earlier) {
    checkSameCreate(earlier, input);
    return present(context, master, earlier);
  }
  const id = chosenId ?? randomUUID();
  const record = { ...(await complete(context, master, input)), id };
  const columns = await uniqueRow(context, master, record);
  const row = await context.db
    .insertInto(tableFor(master.entity))
    .values({
      ...columns,
      companyId: context.company.id,
      fingerprint: fingerprintOf(input),
      createdAt: context.now,
    })
    .returningAll()
    .executeTakeFirst();
  await relink(context, master.entity, [{ id, after: record }]);
  await master.afterCreate?.(context, record);
  return present(context, master, row);
}

export async function updateRecord(context, master, id, body) {
  const current = await requireRow(context, master, id);
  const existing = recordOf(current);
  const record = await changesTo(existing, body, master.schema, (input) =>
    complete(context, master, input, existing),
  );
  if (!record) return present(context, master, current);
  const row = await onRecord(context.db.updateTable(tableFor(master.entity)), context.company, id)
    .set({ ...(await uniqueRow(context, master, { ...record, id })), version: existing.version + 1 })
    .returningAll()
    .executeTakeFirst();
  await relink(context, master.entity, [{ id, before: existing, after: record }]);
  return present(context, master, row);
}

export async function deleteRecord(context, master, id) {
  const record = recordOf(await requireRow(context, master, id));
  const linked = await usesOf(context, id);
  const uses = (await master.uses?.(context, record, linked)) ?? linked;
  if (uses.length) throw conflict('in_use', usedInMessage(uses));
  await master.beforeDelete?.(context, record);
  await onRecord(context.db.deleteFrom(tableFor(master.entity)), context.company, id).execute();
  await relink(context, master.entity, [{ id, before: record }]);
}
