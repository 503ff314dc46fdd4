import { z } from 'zod';
import { optional, text, wholeNumber } from '../fields.js';

export const supplierSchema = z.object({ name: text(), paymentTermDays: optional(wholeNumber(0, 3650), 0) });
