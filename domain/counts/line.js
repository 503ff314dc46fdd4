// What one line says, given its entries and the moves on its shelf since the freeze. Instants are Dates, and
// quantities are text with no trailing zeros.
// An entry's kind is `count` or `paper` for a figure that someone counted, and otherwise a decision about the line.
import { Decimal, qtyText, sum } from '../decimal.js';

const DECISIONS = ['choice', 'recount', 'zero'];

const last = (items) => items[items.length - 1];

const inCountingOrder = (a, b) => a.countedAt - b.countedAt || a.seq - b.seq;

/** The last decision and what was counted after it. A figure that was only delivered after it is history too. */
function sinceLastDecision(entries) {
  const decision = last(entries.filter(({ kind }) => DECISIONS.includes(kind)));
  if (!decision) return [...entries].sort(inCountingOrder);
  const later = entries.filter(
    ({ seq, countedAt }) => seq > decision.seq && countedAt >= decision.receivedAt,
  );
  return [decision, ...later.sort(inCountingOrder)];
}

/** Each person's latest figure since the line was last cleared, in counting order. */
function latestOfEach(entries) {
  const latest = new Map();
  for (const entry of entries) {
    latest.delete(entry.countedBy);
    if (entry.qty === null) latest.clear();
    else latest.set(entry.countedBy, entry);
  }
  return [...latest.values()];
}

const afterMoves = (systemQty, moves) =>
  moves.length ? qtyText(sum(moves, (move) => move.qtyBase).plus(systemQty)) : systemQty;

/** What the books hold on the line's shelf now. */
export const bookQty = ({ systemQty, moves }) => afterMoves(systemQty, moves);

function figureOf({ systemQty, moves }, { id, qty, countedBy, countedAt }) {
  const before = moves.filter(({ happenedAt }) => happenedAt < countedAt);
  const [counted, expectedQty] = [Decimal(qty), afterMoves(systemQty, before)];
  return {
    entryId: id,
    countedBy,
    countedAt,
    countedQty: qtyText(counted),
    expectedQty,
    difference: qtyText(counted.minus(expectedQty)),
  };
}

/** `line.entries` are in the order that the server received them. A line in conflict has `rivals`, one a person. */
export function assess(line) {
  const live = sinceLastDecision(line.entries);
  const figures = latestOfEach(live).map((entry) => figureOf(line, entry));
  if (!figures.length) {
    const state = live[0]?.kind === 'recount' ? 'recount' : 'uncounted';
    return { state, countedQty: null, expectedQty: bookQty(line), difference: null };
  }
  const { countedBy, countedAt, countedQty, expectedQty, difference } = last(figures);
  const standing = { state: 'counted', countedBy, countedAt, countedQty, expectedQty, difference };
  const agree = figures.every((figure) => figure.difference === difference);
  return agree ? standing : { ...standing, state: 'conflict', rivals: figures };
}

/** For people who counted separate piles: their figures added up, at the later time. */
export const sumOfRivals = (rivals) => ({
  ...last(rivals),
  countedQty: qtyText(sum(rivals, (rival) => rival.countedQty)),
});

/** When a figure chosen to settle a line was counted; undefined if it is a new one. */
export function timeOfChoice({ rivals }, { qty, entryId }) {
  const offered = rivals ? [sumOfRivals(rivals), ...rivals] : [];
  const isChosen = (offer) => (entryId ? offer.entryId === entryId : offer.countedQty === qty);
  return last(offered.filter(isChosen))?.countedAt;
}

export const isCounted = (line) => line.countedQty != null;

export const isDifferent = (line) => line.difference != null && line.difference !== '0';

export const isFlagged = (line) =>
  line.state === 'conflict' || line.state === 'recount' || Boolean(line.note);

/** A line as a phone shows it while its entry waits to be sent. */
export function withUnsent(line, { qty }) {
  const isComparable = qty !== null && line.bookQty != null;
  return {
    ...line,
    unsent: true,
    state: qty === null ? 'uncounted' : 'counted',
    countedQty: qty,
    expectedQty: line.bookQty,
    difference: isComparable ? qtyText(Decimal(qty).minus(line.bookQty)) : null,
    rivals: null,
  };
}
