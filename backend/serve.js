import { once } from 'node:events';
import { createServer } from 'node:http';
import { createApp } from './app.js';
import { migrate } from './db/migrate.js';
import { createMailer } from './services/accounts/mailer.js';
import { loadSigningKey } from './services/accounts/signingKey.js';
import { StartupError } from './startupError.js';

const GRACE_MS = 8000;

/** Brings an open database up to date and serves it. `stop` lets running requests finish, then closes the database. */
export async function serve(database, settings, mailer = createMailer(settings)) {
  const { db } = database;
  await migrate(db);
  const runtime = { db, settings, mailer, signingKey: await loadSigningKey(db) };
  const server = createServer(createApp(runtime)).listen(settings.port, settings.host);
  await once(server, 'listening').catch(({ code }) => {
    const cause = code === 'EADDRINUSE' ? 'another program is using it' : code;
    throw new StartupError(
      `Cannot listen on port ${settings.port} of ${settings.host}: ${cause}. Check PORT and HOST.`,
    );
  });

  async function stop() {
    const cutOff = setTimeout(() => server.closeAllConnections(), GRACE_MS);
    // A connection that is kept alive would otherwise go on bringing requests.
    const closeIdle = setInterval(() => server.closeIdleConnections(), 20);
    await once(server.close(), 'close');
    clearTimeout(cutOff);
    clearInterval(closeIdle);
    await database.close();
  }
  return { port: server.address().port, runtime, stop };
}
