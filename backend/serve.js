import { once } from 'node:events';
import { createServer } from 'node:http';
import { createApp } from './app.js';
import { migrate } from './db/migrate.js';
import { createMailer } from './services/accounts/mailer.js';
import { loadSigningKey } from './services/accounts/signingKey.js';

/** Brings an open database up to date and serves it. `stop` lets running requests finish, then closes the database. */
export async function serve(database, settings, mailer = createMailer(settings)) {
  const { db } = database;
  await migrate(db);
  const runtime = { db, settings, mailer, signingKey: await loadSigningKey(db) };
  const server = createServer(createApp(runtime)).listen(settings.port, settings.host);
  await once(server, 'listening');

  async function stop() {
    await once(server.close(), 'close');
    await database.close();
  }
  return { port: server.address().port, runtime, stop };
}
