import { z } from 'zod';
import { id, optional, text } from '../fields.js';

export const GENERAL_SHELF = 'GENERAL';

export const warehouseSchema = z.object({ name: text(), address: optional(text(500)) });

export const shelfSchema = z.object({ warehouseId: id, code: text(60) });

/** Why a shelf cannot hold a warehouse's goods, if it cannot. */
export const shelfProblem = (shelf, warehouseId) =>
  shelf.warehouseId === warehouseId ? null : `Shelf ${shelf.code} is in another warehouse`;
