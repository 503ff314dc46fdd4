import { sql } from 'kysely';
import { amountText, Decimal, qtyText, unitCostText } from '../../../domain/decimal.js';
import { pageOf, readCursor, writeCursor } from '../../db/paging.js';
import { filtered, inSnapshot, isAmong, rowsIfFew, rowsOf, tableOf } from '../../db/sql.js';
import { daysPostedTo } from '../ledger/postingDays.js';
import { matchesWords } from '../records/search.js';
import { fromCompany } from '../records/tables.js';

const MOVES_SHOWN = 200;
const FEW_PRODUCTS = 200;
const NEWEST_FIRST = { keys: { date: 'date', seq: 'bigint' }, descending: true };

const REMAINING_QTY = sql`(
  select coalesce(sum((
    select qty from stock_layers l where (l.company_id, l.product_id, l.warehouse_id, l.date, l.move_seq)
      = (m.company_id, m.product_id, m.warehouse_id, (layer ->> 'date')::date, m.seq))), 0)
  from json_array_elements(m.layers) layer where m.kind = 'in')`.as('remainingQty');

const movesWhere = (
  context,
  { productId, warehouseId, shelfId, sourceType, sourceId, from, to, afterSeq, upToSeq },
) =>
  filtered(fromCompany(context, 'stockMoves as m'), [
    ['m.productId', '=', productId],
    ['m.warehouseId', '=', warehouseId],
    ['m.shelfId', '=', shelfId],
    ['m.sourceType', '=', sourceType],
    ['m.sourceId', '=', sourceId],
    ['m.date', '>=', from],
    ['m.date', '<=', to],
    ['m.seq', '>', afterSeq],
    ['m.seq', '<=', upToSeq],
  ]);

const moveOf = ({ companyId, seq, layers, qtyBase, value, remainingQty, ...move }, decimals) => ({
  id: String(seq),
  ...move,
  qtyBase: qtyText(qtyBase),
  unitCost: unitCostText(value, qtyBase, decimals),
  value: amountText(value, decimals),
  remainingQty: qtyText(remainingQty),
});

/** Gives the `seq` of each move on the page, by whichever way passes over the fewest others. */
async function findMoves(context, query) {
  const { q, productId, sourceId, shelfId, sourceType, warehouseId } = query;
  const moves = movesWhere(context, query).select(['date', 'seq']);
  const named = q && fromCompany(context, 'products').select('id').where(matchesWords('searchText', q));
  const few = named && (await rowsIfFew(named, FEW_PRODUCTS));
  if (few) {
    const rows = context.db.selectFrom(sql`(select * from ${tableOf('few', few, { id: 'uuid' })})`.as('few'));
    return pageOf(moves, { ...NEWEST_FIRST, parts: { rows, key: 'few.id', column: 'productId' } }, query);
  }
  const parts = !productId && !sourceId && daysPostedTo(context, shelfId ?? sourceType ?? warehouseId, query);
  return pageOf(named ? moves.where(isAmong('productId', named)) : moves, { ...NEWEST_FIRST, parts }, query);
}

async function pageOfMoves(context, query) {
  const { items, nextCursor } = await findMoves(context, query);
  const move = fromCompany(context, 'stockMoves as m')
    .selectAll()
    .select(REMAINING_QTY)
    .whereRef('seq', '=', 'wanted.seq');
  const rows = await rowsOf(
    context.db,
    sql`select move.* from ${tableOf('wanted', items, { seq: 'bigint' })}, lateral ${move.limit(1)} move`,
  );
  return { items: rows.map((row) => moveOf(row, context.company.currencyDecimals)), nextCursor };
}

/** Where a product's history starts from: its stock at the end of `to`, and the last move that this counts. */
const closingBalance = (context, { productId, warehouseId, to }) =>
  inSnapshot(context.db, async (db) => {
    const totals = (table, qty, conditions = []) =>
      filtered(fromCompany({ ...context, db }, table), [
        ['productId', '=', productId],
        ['warehouseId', '=', warehouseId],
        ...conditions,
      ])
        .select([sql`coalesce(sum(${sql.ref(qty)}), 0)`.as('qty'), sql`coalesce(sum(value), 0)`.as('value')])
        .executeTakeFirst();
    const held = await totals('stockPools', 'qty');
    const since = to ? await totals('stockMoves', 'qtyBase', [['date', '>', to]]) : { qty: '0', value: '0' };
    const company = db.selectFrom('companies').select('lastMoveSeq').where('id', '=', context.company.id);
    const { lastMoveSeq } = await company.executeTakeFirst();
    return ['', lastMoveSeq, Decimal(held.qty).minus(since.qty), Decimal(held.value).minus(since.value)];
  });

/** The cursor carries the running balance, so a deep page costs no more than the first. */
async function historyOfProduct(context, query) {
  const [cursor, upToSeq, ...balance] = query.cursor
    ? readCursor(query.cursor, ['text', 'bigint', 'numeric', 'numeric'])
    : await closingBalance(context, query);
  let [qty, value] = balance.map((figure) => Decimal(figure));
  const page = await pageOfMoves(context, { ...query, cursor, upToSeq });
  const items = page.items.map((move) => {
    const after = {
      balanceQty: qtyText(qty),
      balanceValue: amountText(value, context.company.currencyDecimals),
    };
    [qty, value] = [qty.minus(move.qtyBase), value.minus(move.value)];
    return { ...move, ...after };
  });
  return { items, nextCursor: page.nextCursor && writeCursor([page.nextCursor, upToSeq, qty, value]) };
}

/** Moves, newest first. Those of one product also carry the balance after each. */
export const listMoves = (context, query) =>
  query.productId && !query.shelfId && !query.sourceType && !query.sourceId
    ? historyOfProduct(context, query)
    : pageOfMoves(context, query);

/** The first moves that match, in the order of posting, and how many there are in all. */
export async function firstMoves(context, filter) {
  const rows = await movesWhere(context, filter)
    .selectAll('m')
    .select([REMAINING_QTY, sql`count(*) over ()`.as('moveCount')])
    .orderBy('m.seq')
    .limit(MOVES_SHOWN)
    .execute();
  return {
    moves: rows.map(({ moveCount, ...row }) => moveOf(row, context.company.currencyDecimals)),
    moveCount: rows[0]?.moveCount ?? 0,
  };
}
