import { setImmediate as letOthersIn } from 'node:timers/promises';
import { sql } from 'kysely';
import { companyKey, rowsOf } from '../../db/sql.js';

const everySeries = (company) => sql`
  select doc_type as entity, year from counters where company_id = ${companyKey(company)}
  union select entity, extract(year from date)::int
  from (select distinct entity, date from documents where company_id = ${companyKey(company)}) days`;

const isUnbroken = (company, { entity, year }) => sql`
  select coalesce(
      (select next - 1 from counters where (company_id, doc_type, year) = (${companyKey(company)}, ${entity}, ${year})), 0
    ) = all(array[count(*), count(distinct serial), coalesce(max(serial), 0)]) as ok
  from (
    select split_part(number, '-', 3)::int as serial from documents
    where company_id = ${companyKey(company)} and entity = ${entity} and number like ${`%-${year}-%`}
      and date between make_date(${year}, 1, 1) and make_date(${year}, 12, 31)) numbered`;

/** How many series of numbers, one for each type and year, have a gap or a repeat. */
export async function countBrokenSeries({ db, company }) {
  let broken = 0;
  for (const series of await rowsOf(db, everySeries(company))) {
    await letOthersIn();
    const [{ ok }] = await rowsOf(db, isUnbroken(company, series));
    if (!ok) broken++;
  }
  return broken;
}
