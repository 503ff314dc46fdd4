import { jwtDecode } from 'jwt-decode';
import { SESSION_ENDED } from '../../domain/signIn';
import { refreshTokenStore } from '../platform/secrets';
import { onStoredElsewhere } from '../platform/tabs';
import { SIGNED_OUT, useSession } from '../stores/session';
import { clearCache } from './cache';
import { ApiError, publicApi } from './http';

export const storedRefreshToken = () => refreshTokenStore.read(useSession.getState().serverUrl);

/** Gives a check that the same person is still in the same company, for once a slow reply has come. */
export function watchSession() {
  const identity = ({ serverUrl, user, company }) => `${serverUrl} ${user?.id} ${company?.id}`;
  const before = identity(useSession.getState());
  return () => identity(useSession.getState()) === before;
}

/** The session's part of a reply from `/me` or one with tokens. */
export function profileIn({ user, companies }, companyId) {
  const company = companies.find(({ id }) => id === companyId) ?? null;
  return { user, companies, company, role: company?.role ?? null };
}

/** Makes a reply with tokens the session, on the server that it came from. */
export async function adoptTokens(reply, serverUrl = useSession.getState().serverUrl) {
  const { accessToken, refreshToken } = reply;
  const profile = profileIn(reply, jwtDecode(accessToken).companyId);
  await refreshTokenStore.write(serverUrl, refreshToken);
  useSession.setState({ ...profile, accessToken, serverUrl, endedBecause: null });
}

export async function forgetTokens(endedBecause = null) {
  useSession.setState({ ...SIGNED_OUT, endedBecause });
  await Promise.all([refreshTokenStore.clear(), clearCache()]);
}

// Signing out in one tab signs out the others.
onStoredElsewhere(async () => useSession.getState().user && !(await storedRefreshToken()) && forgetTokens());

function reasonFor({ code, message }) {
  const { company } = useSession.getState();
  return code === 'not_a_member' && company ? `You are no longer a member of ${company.name}.` : message;
}

/** Only the server's refusal ends a session; a network failure never does. */
export async function renewTokens(companyId) {
  const isCurrent = watchSession();
  const refreshToken = await storedRefreshToken();
  try {
    if (!refreshToken) throw new ApiError({ status: 401, message: SESSION_ENDED });
    const reply = await publicApi.post('/auth/refresh', { refreshToken, companyId });
    if (isCurrent()) await adoptTokens(reply);
  } catch (error) {
    const hadSession = refreshToken || useSession.getState().user;
    if (error.status === 401 && hadSession && isCurrent()) await forgetTokens(reasonFor(error));
    throw error;
  }
}

/** Tabs share one refresh token. Where it no longer opens this tab's company, the tab follows it. */
const renewHere = () =>
  renewTokens(useSession.getState().company?.id).catch((error) => {
    if (error.code !== 'not_found') throw error;
    return renewTokens();
  });

let renewal;

/** Requests that need a new token at the same moment share one refresh. */
export const renewOnce = () => (renewal ??= renewHere().finally(() => (renewal = null)));
