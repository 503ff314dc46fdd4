import { id, text } from '../../domain/fields.js';
import { adjustments } from '../services/stock/adjustments.js';
import { listBalances } from '../services/stock/balances.js';
import { listMoves } from '../services/stock/moves.js';
import { transfers } from '../services/stock/transfers.js';
import { documentRoutes } from './shared/documentRoutes.js';
import { DATE_RANGE, listQuery } from './shared/schemas.js';

const PLACE = { productId: id, warehouseId: id, shelfId: id };

export const stockRoutes = [
  ...[adjustments, transfers].flatMap(documentRoutes),
  {
    method: 'get',
    path: '/stock-balances',
    permission: 'read:stock-balances',
    summary: 'Stock on hand, by product and shelf',
    query: listQuery(PLACE),
    handle: (context, { query }) => listBalances(context, query),
  },
  {
    method: 'get',
    path: '/stock-moves',
    permission: 'read:stock-moves',
    summary: 'Stock moves, newest first; with productId, each has the balance after it',
    query: listQuery({ ...PLACE, ...DATE_RANGE, sourceId: id, sourceType: text() }),
    handle: (context, { query }) => listMoves(context, query),
  },
];
