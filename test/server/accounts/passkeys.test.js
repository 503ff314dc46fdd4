// What phones need of the server. The ceremonies themselves run in test/browser/passkeys.test.js.
import assert from 'node:assert/strict';
import { generateKeyPairSync, hash, randomBytes } from 'node:crypto';
import { test } from 'node:test';
import { isoCBOR } from '@simplewebauthn/server/helpers';
import { Client } from '../../support/client.js';
import { startServer } from '../../support/server.js';

const CERTIFICATE = Buffer.alloc(32, 0xfb);
const FINGERPRINT = Array(32).fill('FB').join(':');

const server = await startServer({
  publicUrl: 'https://stock.example.test',
  iosAppId: 'A1B2C3D4E5.test.example.stock',
  androidPackage: 'test.example.stock',
  androidFingerprints: [FINGERPRINT],
});
const onWifi = new Client((await startServer({ publicUrl: 'http://192.0.2.10:3000' })).url);
const visitor = new Client(server.url);

const encoded = (bytes) => Buffer.from(bytes).toString('base64url');

/** What an authenticator answers when it makes an Ed25519 passkey for an app at `origin`. */
function newCredential({ challenge, rp }, origin) {
  const id = randomBytes(16);
  const { x } = generateKeyPairSync('ed25519').publicKey.export({ format: 'jwk' });
  const key = new Map().set(1, 1).set(3, -8).set(-1, 6).set(-2, Buffer.from(x, 'base64url'));
  const [presentVerifiedWithKey, counterAndModel] = [Buffer.of(0x45), Buffer.alloc(20)];
  const authData = Buffer.concat([
    hash('sha256', rp.id, 'buffer'),
    presentVerifiedWithKey,
    counterAndModel,
    Buffer.of(0, id.length),
    id,
    isoCBOR.encode(key),
  ]);
  const attestation = new Map(Object.entries({ fmt: 'none', attStmt: new Map(), authData }));
  const response = {
    clientDataJSON: encoded(JSON.stringify({ type: 'webauthn.create', challenge, origin })),
    attestationObject: encoded(isoCBOR.encode(attestation)),
  };
  return { id: encoded(id), rawId: encoded(id), type: 'public-key', response };
}

async function register(person, origin, askedBy = person) {
  const options = await askedBy.post('/auth/passkey/register', {});
  return person.send('POST', '/auth/passkey/register', { response: newCredential(options, origin) });
}

test('the server publishes the files that tie the phone apps to it', async () => {
  assert.deepEqual(await visitor.get('/.well-known/apple-app-site-association'), {
    webcredentials: { apps: ['A1B2C3D4E5.test.example.stock'] },
  });
  const [{ relation, target }] = await visitor.get('/.well-known/assetlinks.json');
  assert.ok(relation.includes('delegate_permission/common.get_login_creds'));
  assert.deepEqual(target, {
    namespace: 'android_app',
    package_name: 'test.example.stock',
    sha256_cert_fingerprints: [FINGERPRINT],
  });
});

test('a passkey is taken from the site and from the company’s own Android app, and no other', async () => {
  const person = await server.signIn();
  const statusFrom = async (origin) => (await register(person, origin)).status;
  assert.equal(await statusFrom('https://stock.example.test'), 200);
  assert.equal(await statusFrom(`android:apk-key-hash:${encoded(CERTIFICATE)}`), 200);
  assert.equal(await statusFrom(`android:apk-key-hash:${encoded(Buffer.alloc(32))}`), 422);
  assert.equal(await statusFrom('https://shop.example.test'), 422);
  assert.equal((await person.all('/me/passkeys')).length, 2);
});

test('one person cannot answer another’s challenge, or see or remove their passkey', async () => {
  const [ana, ben] = [await server.signIn(), await server.signIn()];
  assert.equal((await register(ben, 'https://stock.example.test', ana)).status, 422);
  const { body: passkey } = await register(ana, 'https://stock.example.test');
  await ben.refused(404, `DELETE /me/passkeys/${passkey.id}`);
  assert.deepEqual(await ben.all('/me/passkeys'), []);
  assert.deepEqual(await ana.all('/me/passkeys'), [passkey]);
});

test('a garbled response gets a clear refusal', async () => {
  const person = await server.signIn();
  const response = { id: 'AA', rawId: 'AA', type: 'public-key', response: { clientDataJSON: 7 } };
  await person.refused(422, 'POST /auth/passkey/register', { response });
  await visitor.refused(401, 'POST /auth/passkey/verify', { response });
  await visitor.refused(422, 'POST /auth/passkey/verify', { response: 'yes' });
});

test('a server on plain HTTP says that it has no passkeys', async () => {
  assert.equal((await onWifi.get('/auth/methods')).passkeyOrigin, null);
  assert.match((await onWifi.refused(409, 'POST /auth/passkey/verify', {})).message, /HTTPS/);
  await onWifi.refused(404, 'GET /.well-known/assetlinks.json');
});
