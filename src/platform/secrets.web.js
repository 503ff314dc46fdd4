import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY = 'refreshToken';

/** A browser has no keychain, but keeps each server's storage apart by itself. */
export const refreshTokenStore = {
  read: () => AsyncStorage.getItem(KEY),
  write: (_serverUrl, token) => AsyncStorage.setItem(KEY, token),
  clear: () => AsyncStorage.removeItem(KEY),
};
