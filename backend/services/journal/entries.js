import { setImmediate as letOthersIn } from 'node:timers/promises';
import { sql } from 'kysely';
import { accountName } from '../../../domain/accounts.js';
import { amountText } from '../../../domain/decimal.js';
import { readCursor, writeCursor } from '../../db/paging.js';
import { contains, filtered } from '../../db/sql.js';
import { fromCompany } from '../records/tables.js';

const ENTRIES_PER_STEP = 10_000;

const OWN_LINES = sql`journal_lines l where l.company_id = e.company_id and l.entry_seq = e.seq`;

const LINES = sql`(
  select json_agg((
    select json_build_array(code, key, l.debit::text, l.credit::text) from accounts
    where company_id = l.company_id and id = l.account_id) order by l.position)
  from ${OWN_LINES})`;

const SOURCE_NUMBER = sql`(select number from documents where company_id = e.company_id and id = e.source_id)`;

const touchesAccount = ({ company }, code) => sql`exists (select from ${OWN_LINES}
  and l.account_id = (select id from accounts where company_id = ${company.id} and code = ${code}) offset 0)`;

const matchesSearch = (q) => contains(sql`e.memo || ' ' || ${SOURCE_NUMBER}`, q);

const inOrder = (entries, { oldestFirst }) =>
  entries.orderBy('date', oldestFirst ? 'asc' : 'desc').orderBy('seq', oldestFirst ? 'asc' : 'desc');

/** The entries after `last` that pass the filters which have an index. */
const candidates = (context, query, last) =>
  inOrder(
    filtered(fromCompany(context, 'journalEntries'), [
      ['id', '=', query.id],
      ['sourceId', '=', query.sourceId],
      ['date', '>=', query.from],
      ['date', '<=', query.to],
      ['seq', '>', query.afterSeq],
      [
        sql`(date, seq)`,
        query.oldestFirst ? '>' : '<',
        last && sql`(${last.date}::date, ${last.seq}::bigint)`,
      ],
    ]).selectAll(),
    query,
  );

const matchesInStep = (context, query, last) =>
  inOrder(
    filtered(context.db.selectFrom(candidates(context, query, last).limit(ENTRIES_PER_STEP).as('e')), [
      ['sourceType', '=', query.sourceType],
      ['seq', '<=', query.upToSeq],
    ]),
    query,
  )
    .select(['seq', 'id', 'date', 'sourceType', 'sourceId', 'memo', 'postedAt'])
    .select([SOURCE_NUMBER.as('sourceNumber'), LINES.as('lines')])
    .$if(Boolean(query.q), (rows) => rows.where(matchesSearch(query.q)))
    .$if(Boolean(query.accountCode), (rows) => rows.where(touchesAccount(context, query.accountCode)));

/** A rare account or word may lie far back, so the journal is searched in short steps while other people post. */
async function firstMatches(context, query, most) {
  const [date, seq] = query.cursor ? readCursor(query.cursor, ['date', 'bigint']) : [];
  const fitsOneStep = query.id || query.sourceId || query.afterSeq !== undefined;
  const found = [];
  for (let last = date && { date, seq }; ; await letOthersIn()) {
    found.push(
      ...(await matchesInStep(context, query, last)
        .limit(most - found.length)
        .execute()),
    );
    if (found.length === most || fitsOneStep) return found;
    last = await candidates(context, query, last)
      .offset(ENTRIES_PER_STEP - 1)
      .limit(1)
      .executeTakeFirst();
    if (!last) return found;
  }
}

export async function listJournal(context, query) {
  const lineOf = ([accountCode, key, debit, credit]) => ({
    accountCode,
    accountName: accountName(key),
    debit: amountText(debit, context.company.currencyDecimals),
    credit: amountText(credit, context.company.currencyDecimals),
  });
  const found = await firstMatches(context, query, query.limit + 1);
  const last = found[query.limit - 1];
  return {
    items: found
      .slice(0, query.limit)
      .map(({ seq, lines, ...entry }) => ({ ...entry, lines: lines.map(lineOf) })),
    nextCursor: found.length > query.limit ? writeCursor([last.date, last.seq]) : null,
  };
}
