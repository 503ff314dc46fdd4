// Moves and entries never change, so they are summed in short steps while other people post.
import { setImmediate as letOthersIn } from 'node:timers/promises';
import { sql } from 'kysely';
import { Decimal } from '../../../domain/decimal.js';
import { companyKey, rowsOf } from '../../db/sql.js';

const ROWS_PER_STEP = 5000;

const addTo = (totals, key, amount) => totals.set(key, totals.get(key)?.plus(amount) ?? Decimal(amount));

async function* inSteps(db, lastSeq, query) {
  for (let after = 0; after < lastSeq; after += ROWS_PER_STEP) {
    yield await rowsOf(db, query(after + 1, Math.min(after + ROWS_PER_STEP, lastSeq)));
    await letOthersIn();
  }
}

export async function sumMovesByDay({ db, company }, lastSeq) {
  const valueByDay = new Map();
  const step = (first, last) => sql`
    select date, sum(value) as value from stock_moves
    where company_id = ${companyKey(company)} and seq between ${first} and ${last} group by date`;
  for await (const rows of inSteps(db, lastSeq, step)) {
    for (const { date, value } of rows) addTo(valueByDay, date, value);
  }
  return valueByDay;
}

export async function sumJournal({ db, company }, lastSeq) {
  const totals = { balances: new Map(), inventoryByDay: new Map(), unbalanced: new Set() };
  const step = (first, last) => sql`
    select e.date, a.key, sum(l.amount) as amount, array_agg(e.id::text) filter (where l.gap <> 0) as unbalanced
    from (
      select entry_seq, account_id, debit - credit as amount, sum(debit - credit) over (partition by entry_seq) as gap
      from journal_lines where company_id = ${companyKey(company)} and entry_seq between ${first} and ${last}) l,
    lateral (select id, date from journal_entries where company_id = ${companyKey(company)} and seq = l.entry_seq limit 1) e,
    lateral (select key from accounts where company_id = ${companyKey(company)} and id = l.account_id limit 1) a
    group by e.date, a.key`;
  for await (const rows of inSteps(db, lastSeq, step)) {
    for (const { date, key, amount, unbalanced } of rows) {
      addTo(totals.balances, key, amount);
      if (key === 'inventory') addTo(totals.inventoryByDay, date, amount);
      for (const id of unbalanced ?? []) totals.unbalanced.add(id);
    }
  }
  return totals;
}
