// Writes that wait on the phone until the server has them. Each has a storage key of its own, so storing one takes
// the same time however many wait. Stored items must open in every later release: see docs/offline.md.
import { create } from 'zustand';
import { storeWork } from '../api/cache';
import { newId } from '../api/ids';
import { currentScope } from './session';
import { readStored, removeStored, storedKeys } from './storage';

const FORMAT = 1;

/**
 * `items`, oldest first, are `{key, kind, label, method, path, body}`, with `refusal` once the server has said no.
 * `timed` items are sent with `sentAt`. Items with one path and one `batchField` go together, as that field's list.
 */
export const useOutbox = create(() => ({ items: [] }));

export const outboxItems = () => useOutbox.getState().items;

const prefixOf = (scope) => `outbox/${scope}/`;

const isOwn = (key) => key.startsWith(prefixOf(currentScope()));

export const scopeOfItem = ({ key }) => key.split('/').slice(1, -1).join('/');

export const keysOf = (items) => items.map(({ key }) => key);

const store = ({ key, ...item }) => storeWork(key, item);

/** Puts `items` in place of whatever had these keys. */
function show(keys, items) {
  const replaced = new Set(keys);
  const others = outboxItems().filter(({ key }) => !replaced.has(key));
  const own = items.filter(({ key }) => isOwn(key));
  useOutbox.setState({ items: [...others, ...own].sort((a, b) => a.position - b.position) });
}

const read = async (keys) =>
  (await readStored(keys)).flatMap((item, index) => (item ? { ...item, key: keys[index] } : []));

let lastChange = Promise.resolve();

/** One change at a time, so that items keep their order and a removed one is never written back. */
function inTurn(change) {
  const result = lastChange.then(change);
  lastChange = result.catch(() => {});
  return result;
}

/** Swaps in the outbox of whoever is now signed in. */
export function loadOutbox() {
  useOutbox.setState({ items: [] });
  return inTurn(async () => {
    const keys = await storedKeys(prefixOf(currentScope()));
    show(keys, await read(keys));
  });
}

/** Catches up with what another browser tab has done to these keys. */
export async function rereadItems(keys) {
  const own = [...new Set(keys)].filter(isOwn);
  if (own.length) await inTurn(async () => show(own, await read(own)));
}

/** Resolves once the write is safe on the phone, and fails with a message if the phone is full. */
export function enqueue(write) {
  const key = prefixOf(currentScope()) + newId();
  return inTurn(async () => {
    // The clock orders the items of two tabs, but it may be set back.
    const position = Math.max(Date.now(), (outboxItems().at(-1)?.position ?? 0) + 1);
    const item = { ...write, key, format: FORMAT, position, queuedAt: new Date().toISOString() };
    await store(item);
    if (isOwn(key)) useOutbox.setState({ items: outboxItems().concat(item) });
    return item;
  });
}

export const removeItems = (removed) =>
  inTurn(async () => {
    await removeStored(keysOf(removed));
    show(keysOf(removed), []);
  });

/** Changes items where they stand in the queue. Clearing `refusal` has them sent again. */
export const amendItems = (amended, changes) =>
  inTurn(async () => {
    const items = (await read(keysOf(amended))).map((item) => ({ ...item, ...changes }));
    await Promise.all(items.map(store));
    show(keysOf(amended), items);
  });
