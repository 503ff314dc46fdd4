import { journalLines } from '../../../domain/ledger/entry.js';
import { applyMoves } from '../../../domain/ledger/moves.js';
import {
  checkCostsAreKnown,
  checkDateIsOpen,
  checkLaterDays,
  checkNotCountedSince,
  checkStock,
} from './checks.js';
import { loadPools } from './load.js';
import { writePosting } from './write.js';

/**
 * The one way into the books: checks, values and writes what `source`, a document, asks for. It runs under the
 * company's lock. docs/architecture.md describes the request and the valuation that comes back.
 */
export async function post(context, source, wanted) {
  const request = {
    date: source.date,
    outgoing: [],
    incoming: [],
    offShelves: [],
    ontoShelves: [],
    ...wanted,
  };
  const { date, memo } = request;
  const { currencyDecimals: decimals, lastMoveSeq } = context.company;

  checkDateIsOpen(context, request);
  const pools = await loadPools(context, request);
  await checkNotCountedSince(context, pools, date);
  await checkStock(context, pools, request);
  await checkCostsAreKnown(context, pools, request);

  const { moves, ...valuation } = applyMoves(pools, request, { decimals, lastMoveSeq });
  await checkLaterDays(context, pools, request);
  const lines = journalLines(request.entry(valuation), valuation);

  await writePosting(context, { source, date, memo, pools: [...pools.values()], moves, lines });
  context.postedIds.add(source.id);
  return valuation;
}
