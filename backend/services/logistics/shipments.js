// A shipment posts nothing: its notes took the goods out of stock. Each note points back to it with `shipmentId`.
import { sql } from 'kysely';
import { stands } from '../../../domain/documents/lifecycle.js';
import {
  ARRIVES_TOO_EARLY,
  shipment as shipmentType,
  timesAreInOrder,
} from '../../../domain/documents/shipment.js';
import { id } from '../../../domain/fields.js';
import { conflict, conflictInField, invalidField } from '../../../domain/refusal.js';
import { requireDocument, updateDocuments } from '../documents/rows.js';
import { readRecord } from '../masters/records.js';
import { relink } from '../records/links.js';
import { withNames } from '../records/names.js';
import { withCargo } from './cargo.js';
import { checkNotOnTrip, setVehicleStatus, vehicles } from './vehicles.js';

const assignNotes = (context, ids, shipmentId) => updateDocuments(context, ids, { results: { shipmentId } });

function notesOnlyIn(shipment, other) {
  const others = new Set(other?.deliveryNoteIds);
  return shipment?.deliveryNoteIds.filter((noteId) => !others.has(noteId)) ?? [];
}

async function checkNoteIsFree(context, note) {
  const refusal = (code, message) => conflictInField('deliveryNoteIds', code, message);
  if (note.status === 'draft')
    throw refusal('wrong_status', `Post the delivery note for ${note.customerName} before shipping it`);
  if (!stands(note))
    throw refusal('reversed', `${note.number} ${note.reversedById ? 'has been reversed' : 'is a reversal'}`);
  if (!note.shipmentId) return;
  const { number, vehiclePlate } = await withNames(
    context,
    await requireDocument(context, 'shipments', note.shipmentId),
  );
  throw refusal(
    'already_shipped',
    `${note.number} is already in ${number ?? `a shipment planned for ${vehiclePlate}`}`,
  );
}

async function checkPlan(context, shipment, { existing, find }) {
  for (const noteId of notesOnlyIn(shipment, existing))
    await checkNoteIsFree(context, find('delivery-notes', noteId));
  if (shipment.vehicleId !== existing?.vehicleId)
    await checkNotOnTrip(context, find('vehicles', shipment.vehicleId), 'vehicleId');
}

async function reassignNotes(context, shipment, before) {
  await assignNotes(context, notesOnlyIn(before, shipment), null);
  await assignNotes(context, notesOnlyIn(shipment, before), shipment.id);
}

/** When a step happened: now, unless an earlier time was given. */
function timeOfStep({ now }, input, field) {
  const time = new Date(input[field] ?? now);
  if (time > now) throw invalidField(field, 'That time is in the future');
  return time;
}

async function depart(context, shipment, input) {
  const departAt = timeOfStep(context, input, 'departAt');
  if (!shipment.deliveryNoteIds.length) throw conflict('empty', 'This shipment has no delivery notes left');
  const vehicle = await readRecord(context, vehicles, shipment.vehicleId);
  await checkNotOnTrip(context, vehicle, 'vehicleId');
  if (vehicle.status === 'maintenance') {
    const message = `${vehicle.plate} is in maintenance`;
    throw conflictInField('vehicleId', 'in_maintenance', message);
  }
  await setVehicleStatus(context, vehicle.id, 'on_trip');
  await updateDocuments(context, shipment.deliveryNoteIds, { status: 'shipped' });
  return { results: { departAt } };
}

async function arrive(context, shipment, input) {
  const arriveAt = timeOfStep(context, input, 'arriveAt');
  if (!timesAreInOrder({ ...shipment, arriveAt })) throw invalidField('arriveAt', ARRIVES_TOO_EARLY);
  await setVehicleStatus(context, shipment.vehicleId, 'available');
  await updateDocuments(context, shipment.deliveryNoteIds, { status: 'delivered' });
  return { results: { arriveAt } };
}

/** Takes a note that is being reversed out of its shipment. Gives the changes for the note. */
export async function leaveShipment(context, note) {
  if (!note.shipmentId) return;
  await updateDocuments(context, [note.shipmentId], {
    details: sql`jsonb_set(details, '{deliveryNoteIds}', (details -> 'deliveryNoteIds') - ${note.id}::text)`,
  });
  await relink(context, 'shipments', [{ id: note.shipmentId, before: { deliveryNoteIds: [note.id] } }]);
  return { results: { shipmentId: null } };
}

export const shipments = {
  ...shipmentType,
  filters: { vehicleId: id },
  searchedBy: ['vehicleId'],
  prepare: checkPlan,
  present: withCargo,
  afterSave: reassignNotes,
  beforeDelete: (context, shipment) => assignNotes(context, shipment.deliveryNoteIds, null),
  actions: { depart, arrive },
};
