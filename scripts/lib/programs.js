// Finds the programs that some suites need and that npm cannot install.
import { existsSync, readdirSync } from 'node:fs';
import { delimiter, dirname, join } from 'node:path';

const EXTENSION = process.platform === 'win32' ? '.exe' : '';
const DEBIAN_POSTGRES = '/usr/lib/postgresql';

function findProgram(names, firstFolders = []) {
  const folders = [...firstFolders, ...process.env.PATH.split(delimiter)];
  return folders.flatMap((folder) => names.map((name) => join(folder, name + EXTENSION))).find(existsSync);
}

export const findChromium = () =>
  process.env.CHROMIUM_PATH ?? findProgram(['chromium', 'chromium-browser', 'google-chrome']);

/** The folder that holds initdb and pg_ctl. Debian keeps them off the PATH. */
export function findPostgres() {
  const versions = existsSync(DEBIAN_POSTGRES) ? readdirSync(DEBIAN_POSTGRES).sort((a, b) => b - a) : [];
  const initdb = findProgram(
    ['initdb'],
    versions.map((version) => join(DEBIAN_POSTGRES, version, 'bin')),
  );
  return initdb && dirname(initdb);
}
