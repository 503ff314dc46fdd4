import { randomUUID } from 'node:crypto';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { conflict, invalid, notFound, Refusal } from '../../../domain/refusal.js';
import { APP_NAME } from '../../../domain/signIn.js';
import { dropExpired } from './expiry.js';
import { relyingParty } from './relyingParty.js';
import { startSession } from './sessions.js';
import { readUser } from './users.js';

const CEREMONY_MS = 5 * 60_000;
const MOST_PASSKEYS = 20;
const SHOWN = ['id', 'name', 'createdAt', 'lastUsedAt'];

// It is slow to load, so the server starts without it.
const webAuthn = () => import('@simplewebauthn/server');

const passkeysOf = (db, userId) => db.selectFrom('passkeys').where('userId', '=', userId);

/** Extensions are left out: we read none, and react-native-passkeys alerts about each that a browser ignores. */
async function beginCeremony(db, userId, { extensions, ...options }) {
  await dropExpired(db, 'passkeyChallenges');
  await db
    .insertInto('passkeyChallenges')
    .values({ challenge: options.challenge, userId, expiresAt: addMilliseconds(new Date(), CEREMONY_MS) })
    .execute();
  return { ...options, timeout: CEREMONY_MS };
}

const spendChallenge = (db, userId, challenge) =>
  db
    .deleteFrom('passkeyChallenges')
    .where('challenge', '=', String(challenge))
    .where('userId', 'is not distinct from', userId)
    .where('expiresAt', '>', new Date())
    .returning('challenge')
    .executeTakeFirst();

/** What the library's `verify` found, or null. It throws plain errors at whatever is wrong with a response. */
async function finishCeremony({ db, settings }, userId, verify, input) {
  const { id, origins } = relyingParty(settings);
  const result = await verify({
    ...input,
    expectedRPID: id,
    expectedOrigin: origins,
    expectedChallenge: async (challenge) => Boolean(await spendChallenge(db, userId, challenge)),
  }).catch(() => null);
  return result?.verified ? result : null;
}

async function registrationOptions({ db, settings }, userId) {
  const { generateRegistrationOptions } = await webAuthn();
  const { email } = await readUser(db, userId);
  const held = await passkeysOf(db, userId).select('credentialId as id').execute();
  if (held.length >= MOST_PASSKEYS)
    throw conflict('too_many', `You have ${MOST_PASSKEYS} passkeys. Remove one first.`);
  const options = await generateRegistrationOptions({
    rpName: APP_NAME,
    rpID: relyingParty(settings).id,
    userID: Buffer.from(userId),
    userName: email,
    userDisplayName: email,
    excludeCredentials: held,
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
  });
  return beginCeremony(db, userId, options);
}

export async function addPasskey(runtime, userId, { response, name }) {
  if (!response) return registrationOptions(runtime, userId);
  const { verifyRegistrationResponse } = await webAuthn();
  const result = await finishCeremony(runtime, userId, verifyRegistrationResponse, { response });
  const credential = result?.registrationInfo.credential;
  if (credential?.id !== response.id)
    throw invalid('That passkey could not be checked. Try adding it again.');

  const passkey = await runtime.db
    .insertInto('passkeys')
    .values({
      id: randomUUID(),
      userId,
      name,
      credentialId: credential.id,
      publicKey: Buffer.from(credential.publicKey).toString('base64url'),
      counter: credential.counter,
    })
    .onConflict((clash) => clash.doNothing())
    .returning(SHOWN)
    .executeTakeFirst();
  if (!passkey) throw conflict('duplicate', 'That passkey has already been added');
  return passkey;
}

async function signInOptions({ db, settings }) {
  const { generateAuthenticationOptions } = await webAuthn();
  const rpID = relyingParty(settings).id;
  return beginCeremony(db, null, await generateAuthenticationOptions({ rpID, userVerification: 'required' }));
}

const wrongPasskey = () =>
  new Refusal(401, 'wrong_passkey', 'That passkey was not accepted. Try again, or sign in with a code.');

export async function signInWithPasskey(runtime, { response }) {
  if (!response) return signInOptions(runtime);
  const { db } = runtime;
  const passkey = await db
    .selectFrom('passkeys')
    .selectAll()
    .where('credentialId', '=', response.id)
    .executeTakeFirst();
  if (!passkey) throw wrongPasskey();

  const { verifyAuthenticationResponse } = await webAuthn();
  const publicKey = Buffer.from(passkey.publicKey, 'base64url');
  const credential = { id: passkey.credentialId, publicKey, counter: passkey.counter };
  const result = await finishCeremony(runtime, null, verifyAuthenticationResponse, { response, credential });
  if (!result) throw wrongPasskey();

  await db
    .updateTable('passkeys')
    .set({ counter: result.authenticationInfo.newCounter, lastUsedAt: new Date() })
    .where('id', '=', passkey.id)
    .execute();
  return startSession(runtime, passkey.userId);
}

export const listPasskeys = async (db, userId) => ({
  items: await passkeysOf(db, userId).select(SHOWN).orderBy('createdAt').execute(),
  nextCursor: null,
});

export async function removePasskey(db, userId, id) {
  const removed = await db
    .deleteFrom('passkeys')
    .where((where) => where.and({ id, userId }))
    .returning('id')
    .executeTakeFirst();
  if (!removed) throw notFound('passkey');
}
