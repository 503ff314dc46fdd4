import { sql } from 'kysely';
import { accountName } from '../../../domain/accounts.js';
import { amountText } from '../../../domain/decimal.js';
import { pageOf } from '../../db/paging.js';
import { contains, filtered, isAmong } from '../../db/sql.js';
import { daysPostedTo } from '../ledger/postingDays.js';
import { numberHas } from '../records/search.js';
import { fromCompany } from '../records/tables.js';

const OWN_LINES = sql`journal_lines l where l.company_id = e.company_id and l.entry_seq = e.seq`;

const LINES = sql`(
  select json_agg((
    select json_build_array(code, key, l.debit::text, l.credit::text) from accounts
    where company_id = l.company_id and id = l.account_id) order by l.position)
  from ${OWN_LINES})`;

const SOURCE_NUMBER = sql`(select number from documents where company_id = e.company_id and id = e.source_id)`;

const accountWithCode = (context, code) =>
  fromCompany(context, 'accounts').select('id').where('code', '=', code);

const touchesAccount = (context, code) =>
  sql`exists (select from ${OWN_LINES} and l.account_id = ${accountWithCode(context, code)} offset 0)`;

// No other word is worth a pass over the documents.
const PART_OF_A_NUMBER = /^[a-z]{0,3}[-\d]*$/i;

function hasWord(context, word) {
  const inMemo = contains(sql`memo`, word);
  const numbered = fromCompany(context, 'documents').select('id').where(numberHas(word));
  return PART_OF_A_NUMBER.test(word) ? sql`(${inMemo} or ${isAmong('sourceId', numbered)})` : inMemo;
}

const matchesSearch = (context, q) =>
  sql.join(
    q.split(/\s+/).map((word) => hasWord(context, word)),
    sql` and `,
  );

const matchingEntries = (context, query) =>
  filtered(fromCompany(context, 'journalEntries as e'), [
    ['id', '=', query.id],
    ['sourceId', '=', query.sourceId],
    ['sourceType', '=', query.sourceType],
    ['date', '>=', query.from],
    ['date', '<=', query.to],
    ['seq', '>', query.afterSeq],
    ['seq', '<=', query.upToSeq],
  ])
    .select(['seq', 'id', 'date', 'sourceType', 'sourceId', 'memo', 'postedAt'])
    .select([SOURCE_NUMBER.as('sourceNumber'), LINES.as('lines')])
    .$if(Boolean(query.q), (rows) => rows.where(matchesSearch(context, query.q)))
    .$if(Boolean(query.accountCode), (rows) => rows.where(touchesAccount(context, query.accountCode)));

function orderFor(context, query) {
  const { accountCode, sourceType, sourceId, oldestFirst } = query;
  const subject = sourceType ?? (accountCode && sql`${accountWithCode(context, accountCode)}::text`);
  const parts = !sourceId && daysPostedTo(context, subject, query);
  return { keys: { date: 'date', seq: 'bigint' }, descending: !oldestFirst, parts };
}

export async function listJournal(context, query) {
  const lineOf = ([accountCode, key, debit, credit]) => ({
    accountCode,
    accountName: accountName(key),
    debit: amountText(debit, context.company.currencyDecimals),
    credit: amountText(credit, context.company.currencyDecimals),
  });
  const { items, nextCursor } = await pageOf(
    matchingEntries(context, query),
    orderFor(context, query),
    query,
  );
  return {
    items: items.map(({ seq, lines, ...entry }) => ({ ...entry, lines: lines.map(lineOf) })),
    nextCursor,
  };
}
