import { sql } from 'kysely';
import { yearOf } from '../../../domain/dates.js';
import { documentNumber } from '../../../domain/documents/lifecycle.js';
import { runPrepared } from '../../db/prepared.js';

/** Taken inside the caller's transaction, so that a refusal gives the number back. */
export async function takeNumber({ db, company }, type, date) {
  const year = yearOf(date);
  const [{ serial }] = await runPrepared(
    db,
    sql`
      insert into counters (company_id, doc_type, year, next) values (${company.id}, ${type.entity}, ${year}, 2)
      on conflict (company_id, doc_type, year) do update set next = counters.next + 1
      returning next - 1 as serial`,
  );
  return documentNumber(type.prefix, year, serial);
}
