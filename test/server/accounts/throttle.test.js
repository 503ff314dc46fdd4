import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startServer } from '../../support/server.js';

const [direct, proxied] = [await startServer(), await startServer({ trustedProxies: 1 })];

// A request with no address is refused as invalid, but counts like any other.
async function askForCode(server, forwardedFor) {
  const headers = { 'X-Forwarded-For': forwardedFor };
  const reply = await fetch(`${server.url}/auth/email/request`, { method: 'POST', headers });
  return { status: reply.status, ...(await reply.json()).error };
}

async function useUpAllowance(server, headerFor) {
  for (let count = 0; count < 1000; count++)
    assert.equal((await askForCode(server, headerFor(`198.51.100.${count % 250}`))).status, 422);
}

test('a network may ask for a thousand codes, whatever address its requests claim', async () => {
  await useUpAllowance(direct, (claimed) => claimed);
  const { status, message } = await askForCode(direct, '203.0.113.9');
  assert.equal(status, 429);
  assert.match(message, /^Too many requests came from your network\. Try again in \d+ minutes\.$/);
});

test('behind a proxy each network has its own allowance, by the address that the proxy saw', async () => {
  await useUpAllowance(proxied, (claimed) => `${claimed}, 203.0.113.1`);
  assert.equal((await askForCode(proxied, '203.0.113.1')).status, 429);
  assert.equal((await askForCode(proxied, '203.0.113.2')).status, 422);
});
