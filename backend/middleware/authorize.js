import { forbidden } from '../../domain/refusal.js';
import { can, roleMessage } from '../../domain/roles.js';
import { noLongerMember, readAccessToken } from '../services/accounts/sessions.js';
import { companiesOf } from '../services/accounts/users.js';
import { companyContext } from '../services/context.js';

async function contextFor(runtime, permission, authorization = '') {
  if (permission === 'anyone') return { runtime };
  const { userId, companyId } = readAccessToken(runtime, authorization.replace(/^Bearer /i, ''));
  if (permission === 'signed-in') return { runtime, user: { id: userId } };
  if (!companyId) throw forbidden('Create a company or join one first');

  // The token names the company, but membership and role are read afresh.
  const membership = await companiesOf(runtime.db, userId).where('c.id', '=', companyId).executeTakeFirst();
  if (!membership) throw noLongerMember();
  const { role, ...company } = membership;
  if (!can(role, permission)) throw forbidden(roleMessage(role));
  return { ...companyContext(runtime.db, company, { id: userId, role }), runtime };
}

/** `permission` is one from the role table, or `anyone`, or `signed-in` for a user who needs no company. */
export const authorize = (runtime, permission) => async (request, response, next) => {
  response.locals.context = await contextFor(runtime, permission, request.get('authorization'));
  next();
};
