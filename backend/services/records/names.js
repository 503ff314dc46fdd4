import { sql } from 'kysely';
import { groupBy } from '../../../domain/collections.js';
import { ENTITIES, REFERENCES, referencesIn } from '../../../domain/references.js';
import { rowsOf } from '../../db/sql.js';
import { tableFor } from './tables.js';

// Labels that are not a column of the record `r` itself.
const BORROWED_LABELS = {
  'products.unit': sql`(select code from units where company_id = r.company_id and id = r.base_unit_id)`,
};

function labelsQuery(company, entity, ids) {
  const labels = ENTITIES[entity].labels.map(
    (label) => BORROWED_LABELS[`${entity}.${label}`] ?? sql.ref(`r.${label}`),
  );
  // People belong to no one company, and only the server writes their ids.
  const scope = entity === 'users' ? sql`true` : sql`r.company_id = ${company.id}`;
  return sql`
    select ${sql.lit(entity)} as entity, wanted.id,
      (select json_build_array(${sql.join(labels)}) from ${sql.table(tableFor(entity))} r
        where ${scope} and r.id = wanted.id) as labels
    from unnest(${[...new Set(ids)]}::uuid[]) as wanted(id)`;
}

/** Puts names beside the ids anywhere in `reply`, such as `productName` beside `productId`, with one query. */
export async function withNames({ db, company }, reply) {
  const references = referencesIn(reply).filter(
    ({ holder, field }) => !(REFERENCES.get(field).nameKeys[0] in holder),
  );
  if (!references.length) return reply;
  const queries = [...groupBy(references, ({ entity }) => entity)].map(([entity, group]) =>
    labelsQuery(
      company,
      entity,
      group.flatMap(({ ids }) => ids),
    ),
  );
  const rows = await rowsOf(db, sql.join(queries, sql` union all `));
  const labels = new Map(rows.map((row) => [`${row.entity}/${row.id}`, row.labels]));
  for (const { holder, field, entity, ids } of references) {
    const { nameKeys, many } = REFERENCES.get(field);
    nameKeys.forEach((key, index) => {
      const names = ids.map((id) => labels.get(`${entity}/${id}`)?.[index] ?? null);
      holder[key] = many ? names : names[0];
    });
  }
  return reply;
}
