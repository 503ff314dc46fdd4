// Only the running server may open its database, so the backup command asks it by way of two files in its folder.
import fs from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { DAY, HOUR } from '../../../domain/dates.js';
import { logger } from '../../logger.js';
import { StartupError } from '../../startupError.js';
import { FolderInUse, lockFolder, makePrivateFolder } from '../dataFolder.js';
import { backUp } from './archive.js';

const DAILIES_KEPT = 7;
const POLL_MS = 500;

const mailboxIn = (dataDir) => ({
  request: join(dataDir, 'backup.request'),
  reply: join(dataDir, 'backup.reply'),
});

async function backUpIfDue(db, settings) {
  const { backupDir } = settings;
  makePrivateFolder(backupDir);
  const names = fs.readdirSync(backupDir).filter((name) => /^daily-[\dTZ-]+\.tar\.gz$/.test(name));
  const newestFirst = names
    .sort()
    .reverse()
    .map((name) => join(backupDir, name));
  if (newestFirst.length && Date.now() - fs.statSync(newestFirst[0]).mtimeMs < DAY) return;
  await backUp(db, settings, 'daily');
  for (const old of newestFirst.slice(DAILIES_KEPT - 1)) fs.rmSync(old);
}

async function answerRequest(db, settings) {
  const { request, reply } = mailboxIn(settings.dataDir);
  if (!fs.existsSync(request)) return;
  const outcome = await backUp(db, settings, 'manual').then(
    (file) => ({ file }),
    ({ message }) => ({ problem: message }),
  );
  try {
    fs.writeFileSync(request, JSON.stringify(outcome));
  } finally {
    fs.renameSync(request, reply);
  }
}

/** Backs up once a day, and on request. A database that `isNew` has nothing to keep for its first hour. Gives a stop. */
export function scheduleBackups(db, settings, { isNew }) {
  let stopped = false;
  let nextLook = Date.now() + (isNew ? HOUR : 0);
  const noteFailure = ({ message }) => logger.error(`A backup failed: ${message}`);
  const running = (async () => {
    for (; !stopped; await sleep(POLL_MS)) {
      await answerRequest(db, settings).catch(noteFailure);
      if (Date.now() < nextLook) continue;
      nextLook = Date.now() + HOUR;
      await backUpIfDue(db, settings).catch(noteFailure);
    }
  })();
  return () => {
    stopped = true;
    return running;
  };
}

export function isServed(dataDir) {
  try {
    lockFolder(dataDir)();
    return false;
  } catch (error) {
    if (error instanceof FolderInUse) return true;
    throw error;
  }
}

/** Has the running server make a backup, and gives its path. */
export async function requestBackup(dataDir) {
  const { request, reply } = mailboxIn(dataDir);
  fs.rmSync(reply, { force: true });
  fs.writeFileSync(request, '');
  while (!fs.existsSync(reply)) {
    if (!isServed(dataDir))
      throw new StartupError('The server stopped before it made the backup. Try again.');
    await sleep(POLL_MS);
  }
  const { file, problem = 'see the server’s log' } = JSON.parse(fs.readFileSync(reply, 'utf8') || '{}');
  fs.rmSync(reply);
  if (!file) throw new StartupError(`The backup failed: ${problem}`);
  return file;
}
