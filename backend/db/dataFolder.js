import fs from 'node:fs';
import { dirname, join } from 'node:path';
import { tryLock } from 'fs-native-extensions';
import { StartupError } from '../startupError.js';

export const databaseIn = (dataDir) => join(dataDir, 'database');

/** The books are for their owner's eyes only. */
export const makePrivateFolder = (path) => fs.mkdirSync(path, { recursive: true, mode: 0o700 });

export function syncPath(path) {
  const isFolder = fs.statSync(path).isDirectory();
  // Windows cannot sync a folder.
  if (isFolder && process.platform === 'win32') return;
  const descriptor = fs.openSync(path, isFolder ? 'r' : 'r+');
  try {
    fs.fsyncSync(descriptor);
  } finally {
    fs.closeSync(descriptor);
  }
}

/** Makes a file or folder aside, then renames it, so that a crash never leaves half of one at `path`. */
export async function buildInPlace(path, build, draft = `${path}.new`) {
  const discard = () => fs.rmSync(draft, { recursive: true, force: true });
  discard();
  try {
    await build(draft);
    const inside = fs.statSync(draft).isDirectory() ? fs.readdirSync(draft, { recursive: true }) : [];
    for (const name of ['', ...inside]) syncPath(join(draft, name));
    fs.renameSync(draft, path);
    syncPath(dirname(path));
  } finally {
    discard();
  }
}

export class FolderInUse extends StartupError {}

/** Two processes on one folder would silently lose commits. This lock dies with its holder. Gives an unlock. */
export function lockFolder(dataDir) {
  makePrivateFolder(dataDir);
  const descriptor = fs.openSync(join(dataDir, 'lock'), 'a+');
  const unlock = () => fs.closeSync(descriptor);
  if (tryLock(descriptor)) return unlock;
  unlock();
  throw new FolderInUse(`Another server is using ${dataDir}. Stop it, or set another DATA_DIR.`);
}
