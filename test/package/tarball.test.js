import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { ROOT } from '../../scripts/lib/run.js';
import { Company } from '../support/company.js';
import { scratchFolder, spawnServer } from '../support/process.js';

test('installed from its tarball, the command serves the app and keeps its data outside node_modules', async (t) => {
  const [folder, home] = [scratchFolder(), scratchFolder()];
  execSync(`npm pack --silent --pack-destination "${folder}"`, { cwd: ROOT });
  const [tarball] = readdirSync(folder);
  writeFileSync(join(folder, 'package.json'), '{}');
  execSync(`npm install --silent --no-audit --prefer-offline --prefix . ./${tarball}`, { cwd: folder });
  assert.ok(!existsSync(join(folder, 'node_modules/expo')));

  const installed = join(folder, 'node_modules/inventory-supply-chain');
  const { bin } = JSON.parse(readFileSync(join(installed, 'package.json')));
  const command = [process.execPath, join(installed, bin['inventory-supply-chain'])];
  const server = await spawnServer({ HOME: home, LOCALAPPDATA: home }, command);
  t.after(() => server.stop());
  assert.ok(server.output.includes(`Data is kept in ${home}`));

  const company = await Company.open(server);
  const opening = await company.opening(await company.product('A'), 10, 5);
  assert.deepEqual(await company.entryOf(opening), ['Dr inventory 50.00', 'Cr adjustment 50.00']);
  const page = await company.get('/');
  const script = await company.get(/<script src="([^"]+index[^"]+)"/.exec(page)[1]);
  await company.get(/"(\/assets\/[^"]+\.ttf)"/.exec(script)[1]);
});
