import { MEMBERSHIP_HEADER, membershipStamp, SESSION_ENDED } from '../../domain/signIn';
import { currentScope, useSession } from '../stores/session';
import { ApiError, createHttp } from './http';
import { forgetTokens, profileIn, renewOnce, watchSession } from './tokens';

/** The signed-in client: `await api.get(path, {params})` gives the body, and a failure throws an ApiError. */
export const api = createHttp();

api.interceptors.request.use(async (request) => {
  request.scope ??= currentScope();
  if (!useSession.getState().accessToken) await renewOnce();
  // A request made in one company must never be sent with the token of another.
  if (request.scope !== currentScope())
    throw new ApiError({ message: 'You have switched to another company' });
  request.headers.set('Authorization', `Bearer ${useSession.getState().accessToken}`);
  return request;
});

api.interceptors.response.use(null, async (error) => {
  const { status, request } = error;
  if (status !== 401 || !request?.headers.Authorization || request.scope !== currentScope()) throw error;
  if (request.isRetry) {
    await forgetTokens(SESSION_ENDED);
    throw error;
  }
  await renewOnce();
  return api.request({ ...request, isRetry: true });
});

async function readProfile() {
  const isCurrent = watchSession();
  const profile = profileIn(await api.get('/me'), useSession.getState().company?.id);
  if (!isCurrent()) return;
  // Without its company the session needs other tokens, or is over.
  if (profile.company) useSession.setState(profile);
  else await renewOnce();
}

let reading;

/** Brings the person's companies, role and company settings up to date. With no signal they stay as they are. */
export function refreshProfile() {
  reading ??= readProfile()
    .catch(() => {})
    .finally(() => (reading = null));
}

function noticeMembership(body, headers) {
  const { role, company } = useSession.getState();
  const stamp = headers.get(MEMBERSHIP_HEADER);
  if (stamp && company && stamp !== membershipStamp(role, company)) refreshProfile();
  return body;
}

api.defaults.transformResponse = [...api.defaults.transformResponse, noticeMembership];
