import { z } from 'zod';
import { email, id, optional, text } from './fields.js';

export const APP_NAME = 'Inventory Supply Chain';

export const CODE_MINUTES = 10;

export const SESSION_ENDED = 'Your session has ended. Sign in again.';

export const codeRequestSchema = z.object({ email });

// Mail apps and people put spaces in a code.
export const codeSchema = z.object({ email, code: text(20).overwrite((code) => code.replace(/\s/g, '')) });

export const signOutSchema = z.object({ refreshToken: text() });

export const refreshSchema = signOutSchema.extend({ companyId: optional(id) });

/** A passkey ceremony has two steps. The first sends no `response`, and gets the options for the authenticator. */
export const passkeySchema = z.object({ response: optional(z.looseObject({ id: text(1400) })) });

export const newPasskeySchema = passkeySchema.extend({ name: optional(text(60), 'Passkey') });

/** Each reply to a member carries this header, by which the app notices a changed role or company setting. */
export const MEMBERSHIP_HEADER = 'membership';

export const membershipStamp = (role, company) => `${role} ${company.version}`;
