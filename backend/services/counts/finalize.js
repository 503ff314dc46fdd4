import { groupBy } from '../../../domain/collections.js';
import { BLOCKERS, totalsOf } from '../../../domain/counts/differences.js';
import { assess, isCounted, isDifferent } from '../../../domain/counts/line.js';
import { dayOf } from '../../../domain/dates.js';
import { isNegative, isPositive } from '../../../domain/decimal.js';
import { adjustment } from '../../../domain/documents/adjustment.js';
import { against } from '../../../domain/ledger/entry.js';
import { conflict } from '../../../domain/refusal.js';
import { listed } from '../../../domain/words.js';
import { insertDocument } from '../documents/rows.js';
import { stepColumns } from '../documents/steps.js';
import { checkDateIsOpen } from '../ledger/checks.js';
import { markCounted } from '../ledger/counted.js';
import { takeNumber } from '../ledger/numbers.js';
import { post } from '../ledger/post.js';
import { relink } from '../records/links.js';
import { checkSeesFigures } from './access.js';
import { insertEntries, saveLines } from './history.js';
import { lineName, loadLines } from './lines.js';
import { totalsAsText, valueLines } from './review.js';

function checkDate(context, count, lines, date) {
  const latest = lines.reduce(
    (time, line) => Math.max(time, line.countedAt ?? 0),
    Date.parse(count.frozenAt),
  );
  const notBefore = { date: dayOf(latest, context.company.timeZone), event: 'the last line was counted' };
  checkDateIsOpen(context, { date, notBefore });
}

async function zeroUncounted(context, count, lines) {
  const zero = { kind: 'zero', qty: '0', countedAt: context.now, countedBy: context.user.id };
  const uncounted = lines.filter(({ state }) => state === 'uncounted');
  const entries = uncounted.map(({ productId, shelfId }) => ({ productId, shelfId, ...zero }));
  await insertEntries(context, count, entries);
  for (const line of uncounted) Object.assign(line, assess({ ...line, entries: [zero] }));
}

/** The message names the first lines of each kind, and `fields` names them all. */
function checkNothingBlocks(count, lines) {
  const blocked = lines.flatMap((line, index) =>
    line.blocker ? [{ path: `lines.${index}`, name: lineName(line), reason: BLOCKERS[line.blocker] }] : [],
  );
  if (!blocked.length) return;
  const kinds = [...groupBy(blocked, ({ reason }) => reason)].map(
    ([reason, group]) => `${listed(group.map(({ name }) => name))}: ${reason}`,
  );
  throw conflict(
    'count_blocked',
    [`${count.number} cannot be finalized yet.`, ...kinds].join('\n'),
    Object.fromEntries(blocked.map(({ path, name, reason }) => [path, `${name}: ${reason}`])),
  );
}

function movesFor({ warehouseId }, differences) {
  const linesOf = (hasSign, qtyField) =>
    differences
      .filter((line) => hasSign(line.difference) && isPositive(line[qtyField]))
      .map(({ productId, shelfId, value, [qtyField]: qty }) => ({
        productId,
        warehouseId,
        shelfId,
        qty,
        value,
      }));
  return {
    outgoing: linesOf(isNegative, 'netQty').map(({ value, ...line }) => line),
    offShelves: linesOf(isNegative, 'shelvedQty'),
    ontoShelves: linesOf(isPositive, 'shelvedQty'),
    incoming: linesOf(isPositive, 'netQty'),
  };
}

async function postDifferences(context, count, differences, date) {
  const reason = `Stock count ${count.number}`;
  const lines = differences.map(({ productId, shelfId, difference: qty, baseUnitId: unitId, unitCost }) => ({
    productId,
    shelfId,
    qty,
    unitId,
    unitCost,
    factor: '1',
    qtyBase: qty,
  }));
  const content = { kind: 'count', countId: count.id, warehouseId: count.warehouseId, date, reason, lines };
  const document = await insertDocument(context, {
    entity: adjustment.entity,
    number: await takeNumber(context, adjustment, date),
    status: 'posted',
    history: JSON.stringify(stepColumns(context, { history: [] }, 'post').history),
    postedBy: context.user.id,
    postedAt: context.now,
    content,
  });
  await relink(context, adjustment.entity, [{ id: document.id, after: content }]);
  await post(context, document, {
    ...movesFor(count, differences),
    memo: reason,
    entry: against('adjustment'),
  });
  return document.id;
}

/** Gives the `results` to keep with the count, and its `lines` as they end up. */
export async function finalize(context, count, input) {
  checkSeesFigures(context, count);
  const date = input.date ?? context.today;
  const closedSeq = context.company.lastMoveSeq;
  const asCounted = await loadLines(context, count);
  checkDate(context, count, asCounted, date);
  if (input.uncounted === 'zero') await zeroUncounted(context, count, asCounted);
  const lines = await valueLines(context, count, asCounted);
  checkNothingBlocks(count, lines);

  const differences = lines.filter(isDifferent);
  const adjustmentId = differences.length ? await postDifferences(context, count, differences, date) : null;
  await saveLines(context, count, differences);
  for (const line of differences) line.revision = count.version + 1;
  await markCounted(context, count, lines.filter(isCounted), date);
  return { lines, results: { closedSeq, adjustmentId, ...totalsAsText(totalsOf(lines), context.company) } };
}
