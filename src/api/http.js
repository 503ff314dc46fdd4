import axios from 'axios';
import { setOnline } from '../stores/connection';
import { useSession } from '../stores/session';
import { noteServerTime } from './serverClock';

export const TIMEOUT_MS = 20_000;

// What a proxy answers when the server behind it does not.
const GATEWAY_STATUSES = [502, 503, 504];

/** A failed request, with a message fit to show. `status` is missing if the server never answered. */
export class ApiError extends Error {
  constructor({ message, ...details }) {
    super(message);
    Object.assign(this, details);
  }

  get unreachable() {
    return this.status === undefined;
  }
}

function explain({ response, code }) {
  if (response?.data?.error) return new ApiError({ status: response.status, ...response.data.error });
  if (response && !GATEWAY_STATUSES.includes(response.status)) {
    return new ApiError({
      status: response.status,
      message: `The server answered with error ${response.status}`,
    });
  }
  const timedOut = code === axios.AxiosError.ECONNABORTED || code === axios.AxiosError.ETIMEDOUT;
  return new ApiError({
    message: timedOut
      ? `The server did not answer in ${TIMEOUT_MS / 1000} seconds. It is safe to try again.`
      : 'Cannot reach the server. Check your connection and try again.',
  });
}

/** An axios client for the session's server that gives a reply's body, and notes whether the server answers. */
export function createHttp() {
  const http = axios.create({ timeout: TIMEOUT_MS, allowAbsoluteUrls: false });
  http.interceptors.request.use((request) =>
    Object.assign(request, { baseURL: useSession.getState().serverUrl }),
  );
  http.interceptors.response.use(
    (response) => {
      // A Wi-Fi network's sign-in page answers 200 to anything, which must not pass for a write that arrived.
      const isOurs = !response.headers['content-type']?.startsWith('text/html');
      setOnline(isOurs);
      if (!isOurs) throw explain({});
      noteServerTime(response.headers.date);
      return response.data;
    },
    (failure) => {
      if (!axios.isAxiosError(failure) || axios.isCancel(failure)) throw failure;
      const error = Object.assign(explain(failure), { request: failure.config });
      setOnline(!error.unreachable);
      throw error;
    },
  );
  return http;
}

/** For the routes that need no token. */
export const publicApi = createHttp();
