import { openDatabase } from './db/database.js';
import { serve } from './serve.js';
import { readSettings } from './settings.js';
import { StartupError } from './startupError.js';

try {
  const settings = readSettings();
  console.log(settings.databaseUrl ? 'Data is kept in PostgreSQL' : `Data is kept in ${settings.dataDir}`);
  const { port, stop } = await serve(await openDatabase(settings), settings);
  console.log(`Inventory Supply Chain is at http://${settings.host}:${port}`);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, stop);
} catch (error) {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
