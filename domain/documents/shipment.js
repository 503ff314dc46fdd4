import { z } from 'zod';
import { unique } from '../collections.js';
import { date, id, instant, list, optional, text } from '../fields.js';

export const ARRIVES_TOO_EARLY = 'The arrival cannot be before the departure';

export const timesAreInOrder = ({ departAt, arriveAt }) =>
  !departAt || !arriveAt || new Date(departAt) <= new Date(arriveAt);

const noteIds = list(id, { least: 1, most: 1000, noun: 'delivery note' }).refine(
  (ids) => unique(ids).length === ids.length,
  'Add each delivery note only once',
);

/** `departAt` and `arriveAt` are the plan, until Depart and Arrive replace them with what happened. */
export const shipment = {
  entity: 'shipments',
  prefix: 'SH',
  initialStatus: 'planned',
  statuses: ['planned', 'in_transit', 'delivered'],
  transitions: {
    depart: { from: ['planned'], to: 'in_transit', input: z.object({ departAt: optional(instant) }) },
    arrive: { from: ['in_transit'], to: 'delivered', input: z.object({ arriveAt: optional(instant) }) },
  },
  schema: z
    .object({
      deliveryNoteIds: noteIds,
      vehicleId: id,
      driverLabel: optional(text()),
      date: optional(date),
      departAt: optional(instant),
      arriveAt: optional(instant),
    })
    .refine(timesAreInOrder, { path: ['arriveAt'], message: ARRIVES_TOO_EARLY }),
};
