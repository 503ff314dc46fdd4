import axios from 'axios';
import { useSession } from '../stores/session';
import { api } from './client';
import { ApiError, publicApi, TIMEOUT_MS } from './http';
import { refreshReads } from './queries';
import { adoptTokens, forgetTokens, renewOnce, storedRefreshToken } from './tokens';

export const requestCode = (email) => publicApi.post('/auth/email/request', { email });

export async function signInAt(path, credentials) {
  const { serverUrl } = useSession.getState();
  await adoptTokens(await publicApi.post(path, credentials), serverUrl);
}

export const signInWithCode = (credentials) => signInAt('/auth/email/verify', credentials);

// With no signal the server cannot be told; the token is gone from the phone either way.
const endSession = (refreshToken) => publicApi.post('/auth/sign-out', { refreshToken }).catch(() => {});

/** The new company comes with a session of its own, which replaces the one that created it. */
export async function createCompany(company) {
  const replaced = await storedRefreshToken();
  await adoptTokens(await api.post('/companies', company));
  await endSession(replaced);
}

export async function saveSettings(company, accountCodes) {
  await api.put('/account-map', accountCodes);
  await api.put('/company', company).finally(refreshReads);
}

/** Takes someone with no company into the one that has invited them since they signed in. */
export async function joinCompany() {
  await renewOnce();
  const { user, company } = useSession.getState();
  if (user && !company) throw new Error(`Nobody has invited ${user.email} yet. Ask an owner or an admin to.`);
}

export async function signOut() {
  await Promise.all([endSession(await storedRefreshToken()), forgetTokens()]);
}

/** Moves the phone to another server, if one of ours answers there. */
export async function chooseServer({ serverUrl }) {
  const reply = await axios.get(`${serverUrl}/auth/methods`, { timeout: TIMEOUT_MS }).catch(() => null);
  if (!reply?.data?.delivery)
    throw new ApiError({
      message: `Found no server at ${serverUrl}. Check the address and your connection.`,
    });
  await forgetTokens();
  useSession.setState({ serverUrl });
}
