// The last reply to each read, kept for when there is no signal. The oldest give way to the newest.
import { readStored, removeStored, storedKeys, storedSizes, writeStored } from '../stores/storage';

const PREFIX = 'cache/';

/** Keys that start with this give way last. */
export const KEPT_LONGEST = 'lasting/';

// In characters. Rows share AsyncStorage with the outbox, which gets the rest of it.
const ROOM = { rowLength: 1_000_000, fileLength: 150_000_000 };
const WRITES_BETWEEN_TRIMS = 20;

/** Gives `{data, savedAt}`, or null. */
export const readCache = (key) =>
  readStored([PREFIX + key]).then(
    ([copy]) => copy,
    () => null,
  );

export const cachedKeys = async (start) =>
  (await storedKeys(PREFIX + start)).map((key) => key.slice(PREFIX.length));

const lasts = ({ key }) => key.startsWith(PREFIX + KEPT_LONGEST);

async function trim(share) {
  const bestFirst = (await storedSizes(PREFIX)).sort((a, b) => lasts(b) - lasts(a) || b.savedAt - a.savedAt);
  const surplus = Object.entries(ROOM).flatMap(([length, room]) => {
    let used = 0;
    return bestFirst.filter((copy) => copy[length] && (used += copy[length]) > room * share);
  });
  await removeStored(surplus.map(({ key }) => key));
}

let writes = 0;

/** Never fails: a reply that the phone has no room for is simply not kept. */
export function writeCache(key, data, savedAt = Date.now()) {
  const write = () => writeStored(PREFIX + key, { data, savedAt });
  return write()
    .then(
      () => writes++ % WRITES_BETWEEN_TRIMS === 0 && trim(1),
      () => trim(0.25).then(write),
    )
    .catch(() => {});
}

export const dropCache = (key) => removeStored([PREFIX + key]);

export const clearCache = async () => removeStored(await storedKeys(PREFIX));

/** Stores what a person has entered, for which the cache gives up its room. */
export function storeWork(key, value) {
  const write = () => writeStored(key, value);
  return write()
    .catch(() => trim(0.25).then(write))
    .catch(() => clearCache().then(write))
    .catch(() => {
      throw new Error('This phone has no room for more unsent work. Connect to send it, then try again.');
    });
}
