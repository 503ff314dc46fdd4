import { z } from 'zod';
import { choice, flag, id, list, notNegative, optional, positive, text } from '../fields.js';

export const unitSchema = z.object({ code: text(30), name: optional(text()) });

export const categorySchema = z.object({ name: text(), parentId: optional(id) });

export const PRODUCT_TYPES = ['goods', 'service'];

export const productSchema = z.object({
  code: text(60),
  name: text(),
  type: optional(choice(PRODUCT_TYPES), 'goods'),
  categoryId: optional(id),
  baseUnitId: id,
  conversions: optional(
    list(z.object({ unitId: id, factorToBase: positive }), { most: 50, noun: 'unit' }),
    [],
  ),
  reorderLevel: optional(notNegative),
  defaultShelfId: optional(id),
  barcode: optional(text(100)),
  weightKg: optional(notNegative),
  archived: optional(flag, false),
});

/** Why a product cannot be stocked, counted or moved, if it cannot. */
export const stockProblem = ({ type, name }) =>
  type === 'service' ? `${name} is a service, so it has no stock` : null;
