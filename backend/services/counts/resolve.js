import { timeOfChoice } from '../../../domain/counts/line.js';
import { invalidField } from '../../../domain/refusal.js';
import { checkOpen, checkSeesFigures } from './access.js';
import { revise } from './history.js';
import { loadLines } from './lines.js';

/** None where the line already is as asked, so that a repeat writes nothing. */
function decisionsOn(line, resolution) {
  const { productId, shelfId, qty, recount } = resolution;
  if (recount) return line.state === 'recount' ? [] : [{ productId, shelfId, kind: 'recount' }];
  if (!qty || (line.state === 'counted' && line.countedQty === qty)) return [];
  return [{ productId, shelfId, kind: 'choice', qty, countedAt: timeOfChoice(line, resolution) }];
}

/** Settles a line's figure, sends it back, or gives it a note or a cost. Gives the count with only that line. */
export async function resolveLine(context, count, resolution) {
  checkOpen(count);
  if (resolution.unitCost !== undefined) checkSeesFigures(context, count);
  const [line] = await loadLines(context, count, [resolution]);
  if (!line) throw invalidField('productId', `${count.number} has no line for that product and shelf`);
  const { note = line.note, unitCost = line.unitCost } = resolution;
  const entries = decisionsOn(line, resolution);
  if (!entries.length && note === line.note && unitCost === line.unitCost) return { ...count, lines: [line] };
  return revise(context, count, { lines: [{ ...line, note, unitCost }], entries });
}
