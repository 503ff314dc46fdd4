import { sql } from 'kysely';
import { indexBy } from '../../../domain/collections.js';
import { qtyText, sum } from '../../../domain/decimal.js';
import { weightWarnings } from '../../../domain/logistics/weight.js';
import { isAnyOf } from '../../db/sql.js';
import { fromCompany } from '../records/tables.js';

/** What the delivery note `note` weighs, and whether every product on it has a weight. */
export const NOTE_WEIGHT = sql`(
  select trim_scale(round(coalesce(sum((line ->> 'qtyBase')::numeric * p.weight_kg), 0), 6)) as weight_kg,
    bool_and(p.weight_kg is not null) as is_weighed
  from json_array_elements(note.lines) line, lateral (
    select weight_kg from products where company_id = note.company_id and id = (line ->> 'productId')::uuid limit 1) p)`;

const weighedNotes = async (context, ids) =>
  indexBy(
    await fromCompany(context, 'documents as note')
      .crossJoinLateral(NOTE_WEIGHT.as('weight'))
      .select(['note.id', 'note.number', 'weightKg', 'isWeighed'])
      .select(['customerName', 'destination'].map((field) => sql`details ->> ${sql.lit(field)}`.as(field)))
      .where(isAnyOf('note.id', ids))
      .execute(),
  );

/** Gives each shipment its `notes`, their `weightKg`, the vehicle's `capacityKg` and any `warnings`. */
export async function withCargo(context, shipments) {
  const noteIds = shipments.flatMap((shipment) => shipment.deliveryNoteIds);
  const vehicleIds = shipments.map((shipment) => shipment.vehicleId);
  const notesById = await weighedNotes(context, noteIds);
  const fleet = indexBy(
    await fromCompany(context, 'vehicles').selectAll().where(isAnyOf('id', vehicleIds)).execute(),
  );
  return shipments.map((shipment) => {
    const vehicle = fleet.get(shipment.vehicleId);
    const notes = shipment.deliveryNoteIds.map((id) => notesById.get(id));
    const weightKg = qtyText(sum(notes, (note) => note.weightKg));
    return {
      ...shipment,
      notes,
      weightKg,
      capacityKg: vehicle.capacityKg,
      warnings: weightWarnings(weightKg, vehicle),
    };
  });
}
