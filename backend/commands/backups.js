import { existsSync } from 'node:fs';
import { backUp, restore } from '../db/backups/archive.js';
import { isServed, requestBackup } from '../db/backups/schedule.js';
import { openDatabase } from '../db/database.js';
import { databaseIn } from '../db/dataFolder.js';
import { StartupError } from '../startupError.js';

function checkEmbedded({ databaseUrl }) {
  if (databaseUrl)
    throw new StartupError('DATABASE_URL is set. Use pg_dump and pg_restore for a PostgreSQL server.');
}

async function backUpAtRest(settings) {
  const { db, close } = await openDatabase(settings);
  return backUp(db, settings, 'manual').finally(close);
}

export async function backupCommand(settings) {
  const { dataDir } = settings;
  checkEmbedded(settings);
  if (!existsSync(databaseIn(dataDir)))
    throw new StartupError(`There is no database in ${dataDir}. Check DATA_DIR.`);
  console.log(`Saved ${await (isServed(dataDir) ? requestBackup(dataDir) : backUpAtRest(settings))}`);
}

export async function restoreCommand(settings, { file, replace }) {
  checkEmbedded(settings);
  if (!existsSync(file))
    throw new StartupError(file ? `There is no file ${file}` : 'Name the backup to restore');
  const setAside = await restore(file, settings.dataDir, { replace });
  console.log(
    `Restored into ${settings.dataDir}${setAside ? `. The earlier database is in ${setAside}` : ''}`,
  );
}
