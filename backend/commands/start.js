import { backUp } from '../db/backups/archive.js';
import { scheduleBackups } from '../db/backups/schedule.js';
import { openDatabase } from '../db/database.js';
import { formatOf } from '../db/migrate.js';
import { serve } from '../serve.js';
import { StartupError } from '../startupError.js';

/** Turns what the system said into what to do about it. */
const blame = (advice) => (error) => {
  throw error.code ? new StartupError(`${advice} (${error.message || error.code})`) : error;
};

export async function start(settings) {
  const { databaseUrl, dataDir, backupDir, host } = settings;
  console.log(
    databaseUrl ? 'Data is kept in PostgreSQL' : `Data is kept in ${dataDir}, and backups in ${backupDir}`,
  );
  const database = await openDatabase(settings).catch(blame('Cannot open the database. Check DATA_DIR'));
  const format = await formatOf(database.db).catch(blame('Cannot use the database. Check DATABASE_URL'));
  if (!databaseUrl && format === 'older') {
    console.log(`Saved ${await backUp(database.db, settings, 'before-upgrade')}`);
  }

  const { port, stop } = await serve(database, settings);
  const stopBackups = databaseUrl
    ? null
    : scheduleBackups(database.db, settings, { isNew: format === 'empty' });
  // Passkeys work at localhost, but not at an IP address.
  const shownHost = host === '127.0.0.1' ? 'localhost' : host.includes(':') ? `[${host}]` : host;
  console.log(`Inventory Supply Chain is at http://${shownHost}:${port}`);

  // npm passes a signal on, so it can arrive twice.
  let stopping;
  const stopOnce = () => (stopping ??= Promise.resolve(stopBackups?.()).then(stop));
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stopOnce);
}
