import { z } from 'zod';
import { id, list, optional, positive, text } from '../fields.js';

export const COMPONENT_LIST = { most: 1000, noun: 'component' };

/** `outputQty` is in the product's base unit. A `variant` tells the recipes of one product apart. */
export const recipeSchema = z.object({
  productId: id,
  variant: optional(text(60)),
  outputQty: positive,
  components: list(z.object({ productId: id, qty: positive, unitId: optional(id) }), {
    ...COMPONENT_LIST,
    least: 1,
  }),
});
