import assert from 'node:assert/strict';
import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { scratchFolder, spawnServer } from '../support/process.js';
import { Rush } from '../support/rush.js';

test('on a full disk the server says so and stops, and starts again with every confirmed post', async (t) => {
  const settings = {
    DATA_DIR: scratchFolder(),
    FULL_DISK_FLAG: join(scratchFolder(), 'full'),
    NODE_OPTIONS: `--import=${new URL('../support/fullDisk.js', import.meta.url)}`,
  };
  let server = await spawnServer(settings);
  t.after(() => server.stop('SIGKILL'));
  const rush = await Rush.open(server);
  await rush.during(async () => {
    await rush.more(10);
    writeFileSync(settings.FULL_DISK_FLAG, '');
    await rush.more(1, () => Number(server.hasEnded)).finally(() => server.stop('SIGKILL'));
  });
  assert.match(server.output, /Is the disk full\?/);

  rmSync(settings.FULL_DISK_FLAG);
  server = await spawnServer(settings);
  rush.url = server.url;
  await rush.during(() => rush.more(4));
  await rush.assertWhole();
});
