import { sql } from 'kysely';
import { MASTER_LISTS } from '../../../domain/masters/lists.js';
import { rowsOf } from '../../db/sql.js';
import { tableFor } from '../records/tables.js';

/** `partOf`, in SQL. */
export const PART = sql`left(id::text, 1)`;

/** For each part of each master list, a stamp that changes when a record in it is added, changed or deleted. */
export async function masterStamps({ db, company }) {
  const queries = MASTER_LISTS.map(
    (entity) => sql`
      select ${sql.lit(entity)} as entity, ${PART} as part,
        left(md5(concat_ws(' ', count(*), sum(version), max(created_at))), 8) as stamp
      from ${sql.table(tableFor(entity))} where company_id = ${company.id} group by 2`,
  );
  const stamps = Object.fromEntries(MASTER_LISTS.map((entity) => [entity, {}]));
  for (const { entity, part, stamp } of await rowsOf(db, sql.join(queries, sql` union all `)))
    stamps[entity][part] = stamp;
  return stamps;
}
