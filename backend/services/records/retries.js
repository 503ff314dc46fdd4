// Tells a retried write from a different one, so that any write can be sent again after a timeout.
import { hash } from 'node:crypto';
import { conflict } from '../../../domain/refusal.js';

/** Parsed input has its keys in schema order, so equal requests have equal fingerprints. */
export const fingerprintOf = ({ id, version, sentAt, ...input }) =>
  hash('sha256', JSON.stringify(input), 'base64url');

export function checkSameCreate(existing, input) {
  if (existing.fingerprint !== fingerprintOf(input)) {
    throw conflict('id_taken', 'This id already belongs to a record that was created with other details');
  }
}

export function checkVersion(record, version) {
  if (version != null && version !== record.version) {
    throw conflict('stale_version', 'Someone else changed this meanwhile. Reload it and try again.');
  }
}
