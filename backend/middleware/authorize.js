import { forbidden } from '../../domain/refusal.js';
import { can, roleMessage } from '../../domain/roles.js';
import { MEMBERSHIP_HEADER, membershipStamp } from '../../domain/signIn.js';
import { runPrepared } from '../db/prepared.js';
import { noLongerMember, readAccessToken, requireSession } from '../services/accounts/sessions.js';
import { companiesOf } from '../services/accounts/users.js';
import { companyContext } from '../services/context.js';

/** These routes can add a passkey or start a session, so an access token that outlives a sign-out is not enough. */
async function userContext(runtime, { userId, sessionId }) {
  await requireSession(runtime.db, sessionId);
  return { runtime, user: { id: userId } };
}

/** The token names the company, but membership and role are read afresh. */
async function memberContext(runtime, { userId, companyId }) {
  if (!companyId) throw forbidden('Create a company or join one first');
  const { db } = runtime;
  const [membership] = await runPrepared(db, companiesOf(db, userId).where('c.id', '=', companyId));
  if (!membership) throw noLongerMember();
  const { role, ...company } = membership;
  return { ...companyContext(db, company, { id: userId, role }), runtime };
}

function contextFor(runtime, permission, authorization = '') {
  if (permission === 'anyone') return { runtime };
  const claims = readAccessToken(runtime, authorization.replace(/^Bearer /i, ''));
  return permission === 'signed-in' ? userContext(runtime, claims) : memberContext(runtime, claims);
}

/** `permission` is one from the role table, or `anyone`, or `signed-in` for a user who needs no company. */
export const authorize = (runtime, permission) => async (request, response, next) => {
  const context = await contextFor(runtime, permission, request.get('authorization'));
  const { company, user } = context;
  if (company) {
    response.set(MEMBERSHIP_HEADER, membershipStamp(user.role, company));
    if (!can(user.role, permission)) throw forbidden(roleMessage(user.role));
  }
  response.locals.context = context;
  next();
};
