import assert from 'node:assert/strict';
import fs from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { sql } from 'kysely';
import { openDatabase } from '../../backend/db/database.js';
import { ROOT } from '../../scripts/lib/run.js';
import { runCommand, scratchFolder, spawnServer } from '../support/process.js';
import { Rush } from '../support/rush.js';

const settings = { DATA_DIR: scratchFolder(), BACKUP_DIR: scratchFolder() };
const backupsNamed = (kind) => fs.readdirSync(settings.BACKUP_DIR).filter((name) => name.startsWith(kind));
const savedFile = ({ output }) => /Saved (.*)/.exec(output)[1];

async function atRest(statement) {
  const { db, close } = await openDatabase({ dataDir: settings.DATA_DIR });
  await statement.execute(db).finally(close);
}

test('a backup taken during posting restores to books that reconcile', async (t) => {
  const server = await spawnServer(settings);
  t.after(() => server.stop());
  const rush = await Rush.open(server);
  const [confirmedBefore, backup] = await rush.during(async () => {
    await rush.more(10);
    return [[...rush.confirmed], await runCommand(settings, 'backup')];
  });

  const elsewhere = { DATA_DIR: scratchFolder() };
  assert.equal((await runCommand(elsewhere, 'restore', savedFile(backup))).code, 0);
  const restored = await spawnServer(elsewhere);
  t.after(() => restored.stop());
  rush.url = restored.url;
  await rush.assertWhole(confirmedBefore);
});

test('a restore replaces nothing unasked, refuses a damaged file, and keeps what it replaces', async () => {
  const file = savedFile(await runCommand(settings, 'backup'));
  const databases = () => fs.readdirSync(settings.DATA_DIR).filter((name) => name.startsWith('database'));
  assert.match((await runCommand(settings, 'restore', file)).output, /already holds a database/);

  const cutShort = join(scratchFolder(), 'cut.tar.gz');
  fs.writeFileSync(cutShort, fs.readFileSync(file).subarray(0, -1000));
  assert.match((await runCommand(settings, 'restore', cutShort, '--replace')).output, /not a whole backup/);
  assert.deepEqual(databases(), ['database']);

  assert.match((await runCommand(settings, 'restore', file, '--replace')).output, /earlier database is in/);
  assert.equal(databases().length, 2);
});

test('the server backs up once a day by itself, and keeps the last seven', async () => {
  for (let day = 1; day <= 8; day++) {
    const old = join(settings.BACKUP_DIR, `daily-2020-01-0${day}T00-00-00-000Z.tar.gz`);
    fs.writeFileSync(old, '');
    fs.utimesSync(old, 0, 0);
  }
  for (let start = 0; start < 2; start++) await (await spawnServer(settings)).stop();
  const dailies = backupsNamed('daily').sort();
  assert.deepEqual(
    dailies.slice(0, -1).map((name) => name.slice(14, 16)),
    ['03', '04', '05', '06', '07', '08'],
  );
  assert.ok(fs.statSync(join(settings.BACKUP_DIR, dailies.at(-1))).size > 0);
});

test('an older database is backed up before it is migrated, and a newer one is refused', async () => {
  await runCommand(settings, 'restore', join(ROOT, 'test/fixtures/database-0.1.0.tar.gz'), '--replace');
  await (await spawnServer(settings)).stop();
  assert.equal(backupsNamed('before-upgrade').length, 1);

  await atRest(sql`insert into kysely_migration values ('999-future', now())`);
  await assert.rejects(spawnServer(settings), /written by a newer version/);
});
