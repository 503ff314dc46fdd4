// How much mail one address can be sent. The counts are in the database, so they hold across API processes.
import { addHours } from 'date-fns/addHours';
import { formatDistanceToNow } from 'date-fns/formatDistanceToNow';
import { sql } from 'kysely';
import { Refusal } from '../../../domain/refusal.js';
import { dropExpired } from './expiry.js';

const CODES = [
  { allowance: 'codes an hour', most: 10, hours: 1 },
  { allowance: 'codes a day', most: 30, hours: 24 },
];
const INVITATIONS = [{ allowance: 'invitations a day', most: 5, hours: 24 }];

export const tooOften = (what, until) =>
  new Refusal(429, 'too_often', `Too many ${what}. Try again in ${formatDistanceToNow(until)}.`);

const counter = (allowances, what) => async (db, email) => {
  await dropExpired(db, 'mailCounts');
  for (const { allowance, most, hours } of allowances) {
    const { sent, expiresAt } = await db
      .insertInto('mailCounts')
      .values({ email, allowance, sent: 1, expiresAt: addHours(new Date(), hours) })
      .onConflict((clash) =>
        clash.columns(['email', 'allowance']).doUpdateSet({ sent: sql`mail_counts.sent + 1` }),
      )
      .returningAll()
      .executeTakeFirst();
    if (sent > most) throw tooOften(what, expiresAt);
  }
};

export const countCode = counter(CODES, 'codes were asked for this address');

export const countInvitation = counter(INVITATIONS, 'invitations were sent to this address');

/** Whoever signs in with a code was not guessing, so their count starts again. */
export const forgiveCodes = (db, email) =>
  db
    .deleteFrom('mailCounts')
    .where('email', '=', email)
    .where(
      'allowance',
      'in',
      CODES.map(({ allowance }) => allowance),
    )
    .execute();
