import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import envPaths from 'env-paths';
import { z } from 'zod';
import { optional, text, wholeNumber } from '../domain/fields.js';
import { StartupError } from './startupError.js';

const url = (protocol, example) =>
  optional(z.url({ protocol, error: `Enter an address such as ${example}` }));

const environment = z.object({
  PORT: optional(wholeNumber(0, 65_535), 3000),
  HOST: optional(text(), '127.0.0.1'),
  DATA_DIR: optional(text(4096), envPaths('inventory-supply-chain', { suffix: '' }).data),
  DATABASE_URL: url(/^postgres(ql)?$/, 'postgres://user:password@localhost/books'),
});

/** Reads the environment, over a `.env` file in the working folder. */
export function readSettings() {
  if (existsSync('.env')) process.loadEnvFile();
  const { data, error } = environment.safeParse(process.env);
  if (error)
    throw new StartupError(error.issues.map(({ path, message }) => `${path}: ${message}`).join('\n'));
  return {
    port: data.PORT,
    host: data.HOST,
    dataDir: resolve(data.DATA_DIR),
    databaseUrl: data.DATABASE_URL,
  };
}
