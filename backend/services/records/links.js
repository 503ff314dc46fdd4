import { sql } from 'kysely';
import { ENTITIES, referencesIn } from '../../../domain/references.js';
import { counted, listed } from '../../../domain/words.js';
import { companyKey, isAnyOf, rowsOf, tableOf } from '../../db/sql.js';

const targetsOf = (record) =>
  new Set(referencesIn(record).flatMap(({ entity, ids }) => (entity === 'users' ? [] : ids)));

const linksOnlyIn = (ownerId, targets, others) =>
  [...targets].filter((targetId) => !others.has(targetId)).map((targetId) => ({ ownerId, targetId }));

/** Records what saved records point to. A change is `{id, before, after}`; a new record has no `before`. */
export async function relink({ db, company }, entity, changes) {
  const sides = changes.map(({ id, before, after }) => ({
    id,
    before: targetsOf(before),
    after: targetsOf(after),
  }));
  const added = sides.flatMap(({ id, before, after }) => linksOnlyIn(id, after, before));
  const dropped = sides.flatMap(({ id, before, after }) => linksOnlyIn(id, before, after));
  const table = (links) => tableOf('link', links, { targetId: 'uuid', ownerId: 'uuid' });
  if (dropped.length) {
    await sql`
      delete from record_links l using ${table(dropped)}
      where (l.company_id, l.target_id, l.owner_entity, l.owner_id)
        = (${company.id}, link.target_id, ${entity}, link.owner_id)`.execute(db);
  }
  if (added.length) {
    await sql`
      insert into record_links (company_id, owner_entity, target_id, owner_id)
      select ${company.id}, ${entity}, link.* from ${table(added)} on conflict do nothing`.execute(db);
  }
}

/**
 * For a query on documents. A count has no links to the products that it froze, since writing them would take longer
 * than the freeze. Whatever brought their stock in has links to them.
 */
export const countsProduct = (productId) => sql`exists (select from count_lines l
  where (l.company_id, l.count_id, l.product_id) = (documents.company_id, documents.id, ${productId}) offset 0)`;

/** How many records of each entity point to each of some records, as `{id, entity, count}`. */
export const usesOfEach = ({ db, company }, ids) =>
  rowsOf(
    db,
    sql`
      select id, entity, count(*) from (
        select target_id as id, owner_entity as entity, owner_id from record_links
        where company_id = ${companyKey(company)} and ${isAnyOf('targetId', ids)}
        union
        select product_id, entity, d.id from documents d, lateral (
          select product_id from count_lines l
          where (l.company_id, l.count_id) = (d.company_id, d.id) and ${isAnyOf('productId', ids)} offset 0) counted
        where company_id = ${companyKey(company)} and entity = 'stock-counts'
      ) uses group by id, entity order by entity`,
  );

export const usesOf = (context, id) => usesOfEach(context, [id]);

/** "Used in 3 documents" or, where only other lists use it, "Used in 2 products". */
export function usedInMessage(uses) {
  const documents = uses.reduce(
    (total, { entity, count }) => total + (ENTITIES[entity].isDocument ? count : 0),
    0,
  );
  if (documents) return `Used in ${counted(documents, 'document')}`;
  return `Used in ${listed(uses.map(({ entity, count }) => counted(count, ENTITIES[entity].noun)))}`;
}
