import { loadAuthenticator } from '../platform/passkeys';
import { signInAt } from './account';
import { api } from './client';
import { publicApi } from './http';
import { refreshReads } from './queries';

// Browsers, iOS and Android each have their own words for these.
const EXPLANATIONS = [
  [/InvalidState/, 'This phone already has a passkey for you.'],
  [/NoCredentials/, 'This phone has no passkey yet. Sign in with a code, then add one under Account.'],
  [/NotAllowed|Abort|cancel/i, 'No passkey was used. Try again when you are ready.'],
];

/** `ceremony` is `create` or `get`. */
async function askAuthenticator(ceremony, options) {
  try {
    return await (await loadAuthenticator())[ceremony](options);
  } catch (cause) {
    const known = EXPLANATIONS.find(([words]) => words.test(`${cause.name} ${cause.code} ${cause.message}`));
    throw new Error(known?.[1] ?? `The passkey did not work: ${cause.message}`, { cause });
  }
}

export async function signInWithPasskey() {
  const options = await publicApi.post('/auth/passkey/verify', {});
  await signInAt('/auth/passkey/verify', { response: await askAuthenticator('get', options) });
}

export async function addPasskey({ name }) {
  const options = await api.post('/auth/passkey/register', {});
  await api.post('/auth/passkey/register', { name, response: await askAuthenticator('create', options) });
  refreshReads();
}
