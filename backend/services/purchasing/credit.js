// Returns and payments beyond an invoice's amount are credit, which settles the supplier's other invoices oldest first.
// So the credited invoices always come before the open ones, and a posting only has to move the edge between the two.
import { sql } from 'kysely';
import { isZero, ZERO } from '../../../domain/decimal.js';
import { allocate } from '../../../domain/purchasing/invoices.js';
import { companyKey, isAnyOf, rowsOf } from '../../db/sql.js';

const invoicesOf = (company, supplierId) =>
  sql`supplier_invoices where company_id = ${companyKey(company)} and supplier_id = ${supplierId}`;

/** Shares an amount out over a supplier's open invoices, reading no more of them than it takes. */
export async function allocateOldestFirst({ db, company }, supplierId, amount) {
  const oldest = await rowsOf(
    db,
    sql`
      with recursive walk(id, date, seq, balance, still_needed) as (
        select null::uuid, '-infinity'::date, 0::bigint, 0::numeric, ${amount.toString()}::numeric
        union all
        select next.*, walk.still_needed - next.balance from walk, lateral (
          select id, date, seq, balance from ${invoicesOf(company, supplierId)}
            and balance > 0 and (date, seq) > (walk.date, walk.seq)
          order by date, seq limit 1) next
        where walk.still_needed > 0
      )
      select id, balance from walk where id is not null order by date, seq`,
  );
  return allocate(amount, oldest);
}

/** A change to invoices, as `{ids, assignment}`, that adds each allocation to a column of its invoice. */
export function adding(column, allocations) {
  const amounts = Object.fromEntries(allocations.map(({ invoiceId, amount }) => [invoiceId, amount]));
  const added = sql`(${JSON.stringify(amounts)}::jsonb ->> id::text)::numeric`;
  return { ids: Object.keys(amounts), assignment: sql`${sql.ref(column)} = ${sql.ref(column)} + ${added}` };
}

const updateOf = (company, { ids, assignment }) =>
  sql`update supplier_invoices set ${assignment} where company_id = ${companyKey(company)} and ${isAnyOf('id', ids)}`;

/** Takes credit off the newest invoices while more is in use than exists, or an older invoice has need of it. */
async function gatherCredit({ db, company }, supplierId, { freed, opened }) {
  const invoices = invoicesOf(company, supplierId);
  const [credit] = await rowsOf(
    db,
    sql`
      with recursive spare as (
        select coalesce(sum(amount), 0) as amount from supplier_credits
        where company_id = ${companyKey(company)} and supplier_id = ${supplierId}
      ), walk(id, date, seq, free) as (
        select null::uuid, 'infinity'::date, 0::bigint, amount + ${freed.toString()} from spare
        union all
        select next.id, next.date, next.seq, walk.free + next.credited from walk, lateral (
          select id, date, seq, credited from ${invoices} and credited > 0 and (date, seq) < (walk.date, walk.seq)
          order by date desc, seq desc limit 1) next
        where walk.free < 0 or walk.free < ${opened.toString()}
          and (next.date, next.seq) > (select date, seq from ${invoices} and balance > 0 order by date, seq limit 1)
      ), released as (
        update supplier_invoices set credited = 0
        where company_id = ${companyKey(company)} and id = any(array(select id from walk))
      )
      select (select amount from spare) as spare, max(free) as free from walk`,
  );
  return credit;
}

/** Works a supplier's credit out afresh, after a posting `freed` some (or took some away) and `opened` balances. */
export async function settleCredit(context, supplierId, { freed = ZERO, opened }) {
  const { db, company } = context;
  const { spare, free } = await gatherCredit(context, supplierId, { freed, opened });
  if (isZero(spare) && isZero(free)) return;
  const { allocations, left } = await allocateOldestFirst(context, supplierId, free);
  await sql`
    with settled as (${updateOf(company, adding('credited', allocations))})
    insert into supplier_credits values (${company.id}, ${supplierId}, ${left.toString()})
    on conflict (company_id, supplier_id) do update set amount = excluded.amount`.execute(db);
}

/** The one way in which invoices change, so that credit always follows. */
export async function changeInvoices(context, supplierId, { ids, assignment }) {
  const { db, company } = context;
  const [effect] = await rowsOf(
    db,
    sql`
      with changed as (${updateOf(company, { ids, assignment: sql`${assignment}, credited = 0` })} returning *)
      select sum(balance) as opened, sum(excess) + (
        -- The statement's own update is not visible here, so these are the rows as they were.
        select sum(credited - excess) from supplier_invoices
        where company_id = ${companyKey(company)} and ${isAnyOf('id', ids)}) as freed
      from changed`,
  );
  await settleCredit(context, supplierId, effect);
}
