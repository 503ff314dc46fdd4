/** Clears out the rows of a table whose `expiresAt` has passed, without waiting for any that are in use. */
export function dropExpired(db, table) {
  const expired = db.selectFrom(table).select('ctid').where('expiresAt', '<=', new Date());
  return db.deleteFrom(table).where('ctid', 'in', expired.forUpdate().skipLocked()).execute();
}
