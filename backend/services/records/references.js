import { groupBy } from '../../../domain/collections.js';
import { ENTITIES, referencesIn } from '../../../domain/references.js';
import { invalidField } from '../../../domain/refusal.js';
import { isAnyOf } from '../../db/sql.js';
import { DOCUMENT_COLUMNS, documentOf } from '../documents/rows.js';
import { fromCompany, tableFor } from './tables.js';

async function loadRecords(context, entity, ids) {
  const query = fromCompany(context, tableFor(entity)).where(isAnyOf('id', ids));
  if (!ENTITIES[entity].isDocument) return query.selectAll().execute();
  return (await query.select(DOCUMENT_COLUMNS).where('entity', '=', entity).execute()).map(documentOf);
}

/**
 * Loads every record that the input points to, and refuses an id that is not one of this company's.
 * Gives a lookup: `find('products', id)`.
 */
export async function resolveReferences(context, input) {
  const found = new Map();
  for (const [entity, references] of groupBy(referencesIn(input), (reference) => reference.entity)) {
    const records = await loadRecords(context, entity, new Set(references.flatMap(({ ids }) => ids)));
    for (const record of records) found.set(`${entity}/${record.id}`, record);
    const unknown = references.find(({ ids }) => ids.some((id) => !found.has(`${entity}/${id}`)));
    if (unknown)
      throw invalidField(unknown.prefix + unknown.field, `That ${ENTITIES[entity].noun} does not exist`);
  }
  return (entity, id) => found.get(`${entity}/${id}`);
}
