import { requireOptionalNativeModule } from 'expo';

// Importing the library throws in Expo Go, which lacks its native half.
export const loadAuthenticator = () => import('react-native-passkeys');

/** Why this phone cannot use passkeys, if it cannot. */
export function passkeyObstacle() {
  const native = requireOptionalNativeModule('ReactNativePasskeys');
  if (!native) return 'Passkeys need the installed app. They do not work in Expo Go.';
  return native.isSupported() ? null : 'This phone’s system is too old for passkeys.';
}
