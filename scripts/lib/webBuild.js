import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join, relative, sep } from 'node:path';
import { ROOT, runExpo } from './run.js';

const SOURCES = ['App.js', 'index.js', 'app.json', 'package-lock.json', 'src', 'domain', 'assets', 'public'];
const BUILD = join(ROOT, 'dist/web');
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

/** Tells public/service-worker.js which files to keep. */
function listBuildFiles(id) {
  const files = filesUnder(BUILD).map((file) => `/${relative(BUILD, file).replaceAll(sep, '/')}`);
  writeFileSync(join(BUILD, 'build-files.js'), `self.build = ${JSON.stringify({ id, files })};\n`);
}

/** Builds the web app, unless the last build was of these same sources. */
export async function ensureWebBuild() {
  const digest = digestOfSources();
  if (existsSync(STAMP) && readFileSync(STAMP, 'utf8') === digest) return;
  console.log('Building the app. The first time takes a minute or two…');
  if (!(await runExpo(['export', '--platform', 'web', '--output-dir', 'dist/web']))) process.exit(1);
  listBuildFiles(digest);
  writeFileSync(STAMP, digest);
}
