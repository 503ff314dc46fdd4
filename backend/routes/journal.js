import { accountCode } from '../../domain/accounts.js';
import { id, queryFlag, text } from '../../domain/fields.js';
import { journalCsv } from '../controllers/journal.js';
import { listJournal } from '../services/journal/entries.js';
import { listAccounts } from '../services/ledger/accounts.js';
import { latestReconciliation, reconcile } from '../services/reconciliation/reconcile.js';
import { readOnlyRoutes } from './shared/recordRoutes.js';
import { FORMAT } from './shared/reportRoute.js';
import { DATE_RANGE, listQuery, queryOf } from './shared/schemas.js';

const journalQuery = listQuery({ ...DATE_RANGE, ...FORMAT, sourceId: id, sourceType: text(), accountCode });

export const journalRoutes = [
  ...readOnlyRoutes('journal-entries', journalQuery, (context, query) =>
    (query.format === 'csv' ? journalCsv : listJournal)(context, query),
  ),
  {
    method: 'get',
    path: '/accounts',
    permission: 'read:account-map',
    summary: 'Every account: those in the map, and the cash and bank accounts that payments have named',
    handle: async (context) => ({ items: await listAccounts(context), nextCursor: null }),
  },
  {
    method: 'get',
    path: '/reports/reconciliation',
    permission: 'report:reconciliation',
    summary: 'Recompute the books from their raw rows',
    query: queryOf({ latest: queryFlag.describe('true gives the last result, if there is one') }),
    handle: (context, { query }) => (query.latest ? latestReconciliation(context) : reconcile(context)),
  },
];
