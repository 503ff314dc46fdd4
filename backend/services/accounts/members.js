import { memberSchema } from '../../../domain/company.js';
import { id, queryFlag } from '../../../domain/fields.js';
import { conflict, forbidden, invalidField } from '../../../domain/refusal.js';
import { mayGiveRole } from '../../../domain/roles.js';
import { fromCompany } from '../records/tables.js';
import { userWithEmail } from './users.js';

const isOwner = (member) => member?.role === 'owner';

/** `after` is undefined for a member who is being removed, and `before` for a new one. */
async function checkOwnerRules(context, before, after) {
  if (![before, after].every((member) => mayGiveRole(context.user.role, member?.role))) {
    throw forbidden('Only an owner can make or change an owner');
  }
  if (!isOwner(before) || (isOwner(after) && after.active)) return;
  const anotherOwner = await fromCompany(context, 'members')
    .select('id')
    .where((where) => where.and({ role: 'owner', active: true }))
    .where('id', '<>', before.id)
    .executeTakeFirst();
  if (!anotherOwner)
    throw conflict('last_owner', 'A company always keeps an owner. Make someone else an owner first.');
}

export const members = {
  entity: 'members',
  schema: memberSchema,
  namedBy: 'email',
  searchedBy: ['role'],
  filters: { userId: id, role: memberSchema.shape.role, active: queryFlag },
  present: ({ company }, all) => all.map((member) => ({ ...member, companyId: company.id })),
  async prepare(context, member, { existing }) {
    await checkOwnerRules(context, existing, member);
    if (existing && existing.email !== member.email) {
      throw invalidField('email', 'An address cannot change. Invite the new one and remove this one.');
    }
    return { ...member, userId: (await userWithEmail(context.db, member.email)).id };
  },
  beforeDelete: (context, member) => checkOwnerRules(context, member),
};
