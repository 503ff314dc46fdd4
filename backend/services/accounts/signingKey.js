import { createSecretKey, randomBytes } from 'node:crypto';

/** Made on first start and kept in the database, so that restarts and further processes accept the same tokens. */
export async function loadSigningKey(db) {
  await db
    .insertInto('secrets')
    .values({ name: 'signing', value: randomBytes(32).toString('hex') })
    .onConflict((clash) => clash.doNothing())
    .execute();
  const { value } = await db
    .selectFrom('secrets')
    .select('value')
    .where('name', '=', 'signing')
    .executeTakeFirst();
  return createSecretKey(value, 'hex');
}
