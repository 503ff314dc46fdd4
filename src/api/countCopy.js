// The phone's copy of an open count. It is kept in blocks, so that storing one line's change does not store them all.
import { indexBy } from '../../domain/collections';
import { LineList } from '../../domain/counts/lineList';
import { packLines, unpackLines } from '../../domain/counts/packedLines';
import { placeKey } from '../../domain/counts/stockCount';
import { enqueue } from '../stores/outbox';
import { currentScope, useSession } from '../stores/session';
import { readCache, writeCache } from './cache';
import { api } from './client';
import { newId } from './ids';
import { queryClient, refreshReads } from './queries';
import { onSent } from './sync';

const ENTRY = 'count-entry';
const LINES_PER_BLOCK = 500;

const letRequestsLeave = () => new Promise((resolve) => setTimeout(resolve));

class CountCopy {
  list = new LineList();
  /** The count without its lines, once they have all arrived. */
  count;
  savedAt;
  unsentCount = 0;

  #since;
  #blocks = [];
  #blockOf = new Map();
  #listeners = new Set();
  #refreshing;
  #storing = Promise.resolve();

  constructor(id, cacheKey) {
    Object.assign(this, { id, cacheKey, path: `/stock-counts/${id}` });
  }

  subscribe = (listener) => {
    this.#listeners.add(listener);
    return () => this.#listeners.delete(listener);
  };

  /** A copy that lacks a block of packed lines is read from the server again. */
  async restore() {
    const head = await readCache(this.cacheKey);
    if (!head) return this;
    const { count, since, blockCount } = head.data;
    const blocks = await Promise.all(
      Array.from({ length: blockCount }, (_, block) => readCache(`${this.cacheKey}/${block}`)),
    );
    if (!blocks.every((block) => block?.data.rows)) return this;
    this.#take(blocks.flatMap(({ data }) => unpackLines(data)));
    this.#since = since;
    return Object.assign(this, { count, savedAt: head.savedAt });
  }

  refresh() {
    this.#refreshing ??= this.#fetchChanges().finally(() => (this.#refreshing = null));
    return this.#refreshing;
  }

  /** Takes the lines that a write gave back. */
  async receive({ lines }) {
    if (!this.count) return;
    const blocks = this.#take(lines);
    this.#announce();
    await this.#store(blocks);
  }

  /** Lays the entries that wait in the outbox over the server's lines. */
  showUnsent = ({ items }) => {
    const waiting = items.filter((item) => item.countId === this.id && !item.refusal);
    this.unsentCount = waiting.length;
    this.list.overlay(indexBy(waiting, (item) => item.place));
    this.#announce();
  };

  /** Resolves once the entry is safe on the phone. `label` says what it is wherever unsent work is listed. */
  enter(line, entry, label) {
    const place = placeKey(line);
    return enqueue({
      kind: ENTRY,
      label,
      about: `Count ${this.count.number}`,
      screen: ['stock-counts/view', { id: this.id }],
      method: 'post',
      path: `${this.path}/entries`,
      batchField: 'entries',
      timed: true,
      body: { id: newId(), productId: line.productId, shelfId: line.shelfId, ...entry },
      countId: this.id,
      place,
      line: this.list.received(place) ? undefined : line,
    });
  }

  async #fetchChanges() {
    const read = (cursor) => api.get(`${this.path}/changes`, { params: { since: this.#since, cursor } });
    let page = await read();
    const { packedLines, since, nextCursor, ...count } = page;
    const blocks = new Set();
    // Each page is taken in once the request for the next has left, so that phone and server work side by side.
    const takeSoon = async (packed) => {
      await letRequestsLeave();
      this.#take(unpackLines(packed)).forEach((block) => blocks.add(block));
    };
    while (page)
      [page] = await Promise.all([page.nextCursor && read(page.nextCursor), takeSoon(page.packedLines)]);
    this.savedAt = Date.now();
    if (since === this.#since) return since;
    [this.count, this.#since] = [count, since];
    this.#announce();
    await this.#store(blocks);
    return since;
  }

  /** Gives the blocks that the lines are kept in. */
  #take(lines) {
    const keys = this.list.receive(lines);
    for (const key of keys.filter((place) => !this.#blockOf.has(place))) {
      const block = Math.floor(this.#blockOf.size / LINES_PER_BLOCK);
      this.#blockOf.set(key, block);
      (this.#blocks[block] ??= []).push(key);
    }
    return new Set(keys.map((key) => this.#blockOf.get(key)));
  }

  // Blocks go one at a time, so that the screen answers in between. The head goes last, so that it never claims more
  // than the blocks hold.
  #store(blocks) {
    const head = { count: this.count, since: this.#since, blockCount: this.#blocks.length };
    const linesOf = (block) => packLines(this.#blocks[block].map(this.list.received));
    this.#storing = this.#storing.then(async () => {
      for (const block of blocks) await writeCache(`${this.cacheKey}/${block}`, linesOf(block));
      await writeCache(this.cacheKey, head, this.savedAt);
    });
    return this.#storing;
  }

  #announce() {
    this.#listeners.forEach((listener) => listener());
  }
}

/** The query that holds a count's one copy in memory. What a blind count shows depends on the role. */
export function countCopyQuery(id) {
  const cacheKey = `${currentScope()}/${useSession.getState().role}/stock-counts/${id}`;
  return {
    queryKey: ['count', cacheKey],
    queryFn: () => new CountCopy(id, cacheKey).restore(),
    staleTime: Infinity,
  };
}

const copyOf = (id) => queryClient.ensureQueryData(countCopyQuery(id));

/** Its lines are on their way while its screen is drawn. That screen asks again, and says so if they do not come. */
export async function openCount(input) {
  const { id } = await api.post('/stock-counts', input, { params: { lines: false } });
  (await copyOf(id)).refresh().catch(() => {});
  await letRequestsLeave();
}

const receive = async (reply) => (await copyOf(reply.id)).receive(reply);

// Whichever screen is open: otherwise a line sent on the way past the office would look uncounted back in the aisle.
onSent(ENTRY, receive);

export async function resolveLine(count, { productId, shelfId }, resolution) {
  await receive(await api.post(`/stock-counts/${count.id}/resolve`, { productId, shelfId, ...resolution }));
  refreshReads();
}
