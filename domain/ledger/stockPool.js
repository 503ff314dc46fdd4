import { merged } from '../collections.js';
import { Decimal, isPositive, min, share, ZERO } from '../decimal.js';
import { compareCodes } from '../sorting.js';

export const poolKey = ({ productId, warehouseId }) => `${productId}/${warehouseId}`;

const layerKey = ({ date, moveSeq }) => `${date}/${moveSeq}`;
const oldestFirst = (a, b) => (a.date === b.date ? a.moveSeq - b.moveSeq : a.date < b.date ? -1 : 1);
const withDecimalQty = (holding) => merged(holding, { qty: Decimal(holding.qty) });

/** Takes up to `qty` from shelves or layers in turn, and says how much came from each. */
function draw(holdings, qty) {
  const taken = [];
  let left = qty;
  for (const holding of holdings) {
    if (!isPositive(left)) break;
    if (!holding || !isPositive(holding.qty)) continue;
    const part = min(holding.qty, left);
    Object.assign(holding, { qty: holding.qty.minus(part), changed: true });
    taken.push({ holding, qty: part });
    left = left.minus(part);
  }
  return taken;
}

function add(holdings, key, identity, qty) {
  const holding = holdings.get(key) ?? merged(identity, { qty: ZERO });
  holdings.set(key, Object.assign(holding, { qty: holding.qty.plus(qty), changed: true }));
}

/** One product in one warehouse. Quantity is kept per shelf; value and age layers are kept for the whole. */
export class StockPool {
  #pickingOrder;

  constructor(facts, { qty, value, shelves, layers }) {
    Object.assign(this, facts);
    this.qty = Decimal(qty);
    this.value = Decimal(value);
    this.before = { qty: this.qty, value: this.value };
    this.shelves = new Map(shelves.map((shelf) => [shelf.shelfId, withDecimalQty(shelf)]));
    this.layers = new Map(
      [...layers].sort(oldestFirst).map((layer) => [layerKey(layer), withDecimalQty(layer)]),
    );
  }

  qtyOn(shelfId) {
    return this.shelves.get(shelfId)?.qty ?? ZERO;
  }

  /** Picks from one shelf or, with none named, from the home shelf and then the others by code. */
  pick(qty, shelfId) {
    const shelves = shelfId ? [this.shelves.get(shelfId)] : this.#inPickingOrder();
    return draw(shelves, qty).map((taken) => ({ shelfId: taken.holding.shelfId, qty: taken.qty }));
  }

  shelve(qty, shelfId) {
    add(this.shelves, shelfId, { shelfId }, qty);
  }

  averageValueOf(qty, decimals) {
    return share(this.value, qty, this.qty, decimals);
  }

  /** Takes picked goods off the books, from `ownLayers` and then the oldest. Gives the layers they came from. */
  issue(qty, value, ownLayers = []) {
    this.qty = this.qty.minus(qty);
    this.value = this.value.minus(value);
    return draw(this.#inAgeOrder(ownLayers), qty).map(({ holding: { date, moveSeq }, qty: part }) => ({
      date,
      moveSeq,
      qty: part,
    }));
  }

  receive(qty, value, layers) {
    this.qty = this.qty.plus(qty);
    this.value = this.value.plus(value);
    for (const layer of layers) add(this.layers, layerKey(layer), layer, layer.qty);
  }

  *#inAgeOrder(ownLayers) {
    for (const layer of ownLayers) yield this.layers.get(layerKey(layer));
    yield* this.layers.values();
  }

  #inPickingOrder() {
    const isHome = (shelf) => Number(shelf.shelfId === this.homeShelfId);
    this.#pickingOrder ??= [...this.shelves.values()]
      .filter((shelf) => isPositive(shelf.qty))
      .sort((a, b) => isHome(b) - isHome(a) || compareCodes(a.code, b.code));
    return this.#pickingOrder;
  }
}
