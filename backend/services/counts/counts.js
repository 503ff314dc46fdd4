import { seesFigures, stockCount } from '../../../domain/counts/stockCount.js';
import { id } from '../../../domain/fields.js';
import { act } from '../documents/actions.js';
import { inHeader } from '../documents/filters.js';
import { present } from '../documents/rows.js';
import { countsProduct } from '../records/links.js';
import { finalize } from './finalize.js';
import { freeze, prepareCount } from './freeze.js';
import { loadLines, presentLines } from './lines.js';

const withoutFigures = ({ accuracy, differentLines, gains, losses, netValue, adjustmentId, ...count }) =>
  count;

function presentOne(context, { frozenSeq, closedSeq, timeZone, lines, ...count }) {
  const header = seesFigures(count, context.user.role)
    ? { adjustmentId: null, ...count }
    : withoutFigures(count);
  return { ...header, lines: lines && presentLines(context, count, lines) };
}

export const stockCounts = {
  ...stockCount,
  filters: { warehouseId: id, productId: id, adjustmentId: id },
  conditions: { ...inHeader('adjustmentId'), productId: countsProduct },
  prepare: prepareCount,
  afterSave: freeze,
  present: (context, counts) => counts.map((count) => presentOne(context, count)),
};

/** A count as the API gives it. Unless `lines` is false, it has the lines that it comes with, or else all of them. */
export async function presentCount(context, count, { lines = true } = {}) {
  const shown = lines ? (count.lines ?? (await loadLines(context, count))) : undefined;
  return present(context, stockCounts, { ...count, lines: shown });
}

const CLOSINGS = { finalize, cancel: ({ company }) => ({ results: { closedSeq: company.lastMoveSeq } }) };

/** Finalizes or cancels. Gives the count with any lines that this worked out, to save reading them again. */
export async function closeCount(context, countId, action, input) {
  let outcome;
  async function close(...given) {
    outcome = await CLOSINGS[action](...given);
    return { results: outcome.results };
  }
  const count = await act(context, { ...stockCounts, actions: { [action]: close } }, countId, action, input);
  return { ...count, lines: outcome?.lines };
}
