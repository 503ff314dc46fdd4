const GATHER_MS = 50;

/** Calls `listener` with the keys that other tabs have written or removed. Gives an unsubscribe. */
export function onStoredElsewhere(listener) {
  const keys = [];
  function gather({ key }) {
    if (!key) return;
    if (!keys.length) setTimeout(() => listener(keys.splice(0)), GATHER_MS);
    keys.push(key);
  }
  addEventListener('storage', gather);
  return () => removeEventListener('storage', gather);
}

/** Has tabs take turns. Plain HTTP has no locks, so the task must also be safe to run in two at once. */
export const inOneTab = (name, task) => (navigator.locks ? navigator.locks.request(name, task) : task());
