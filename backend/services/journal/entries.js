import { sql } from 'kysely';
import { accountName } from '../../../domain/accounts.js';
import { amountText } from '../../../domain/decimal.js';
import { filtered, pageOf } from '../../db/paging.js';
import { fromCompany } from '../records/tables.js';

const NEWEST_FIRST = { keys: { 'e.date': 'date', 'e.seq': 'bigint' }, descending: true };

const OWN_LINES = sql`journal_lines l,
  lateral (select code, key from accounts where company_id = l.company_id and id = l.account_id limit 1) a
  where l.company_id = e.company_id and l.entry_seq = e.seq`;

const LINES = sql`(
  select json_agg(json_build_array(a.code, a.key, l.debit::text, l.credit::text) order by l.position) from ${OWN_LINES})`;

const touchesAccount = (code) => sql`exists (select from ${OWN_LINES} and a.code = ${code})`;

const matchesSearch = (q) => sql`strpos(lower(e.memo || ' ' ||
  (select number from documents where company_id = e.company_id and id = e.source_id)), lower(${q})) > 0`;

export async function listJournal(context, query) {
  const entries = filtered(fromCompany(context, 'journalEntries as e'), [
    ['e.id', '=', query.id],
    ['e.sourceId', '=', query.sourceId],
    ['e.sourceType', '=', query.sourceType],
    ['e.date', '>=', query.from],
    ['e.date', '<=', query.to],
    ['e.seq', '>', query.afterSeq],
  ])
    .select(['e.id', 'e.date', 'e.sourceType', 'e.sourceId', 'e.memo', 'e.postedAt', LINES.as('lines')])
    .$if(Boolean(query.q), (rows) => rows.where(matchesSearch(query.q)))
    .$if(Boolean(query.accountCode), (rows) => rows.where(touchesAccount(query.accountCode)));

  const lineOf = ([accountCode, key, debit, credit]) => ({
    accountCode,
    accountName: accountName(key),
    debit: amountText(debit, context.company.currencyDecimals),
    credit: amountText(credit, context.company.currencyDecimals),
  });
  const page = await pageOf(entries, NEWEST_FIRST, query);
  return { ...page, items: page.items.map((entry) => ({ ...entry, lines: entry.lines.map(lineOf) })) };
}
