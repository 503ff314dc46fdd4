import { seesFigures, stockCount } from '../../../domain/counts/stockCount.js';
import { id } from '../../../domain/fields.js';
import { present } from '../documents/rows.js';
import { finalize } from './finalize.js';
import { freeze, prepareCount } from './freeze.js';
import { loadLines, presentLines } from './lines.js';

const withoutFigures = ({ accuracy, differentLines, gains, losses, netValue, adjustmentId, ...count }) =>
  count;

function presentOne(context, { frozenSeq, closedSeq, lines, ...count }) {
  const header = seesFigures(count, context.user.role)
    ? { adjustmentId: null, ...count }
    : withoutFigures(count);
  return { ...header, lines: lines && presentLines(context, count, lines) };
}

export const stockCounts = {
  ...stockCount,
  filters: { warehouseId: id, productId: id },
  prepare: prepareCount,
  afterSave: freeze,
  present: (context, counts) => counts.map((count) => presentOne(context, count)),
  actions: { finalize, cancel: ({ company }) => ({ results: { closedSeq: company.lastMoveSeq } }) },
};

/** A count as the API gives it: with the lines that it comes with or else, unless `lines` is false, all of them. */
export async function presentCount(context, count, { lines = true } = {}) {
  const shown = count.lines ?? (lines ? await loadLines(context, count) : undefined);
  return present(context, stockCounts, { ...count, lines: shown });
}
