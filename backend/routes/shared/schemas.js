// The parts of a request that many routes share.
import { z } from 'zod';
import { date, id, text, wholeNumber } from '../../../domain/fields.js';
import { LIMITS } from '../../../domain/limits.js';

const blankAsMissing = (field) =>
  z.preprocess((value) => (String(value).trim() === '' ? undefined : value), field.optional());

/** Query parameters, all optional. */
export const queryOf = (fields) =>
  z.object(Object.fromEntries(Object.entries(fields).map(([name, field]) => [name, blankAsMissing(field)])));

export const listQuery = (filters = {}) =>
  queryOf({ cursor: text(8000), q: text(), ...filters }).extend({
    limit: wholeNumber(1, LIMITS.pageSize).default(100),
  });

export const DATE_RANGE = { from: date, to: date };

export const version = wholeNumber(1, 2 ** 31 - 1).nullish();

export const createBody = (schema) => schema.safeExtend({ id: id.optional() });

/** How a PUT is documented. It is checked once merged with the record, since it may omit any field. */
export const changeBody = (schema) => ({
  body: z.looseObject({ version }),
  documentedBody: z.object(schema.shape).partial().extend({ version }),
});
