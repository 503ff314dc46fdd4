import { after, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { startPostgres } from '../../scripts/lib/postgres.js';
import { scratchFolder, spawnServer } from '../support/process.js';
import { Rush } from '../support/rush.js';

const KILLS = Number(process.env.KILLS ?? 4);

const postgres = await startPostgres();
after(postgres.stop);

const DATABASES = {
  'the embedded database': { DATA_DIR: scratchFolder() },
  PostgreSQL: { DATABASE_URL: postgres.url },
};

for (const [name, settings] of Object.entries(DATABASES)) {
  test(`killing the server ${KILLS} times during posting loses nothing, on ${name}`, async (t) => {
    let server = await spawnServer(settings);
    t.after(() => server.stop());
    const rush = await Rush.open(server);
    for (let kill = 0; kill < KILLS; kill++) {
      await rush.during(async () => {
        await rush.more(2);
        // A different moment each time, so that the kills fall on every step of a posting.
        await sleep((kill * 37) % 101);
        await server.stop('SIGKILL');
      });
      server = await spawnServer(settings);
      rush.url = server.url;
      await rush.refresh();
      await rush.assertWhole();
    }
    t.diagnostic(`${rush.confirmed.length} confirmed posts`);
  });
}
