import { groupBy } from '../collections.js';
import { compareCodes, naturalKey } from '../sorting.js';
import { folded } from '../search.js';
import { isCounted, isDifferent, isFlagged, withUnsent } from './line.js';
import { placeKey } from './stockCount.js';

export const LINE_FILTERS = {
  uncounted: (line) => !isCounted(line),
  different: isDifferent,
  flagged: isFlagged,
  all: () => true,
};

const FILTER_TESTS = Object.entries(LINE_FILTERS);

const emptyTally = () => Object.fromEntries(FILTER_TESTS.map(([filter]) => [filter, 0]));

/** Replies may cross, so an older word on a line never replaces a newer one. */
const merged = (known, line) =>
  known.revision > line.revision ? { ...line, ...known } : { ...known, ...line };

function addTo(index, code, key) {
  if (!index.has(code)) index.set(code, []);
  index.get(code).push(key);
}

/**
 * A count's lines as one phone sees them: the server's, under the entries that it has yet to send. Lines are known by
 * their `placeKey`. Changing one takes the same time however many there are; only a new line sorts the list again.
 */
export class LineList {
  /** How many lines pass each filter. `shelves` holds the same by shelf id, each with its `code`. */
  tally = emptyTally();
  shelves = new Map();

  #received = new Map();
  #unsent = new Map();
  #shown = new Map();
  #order;
  #byCode;

  /** In shelf order. */
  get keys() {
    return this.#sorted().keys;
  }

  line = (key) => this.#shown.get(key);

  received = (key) => this.#received.get(key);

  /** Gives their keys. */
  receive(lines) {
    const keys = lines.map(placeKey);
    lines.forEach((line, index) => {
      const known = this.#received.get(keys[index]);
      this.#received.set(keys[index], known ? merged(known, line) : line);
    });
    this.#show(keys);
    return keys;
  }

  /** `unsent` has, by key, the latest `{body, line}` that waits: an entry, and the line if it is off the list. */
  overlay(unsent) {
    const changed = [...this.#unsent.keys()].filter((key) => !unsent.has(key));
    unsent.forEach((item, key) => item !== this.#unsent.get(key) && changed.push(key));
    this.#unsent = unsent;
    this.#show(changed);
  }

  /** The next keys that pass `filter` after `key`, going round to the start. */
  after(key, filter, most = 1) {
    const passes = (candidate) => this.#shown.has(candidate) && LINE_FILTERS[filter](this.line(candidate));
    const wanted = Math.min(most, this.tally[filter] - Number(passes(key)));
    const { keys, positions } = this.#sorted();
    const found = [];
    for (let position = (positions.get(key) ?? -1) + 1; found.length < wanted; position += 1) {
      const candidate = keys[position % keys.length];
      if (passes(candidate)) found.push(candidate);
    }
    return found;
  }

  /** The keys of the lines whose `field` (barcode, productCode or shelfCode) is `code`. */
  withCode(field, code) {
    this.#byCode ??= {};
    if (!this.#byCode[field]) {
      this.#byCode[field] = new Map();
      for (const key of this.keys) addTo(this.#byCode[field], folded(this.line(key)[field] ?? ''), key);
    }
    return this.#byCode[field].get(folded(code)) ?? [];
  }

  #show(keys) {
    for (const key of keys) {
      const before = this.line(key);
      const received = this.received(key);
      const unsent = this.#unsent.get(key);
      const known = received ?? unsent?.line;
      const line = known && unsent ? withUnsent(known, unsent.body) : known;
      if (before) this.#count(before, -1);
      if (line) this.#count(line, 1);
      if (line) this.#shown.set(key, line);
      else this.#shown.delete(key);
      if (!before !== !line) this.#order = this.#byCode = null;
      if (before?.barcode !== line?.barcode) this.#byCode = null;
    }
  }

  #count(line, step) {
    if (!this.shelves.has(line.shelfId))
      this.shelves.set(line.shelfId, { code: line.shelfCode, ...emptyTally() });
    const shelf = this.shelves.get(line.shelfId);
    for (const [filter, passes] of FILTER_TESTS) {
      if (!passes(line)) continue;
      this.tally[filter] += step;
      shelf[filter] += step;
    }
  }

  #sorted() {
    if (this.#order) return this.#order;
    const byShelf = groupBy([...this.#shown.keys()], (key) => this.line(key).shelfCode);
    const keys = [...byShelf.keys()].sort(compareCodes).flatMap((shelfCode) =>
      byShelf
        .get(shelfCode)
        .map((key) => ({ key, rank: naturalKey(this.line(key).productCode) }))
        .sort((a, b) => (a.rank < b.rank ? -1 : 1))
        .map(({ key }) => key),
    );
    this.#order = { keys, positions: new Map(keys.map((key, position) => [key, position])) };
    return this.#order;
  }
}
