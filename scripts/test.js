// Runs every suite, or those named: `npm test -- lint server`. In CI, a suite that has to be skipped is a failure.
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { ensureInstalled } from './lib/install.js';
import { startPostgres } from './lib/postgres.js';
import { findChromium, findPostgres } from './lib/programs.js';
import { ROOT, runExpo, runNode, runTool } from './lib/run.js';
import { ensureWebBuild } from './lib/webBuild.js';

function runTests(folder, env) {
  const files = readdirSync(join(ROOT, 'test', folder), { recursive: true }).filter((name) =>
    name.endsWith('.test.js'),
  );
  return runNode(['--test', '--test-reporter=spec', ...files.map((name) => join('test', folder, name))], {
    env,
  });
}

async function onPostgres() {
  const { url, stop } = await startPostgres();
  return runTests('server', { TEST_DATABASE_URL: url }).finally(stop);
}

async function inBrowser() {
  await ensureWebBuild();
  return runTests('browser');
}

const lint = async () =>
  (await runTool('eslint/bin/eslint.js', ['.', '--max-warnings', '0'])) &&
  runTool('prettier/bin/prettier.cjs', ['--check', '.']);

// Hermes's compiler refuses syntax that phones cannot run, but it has no build for Arm Linux.
const HERMES = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

const SUITES = {
  lint: { run: lint },
  domain: { run: () => runTests('domain') },
  server: { run: () => runTests('server') },
  process: { run: () => runTests('process') },
  faults: { run: () => runTests('faults'), lacks: !findPostgres() && 'PostgreSQL' },
  postgres: { run: onPostgres, lacks: !findPostgres() && 'PostgreSQL' },
  browser: { run: inBrowser, lacks: !findChromium() && 'Chromium' },
  package: { run: () => runTests('package') },
  native: { run: () => runTool('jest/bin/jest.js', []) },
  bundles: {
    run: () => runExpo(['export', '-p', 'ios', '-p', 'android', ...HERMES, '--output-dir', 'dist/native']),
  },
};

const names = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(SUITES);
if (!names.every((name) => name in SUITES))
  throw new Error(`The suites are ${Object.keys(SUITES).join(', ')}`);

await ensureInstalled();
const outcomes = { passed: [], failed: [], skipped: [] };
for (const name of names) {
  const { run, lacks } = SUITES[name];
  console.log(`\n== ${name}${lacks ? `: skipped, because ${lacks} is not installed` : ''}`);
  if (lacks) outcomes[process.env.CI ? 'failed' : 'skipped'].push(name);
  else outcomes[(await run()) ? 'passed' : 'failed'].push(name);
}

if (outcomes.failed.length) console.log(`\nFailed: ${outcomes.failed.join(', ')}`);
console.log(
  `\nSuites: ${Object.entries(outcomes)
    .map(([outcome, suites]) => `${suites.length} ${outcome}`)
    .join(', ')}`,
);
process.exitCode = outcomes.failed.length ? 1 : 0;
