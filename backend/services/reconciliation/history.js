// Moves and entries never change, so they are summed in short steps while other people post.
import { setImmediate as letOthersIn } from 'node:timers/promises';
import { sql } from 'kysely';
import { Decimal } from '../../../domain/decimal.js';
import { poolKey } from '../../../domain/ledger/stockPool.js';
import { rowsOf } from '../../db/sql.js';

const ROWS_PER_STEP = 20_000;

export const shelfKey = (row) => `${poolKey(row)}/${row.shelfId}`;

const addTo = (totals, key, amount) => totals.set(key, totals.get(key)?.plus(amount) ?? Decimal(amount));

async function* inSteps(db, lastSeq, query) {
  for (let after = 0; after < lastSeq; after += ROWS_PER_STEP) {
    yield await rowsOf(db, query(after + 1, Math.min(after + ROWS_PER_STEP, lastSeq)));
    await letOthersIn();
  }
}

export async function sumMoves({ db, company }, lastSeq) {
  const totals = { shelfQty: new Map(), poolQty: new Map(), poolValue: new Map(), valueByDay: new Map() };
  const step = (first, last) => sql`
    select date, product_id, warehouse_id, shelf_id, sum(qty_base) as qty, sum(value) as value from stock_moves
    where company_id = ${company.id} and seq between ${first} and ${last}
    group by grouping sets ((date), (product_id, warehouse_id, shelf_id))`;
  for await (const rows of inSteps(db, lastSeq, step)) {
    for (const row of rows) {
      if (row.date) {
        addTo(totals.valueByDay, row.date, row.value);
      } else {
        addTo(totals.shelfQty, shelfKey(row), row.qty);
        addTo(totals.poolQty, poolKey(row), row.qty);
        addTo(totals.poolValue, poolKey(row), row.value);
      }
    }
  }
  return totals;
}

export async function sumJournal({ db, company }, lastSeq) {
  const totals = { balances: new Map(), inventoryByDay: new Map(), unbalanced: new Set() };
  const step = (first, last) => sql`
    select e.date, a.key, sum(l.amount) as amount, array_agg(e.id::text) filter (where l.gap <> 0) as unbalanced
    from (
      select entry_seq, account_id, debit - credit as amount, sum(debit - credit) over (partition by entry_seq) as gap
      from journal_lines where company_id = ${company.id} and entry_seq between ${first} and ${last}) l,
    lateral (select id, date from journal_entries where company_id = ${company.id} and seq = l.entry_seq limit 1) e,
    lateral (select key from accounts where company_id = ${company.id} and id = l.account_id limit 1) a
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
