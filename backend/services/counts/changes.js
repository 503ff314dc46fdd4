// Keeps a phone's copy of a count up to date: every line at first, and afterwards only those that have changed.
import { sql } from 'kysely';
import { indexBy } from '../../../domain/collections.js';
import { pageOf } from '../../db/paging.js';
import { companyKey, rowsOf, tableOf } from '../../db/sql.js';
import { presentCount } from './counts.js';
import { loadLines } from './lines.js';

const LINES_PER_PAGE = 2500;

function placesSince(company, count, since) {
  const lines = sql`select product_id, shelf_id from count_lines where company_id = ${companyKey(company)} and count_id = ${count.id}`;
  if (!since) return sql`(${lines})`;
  const [version, moveSeq] = since.split('.');
  const revised = Number(version) < count.version ? sql`revision > ${version}::bigint` : false;
  return sql`(
    ${lines} and ${revised}
    union
    select line.* from stock_moves m, lateral (${lines} and product_id = m.product_id and shelf_id = m.shelf_id limit 1) line
    where m.company_id = ${companyKey(company)} and m.seq > ${moveSeq} and m.seq <= ${company.lastMoveSeq})`;
}

/** What a counter needs of each product beyond its name: its barcode and its other units. */
async function countingAids({ db, company }, places) {
  const products = await rowsOf(
    db,
    sql`
      select p.* from ${tableOf('wanted', places, { productId: 'uuid' })}, lateral (
        select id, barcode, conversions from products where company_id = ${companyKey(company)} and id = wanted.product_id limit 1) p`,
  );
  return indexBy(products);
}

/** `since` in the reply is the count's version and the company's last move. A closed count has no lines to count. */
export async function changesTo(context, count, { since, cursor }) {
  const { db, company } = context;
  const places = db
    .selectFrom(placesSince(company, count, since).as('place'))
    .selectAll()
    .where(sql.lit(count.status === 'open'));
  const order = { keys: { productId: 'uuid', shelfId: 'uuid' } };
  const { items, nextCursor } = await pageOf(places, order, { cursor, limit: LINES_PER_PAGE });
  const aids = await countingAids(context, items);
  const reply = await presentCount(context, { ...count, lines: await loadLines(context, count, items) });
  for (const line of reply.lines) {
    const { barcode, conversions } = aids.get(line.productId);
    Object.assign(line, { barcode, conversions });
  }
  return { ...reply, since: `${count.version}.${company.lastMoveSeq}`, nextCursor };
}
