// Keeps the web build, and nothing else, so that the app opens with no signal.
importScripts('/build-files.js');

const { id, files } = self.build;
const PAGE = '/index.html';
const PAGE_WAIT_MS = 2000;

const kept = (path) => caches.match(path, { cacheName: id, ignoreVary: true });

async function keepBuild() {
  await (await caches.open(id)).addAll(files);
  await self.skipWaiting();
}

async function dropEarlierBuilds() {
  const earlier = (await caches.keys()).filter((name) => name !== id);
  await Promise.all(earlier.map((name) => caches.delete(name)));
  await self.clients.claim();
}

/** The server's page names the newest build, so it is preferred if it comes soon. */
async function page(request) {
  const late = new Promise((resolve) => setTimeout(resolve, PAGE_WAIT_MS));
  const fresh = fetch(request);
  const reply = await Promise.race([fresh.catch(() => null), late]);
  return reply?.status < 500 ? reply : ((await kept(PAGE)) ?? fresh);
}

self.addEventListener('install', (event) => event.waitUntil(keepBuild()));
self.addEventListener('activate', (event) => event.waitUntil(dropEarlierBuilds()));
self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (origin !== location.origin) return;
  if (request.mode === 'navigate' && /^\/(app(\/.*)?)?$/.test(pathname)) event.respondWith(page(request));
  else if (files.includes(pathname)) event.respondWith(kept(pathname).then((file) => file ?? fetch(request)));
});
