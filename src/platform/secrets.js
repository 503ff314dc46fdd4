import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

const KEY = 'refreshToken';

/** The keychain can outlive the app's other storage, so the token is kept with the address that it belongs to. */
export const refreshTokenStore = {
  async read(serverUrl) {
    const kept = JSON.parse(await getItemAsync(KEY));
    return kept?.serverUrl === serverUrl ? kept.token : null;
  },
  write: (serverUrl, token) => setItemAsync(KEY, JSON.stringify({ serverUrl, token })),
  clear: () => deleteItemAsync(KEY),
};
