import { naturalKey } from '../shelves.js';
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

function addTo(index, code, key) {
  if (!index.has(code)) index.set(code, []);
  index.get(code).push(key);
}

/**
 * A count's lines as one phone sees them: the server's, under the entries that it has yet to send. Lines are known by
 * their `placeKey`. Changing one takes the same time however many there are; only a new line sorts the list again.
 */
export class LineList {
  /** In shelf order. */
  keys = [];
  /** How many lines pass each filter. `shelves` holds the same by shelf id, each with its `code`. */
  tally = emptyTally();
  shelves = new Map();

  #received = new Map();
  #unsent = new Map();
  #shown = new Map();
  #positions = new Map();
  #byCode;

  line = (key) => this.#shown.get(key);

  received = (key) => this.#received.get(key);

  /** Replies may cross, so an older word on a line never replaces a newer one. */
  receive(lines) {
    const keys = lines.map(placeKey);
    lines.forEach((line, index) => {
      const known = this.#received.get(keys[index]);
      this.#received.set(
        keys[index],
        known?.revision > line.revision ? { ...line, ...known } : { ...known, ...line },
      );
    });
    this.#show(keys);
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
    const found = [];
    for (let position = (this.#positions.get(key) ?? -1) + 1; found.length < wanted; position += 1) {
      const candidate = this.keys[position % this.keys.length];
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
    let isReshaped = false;
    for (const key of keys) {
      const [before, received, unsent] = [this.line(key), this.received(key), this.#unsent.get(key)];
      const known = received ?? unsent?.line;
      const line = known && unsent ? withUnsent(known, unsent.body) : known;
      if (before) this.#count(before, -1);
      if (line) this.#count(line, 1);
      if (line) this.#shown.set(key, line);
      else this.#shown.delete(key);
      isReshaped ||= !before !== !line;
      if (before?.barcode !== line?.barcode) this.#byCode = null;
    }
    if (isReshaped) this.#sort();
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

  #sort() {
    const ranked = [...this.#shown].map(([key, { shelfCode, productCode }]) => ({
      key,
      rank: [naturalKey(shelfCode), shelfCode, naturalKey(productCode)].join('\x01'),
    }));
    this.keys = ranked.sort((a, b) => (a.rank < b.rank ? -1 : 1)).map(({ key }) => key);
    this.#positions = new Map(this.keys.map((key, position) => [key, position]));
    this.#byCode = null;
  }
}
