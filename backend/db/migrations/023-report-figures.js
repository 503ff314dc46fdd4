import { sql } from 'kysely';

/** A table that always holds what `rows` selects from each document `d` for which `applies` holds. */
const copiedFromDocuments = (table, applies, rows) => {
  const copy = (where) => `
    select d.company_id, d.id as document_id, copied.* from documents d, lateral (${rows}) copied where ${where}`;
  return sql.raw(`
    create table ${table} as ${copy(applies('d'))};
    create index on ${table} (company_id, document_id);
    create function copy_to_${table}() returns trigger language plpgsql as $$
      begin
        delete from ${table} where (company_id, document_id) = (new.company_id, new.id);
        insert into ${table} select d.company_id, d.id, copied.* from (select new.*) d, lateral (${rows}) copied;
        return null;
      end
    $$;
    create trigger copy_to_${table} after insert or update of status, reversed_by_id on documents
      for each row when (${applies('new')}) execute function copy_to_${table}()`);
};

// What each production order made and each van load sold. A row with no product has the document's totals.
const FINISHED_LINES = copiedFromDocuments(
  'finished_lines',
  (row) => `${row}.results ?| '{completedOn,settledOn}'`,
  `select d.entity, product_id, coalesce(results ->> 'completedOn', results ->> 'settledOn')::date as finished_on,
    (select date from documents where (company_id, id) = (d.company_id, d.reversed_by_id)) as reversed_on,
    d.warehouse_id, d.machine_id, d.vehicle_id, sum(planned_qty) as planned_qty, sum(done_qty) as done_qty,
    sum(returned_qty) as returned_qty, sum(takings) as takings, sum(cost) as cost
  from (
    select (details ->> 'productId')::uuid, (details ->> 'plannedQty')::numeric, (results ->> 'actualQty')::numeric,
      0, 0, (results ->> 'cost')::numeric
    where d.entity = 'production-orders'
    union all
    select * from rows from (
      json_to_recordset(lines) as ("productId" uuid, "qtyBase" numeric),
      json_to_recordset(line_results) as ("soldBase" numeric, "returnedBase" numeric, takings numeric, "soldCost" numeric))
  ) line(product_id, planned_qty, done_qty, returned_qty, takings, cost)
  group by rollup (product_id)`,
);

// By how much each payment, return and reversal reduced an invoice.
const INVOICE_REDUCTIONS = copiedFromDocuments(
  'invoice_reductions',
  (row) => `${row}.status = 'posted' and (${row}.entity in ('supplier-payments', 'purchase-returns')
    or ${row}.entity = 'goods-receipts' and ${row}.reversal_of_id is not null)`,
  `select d.date, part."invoiceId" as invoice_id, coalesce(part.amount, part.total)
    * case when d.reversal_of_id is null or d.entity = 'goods-receipts' then 1 else -1 end as amount
  from jsonb_to_recordset(coalesce((details || results) -> 'allocations', jsonb_build_array(details || results)))
    as part("invoiceId" uuid, amount numeric, total numeric)`,
);

// Reports add up years of these figures, which would take seconds to pick out of the documents.
export const up = (db) =>
  sql`
    ${FINISHED_LINES};
    create index on finished_lines (company_id, entity, product_id);
    ${INVOICE_REDUCTIONS};
    create index on invoice_reductions (company_id, date);
  `.execute(db);
