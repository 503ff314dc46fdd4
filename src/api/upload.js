import { LIMITS } from '../../domain/limits';
import { pickFile } from '../platform/pickFile';
import { api } from './client';
import { TIMEOUT_MS } from './http';

const SLOWEST_BYTES_PER_MS = 20;

/** Asks for a file, and gives `{name, bytes}` or null. What is read now is what is sent, even if the file changes. */
export async function pickSpreadsheet() {
  const file = await pickFile();
  if (file?.size > LIMITS.requestBytes)
    throw new Error(
      `The file is larger than ${LIMITS.requestBytes / 2 ** 20} MB. Split it into smaller files.`,
    );
  return file && { name: file.name, bytes: await file.arrayBuffer() };
}

/** Posts a picked file. `onProgress` gets the part sent so far, from 0 to 1. */
export const uploadFile = (path, { bytes }, { params, onProgress } = {}) =>
  api.post(path, bytes, {
    params,
    headers: { 'Content-Type': 'application/octet-stream' },
    timeout: TIMEOUT_MS + Math.round(bytes.byteLength / SLOWEST_BYTES_PER_MS),
    onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
  });
