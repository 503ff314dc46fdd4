import { readdir } from 'node:fs/promises';
import { DEFAULT_MIGRATION_TABLE, Migrator, sql } from 'kysely';
import { StartupError } from '../startupError.js';
import { rowsOf } from './sql.js';

const FOLDER = new URL('./migrations/', import.meta.url);

async function getMigrations() {
  const load = async (file) => [file.replace(/\.js$/, ''), await import(new URL(file, FOLDER))];
  return Object.fromEntries(await Promise.all((await readdir(FOLDER)).map(load)));
}

/** Whether a database is `empty`, `older` than this code or `current`. One that is newer is refused. */
export async function formatOf(db) {
  const [{ isThere }] = await rowsOf(
    db,
    sql`select to_regclass(${DEFAULT_MIGRATION_TABLE}) is not null as is_there`,
  );
  const applied = isThere ? await db.selectFrom(DEFAULT_MIGRATION_TABLE).select('name').execute() : [];
  const known = await getMigrations();
  if (applied.some(({ name }) => !(name in known))) {
    throw new StartupError('This database was written by a newer version. Upgrade the server to open it.');
  }
  if (!applied.length) return 'empty';
  return applied.length < Object.keys(known).length ? 'older' : 'current';
}

export async function migrate(db) {
  const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
  if (error) throw error;
}
