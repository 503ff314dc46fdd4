import { sql } from 'kysely';
import { id } from '../../../domain/fields.js';
import { HEADER_FIELDS } from './rows.js';

/** The `conditions` for filters on fields that the server sets. */
export const inHeader = (...fields) =>
  Object.fromEntries(
    fields.map((field) => [field, (value) => sql`${HEADER_FIELDS} ->> ${sql.lit(field)} = ${value}`]),
  );

/** Every list can find a reversal by its original, and the other way round. */
export const withReversalFilters = (type) => ({
  ...type,
  filters: { ...type.filters, reversalOfId: id, reversedById: id },
  conditions: {
    ...type.conditions,
    reversalOfId: (originalId) => sql`reversal_of_id = ${originalId}`,
    reversedById: (reversalId) => sql`reversed_by_id = ${reversalId}`,
  },
});
