import { z } from 'zod';
import { email, id, optional, text } from './fields.js';

export const codeRequestSchema = z.object({ email });

// Mail apps and people put spaces in a code.
export const codeSchema = z.object({ email, code: text(20).overwrite((code) => code.replace(/\s/g, '')) });

export const signOutSchema = z.object({ refreshToken: text() });

export const refreshSchema = signOutSchema.extend({ companyId: optional(id) });
