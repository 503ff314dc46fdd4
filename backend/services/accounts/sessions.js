import { hash, randomBytes, randomUUID } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import jwt from 'jsonwebtoken';
import { notFound, notSignedIn } from '../../../domain/refusal.js';
import { companiesOf } from './users.js';

const ACCESS_TOKEN_LIFE = '30m';
const REFRESH_TOKEN_DAYS = 90;

const hashOf = (token) => hash('sha256', token);

async function issueTokens({ db, signingKey }, { userId, sessionId, generation }, company) {
  const refreshToken = randomBytes(32).toString('base64url');
  const [companyId, now] = [company?.id, new Date()];
  const expiresAt = addDays(now, REFRESH_TOKEN_DAYS);
  await db.deleteFrom('refreshTokens').where('userId', '=', userId).where('expiresAt', '<', now).execute();
  await db
    .insertInto('refreshTokens')
    .values({ tokenHash: hashOf(refreshToken), sessionId, generation, userId, companyId, expiresAt })
    .execute();
  if (company)
    await db.updateTable('users').set({ lastCompanyId: companyId }).where('id', '=', userId).execute();
  const claims = { companyId, role: company?.role };
  return {
    accessToken: jwt.sign(claims, signingKey, { subject: userId, expiresIn: ACCESS_TOKEN_LIFE }),
    refreshToken,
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
  const session = { userId, sessionId: randomUUID(), generation: 0 };
  return issueTokens(runtime, session, company ?? (await usualCompany(runtime.db, userId)));
}

/**
 * A refresh token stays good until one issued after it has been used. So a lost reply, or two tabs refreshing at once,
 * signs nobody out.
 */
export async function refreshSession(runtime, { refreshToken, companyId: wantedId }) {
  const { db } = runtime;
  const token = await db
    .selectFrom('refreshTokens')
    .selectAll()
    .where('tokenHash', '=', hashOf(refreshToken))
    .where('expiresAt', '>', new Date())
    .executeTakeFirst();
  if (!token) throw notSignedIn('Your session has ended. Sign in again.');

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
  return issueTokens(runtime, { userId, sessionId, generation: generation + 1 }, company);
}

export async function endSession({ db }, { refreshToken }) {
  const session = db
    .selectFrom('refreshTokens')
    .select('sessionId')
    .where('tokenHash', '=', hashOf(refreshToken));
  await db.deleteFrom('refreshTokens').where('sessionId', 'in', session).execute();
}

export const noLongerMember = () => notSignedIn('You are no longer a member of this company');

export function readAccessToken({ signingKey }, token) {
  try {
    const { sub: userId, companyId } = jwt.verify(token, signingKey, { algorithms: ['HS256'] });
    return { userId, companyId };
  } catch {
    throw notSignedIn();
  }
}
