// Which site passkeys belong to, and which phone apps may use them.
import { isIP } from 'node:net';
import { conflict, notFound } from '../../../domain/refusal.js';

/** Passkeys need HTTPS and a host name, or localhost. Null where the server has neither. */
export function passkeyOriginOf({ publicUrl, port }) {
  const { origin, protocol, hostname } = new URL(publicUrl ?? `http://localhost:${port}`);
  return hostname === 'localhost' || (protocol === 'https:' && !isIP(hostname)) ? origin : null;
}

// An iOS app reports the site as its origin; an Android app reports its signing certificate.
const androidOrigin = (fingerprint) =>
  `android:apk-key-hash:${Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url')}`;

export function relyingParty(settings) {
  const origin = passkeyOriginOf(settings);
  if (!origin) throw conflict('no_passkeys', 'Passkeys need the server to have an HTTPS address');
  const apps = (settings.androidFingerprints ?? []).map(androidOrigin);
  return { id: new URL(origin).hostname, origins: [origin, ...apps] };
}

export function appleAssociation({ iosAppId }) {
  if (!iosAppId) throw notFound('file');
  return { webcredentials: { apps: [iosAppId] } };
}

export function androidAssociation({ androidPackage, androidFingerprints }) {
  if (!androidPackage || !androidFingerprints) throw notFound('file');
  return [
    {
      relation: ['delegate_permission/common.handle_all_urls', 'delegate_permission/common.get_login_creds'],
      target: {
        namespace: 'android_app',
        package_name: androidPackage,
        sha256_cert_fingerprints: androidFingerprints,
      },
    },
  ];
}
