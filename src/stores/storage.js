// JSON by key, in AsyncStorage. On Android that holds 2 MB a row and 6 MB in all, and in a browser about 5 MB, so a
// large value goes to a file and leaves only a stub in its row.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { largeValues } from '../platform/largeValues';

const ROW_LENGTH = 32_000;

const turns = new Map();

/** A large value takes two steps to store, so work on the same key must not overlap. */
function inTurn(keys, task) {
  const result = Promise.all(keys.map((key) => turns.get(key))).then(task);
  const turn = result
    .catch(() => {})
    .then(() => keys.forEach((key) => turns.get(key) === turn && turns.delete(key)));
  keys.forEach((key) => turns.set(key, turn));
  return result;
}

export const storedKeys = async (prefix) =>
  [...new Set([...turns.keys(), ...(await AsyncStorage.getAllKeys())])].filter((key) =>
    key.startsWith(prefix),
  );

async function valueOf([key, json]) {
  const row = JSON.parse(json);
  return row?.fileLength ? JSON.parse((await largeValues.get(key)) ?? null) : row;
}

/** The values in the order of their keys, with null where there is none. */
export const readStored = (keys) =>
  inTurn(keys, async () => Promise.all((await AsyncStorage.multiGet(keys)).map(valueOf)));

export function writeStored(key, value) {
  const json = JSON.stringify(value);
  return inTurn([key], async () => {
    if (json.length <= ROW_LENGTH) return AsyncStorage.setItem(key, json);
    await largeValues.set(key, json);
    await AsyncStorage.setItem(key, JSON.stringify({ fileLength: json.length, savedAt: Date.now() }));
  });
}

export const removeStored = (keys) =>
  inTurn(keys, async () => {
    if (!keys.length) return;
    await AsyncStorage.multiRemove(keys);
    await largeValues.delMany(keys);
  });

/** How much room each value takes, as `{key, savedAt}` with `rowLength` or `fileLength`. No file is read. */
export async function storedSizes(prefix) {
  const rows = await AsyncStorage.multiGet(await storedKeys(prefix));
  return rows
    .filter(([, json]) => json)
    .map(([key, json]) => {
      const { savedAt, fileLength } = JSON.parse(json);
      return { key, savedAt, ...(fileLength ? { fileLength } : { rowLength: key.length + json.length }) };
    });
}
