import assert from 'node:assert/strict';
import fs from 'node:fs';
import { test } from 'node:test';
import { openEmbedded } from '../../backend/db/embedded.js';
import { Company } from '../support/company.js';
import { scratchFolder, spawnServer } from '../support/process.js';

const DATA_DIR = scratchFolder();

test('a second server on one folder is refused; after a kill the books and the tokens still hold', async () => {
  const first = await spawnServer({ DATA_DIR });
  const company = await Company.open(first);
  const product = await company.product('A');
  await company.opening(product, 10, 5);
  await assert.rejects(spawnServer({ DATA_DIR }), /Another server is using/);

  await first.stop('SIGKILL');
  const second = await spawnServer({ DATA_DIR });
  company.url = second.url;
  assert.deepEqual(await company.stockOf(product), { qty: '10', value: '50.00' });
  assert.equal(await second.stop(), 0);
});

test('every commit is synced to the disk before it returns', async (t) => {
  const { pglite, unlock } = await openEmbedded(DATA_DIR);
  await pglite.exec('create table commits (n int)');
  const { mock: syncs } = t.mock.method(fs, 'fdatasyncSync');
  for (let commit = 0; commit < 5; commit++) {
    syncs.resetCalls();
    await pglite.exec('insert into commits values (1)');
    assert.ok(syncs.callCount() >= 1);
  }
  await pglite.close();
  unlock();
});
