import { readdir } from 'node:fs/promises';
import { Migrator } from 'kysely';

const FOLDER = new URL('./migrations/', import.meta.url);

async function getMigrations() {
  const load = async (file) => [file.replace(/\.js$/, ''), await import(new URL(file, FOLDER))];
  return Object.fromEntries(await Promise.all((await readdir(FOLDER)).map(load)));
}

export async function migrate(db) {
  const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
  if (error) throw error;
}
