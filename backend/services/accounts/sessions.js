import { hash, randomBytes, randomUUID } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import jwt from 'jsonwebtoken';
import { notFound, notSignedIn, Refusal } from '../../../domain/refusal.js';
import { SESSION_ENDED } from '../../../domain/signIn.js';
import { dropExpired } from './expiry.js';
import { companiesOf, readMe } from './users.js';

const ACCESS_TOKEN_LIFE = '30m';
const REFRESH_TOKEN_DAYS = 90;

const hashOf = (token) => hash('sha256', token);

export const noLongerMember = () =>
  new Refusal(401, 'not_a_member', 'You are no longer a member of this company');

/** Both tokens, with what `GET /me` gives, so that a weak signal has one request fewer to survive. */
async function issueTokens({ db, signingKey }, { userId, sessionId, generation }, company) {
  const refreshToken = randomBytes(32).toString('base64url');
  const companyId = company?.id;
  const expiresAt = addDays(new Date(), REFRESH_TOKEN_DAYS);
  if (company)
    await db.updateTable('users').set({ lastCompanyId: companyId }).where('id', '=', userId).execute();
  await db
    .insertInto('refreshTokens')
    .values({ tokenHash: hashOf(refreshToken), sessionId, generation, userId, companyId, expiresAt })
    .execute();
  const claims = { sid: sessionId, companyId, role: company?.role };
  return {
    accessToken: jwt.sign(claims, signingKey, { subject: userId, expiresIn: ACCESS_TOKEN_LIFE }),
    refreshToken,
    ...(await readMe(db, userId)),
  };
}

/** The company that the user last worked in or, failing that, the one they joined first. */
async function usualCompany(db, userId) {
  const user = await db
    .selectFrom('users')
    .select('lastCompanyId')
    .where('id', '=', userId)
    .executeTakeFirst();
  const companies = await companiesOf(db, userId).orderBy('m.createdAt').execute();
  return companies.find(({ id }) => id === user.lastCompanyId) ?? companies[0];
}

export async function startSession(runtime, userId, company) {
  await dropExpired(runtime.db, 'refreshTokens');
  const session = { userId, sessionId: randomUUID(), generation: 0 };
  return issueTokens(runtime, session, company ?? (await usualCompany(runtime.db, userId)));
}

/** Hands `work` a refresh token's row, if it is still good, under its user's lock: no refresh outlives a sign-out. */
const withToken = (runtime, refreshToken, work) =>
  runtime.db.transaction().execute(async (db) => {
    const token = db
      .selectFrom('refreshTokens')
      .where('tokenHash', '=', hashOf(refreshToken))
      .where('expiresAt', '>', new Date());
    await db
      .selectFrom('users')
      .select('id')
      .where('id', '=', token.select('userId'))
      .forNoKeyUpdate()
      .execute();
    return work(db, await token.selectAll().executeTakeFirst());
  });

/**
 * A refresh token stays good until one issued after it has been used. So a lost reply, or two tabs refreshing at once,
 * signs nobody out.
 */
export const refreshSession = (runtime, { refreshToken, companyId: wantedId }) =>
  withToken(runtime, refreshToken, async (db, token) => {
    if (!token) throw notSignedIn(SESSION_ENDED);
    const { userId, sessionId, generation } = token;
    const companyId = wantedId ?? token.companyId;
    const company = companyId
      ? await companiesOf(db, userId).where('c.id', '=', companyId).executeTakeFirst()
      : await usualCompany(db, userId);
    if (companyId && !company) throw companyId === token.companyId ? noLongerMember() : notFound('company');

    await db
      .deleteFrom('refreshTokens')
      .where('sessionId', '=', sessionId)
      .where('generation', '<', generation)
      .execute();
    return issueTokens({ ...runtime, db }, { userId, sessionId, generation: generation + 1 }, company);
  });

export const endSession = (runtime, { refreshToken }) =>
  withToken(runtime, refreshToken, async (db, token) => {
    if (token) await db.deleteFrom('refreshTokens').where('sessionId', '=', token.sessionId).execute();
  });

export async function requireSession(db, sessionId) {
  const tokens = db.selectFrom('refreshTokens').select('sessionId').where('sessionId', '=', sessionId);
  if (!(await tokens.limit(1).executeTakeFirst())) throw notSignedIn(SESSION_ENDED);
}

export function readAccessToken({ signingKey }, token) {
  try {
    const {
      sub: userId,
      sid: sessionId,
      companyId,
    } = jwt.verify(token, signingKey, { algorithms: ['HS256'] });
    return { userId, sessionId, companyId };
  } catch {
    throw notSignedIn();
  }
}
