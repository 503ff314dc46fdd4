// The last reply to each read, kept for when there is no signal.
import AsyncStorage from '@react-native-async-storage/async-storage';

const PREFIX = 'cache/';

/** Gives `{data, savedAt}`, or null. */
export const readCache = async (key) => JSON.parse(await AsyncStorage.getItem(PREFIX + key));

export const writeCache = (key, data) =>
  AsyncStorage.setItem(PREFIX + key, JSON.stringify({ data, savedAt: Date.now() })).catch(clearCache);

export async function clearCache() {
  await AsyncStorage.multiRemove((await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX)));
}
