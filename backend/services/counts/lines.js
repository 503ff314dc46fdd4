import { sql } from 'kysely';
import { groupBy } from '../../../domain/collections.js';
import { assess, bookQty } from '../../../domain/counts/line.js';
import { placeKey, seesFigures } from '../../../domain/counts/stockCount.js';
import { amountText, qtyText } from '../../../domain/decimal.js';
import { companyKey, isAnyOf, rowsOf, tableOf, textRowsOf } from '../../db/sql.js';
import { happenedAt } from '../ledger/reversal.js';
import { labelIn } from '../records/names.js';

export const PLACE_COLUMNS = { productId: 'uuid', shelfId: 'uuid' };

function rowsOfCount(company, count, table, places) {
  const all = sql`select * from ${sql.table(table)} where company_id = ${companyKey(company)} and count_id = ${count.id}`;
  if (!Array.isArray(places)) return sql`(${all} and ${places})`;
  return sql`(
    select found.* from ${tableOf('wanted', places, PLACE_COLUMNS)},
    lateral (${all} and product_id = wanted.product_id and shelf_id = wanted.shelf_id offset 0) found)`;
}

async function readLines({ db, company }, count, places) {
  const rows = await textRowsOf(
    db,
    sql`l.product_id, p.code, p.name, p.base_unit_id, ${labelIn(company, 'units', 'code', 'p.baseUnitId')},
      p.barcode, p.conversions, l.shelf_id, s.code, l.revision, trim_scale(l.system_qty), l.note, l.unit_cost, l.value, l.shelved_qty`,
    sql`${rowsOfCount(company, count, 'count_lines', places)} l,
      lateral (select * from products where company_id = l.company_id and id = l.product_id limit 1) p,
      lateral (select * from shelves where company_id = l.company_id and id = l.shelf_id limit 1) s
      order by s.sort_key, p.sort_key`,
  );
  return rows.map(
    ([productId, productCode, productName, baseUnitId, productUnit, barcode, conversionsJson, ...own]) => {
      const [shelfId, shelfCode, revision, systemQty, note, unitCost, value, shelvedQty] = own;
      return {
        productId,
        productCode,
        productName,
        baseUnitId,
        productUnit,
        barcode,
        conversionsJson,
        shelfId,
        shelfCode,
        revision: Number(revision),
        systemQty,
        note,
        unitCost,
        value,
        shelvedQty,
      };
    },
  );
}

const inMilliseconds = (column) => sql`(date_part('epoch', ${sql.ref(column)}) * 1000)::bigint`;

async function readEntries({ db, company }, count, places) {
  const rows = await textRowsOf(
    db,
    sql`id, product_id, shelf_id, kind, qty, counted_by,
      ${sql.join(['countedAt', 'claimedAt', 'receivedAt'].map(inMilliseconds))}`,
    sql`${rowsOfCount(company, count, 'count_entries', places)} e order by seq`,
  );
  return rows.map(([id, productId, shelfId, kind, qty, countedBy, ...times], seq) => {
    const [countedAt, claimedAt, receivedAt] = times.map((time) => time && new Date(Number(time)));
    return { id, seq, productId, shelfId, kind, qty, countedBy, countedAt, claimedAt, receivedAt };
  });
}

// A closed count keeps to the moves and the time zone that it saw, so its report never changes.
const movesQuery = (company, count, places) => sql`
  select m.product_id, m.shelf_id, m.qty_base, m.posted_at, ${happenedAt(count)} as happened_at,
    m.source_type = 'adjustments' or (
      select reversal_of_id is not null from documents where company_id = m.company_id and id = m.source_id
    ) as is_correction
  from stock_moves m
  where m.company_id = ${companyKey(company)} and m.warehouse_id = ${count.warehouseId}
    and m.seq > ${count.frozenSeq} and m.seq <= ${count.closedSeq ?? company.lastMoveSeq}
    and ${Array.isArray(places) ? isAnyOf('m.productId', new Set(places.map((place) => place.productId))) : places}`;

/**
 * A count's lines in shelf order, each with its entries, its moves and what they come to. `places` is a list with no
 * repeats, or a condition on `product_id`.
 */
export async function loadLines(context, count, places = sql`true`) {
  const lines = await readLines(context, count, places);
  const entries = groupBy(await readEntries(context, count, places), placeKey);
  const moves = groupBy(await rowsOf(context.db, movesQuery(context.company, count, places)), placeKey);
  for (const line of lines) {
    const key = placeKey(line);
    line.entries = entries.get(key) ?? [];
    line.moves = moves.get(key) ?? [];
    Object.assign(line, assess(line));
  }
  return lines;
}

export const lineName = (line) => `${line.productName} (${line.productCode}) on ${line.shelfCode}`;

const figuresOf = (line, decimals) => ({
  systemQty: line.systemQty,
  bookQty: bookQty(line),
  expectedQty: line.expectedQty,
  difference: line.difference,
  unitCost: line.unitCost && qtyText(line.unitCost),
  shelvedQty: line.shelvedQty && qtyText(line.shelvedQty),
  value: line.value && amountText(line.value, decimals),
});

const withoutFigures = ({ expectedQty, difference, ...rival }) => rival;

/** Lines as the API gives them. Only what is named here goes out, so that a blind count has nothing to leak. */
export function presentLines({ company, user }, count, lines) {
  const showsFigures = seesFigures(count, user.role);
  return lines.map((line) => ({
    productId: line.productId,
    productCode: line.productCode,
    productName: line.productName,
    productUnit: line.productUnit,
    shelfId: line.shelfId,
    shelfCode: line.shelfCode,
    state: line.state,
    countedQty: line.countedQty,
    countedAt: line.countedAt ?? null,
    countedBy: line.countedBy ?? null,
    note: line.note,
    revision: line.revision,
    rivals: (showsFigures ? line.rivals : line.rivals?.map(withoutFigures)) ?? null,
    ...(showsFigures && figuresOf(line, company.currencyDecimals)),
  }));
}
