import { sql } from 'kysely';
import { amountsAsText } from '../../../domain/decimal.js';
import { pageOf } from '../../db/paging.js';
import { companyKey, filtered, inSnapshot, rowsOf } from '../../db/sql.js';
import { inWarehouse } from '../reports/productPages.js';

const LATEST_FIRST = { keys: { date: 'date', seq: 'bigint' }, descending: true };

// Sorted before their cargo is added up, so that a page adds up only its own.
const datedShipments = (company) => sql`(
  select company_id, id, seq, number, status, vehicle_id, details ->> 'driverLabel' as driver_label,
    coalesce(((results ->> 'departAt')::timestamptz at time zone ${company.timeZone})::date, date) as date
  from documents where company_id = ${companyKey(company)} and entity = 'shipments'
  order by 8 desc, seq desc)`;

/** The notes of the shipment `s` added up; with a warehouse, only those that came from it. */
const cargoFrom = (warehouseId) => sql`(
  select count(*) as notes, trim_scale(sum(weight_kg)) as weight_kg, sum(cost) as cost
  from (
    select * from shipped_notes where (company_id, shipment_id) = (s.company_id, s.id)
    union all
    select * from weighed_notes where s.status = 'planned' and company_id = s.company_id and id = any(array(
      select jsonb_array_elements_text(details -> 'deliveryNoteIds')::uuid from documents
      where (company_id, id) = (s.company_id, s.id)))) note
  where ${inWarehouse(warehouseId)} having count(*) > 0)`;

export const readShipments = ({ db: pool, company }, query) =>
  inSnapshot(pool, async (db) => {
    const trips = filtered(db.selectFrom(datedShipments(company).as('s')), [
      ['date', '>=', query.from],
      ['date', '<=', query.to],
      ['vehicleId', '=', query.vehicleId],
    ])
      .crossJoinLateral(cargoFrom(query.warehouseId).as('cargo'))
      .select(['id as shipmentId', 'number', 'status', 'date', 'vehicleId', 'driverLabel'])
      .selectAll('cargo');
    const { items, nextCursor } = await pageOf(trips, LATEST_FIRST, query);
    const days = await rowsOf(
      db,
      sql`
        select date, count(*) as value, coalesce(sum(notes), 0)::int as notes,
          trim_scale(coalesce(sum(weight_kg), 0)) as weight_kg, coalesce(sum(cost), 0) as cost
        from ${trips} trip group by rollup (date)`,
    );
    const { notes, weightKg, cost } = days.find(({ date }) => !date);
    const shown = (row) => amountsAsText(row, ['cost'], company.currencyDecimals);
    return {
      rows: items.map(shown),
      nextCursor,
      totals: shown({ notes, weightKg, cost }),
      charts: { shipmentsByDay: days.filter(({ date }) => date) },
    };
  });
