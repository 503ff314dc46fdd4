// A release may add to what these fixtures hold, but must never lose or change any of it.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { restore } from '../../backend/db/backups/archive.js';
import { openDatabase } from '../../backend/db/database.js';
import { ROOT } from '../../scripts/lib/run.js';
import { scratchFolder } from '../support/process.js';
import { startServer } from '../support/server.js';
import { readEverything } from '../support/storedBooks.js';

const FIXTURES = join(ROOT, 'test/fixtures');

/** `actual`, less the fields that `recorded` did not have. */
function narrowed(actual, recorded) {
  if (Array.isArray(actual)) return actual.map((item, index) => narrowed(item, recorded?.[index]));
  if (!actual || !recorded || typeof recorded !== 'object') return actual;
  return Object.fromEntries(Object.keys(recorded).map((key) => [key, narrowed(actual[key], recorded[key])]));
}

for (const backup of readdirSync(FIXTURES).filter((name) => name.endsWith('.tar.gz'))) {
  test(`${backup} opens whole, reconciles, and takes a new posting`, async (t) => {
    const { now, replies } = JSON.parse(
      gunzipSync(readFileSync(join(FIXTURES, backup.replace('.tar', '.json')))),
    );
    const dataDir = scratchFolder();
    await restore(join(FIXTURES, backup), dataDir, {});
    const server = await startServer({}, openDatabase({ dataDir }));
    t.mock.timers.enable({ apis: ['Date'], now });

    const owner = await server.signIn(replies['/members'].find(({ role }) => role === 'owner').email);
    assert.deepEqual(narrowed(await readEverything(owner), replies), replies);

    const [{ productId, warehouseId }] = replies['/stock-balances'];
    await owner.make('adjustments', { warehouseId, lines: [{ productId, qty: 1 }] }, 'post');
    assert.equal((await owner.get('/reports/reconciliation')).ok, true);
  });
}
