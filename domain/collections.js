export const indexBy = (items, keyOf = (item) => item.id) =>
  new Map(items.map((item) => [keyOf(item), item]));

export function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export const unique = (items) => [...new Set(items)];

/** The position of the first item whose key an earlier item has, or -1. */
export function firstRepeat(items, keyOf) {
  const seen = new Set();
  for (const [index, item] of items.entries()) {
    const key = keyOf(item);
    if (seen.has(key)) return index;
    seen.add(key);
  }
  return -1;
}

/** `{...base, ...more}` for code that runs once a line: a spread copy that then gains fields is many times slower. */
export const merged = (base, more) => Object.assign({}, base, more);
