// Writes that wait on the phone until the server has them. Each has a storage key of its own, so storing one takes
// the same time however many wait. Stored items must open in every later release: add fields, never change one.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { newId } from '../api/ids';
import { currentScope } from './session';

const FORMAT = 1;

/**
 * `items`, oldest first, are `{key, kind, label, method, path, body}`, with `refusal` once the server has said no.
 * `timed` items are sent with `sentAt`. Items with one path and one `batchField` go together, as that field's list.
 */
export const useOutbox = create(() => ({ items: [] }));

const prefixOf = (scope) => `outbox/${scope}/`;

export const scopeOfItem = ({ key }) => key.split('/').slice(1, -1).join('/');

const change = (update) => useOutbox.setState(({ items }) => ({ items: update(items) }));

const store = (item) => AsyncStorage.setItem(item.key, JSON.stringify(item));

let loading = Promise.resolve();
let lastPosition = 0;

async function readItems(scope) {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefixOf(scope)));
  const items = (await AsyncStorage.multiGet(keys)).map(([, json]) => JSON.parse(json));
  if (scope !== currentScope()) return;
  items.sort((a, b) => a.position - b.position);
  lastPosition = items[items.length - 1]?.position ?? 0;
  change(() => items);
}

/** Swaps in the outbox of whoever is now signed in. */
export function loadOutbox() {
  change(() => []);
  loading = readItems(currentScope());
  return loading;
}

/** Resolves once the write is safe on the phone. */
export async function enqueue(write) {
  const key = prefixOf(currentScope()) + newId();
  await loading;
  const item = {
    ...write,
    key,
    format: FORMAT,
    position: ++lastPosition,
    queuedAt: new Date().toISOString(),
  };
  await store(item);
  if (scopeOfItem(item) === currentScope()) change((items) => [...items, item]);
  return item;
}

export async function removeItems(removed) {
  const keys = new Set(removed.map(({ key }) => key));
  change((items) => items.filter(({ key }) => !keys.has(key)));
  await AsyncStorage.multiRemove([...keys]);
}

/** Changes items where they stand in the queue. Clearing `refusal` has them sent again. */
export async function amendItems(amended, changes) {
  const byKey = new Map(amended.map((item) => [item.key, { ...item, ...changes }]));
  await Promise.all([...byKey.values()].map(store));
  change((items) => items.map((item) => byKey.get(item.key) ?? item));
}
