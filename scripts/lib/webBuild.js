import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT, runExpo } from './run.js';

const SOURCES = ['App.js', 'index.js', 'app.json', 'package-lock.json', 'src', 'domain', 'assets', 'public'];
const STAMP = join(ROOT, 'dist/web.stamp');

function filesUnder(path) {
  if (!existsSync(path)) return [];
  return statSync(path).isFile() ? [path] : readdirSync(path).flatMap((name) => filesUnder(join(path, name)));
}

function digestOfSources() {
  const digest = createHash('sha256');
  for (const file of SOURCES.flatMap((source) => filesUnder(join(ROOT, source))))
    digest.update(readFileSync(file));
  return digest.digest('hex');
}

/** Builds the web app, unless the last build was of these same sources. */
export async function ensureWebBuild() {
  const digest = digestOfSources();
  if (existsSync(STAMP) && readFileSync(STAMP, 'utf8') === digest) return;
  console.log('Building the app. The first time takes a minute or two…');
  if (!(await runExpo(['export', '--platform', 'web', '--output-dir', 'dist/web']))) process.exit(1);
  writeFileSync(STAMP, digest);
}
