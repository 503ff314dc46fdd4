import { jwtDecode } from 'jwt-decode';
import { secrets } from '../platform/secrets';
import { SIGNED_OUT, useSession } from '../stores/session';
import { ApiError, publicApi } from './http';

const REFRESH_TOKEN = 'refreshToken';

export const storedRefreshToken = () => secrets.getItem(REFRESH_TOKEN);

export const bearer = (accessToken) => ({ Authorization: `Bearer ${accessToken}` });

/** Makes new tokens the session, along with the user and company that they stand for. */
export async function adoptTokens({ accessToken, refreshToken }) {
  const { user, companies } = await publicApi.get('/me', { headers: bearer(accessToken) });
  const { companyId, role = null } = jwtDecode(accessToken);
  await secrets.setItem(REFRESH_TOKEN, refreshToken);
  useSession.setState({
    accessToken,
    user,
    companies,
    role,
    company: companies.find(({ id }) => id === companyId) ?? null,
  });
}

export async function forgetTokens() {
  useSession.setState(SIGNED_OUT);
  await secrets.removeItem(REFRESH_TOKEN);
}

const sessionEnded = () => new ApiError({ status: 401, message: 'Your session has ended. Sign in again.' });

/** Only the server's refusal ends a session; a network failure never does. */
export async function renewTokens(companyId = useSession.getState().company?.id) {
  const { user } = useSession.getState();
  const refreshToken = await storedRefreshToken();
  try {
    if (!refreshToken) throw sessionEnded();
    const tokens = await publicApi.post('/auth/refresh', { refreshToken, companyId });
    // In a browser, someone else may have signed in from another tab.
    if (user && jwtDecode(tokens.accessToken).sub !== useSession.getState().user?.id) throw sessionEnded();
    await adoptTokens(tokens);
  } catch (error) {
    if (error.status === 401) await forgetTokens();
    throw error;
  }
}

let renewal;

/** Requests that need a new token at the same moment share one refresh. */
export const renewOnce = () => (renewal ??= renewTokens().finally(() => (renewal = null)));
