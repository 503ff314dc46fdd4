import { sql } from 'kysely';
import { groupBy, unique } from '../../../domain/collections.js';
import { ENTITIES, REFERENCES, referencesIn } from '../../../domain/references.js';
import { runPrepared } from '../../db/prepared.js';
import { companyKey, unsizedTableOf } from '../../db/sql.js';
import { tableFor } from './tables.js';

// Labels that are not a column of the record `r` itself.
const BORROWED_LABELS = {
  'products.unit': sql`(select code from units where company_id = r.company_id and id = r.base_unit_id)`,
};

/** One value: the labels of each id, in the order of the ids. */
function labelsQuery(company, entity, ids) {
  const labels = ENTITIES[entity].labels.map(
    (label) => BORROWED_LABELS[`${entity}.${label}`] ?? sql.ref(`r.${label}`),
  );
  // People belong to no one company, and only the server writes their ids.
  const scope = entity === 'users' ? sql`true` : sql`r.company_id = ${companyKey(company)}`;
  return sql`(
    select json_agg((select array[${sql.join(labels)}] from ${sql.table(tableFor(entity))} r
      where ${scope} and r.id = wanted.id))
    from ${unsizedTableOf(
      'wanted',
      ids.map((id) => ({ id })),
      { id: 'uuid' },
    )})`;
}

/** Puts names beside the ids anywhere in `reply`, such as `productName` beside `productId`, with one query. */
export async function withNames({ db, company }, reply) {
  const unnamed = referencesIn(reply).filter(
    ({ holder, field }) => !(REFERENCES.get(field).nameKeys[0] in holder),
  );
  if (!unnamed.length) return reply;
  // Sorted, so that replies of one shape share one prepared statement.
  const groups = [...groupBy(unnamed, ({ entity }) => entity)]
    .map(([entity, references]) => ({
      entity,
      references,
      wanted: unique(references.flatMap(({ ids }) => ids)),
    }))
    .sort((a, b) => (a.entity < b.entity ? -1 : 1));
  const queries = groups.map(({ entity, wanted }) => labelsQuery(company, entity, wanted));
  const [{ found }] = await runPrepared(db, sql`select json_build_array(${sql.join(queries)}) as found`);

  groups.forEach(({ references, wanted }, group) => {
    const labels = new Map(wanted.map((id, index) => [id, found[group][index]]));
    for (const { holder, field, ids } of references) {
      const { nameKeys, many } = REFERENCES.get(field);
      nameKeys.forEach((key, index) => {
        const nameOf = (id) => labels.get(id)?.[index] ?? null;
        holder[key] = many ? ids.map(nameOf) : nameOf(ids[0]);
      });
    }
  });
  return reply;
}

/** SQL for a label from a short list, which is read once and not row by row. */
export const labelIn = (company, table, label, idColumn) => sql`(
  select jsonb_object_agg(id, ${sql.ref(label)}) from ${sql.table(table)} where company_id = ${companyKey(company)}
) ->> ${sql.ref(idColumn)}::text`;
