import { z } from 'zod';
import { choice, optional, positive, text } from '../fields.js';

export const VEHICLE_STATUSES = ['available', 'on_trip', 'maintenance'];

export const vehicleSchema = z.object({
  plate: text(30),
  capacityKg: optional(positive),
  status: optional(choice(VEHICLE_STATUSES), 'available'),
});
