import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startBrowser } from '../support/browser.js';
import { Client } from '../support/client.js';
import { Company } from '../support/company.js';
import { startNetwork } from '../support/network.js';
import { startServer } from '../support/server.js';

const VERIFY = '/auth/passkey/verify';

const byName = ({ url }) => url.replace('127.0.0.1', 'localhost');

const server = await startServer();
const otherSite = await startNetwork(server);
const open = await startBrowser({ url: byName(server) });
const visitor = new Client(server.url);

/** An owner's phone with Chromium's virtual fingerprint reader, on which a passkey has just been added. */
async function phoneWithPasskey() {
  const company = await Company.open(server, { name: 'Harbour Bakery' });
  const phone = await open({ as: await server.signIn(company.email), screen: 'account' });
  const devTools = await phone.page.context().newCDPSession(phone.page);
  await devTools.send('WebAuthn.enable');
  await devTools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  await phone.tap('Add a passkey');
  await phone.fill({ Name: 'Work phone' });
  await phone.tap('Continue');
  await phone.sees('Work phone', /^Added /);
  return phone;
}

/** Has the open page answer a fresh challenge from the server. */
const answerOn = async ({ page }) =>
  page.evaluate(
    async (options) => {
      const publicKey = PublicKeyCredential.parseRequestOptionsFromJSON(options);
      return { response: (await navigator.credentials.get({ publicKey })).toJSON() };
    },
    await visitor.post(VERIFY, {}),
  );

test('someone adds a passkey, signs in with it, and cannot once it is removed', async () => {
  const phone = await phoneWithPasskey();
  await phone.menu('Sign out');
  await phone.tap('Use a passkey');
  await phone.sees('Low on stock');

  await phone.menu('Account');
  await phone.sees(/^Used /);
  await phone.tap('Remove Work phone');
  await phone.tap('Remove');
  await phone.seesNo('Work phone');
  await phone.menu('Sign out');
  await phone.tap('Use a passkey');
  await phone.sees('That passkey was not accepted. Try again, or sign in with a code.');
});

test('a second passkey on the same phone is turned down in plain words', async () => {
  const phone = await phoneWithPasskey();
  await phone.tap('Add a passkey');
  await phone.tap('Continue');
  await phone.sees('This phone already has a passkey for you.');
});

test('a replayed challenge is refused', async () => {
  const answer = await answerOn(await phoneWithPasskey());
  await visitor.post(VERIFY, answer);
  // Most passkeys keep no counter, so the refusal must not rest on it.
  await server.db.updateTable('passkeys').set({ counter: 0 }).execute();
  await visitor.refused(401, `POST ${VERIFY}`, answer);
});

test('a challenge that has expired is refused', async () => {
  const answer = await answerOn(await phoneWithPasskey());
  await server.db.updateTable('passkeyChallenges').set({ expiresAt: new Date() }).execute();
  await visitor.refused(401, `POST ${VERIFY}`, answer);
});

test('an answer given at another origin is refused', async () => {
  const phone = await phoneWithPasskey();
  await phone.page.goto(byName(otherSite));
  await phone.sees(`To use passkeys, open the app at ${byName(server)}`);
  await visitor.refused(401, `POST ${VERIFY}`, await answerOn(phone));

  await phone.visit();
  assert.ok((await visitor.post(VERIFY, await answerOn(phone))).accessToken);
});

test('a server on plain HTTP says on screen that passkeys need HTTPS', async () => {
  const onWifi = await startServer({ publicUrl: 'http://192.0.2.10:3000' });
  const phone = await open();
  await phone.page.goto(onWifi.url);
  await phone.sees('Passkeys need HTTPS, and this server has no HTTPS address.');
});
