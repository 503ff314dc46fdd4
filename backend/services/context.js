// A context is what every service takes first: the database, the company, the person acting and the time.
import { dayOf } from '../../domain/dates.js';
import { can } from '../../domain/roles.js';
import { runPrepared } from '../db/prepared.js';

export function companyContext(db, company, user) {
  const now = new Date();
  return {
    db,
    company,
    user,
    now,
    today: dayOf(now, company.timeZone),
    can: (permission) => can(user.role, permission),
    postedIds: new Set(),
  };
}

/** Runs a write in one transaction that holds the company's lock, so that a company's writes never race. */
export const withCompanyLock = ({ db, company, user }, write) =>
  db.transaction().execute(async (transaction) => {
    const locked = transaction
      .selectFrom('companies')
      .selectAll()
      .where('id', '=', company.id)
      .forNoKeyUpdate();
    const [current] = await runPrepared(transaction, locked);
    return write(companyContext(transaction, current, user));
  });
