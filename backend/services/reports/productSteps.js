// Reads that cover every product go in short steps, so that other people post in between.
import { setImmediate as letOthersIn } from 'node:timers/promises';
import { sql } from 'kysely';
import { sum } from '../../../domain/decimal.js';
import { companyKey, rowsOf } from '../../db/sql.js';

/** Adds up the one row that each `select(inStep)` gives. `inStep(column)` is SQL for that step's products. */
export async function sumOverProducts({ db, company }, stepSize, select) {
  const parts = [];
  for (let first = '00000000-0000-0000-0000-000000000000'; first; await letOthersIn()) {
    const [next] = await rowsOf(
      db,
      sql`select id from products where company_id = ${companyKey(company)} and id >= ${first}
        order by id offset ${stepSize} limit 1`,
    );
    const inStep = (column) => sql`company_id = ${companyKey(company)} and ${sql.ref(column)} >= ${first}
      and ${next ? sql`${sql.ref(column)} < ${next.id}` : sql`true`}`;
    parts.push(...(await rowsOf(db, select(inStep))));
    first = next?.id;
  }
  return Object.fromEntries(
    Object.keys(parts[0]).map((name) => [name, sum(parts, (part) => String(part[name] ?? 0)).toString()]),
  );
}
