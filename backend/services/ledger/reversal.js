import { sql } from 'kysely';
import { mirrorOf } from '../../../domain/ledger/mirror.js';
import { conflict } from '../../../domain/refusal.js';
import { listed } from '../../../domain/words.js';
import { rowsOf } from '../../db/sql.js';
import { STANDS } from '../documents/rows.js';
import { fromCompany } from '../records/tables.js';
import { post } from './post.js';

/** When the move `m` happened: as it was posted or, if back-dated, at the end of its date. */
export const happenedAt = ({ timeZone }) =>
  sql`least(m.posted_at, (m.date + 1)::timestamp at time zone ${timeZone})`;

/** The refusal to reverse a document while the documents with these numbers stand. */
export const blockedBy = (
  document,
  numbers,
  advice = `Reverse ${numbers.length > 1 ? 'those' : 'that'} first.`,
) =>
  conflict(
    'reverse_blocked',
    `${document.number} cannot be reversed because of ${listed(numbers)}. ${advice}`,
  );

const OTHER_WAYS =
  'a purchase return, or one adjustment that takes the stock out and brings it back in at the right cost';

const numbersOf = async (db, query) => (await rowsOf(db, query)).map(({ number }) => number);

const countsSince = (company, document) => sql`
  select number from documents where company_id = ${company.id} and id in (
    select p.count_id from stock_moves m join stock_pools p using (company_id, product_id, warehouse_id)
    where m.company_id = ${company.id} and m.source_id = ${document.id} and p.counted_at >= ${happenedAt(company)})
  order by seq desc`;

const usersOfItsCost = (company, document) => sql`
  select number from documents
  where company_id = ${company.id} and ${STANDS} and id = any(array(
    select distinct later.source_id from (
      select product_id, warehouse_id, min(seq) as seq from stock_moves
      where company_id = ${company.id} and source_id = ${document.id} and kind = 'in'
      group by product_id, warehouse_id) brought
    join stock_moves later using (product_id, warehouse_id)
    where later.company_id = ${company.id} and later.seq > brought.seq and later.kind = 'out'))
  order by posted_at desc, seq desc`;

async function checkNothingInTheWay({ db, company }, document) {
  const counts = await numbersOf(db, countsSince(company, document));
  if (counts.length) {
    throw blockedBy(document, counts, `Its goods have been counted since. Correct it with ${OTHER_WAYS}.`);
  }
  const users = await numbersOf(db, usersOfItsCost(company, document));
  if (users.length) {
    throw blockedBy(
      document,
      users,
      `Its cost has been used since. Reverse what used it first, or post ${OTHER_WAYS}.`,
    );
  }
}

async function entryLinesOf(context, document) {
  const lines = await fromCompany(context, 'journalEntries as e')
    .innerJoin('journalLines as l', (join) =>
      join.onRef('l.companyId', '=', 'e.companyId').onRef('l.entrySeq', '=', 'e.seq'),
    )
    .innerJoin('accounts as a', (join) =>
      join.onRef('a.companyId', '=', 'l.companyId').onRef('a.id', '=', 'l.accountId'),
    )
    .select(['a.id', 'a.key', sql`l.debit - l.credit`.as('amount')])
    .where('e.sourceId', '=', document.id)
    .orderBy('e.seq', 'desc')
    .orderBy('l.position', 'desc')
    .execute();
  return lines.map(({ id, key, amount }) => ({ account: key ?? { id }, amount }));
}

/** Posts, as `reversal`, the mirror of everything that `original` posted. */
export async function postMirror(context, original, reversal) {
  await checkNothingInTheWay(context, original);
  const moves = await fromCompany(context, 'stockMoves')
    .selectAll()
    .where('sourceId', '=', original.id)
    .execute();
  moves.sort((a, b) => a.seq - b.seq);
  const request = mirrorOf(moves, await entryLinesOf(context, original));
  await post(context, reversal, { ...request, memo: `Reversal of ${original.number}` });
}
