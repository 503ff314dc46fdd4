import { currentScope, useSession } from '../stores/session';
import { ApiError, createHttp } from './http';
import { bearer, forgetTokens, renewOnce } from './tokens';

/** The signed-in client: `await api.get(path, {params})` gives the body, and a failure throws an ApiError. */
export const api = createHttp();

api.interceptors.request.use(async (request) => {
  request.scope ??= currentScope();
  if (!useSession.getState().accessToken) await renewOnce();
  // A request made in one company must never be sent with the token of another.
  if (request.scope !== currentScope())
    throw new ApiError({ message: 'You have switched to another company' });
  request.headers.set(bearer(useSession.getState().accessToken));
  return request;
});

api.interceptors.response.use(null, async (error) => {
  if (error.status !== 401 || !error.request?.headers.Authorization) throw error;
  if (error.request.isRetry) {
    await forgetTokens();
    throw error;
  }
  await renewOnce();
  return api.request({ ...error.request, isRetry: true });
});
