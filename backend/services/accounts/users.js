import { randomUUID } from 'node:crypto';

/** The user with this address, made if there is none yet. */
export const userWithEmail = (db, email) =>
  db
    .insertInto('users')
    .values({ id: randomUUID(), email })
    .onConflict((clash) => clash.column('email').doUpdateSet({ email }))
    .returningAll()
    .executeTakeFirst();

/** Companies `c` that the user is an active member of, each with the user's `role`. */
export const companiesOf = (db, userId) =>
  db
    .selectFrom('members as m')
    .innerJoin('companies as c', 'c.id', 'm.companyId')
    .select('m.role')
    .selectAll('c')
    .where('m.userId', '=', userId)
    .where('m.active', '=', true);

export const companyOf = ({ fingerprint, lastMoveSeq, lastEntrySeq, ...company }) => company;

export const readUser = (db, userId) =>
  db.selectFrom('users').select(['id', 'email']).where('id', '=', userId).executeTakeFirst();

export async function readMe(db, userId) {
  const companies = await companiesOf(db, userId).orderBy('c.name').execute();
  return { user: await readUser(db, userId), companies: companies.map(companyOf) };
}
