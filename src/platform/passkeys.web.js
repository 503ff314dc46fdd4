import * as authenticator from 'react-native-passkeys';

export const loadAuthenticator = async () => authenticator;

/** Why this page cannot use the passkeys of `origin`, if it cannot. */
export function passkeyObstacle(origin) {
  if (location.origin !== origin) {
    return origin.startsWith('https:') || isSecureContext
      ? `To use passkeys, open the app at ${origin}`
      : 'Passkeys need HTTPS, and this page was opened without it.';
  }
  return authenticator.isSupported() ? null : 'This browser cannot use passkeys.';
}
