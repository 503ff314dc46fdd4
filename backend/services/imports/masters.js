// Finding and saving master records by the thousand, with what saving one through its form would keep.
import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { indexBy } from '../../../domain/collections.js';
import { ENTITIES } from '../../../domain/references.js';
import { forbidden } from '../../../domain/refusal.js';
import { folded } from '../../../domain/search.js';
import { counted, listed } from '../../../domain/words.js';
import { rowsOf, snakeCase, tableOf } from '../../db/sql.js';
import { lookupColumns, recordOf, sortKeyOf } from '../masters/rows.js';
import { relink } from '../records/links.js';
import { tableFor } from '../records/tables.js';

const keyOf = (master, record) => `${record[master.uniqueWithin] ?? ''}/${folded(record[master.namedBy])}`;

/** The first of the records with each name. */
function distinct(master, records) {
  const firsts = new Map();
  for (const record of records) {
    const key = keyOf(master, record);
    if (!firsts.has(key)) firsts.set(key, record);
  }
  return [...firsts.values()];
}

function lookupOf(master, records) {
  const byKey = indexBy(records, (record) => keyOf(master, record));
  return (wanted) => (wanted[master.namedBy] ? byKey.get(keyOf(master, wanted)) : undefined);
}

/** Looks up records by name, whatever its letter case. `wanted` is like `[{code: 'kg'}]`; gives `find({code: 'KG'})`. */
export async function findNamed({ db, company }, master, wanted) {
  const keys = distinct(master, wanted).map((record) => ({
    sortKey: sortKeyOf(record[master.namedBy], record[master.uniqueWithin]),
  }));
  // The limit forces one index lookup a name. A join could go quadratic while statistics lag behind an import.
  const rows = await rowsOf(
    db,
    sql`
      select r.* from ${tableOf('wanted', keys, { sortKey: 'text' })}, lateral (
        select * from ${sql.table(tableFor(master.entity))}
        where company_id = ${company.id} and sort_key = wanted.sort_key limit 1) r`,
  );
  return lookupOf(master, rows.map(recordOf));
}

/** Inserts or updates checked records. A change is `{id, before, after}`, and a new record has no `before`. */
export async function saveAll(context, master, changes) {
  if (!changes.length) return;
  const table = sql.table(tableFor(master.entity));
  const records = changes.map(({ id, after }) => ({ ...after, ...lookupColumns(master, after), id }));
  const names = Object.keys(records[0]).map((field) => [field, snakeCase(field)]);
  const rows = records.map((record) =>
    Object.fromEntries(names.map(([field, name]) => [name, record[field]])),
  );
  const columns = (prefix = '') => sql.join(names.map(([, name]) => sql.ref(prefix + name)));
  await sql`
    insert into ${table} as r (company_id, created_at, ${columns()})
    select ${context.company.id}, ${context.now}, ${columns()}
    from json_populate_recordset(null::${table}, ${JSON.stringify(rows)}::text::json)
    on conflict (company_id, id) do update set (version, ${columns()}) = (r.version + 1, ${columns('excluded.')})
  `.execute(context.db);
  await relink(context, master.entity, changes);
}

function checkMayCreate({ can }, { entity }, names) {
  if (!names.length || can(`write:${entity}`)) return;
  const what = counted(names.length, `new ${ENTITIES[entity].noun}`);
  throw forbidden(`The file has ${what}: ${listed(names)}. Ask an owner or an admin to add what is new.`);
}

/**
 * Like `findNamed`, but creates the records that are new, skipping blank names. Gives `{find, created, names}`,
 * where `names` are those of the created records. `complete` adds what the master's `prepare` would.
 */
export async function findOrCreate(context, master, wanted, complete = (record) => record) {
  const nameOf = (record) => record[master.namedBy];
  const named = distinct(master, wanted.filter(nameOf));
  const findExisting = await findNamed(context, master, named);
  const created = named
    .filter((record) => !findExisting(record))
    .map((record) => ({ ...complete(master.schema.parse(record)), id: randomUUID() }));
  const names = created.map(nameOf);
  checkMayCreate(context, master, names);
  const changes = created.map((after) => ({ id: after.id, after }));
  await saveAll(context, master, changes);
  const findCreated = lookupOf(master, created);
  return { find: (record) => findExisting(record) ?? findCreated(record), created, names };
}
