import { api } from './client';

const DOWNLOAD_TIMEOUT_MS = 5 * 60_000;

// A refusal is JSON, whatever was asked for.
const readBody = (body, headers) =>
  headers.get('content-type')?.includes('json')
    ? JSON.parse(new TextDecoder().decode(body))
    : new Uint8Array(body);

/** The bytes of a file from the server. */
export const download = (path, params) =>
  api.get(path, {
    params,
    responseType: 'arraybuffer',
    transformResponse: readBody,
    timeout: DOWNLOAD_TIMEOUT_MS,
  });
