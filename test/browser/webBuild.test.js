import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startBrowser } from '../support/browser.js';
import { Company } from '../support/company.js';
import { startNetwork } from '../support/network.js';
import { startServer } from '../support/server.js';
import { appIsKept } from '../support/waits.js';

const server = await startServer();
const network = await startNetwork(server);
const open = await startBrowser(network);

const keptPaths = (phone) =>
  phone.page.evaluate(async () => {
    const kept = await Promise.all(
      (await caches.keys()).map(async (name) => (await caches.open(name)).keys()),
    );
    return kept.flat().map(({ url }) => new URL(url).pathname);
  });

test('after one visit the app reloads with no signal, or with signal that hangs', async () => {
  const company = await Company.open(server);
  await company.product('Almonds');
  const phone = await open({ as: company, screen: 'products' });
  await phone.sees('Almonds');
  await appIsKept(phone);
  assert.deepEqual(
    (await keptPaths(phone)).filter((path) => !/\.\w+$/.test(path)),
    [],
    'only files are kept, never a reply of the API',
  );

  network.cut();
  await phone.page.reload();
  await phone.sees('Almonds', /^Offline · saved/);

  network.mend();
  network.hang();
  await phone.page.reload();
  await phone.sees('Almonds');
});

test(
  'a new build is shown at once, and replaces the one kept for no signal',
  { timeout: 120_000 },
  async () => {
    const phone = await open();
    await appIsKept(phone);

    network.answer(/^GET \/(app|index)/, 'text/html', '<p>Next release</p>');
    await phone.page.reload();
    await phone.sees('Next release');
    network.answer(/build-files/, 'text/javascript', `self.build = { id: 'next', files: ['/index.html'] };`);
    await phone.page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
    while ((await phone.page.evaluate(() => caches.keys())).join() !== 'next');

    network.mend();
    network.cut();
    await phone.page.reload();
    await phone.sees('Next release');
  },
);

test('files named by their content are cached for good, and the ones that name them never', async () => {
  const cacheControl = async (path) => (await fetch(server.url + path)).headers.get('cache-control');
  const [, bundle] = (await (await fetch(server.url)).text()).match(/src="(\/_expo[^"]+)"/);
  assert.match(await cacheControl(bundle), /immutable/);
  for (const path of ['/', '/app/products', '/service-worker.js', '/build-files.js'])
    assert.equal(await cacheControl(path), 'no-cache', path);
});
