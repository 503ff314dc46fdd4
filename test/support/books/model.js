// The books kept the slow, obvious way, sharing no code with the server: a list of moves, summed when needed.
// Quantities are whole units and values are cents. Days count back from 0, which is today.
class Refused extends Error {}

export function refuseIf(condition, reason) {
  if (condition) throw new Refused(reason);
}

export const total = (items, pick) => items.reduce((sum, item) => sum + pick(item), 0);

export const part = (value, some, all) => Math.floor((2 * value * some + all) / (2 * all));

/** In picking order. */
export const SHELVES = ['GENERAL', 'A-2', 'A-10'];

const samePool = (a, b) => a.product === b.product && a.warehouse === b.warehouse;

export class StockModel {
  moves = [];
  layers = [];
  accounts = { inventory: 0, payable: 0, cash: 0, cogs: 0, adjustment: 0, wip: 0, in_transit: 0 };
  /** Ids of reversed documents. Their reversals' moves carry the same id. */
  reversed = new Set();

  /** Runs `change`, and leaves nothing of it behind if it is refused. */
  attempt(change) {
    const before = structuredClone({ ...this });
    try {
      return { result: change() };
    } catch (error) {
      if (!(error instanceof Refused)) throw error;
      Object.assign(this, before);
      return { refusal: error.message };
    }
  }

  held(pool, { shelf, day = 0 } = {}) {
    const moves = this.moves.filter(
      (move) => samePool(move, pool) && move.day <= day && (!shelf || move.shelf === shelf),
    );
    return { qty: total(moves, (move) => move.qty), value: total(moves, (move) => move.value) };
  }

  book(debit, credit, amount) {
    this.accounts[debit] += amount;
    this.accounts[credit] -= amount;
  }

  #record(id, day, { product, warehouse }, move) {
    this.moves.push({ id, day, product, warehouse, value: 0, layers: [], ...move });
  }

  #picksFor(lines) {
    const picks = lines.map(() => []);
    const pickFrom = (shelvesOf) =>
      lines.forEach((line, index) => {
        for (const shelf of shelvesOf(line).filter(Boolean)) {
          const gone = picks.filter((_, other) => samePool(lines[other], line)).flat();
          const there =
            this.held(line, { shelf }).qty - total(gone, (pick) => (pick.shelf === shelf ? pick.qty : 0));
          const qty = Math.min(there, line.qty - total(picks[index], (pick) => pick.qty));
          if (qty > 0) picks[index].push({ shelf, qty });
        }
      });
    pickFrom((line) => [line.shelf ?? line.ownShelf]);
    pickFrom((line) => (line.shelf ? [] : SHELVES));
    refuseIf(
      lines.some((line, index) => total(picks[index], (pick) => pick.qty) < line.qty),
      'short of stock',
    );
    return picks;
  }

  #useLayers(line, qty) {
    const isOwn = (layer) =>
      Number((line.ownLayers ?? []).some((own) => own.seq === layer.seq && own.day === layer.day));
    const inTurn = this.layers.filter((layer) => samePool(layer, line));
    let left = qty;
    return inTurn
      .sort((a, b) => isOwn(b) - isOwn(a) || a.day - b.day || a.seq - b.seq)
      .flatMap((layer) => {
        const used = Math.min(left, layer.qty);
        [layer.qty, left] = [layer.qty - used, left - used];
        return used ? { ...layer, qty: used } : [];
      });
  }

  /** Gives each line's `value` and `layers`. */
  takeOut(id, day, lines, account) {
    return this.#picksFor(lines).map((picks, index) => {
      const line = lines[index];
      const { qty: heldQty, value: heldValue } = this.held(line);
      const value = line.value ?? part(heldValue, line.qty, heldQty);
      let qtyLeft = line.qty;
      let valueLeft = value;
      const layers = picks.flatMap(({ shelf, qty }) => {
        const move = {
          kind: 'out',
          shelf,
          qty: -qty,
          value: -part(valueLeft, qty, qtyLeft),
          layers: this.#useLayers(line, qty),
        };
        [qtyLeft, valueLeft] = [qtyLeft - qty, valueLeft + move.value];
        this.#record(id, day, line, move);
        return move.layers;
      });
      this.book(account, 'inventory', value);
      return { value, layers };
    });
  }

  bringIn(id, day, line, account) {
    const { product, warehouse, shelf = 'GENERAL', qty, value, ages = [{ day, qty }] } = line;
    const layers = line.layers ?? ages.map((age) => ({ ...age, product, warehouse, seq: this.moves.length }));
    this.layers.push(...structuredClone(layers));
    this.#record(id, day, line, { kind: 'in', shelf, qty, value, layers });
    this.book('inventory', account, value);
  }

  reshelve(id, day, from, onto) {
    this.#picksFor(from).forEach((picks, index) => {
      for (const { shelf, qty } of picks)
        this.#record(id, day, from[index], { kind: 'shelf', shelf, qty: -qty });
    });
    for (const line of onto) this.#record(id, day, line, { kind: 'shelf', shelf: line.shelf, qty: line.qty });
  }

  /** What a gain with no cost of its own is worth. */
  knownValueOf(line) {
    const arrivals = this.moves.filter(
      (move) => move.product === line.product && move.kind === 'in' && !this.reversed.has(move.id),
    );
    const held = this.held(line);
    const known = held.qty ? held : (arrivals.findLast((move) => samePool(move, line)) ?? arrivals.at(-1));
    refuseIf(!known, 'no known cost');
    return part(known.value, line.qty, known.qty);
  }

  checkEveryDay(id) {
    for (const pool of this.moves.filter((move) => move.id === id)) {
      for (const day of new Set(this.moves.map((move) => move.day))) {
        const { qty, value } = this.held(pool, { day });
        const isShort = SHELVES.some((shelf) => this.held(pool, { shelf, day }).qty < 0);
        refuseIf(isShort || value < 0 || (qty === 0 && value !== 0), 'spoils a past day');
      }
    }
  }

  /** Mirrors a document's moves. The caller mirrors its accounts. */
  reverse(id) {
    const own = this.moves.filter((move) => move.id === id);
    const usedSince = (arrival) =>
      this.moves
        .slice(this.moves.indexOf(arrival))
        .some((move) => samePool(move, arrival) && move.kind === 'out' && !this.reversed.has(move.id));
    refuseIf(
      own.some((move) => move.kind === 'in' && usedSince(move)),
      'its cost was used',
    );

    const leaving = (kind) =>
      own
        .filter((move) => move.kind === kind && move.qty > 0)
        .map(({ shelf, layers, ...move }) => ({ ...move, ownShelf: shelf, ownLayers: layers }));
    const returning = (kind) =>
      own
        .filter((move) => move.kind === kind && move.qty < 0)
        .map((move) => ({ ...move, qty: -move.qty, value: -move.value }));
    this.takeOut(id, 0, leaving('in'), 'inventory');
    this.reshelve(id, 0, leaving('shelf'), returning('shelf'));
    for (const line of returning('out')) this.bringIn(id, 0, line, 'inventory');
    this.reversed.add(id);
  }
}
