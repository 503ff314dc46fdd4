#!/usr/bin/env node
import { parseArgs } from 'node:util';
import { backupCommand, restoreCommand } from './commands/backups.js';
import { start } from './commands/start.js';
import { readSettings } from './settings.js';
import { StartupError } from './startupError.js';

const USAGE = `Usage:
  inventory-supply-chain                           serve the API and the app
  inventory-supply-chain backup                    back up the embedded database
  inventory-supply-chain restore FILE [--replace]  restore a backup`;

const COMMANDS = new Map(Object.entries({ start, backup: backupCommand, restore: restoreCommand }));

try {
  const { values, positionals } = parseArgs({ strict: false });
  const { replace, help, ...unknown } = values;
  const [name = 'start', file] = positionals;
  if (!COMMANDS.has(name) || Object.keys(unknown).length) throw new StartupError(USAGE);
  if (help) console.log(USAGE);
  else await COMMANDS.get(name)(readSettings(), { file, replace: replace === true });
} catch (error) {
  console.error(error instanceof StartupError || error.syscall ? error.message : error);
  process.exit(1);
}
