import { once } from 'node:events';
import { createServer, request as forward } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { after, afterEach } from 'node:test';

const REQUEST_WAIT_MS = 60_000;

/**
 * The way from phones to the test's server, which a test can make unreliable. Patterns match lines such as
 * "POST /units", and `passed` lists the lines that reached the server. Everything is mended after each test.
 */
export async function startNetwork(server) {
  const passed = [];
  const faults = new Map();

  async function pass(request) {
    const { method, url } = request;
    const headers = { ...request.headers, 'accept-encoding': 'identity' };
    const [reply] = await once(request.pipe(forward(server.url + url, { method, headers })), 'response');
    passed.push(`${method} ${url}`);
    return { status: reply.statusCode, headers: reply.headers, body: await buffer(reply) };
  }

  const proxy = createServer(async (request, response) => {
    const [, answer = pass] =
      [...faults].find(([line]) => line.test(`${request.method} ${request.url}`)) ?? [];
    const reply = await answer(request).catch(() => null);
    // Chromium quietly repeats a request that fails on a reused connection, so none is reused.
    if (reply) response.writeHead(reply.status, { ...reply.headers, connection: 'close' }).end(reply.body);
    else response.destroy();
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  const held = [];
  function mend() {
    faults.clear();
    held.splice(0).forEach((drop) => drop());
  }
  afterEach(() => {
    mend();
    passed.length = 0;
  });
  after(() => proxy.close().closeAllConnections());

  return {
    url: `http://127.0.0.1:${proxy.address().port}`,
    passed,
    mend,
    cut: (line = /./) => faults.set(line, async () => null),
    hang: (line = /./) => faults.set(line, () => new Promise((drop) => held.push(drop))),
    answer: (line, type, body, status = 200) =>
      faults.set(line, async () => ({ status, headers: { 'content-type': type }, body })),
    /** Resolves once the server has done what was asked, and the connection has died before its reply. */
    cutAfter: (line) =>
      new Promise((resolve, reject) => {
        setTimeout(reject, REQUEST_WAIT_MS, new Error(`No request matched ${line}`)).unref();
        faults.set(line, async (request) => {
          await pass(request);
          faults.clear();
          resolve(faults.set(/./, async () => null));
        });
      }),
  };
}
