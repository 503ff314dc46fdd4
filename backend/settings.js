import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import envPaths from 'env-paths';
import { z } from 'zod';
import { email, optional, text, wholeNumber } from '../domain/fields.js';
import { StartupError } from './startupError.js';

const url = (protocol, example) =>
  optional(z.url({ protocol, error: `Enter an address such as ${example}` }));

const shaped = (pattern, example) => text().regex(pattern, `Enter a value such as ${example}`);

const fingerprints = z
  .string()
  .transform((list) => list.toUpperCase().split(','))
  .pipe(z.array(shaped(/^([\dA-F]{2}:){31}[\dA-F]{2}$/, '14:6D:E9:…, with 32 pairs')));

const environment = z.object({
  PORT: optional(wholeNumber(0, 65_535), 3000),
  HOST: optional(text(), '127.0.0.1'),
  DATA_DIR: optional(text(4096), envPaths('inventory-supply-chain', { suffix: '' }).data),
  BACKUP_DIR: optional(text(4096)),
  DATABASE_URL: url(/^postgres(ql)?$/, 'postgres://user:password@localhost/books'),
  PUBLIC_URL: url(/^https?$/, 'https://stock.example.com'),
  TRUST_PROXY: optional(wholeNumber(0, 10), 0),
  SMTP_URL: url(/^smtps?$/, 'smtps://user:password@mail.example.com'),
  MAIL_FROM: optional(email),
  IOS_APP_ID: optional(shaped(/^[\dA-Z]{10}\.[\w.-]+$/, 'A1B2C3D4E5.com.example.stock')),
  ANDROID_PACKAGE: optional(shaped(/^\w+(\.\w+)+$/, 'com.example.stock')),
  ANDROID_FINGERPRINTS: optional(fingerprints),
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
    backupDir: resolve(data.BACKUP_DIR ?? resolve(data.DATA_DIR, 'backups')),
    databaseUrl: data.DATABASE_URL,
    publicUrl: data.PUBLIC_URL && new URL(data.PUBLIC_URL).origin,
    trustedProxies: data.TRUST_PROXY,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    iosAppId: data.IOS_APP_ID,
    androidPackage: data.ANDROID_PACKAGE,
    androidFingerprints: data.ANDROID_FINGERPRINTS,
  };
}
