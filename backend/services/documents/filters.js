import { sql } from 'kysely';
import { id } from '../../../domain/fields.js';

/** The `conditions` for filters on fields that the server sets. A reversal has its original's results as its details. */
export const inHeader = (...fields) =>
  Object.fromEntries(
    fields.map((field) => [field, (value) => sql`(details || results) ->> ${sql.lit(field)} = ${value}`]),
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
