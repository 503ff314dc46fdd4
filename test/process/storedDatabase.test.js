// A release may add to what these fixtures hold, but must never lose or change any of it.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { restore } from '../../backend/db/backups/archive.js';
import { openDatabase } from '../../backend/db/database.js';
import { Decimal, sum } from '../../domain/decimal.js';
import { stands } from '../../domain/documents/lifecycle.js';
import { ROOT } from '../../scripts/lib/run.js';
import { scratchFolder } from '../support/process.js';
import { startServer } from '../support/server.js';
import { assertSpellsCoverStock } from '../support/spells.js';
import { readEverything } from '../support/storedBooks.js';

const FIXTURES = join(ROOT, 'test/fixtures');

/** `actual`, less the fields that `recorded` did not have. */
function narrowed(actual, recorded) {
  if (Array.isArray(actual)) return actual.map((item, index) => narrowed(item, recorded?.[index]));
  if (!actual || !recorded || typeof recorded !== 'object') return actual;
  return Object.fromEntries(Object.keys(recorded).map((key) => [key, narrowed(actual[key], recorded[key])]));
}

/** Searches and reports read tables of their own, which a migration has to fill. */
async function assertDerivedDataIsWhole(owner, replies) {
  const [{ customerName }] = replies['/delivery-notes'];
  for (const [list, query, passes] of [
    [
      '/delivery-notes',
      `q=${encodeURIComponent(customerName)}`,
      (note) => note.customerName === customerName,
    ],
    ['/stock-moves', 'sourceType=transfers', (move) => move.sourceType === 'transfers'],
    [
      '/journal-entries',
      'accountCode=1000',
      ({ lines }) => lines.some((line) => line.accountCode === '1000'),
    ],
  ])
    assert.equal((await owner.all(`${list}?${query}`)).length, replies[list].filter(passes).length, list);

  const totalOf = (list, pick) =>
    sum(replies[list].filter(stands), (record) => pick(record) ?? '0').toFixed(2);
  const totalsOf = async (report) => (await owner.get(`/reports/${report}`)).totals;
  assert.equal(
    (await totalsOf('canvassing')).takings,
    totalOf('/canvas-loads', (load) => load.takings),
  );
  assert.equal(
    (await totalsOf('production')).cost,
    totalOf('/production-orders', (order) => (order.actualQty === '0' ? null : order.cost)),
  );
  assert.equal(
    (await totalsOf('shipments')).notes,
    replies['/shipments'].flatMap(({ notes }) => notes).length,
  );

  const { date } = replies['/supplier-payments'].at(-1);
  const payable = replies['/journal-entries'].flatMap((entry) =>
    entry.lines.filter((line) => entry.date <= date && line.accountCode === replies['/account-map'].payable),
  );
  assert.equal(
    (await totalsOf(`payables?asOf=${date}`)).balance,
    sum(payable, (line) => Decimal(line.credit).minus(line.debit)).toFixed(2),
  );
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
    await assertDerivedDataIsWhole(owner, replies);
    await assertSpellsCoverStock(server.db);

    const [{ productId, warehouseId }] = replies['/stock-balances'];
    await owner.make('adjustments', { warehouseId, lines: [{ productId, qty: 1 }] }, 'post');
    assert.equal((await owner.get('/reports/reconciliation')).ok, true);
  });
}
