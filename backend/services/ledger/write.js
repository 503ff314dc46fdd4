import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { merged } from '../../../domain/collections.js';
import { isZero } from '../../../domain/decimal.js';
import { runPrepared } from '../../db/prepared.js';
import { unsizedTableOf } from '../../db/sql.js';
import { POOL_COLUMNS } from './load.js';
import { spellsWrite } from './spells.js';

const LAYER_COLUMNS = { ...POOL_COLUMNS, date: 'date', moveSeq: 'bigint' };

const MOVE_COLUMNS = {
  ...POOL_COLUMNS,
  shelfId: 'uuid',
  seq: 'bigint',
  kind: 'text',
  qtyBase: 'numeric',
  value: 'numeric',
  layers: 'json',
};

const changed = (pools, holdings) =>
  pools.flatMap((pool) =>
    [...pool[holdings].values()]
      .filter((holding) => holding.changed)
      .map((holding) => merged(holding, { productId: pool.productId, warehouseId: pool.warehouseId })),
  );

function stockWrites({ company, now }, { source, date, pools, moves }) {
  const layers = changed(pools, 'layers');
  const kept = layers.filter(({ qty }) => !isZero(qty));
  const emptied = layers.filter(({ qty }) => isZero(qty));
  return [
    sql`moves as (
      insert into stock_moves (company_id, source_type, source_id, date, posted_at,
        product_id, warehouse_id, shelf_id, seq, kind, qty_base, value, layers)
      select ${company.id}, ${source.entity}, ${source.id}, ${date}, ${now}, move.*
      from ${unsizedTableOf('move', moves, MOVE_COLUMNS)})`,
    sql`pools as (
      insert into stock_pools as p (company_id, last_date, product_id, warehouse_id, qty, value)
      select ${company.id}, ${date}, pool.*
      from ${unsizedTableOf('pool', pools, { ...POOL_COLUMNS, qty: 'numeric', value: 'numeric' })}
      on conflict (company_id, product_id, warehouse_id) do update
        set qty = excluded.qty, value = excluded.value, last_date = greatest(p.last_date, excluded.last_date))`,
    sql`balances as (
      insert into stock_balances (company_id, product_id, warehouse_id, shelf_id, qty)
      select ${company.id}, shelf.*
      from ${unsizedTableOf('shelf', changed(pools, 'shelves'), { ...POOL_COLUMNS, shelfId: 'uuid', qty: 'numeric' })}
      on conflict (company_id, product_id, warehouse_id, shelf_id) do update set qty = excluded.qty)`,
    spellsWrite(company, { date, pools }),
    kept.length &&
      sql`kept_layers as (
        insert into stock_layers (company_id, product_id, warehouse_id, date, move_seq, qty)
        select ${company.id}, layer.* from ${unsizedTableOf('layer', kept, { ...LAYER_COLUMNS, qty: 'numeric' })}
        on conflict (company_id, product_id, warehouse_id, date, move_seq) do update set qty = excluded.qty)`,
    emptied.length &&
      sql`emptied_layers as (
        delete from stock_layers where ctid = any(array(
          select (select ctid from stock_layers l
            where (l.company_id, l.product_id, l.warehouse_id, l.date, l.move_seq) = (${company.id}, layer.*))
          from ${unsizedTableOf('layer', emptied, LAYER_COLUMNS)})))`,
  ];
}

function journalWrites({ company, now }, { source, date, memo, lines }) {
  const rows = lines.map(({ account, debit, credit }, position) => ({
    ...(typeof account === 'string' ? { key: account } : { id: account.id }),
    position,
    debit,
    credit,
  }));
  const types = { position: 'int', key: 'text', id: 'uuid', debit: 'numeric', credit: 'numeric' };
  return [
    sql`entry as (
      insert into journal_entries (company_id, seq, id, source_type, source_id, date, posted_at, memo)
      values (${company.id}, ${company.lastEntrySeq}, ${randomUUID()}, ${source.entity}, ${source.id}, ${date}, ${now},
        ${memo}))`,
    sql`entry_lines as (
      insert into journal_lines (company_id, entry_seq, position, debit, credit, account_id)
      select ${company.id}, ${company.lastEntrySeq}, line.position, line.debit, line.credit,
        coalesce(line.id, (select id from accounts where company_id = ${company.id} and key = line.key))
      from ${unsizedTableOf('line', rows, types)})`,
  ];
}

/** Writes a whole posting in one statement. The company's row is locked, so its sequence numbers are ours to move on. */
export async function writePosting(context, posting) {
  const { company, db } = context;
  const hasMoves = posting.moves.length > 0;
  const hasEntry = posting.lines.length > 0;
  if (!hasMoves && !hasEntry) return;
  company.lastMoveSeq += posting.moves.length;
  company.lastEntrySeq += Number(hasEntry);
  const writes = [
    ...(hasMoves ? stockWrites(context, posting) : []),
    ...(hasEntry ? journalWrites(context, posting) : []),
  ].filter(Boolean);
  const statement = sql`
    with ${sql.join(writes)}
    update companies set last_move_seq = ${company.lastMoveSeq}, last_entry_seq = ${company.lastEntrySeq}
    where id = ${company.id}`;
  await runPrepared(db, statement);
}
