import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { test } from 'node:test';
import { Client } from '../support/client.js';
import { startMailServer } from '../support/mail.js';
import { scratchFolder, spawnServer } from '../support/process.js';
import { newEmail, signInAt } from '../support/server.js';

const DATA_DIR = scratchFolder();
const post = await startMailServer();

test('with SMTP_URL a code is mailed and never printed, and the phone apps’ settings are published', async (t) => {
  const fingerprints = ['ab', 'CD'].map((pair) => Array(32).fill(pair).join(':'));
  const server = await spawnServer({
    DATA_DIR,
    SMTP_URL: post.url,
    MAIL_FROM: 'stock@example.test',
    PUBLIC_URL: 'https://Stock.example.test/',
    ANDROID_PACKAGE: 'test.example.stock',
    ANDROID_FINGERPRINTS: fingerprints.join(', '),
  });
  t.after(() => server.stop());

  const person = await signInAt(server.url, post.codeFor);
  assert.equal(post.to(person.email)[0].from.address, 'stock@example.test');
  assert.doesNotMatch(server.output, /Sign-in code/);
  assert.equal((await person.get('/auth/methods')).passkeyOrigin, 'https://stock.example.test');
  const [{ target }] = await person.get('/.well-known/assetlinks.json');
  assert.deepEqual(
    target.sha256_cert_fingerprints,
    fingerprints.map((text) => text.toUpperCase()),
  );
});

test('a mail server that never answers gives a clear error', async (t) => {
  const silent = createServer().listen(0, '127.0.0.1');
  await once(silent, 'listening');
  const server = await spawnServer({ DATA_DIR, SMTP_URL: `smtp://127.0.0.1:${silent.address().port}` });
  t.after(() => server.stop().finally(() => silent.close()));
  const { code } = await new Client(server.url).refused(503, 'POST /auth/email/request', {
    email: newEmail(),
  });
  assert.equal(code, 'mail_failed');
});

test('a mistyped setting stops the server with its name and an example', async () => {
  await assert.rejects(
    spawnServer({ DATA_DIR, SMTP_URL: 'mail.example.test' }),
    /SMTP_URL: Enter an address such as smtps:/,
  );
});
