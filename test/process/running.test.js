import assert from 'node:assert/strict';
import { test } from 'node:test';
import { freePort } from '../../scripts/lib/postgres.js';
import { runCommand, scratchFolder, spawnServer } from '../support/process.js';
import { Rush } from '../support/rush.js';

async function assertRefusedPlainly(settings, message) {
  const { code, output } = await runCommand({ DATA_DIR: scratchFolder(), ...settings });
  assert.equal(code, 1);
  assert.match(output, message);
  assert.doesNotMatch(output, /^\s+at |hunter2/m);
}

test('a bad setting is named, with no stack trace and no password', async () => {
  await assertRefusedPlainly({ PORT: 'eighty' }, /PORT: Enter a whole number/);
  await assertRefusedPlainly(
    { DATABASE_URL: 'mysql://me:hunter2@127.0.0.1/books' },
    /DATABASE_URL: Enter an address/,
  );
  const nobodyThere = `postgres://me:hunter2@127.0.0.1:${await freePort()}/books`;
  await assertRefusedPlainly({ DATABASE_URL: nobodyThere }, /Check DATABASE_URL/);
});

test('a port in use is explained; SIGTERM during posting stops cleanly, and the log names nobody', async (t) => {
  const settings = { DATA_DIR: scratchFolder() };
  let server = await spawnServer(settings);
  t.after(() => server.stop());
  await assertRefusedPlainly({ PORT: new URL(server.url).port }, /another program is using it/);

  const rush = await Rush.open(server);
  const exitCode = await rush.during(() => rush.more(5).then(() => server.stop('SIGTERM')));
  assert.equal(exitCode, 0);
  assert.deepEqual(
    server.output.split('\n').filter((line) => !/^(Data is kept|Inventory|Sign-in code|$)/.test(line)),
    [],
  );

  server = await spawnServer(settings);
  rush.url = server.url;
  await rush.assertWhole();
});
