import { sql } from 'kysely';
import { amountsAsText, qtyText, sum } from '../../../domain/decimal.js';
import { filtered } from '../../db/sql.js';
import { fromCompany } from '../records/tables.js';
import { NOTE_WEIGHT } from './cargo.js';

/** The notes of the shipment `s` added up; with a warehouse, only those that came from it. */
const cargoFrom = (warehouseId) => sql`(
  select count(*) as notes, trim_scale(sum(weight.weight_kg)) as weight_kg,
    -sum((select sum(value) from stock_moves where company_id = note.company_id and source_id = note.id)) as cost
  from jsonb_array_elements_text(s.details -> 'deliveryNoteIds') note_id,
    lateral (select * from documents where company_id = s.company_id and id = note_id::uuid limit 1) note,
    lateral ${NOTE_WEIGHT} weight
  where ${warehouseId ? sql`note.details ->> 'warehouseId' = ${warehouseId}` : sql`true`}
  having count(*) > 0)`;

export async function readShipments(context, { from, to, warehouseId, vehicleId }) {
  const { timeZone, currencyDecimals } = context.company;
  const day = sql`coalesce(((s.results ->> 'departAt')::timestamptz at time zone ${timeZone})::date, s.date)`;
  const vehicle = sql`s.details ->> 'vehicleId'`;
  const trips = await filtered(fromCompany(context, 'documents as s'), [
    ['s.entity', '=', 'shipments'],
    [day, '>=', from],
    [day, '<=', to],
    [vehicle, '=', vehicleId],
  ])
    .crossJoinLateral(cargoFrom(warehouseId).as('cargo'))
    .select(['s.id as shipmentId', 's.number', 's.status', day.as('date'), vehicle.as('vehicleId')])
    .select(sql`s.details ->> 'driverLabel'`.as('driverLabel'))
    .selectAll('cargo')
    .orderBy('date', 'desc')
    .orderBy('s.seq', 'desc')
    .execute();
  const totals = {
    notes: trips.reduce((count, trip) => count + trip.notes, 0),
    weightKg: qtyText(sum(trips, (trip) => trip.weightKg)),
    cost: sum(trips, (trip) => trip.cost),
  };
  const shown = (row) => amountsAsText(row, ['cost'], currencyDecimals);
  return {
    rows: trips.map(shown),
    totals: shown(totals),
    charts: { shipmentsByDay: trips.map(({ date }) => ({ date, value: 1 })) },
  };
}
