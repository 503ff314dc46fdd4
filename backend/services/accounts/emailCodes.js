import { createHmac, randomInt } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import { sql } from 'kysely';
import { Refusal } from '../../../domain/refusal.js';
import { CODE_MINUTES } from '../../../domain/signIn.js';
import { dropExpired } from './expiry.js';
import { countCode, forgiveCodes } from './mailLimits.js';
import { startSession } from './sessions.js';
import { userWithEmail } from './users.js';

const MOST_TRIES = 5;

const hashOf = (signingKey, email, code) =>
  createHmac('sha256', signingKey).update(`${email} ${code}`).digest('hex');

export async function sendCode({ db, signingKey, mailer }, { email }) {
  await countCode(db, email);
  await dropExpired(db, 'signInCodes');
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const fresh = {
    codeHash: hashOf(signingKey, email, code),
    tries: 0,
    expiresAt: addMinutes(new Date(), CODE_MINUTES),
  };
  await db
    .insertInto('signInCodes')
    .values({ email, ...fresh })
    .onConflict((clash) => clash.column('email').doUpdateSet(fresh))
    .execute();
  await mailer.sendCode(email, code);
  return { delivery: mailer.delivery };
}

export async function signInWithCode(runtime, { email, code }) {
  const { db, signingKey } = runtime;
  // Counting the try first keeps guesses sent at once within the limit too.
  const mayTry = await db
    .updateTable('signInCodes')
    .set({ tries: sql`tries + 1` })
    .where('email', '=', email)
    .where('tries', '<', MOST_TRIES)
    .where('expiresAt', '>', new Date())
    .returning('email')
    .executeTakeFirst();
  const spend = db
    .deleteFrom('signInCodes')
    .where('email', '=', email)
    .where('codeHash', '=', hashOf(signingKey, email, code));
  if (!mayTry || !(await spend.returning('email').executeTakeFirst())) {
    const message = 'That code is wrong or has expired. Check it, or ask for a new one.';
    throw new Refusal(401, 'wrong_code', message, { code: message });
  }
  await forgiveCodes(db, email);
  return startSession(runtime, (await userWithEmail(db, email)).id);
}
