import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { PGlite } from '@electric-sql/pglite';
import { sql } from 'kysely';
import { connectPglite, connectPostgres } from '../../backend/db/database.js';

const CACHE = new URL('../../node_modules/.cache/', import.meta.url);
const EMPTY_CLUSTER = new URL('empty-cluster.tar', CACHE);

/** Making a cluster takes seconds and loading one does not, so an empty one is kept between runs. */
async function inMemory() {
  if (!existsSync(EMPTY_CLUSTER)) {
    const pglite = await PGlite.create();
    const draft = new URL(randomUUID(), CACHE);
    mkdirSync(CACHE, { recursive: true });
    writeFileSync(draft, Buffer.from(await (await pglite.dumpDataDir('none')).arrayBuffer()));
    renameSync(draft, EMPTY_CLUSTER);
    await pglite.close();
  }
  return connectPglite({
    pglite: await PGlite.create({ loadDataDir: new Blob([readFileSync(EMPTY_CLUSTER)]) }),
  });
}

/** A new database on a PostgreSQL server, as `{url, drop}`. */
async function scratchPostgres(serverUrl) {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  async function asAdmin(statement) {
    const { db, close } = connectPostgres(serverUrl);
    await statement.execute(db).finally(close);
  }
  await asAdmin(sql`create database ${sql.raw(name)}`);
  const url = Object.assign(new URL(serverUrl), { pathname: name }).href;
  return { url, drop: () => asAdmin(sql`drop database ${sql.raw(name)} with (force)`) };
}

/** An empty database: in memory or, with TEST_DATABASE_URL, on that PostgreSQL server. */
export async function emptyDatabase() {
  if (!process.env.TEST_DATABASE_URL) return inMemory();
  const { url, drop } = await scratchPostgres(process.env.TEST_DATABASE_URL);
  const { db, close } = connectPostgres(url);
  return { db, close: () => close().then(drop) };
}
