import { clearCache } from './cache';
import { api } from './client';
import { publicApi } from './http';
import { adoptTokens, forgetTokens, storedRefreshToken } from './tokens';

export const requestCode = (email) => publicApi.post('/auth/email/request', { email });

export const signInWithCode = async (credentials) =>
  adoptTokens(await publicApi.post('/auth/email/verify', credentials));

// With no signal the server cannot be told; the token is gone from the phone either way.
const endSession = (refreshToken) => publicApi.post('/auth/sign-out', { refreshToken }).catch(() => {});

/** The new company comes with a session of its own, which replaces the one that had none. */
export async function createCompany(company) {
  const replaced = await storedRefreshToken();
  await adoptTokens(await api.post('/companies', company));
  await endSession(replaced);
}

export async function signOut() {
  const refreshToken = await storedRefreshToken();
  await forgetTokens();
  await Promise.all([clearCache(), endSession(refreshToken)]);
}
