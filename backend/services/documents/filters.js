import { sql } from 'kysely';
import { id } from '../../../domain/fields.js';

/** The `conditions` for filters on what a document's actions have worked out. */
export const inResults = (...fields) =>
  Object.fromEntries(
    fields.map((field) => [field, (value) => sql`results ->> ${sql.lit(field)} = ${value}`]),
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
