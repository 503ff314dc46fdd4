import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startPostgres } from '../../scripts/lib/postgres.js';
import { Client } from '../support/client.js';
import { companyWithProduct } from '../support/company.js';
import { spawnServer } from '../support/process.js';
import { Rush } from '../support/rush.js';

const postgres = await startPostgres();
// Started at once, so that they also race to migrate the database and to make the signing secret.
const servers = await Promise.all([1, 2].map(() => spawnServer({ DATABASE_URL: postgres.url })));
after(() => Promise.all(servers.map((server) => server.stop())).then(postgres.stop));

test('two API processes that race for the same stock and numbers neither oversell nor leave a gap', async () => {
  const [company, product] = await companyWithProduct(servers[0]);
  await company.opening(product, 25, 1);
  const drafts = await Promise.all(
    Array.from({ length: 40 }, () =>
      company.draft('delivery-notes', [{ product, qty: 1 }], { customerName: 'Shop' }),
    ),
  );
  const postAll = ({ url }) =>
    Promise.all(
      drafts.map(({ id }) => new Client(url, company.tokens).send('POST', `/delivery-notes/${id}/post`)),
    );
  const [here, there] = (await Promise.all(servers.map(postAll))).map((replies) =>
    replies.map(({ body }) => body.number?.slice(-2) ?? body.error.code),
  );

  assert.deepEqual(here, there);
  const serials = Array.from({ length: 25 }, (_, index) => String(index + 1).padStart(2, '0'));
  assert.deepEqual(here.sort(), [...serials, ...Array(15).fill('insufficient_stock')]);
  await company.assertReconciled();
});

for (const [mode, how] of Object.entries({ fast: 'restarted', immediate: 'crashed' })) {
  test(`with PostgreSQL ${how} under load, the server carries on and nothing confirmed is lost`, async () => {
    const rush = await Rush.open(servers[0]);
    await rush.during(async () => {
      await rush.more(10);
      postgres.control('-m', mode, 'restart');
      await rush.more(10);
    });
    assert.ok(rush.failures > 0);
    await rush.assertWhole();
  });
}
