import { Refusal } from '../../../domain/refusal.js';
import { withCompanyLock } from '../context.js';
import { createRecord } from '../masters/records.js';
import { countInvitation } from './mailLimits.js';
import { members } from './members.js';
import { readUser } from './users.js';

async function mailInvitation({ runtime: { db, mailer }, company, user }, member) {
  if (mailer.delivery !== 'mail') return 'no_mail';
  try {
    await countInvitation(db, member.email);
    await mailer.sendInvitation(member, company, await readUser(db, user.id));
    return 'sent';
  } catch (error) {
    if (error instanceof Refusal) return 'failed';
    throw error;
  }
}

/**
 * Adds a member, and mails them once the company's lock is free again. They can sign in whatever became of the mail,
 * which `invitation` tells: `sent`, `failed` or `no_mail`. A retry mails nothing.
 */
export async function inviteMember(context, input) {
  let isNew = false;
  const noting = { ...members, afterCreate: () => (isNew = true) };
  const member = await withCompanyLock(context, (locked) => createRecord(locked, noting, input));
  return isNew ? { ...member, invitation: await mailInvitation(context, member) } : member;
}
