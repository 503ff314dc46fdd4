// Keeps a phone's copy of a count up to date: every line at first, and afterwards only those that have changed.
import { sql } from 'kysely';
import { packLines } from '../../../domain/counts/packedLines.js';
import { readCursor, writeCursor } from '../../db/paging.js';
import { companyKey, rowsOf } from '../../db/sql.js';
import { withNames } from '../records/names.js';
import { presentCount } from './counts.js';
import { loadLines } from './lines.js';

const LINES_PER_PAGE = 5000;

function placesSince(company, count, since) {
  const lines = sql`select product_id, shelf_id from count_lines where company_id = ${companyKey(company)} and count_id = ${count.id}`;
  if (!since) return sql`(${lines}) place`;
  const [version, moveSeq] = since.split('.');
  const revised = Number(version) < count.version ? sql`revision > ${version}::bigint` : false;
  return sql`(
    ${lines} and ${revised}
    union
    select line.* from stock_moves m, lateral (${lines} and product_id = m.product_id and shelf_id = m.shelf_id limit 1) line
    where m.company_id = ${companyKey(company)} and m.seq > ${moveSeq} and m.seq <= ${company.lastMoveSeq}) place`;
}

/** A page is a range of product ids. */
async function pageOfChanges(context, count, { since, cursor }) {
  const { db, company } = context;
  const places = placesSince(company, count, since);
  const isAhead = cursor ? sql`product_id > ${readCursor(cursor, ['uuid'])[0]}` : sql`true`;
  const [last, next] = await rowsOf(
    db,
    sql`select product_id from ${places} where ${isAhead} order by 1 offset ${LINES_PER_PAGE - 1} limit 2`,
  );
  const isInPage = next ? sql`${isAhead} and product_id <= ${last.productId}` : isAhead;
  const wanted = since ? await rowsOf(db, sql`select * from ${places} where ${isInPage}`) : isInPage;
  return {
    lines: await loadLines(context, count, wanted),
    nextCursor: next ? writeCursor([last.productId]) : null,
  };
}

/** `since` in the reply is the count's version and the company's last move. A closed count has no lines to count. */
export async function changesTo(context, count, query) {
  const { lines, nextCursor } =
    count.status === 'open' ? await pageOfChanges(context, count, query) : { lines: [], nextCursor: null };
  const { lines: shown, ...header } = await presentCount(context, { ...count, lines });
  await withNames(
    context,
    shown.filter((line) => line.countedBy),
  );
  lines.forEach(({ barcode, conversionsJson }, index) =>
    Object.assign(shown[index], { barcode, conversions: JSON.parse(conversionsJson) }),
  );
  const since = `${count.version}.${context.company.lastMoveSeq}`;
  return { ...header, packedLines: packLines(shown), since, nextCursor };
}
