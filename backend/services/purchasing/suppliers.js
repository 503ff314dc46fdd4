import { supplierSchema } from '../../../domain/masters/supplier.js';

// Two suppliers may share a name.
export const suppliers = { entity: 'suppliers', schema: supplierSchema, namedBy: 'name', uniqueWithin: 'id' };
