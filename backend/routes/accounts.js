import { accountMapSchema } from '../../domain/accounts.js';
import { companySchema, newCompanySchema } from '../../domain/company.js';
import { codeRequestSchema, codeSchema, refreshSchema, signOutSchema } from '../../domain/signIn.js';
import { createCompany, updateCompany } from '../services/accounts/companies.js';
import { sendCode, signInWithCode } from '../services/accounts/emailCodes.js';
import { members } from '../services/accounts/members.js';
import { endSession, refreshSession } from '../services/accounts/sessions.js';
import { companyOf, readMe } from '../services/accounts/users.js';
import { readAccountMap, updateAccountMap } from '../services/ledger/accounts.js';
import { masterRoutes } from './shared/masterRoutes.js';
import { changeBody } from './shared/schemas.js';

const open = (path, summary, body, service) => ({
  method: 'post',
  path,
  permission: 'anyone',
  summary,
  body,
  handle: async ({ runtime }, input) => (await service(runtime, input.body)) ?? {},
});

export const accountRoutes = [
  open('/auth/email/request', 'Send a sign-in code', codeRequestSchema, sendCode),
  open('/auth/email/verify', 'Sign in with a code', codeSchema, signInWithCode),
  open('/auth/refresh', 'Get new tokens, for another company if one is named', refreshSchema, refreshSession),
  open('/auth/sign-out', 'End a session', signOutSchema, endSession),
  {
    method: 'get',
    path: '/me',
    permission: 'signed-in',
    summary: 'The user and their companies',
    handle: ({ runtime, user }) => readMe(runtime.db, user.id),
  },
  {
    method: 'post',
    path: '/companies',
    permission: 'signed-in',
    summary: 'Create a company and become its owner',
    body: newCompanySchema,
    status: 201,
    handle: ({ runtime, user }, { body }) => createCompany(runtime, user.id, body),
  },
  {
    method: 'get',
    path: '/company',
    permission: 'read:company',
    summary: 'The company’s settings',
    handle: ({ company }) => companyOf(company),
  },
  {
    method: 'put',
    path: '/company',
    permission: 'write:company',
    summary: 'Change the company’s settings',
    ...changeBody(companySchema),
    handle: (context, { body }) => updateCompany(context, body),
  },
  {
    method: 'get',
    path: '/account-map',
    permission: 'read:account-map',
    summary: 'The code of each account',
    handle: readAccountMap,
  },
  {
    method: 'put',
    path: '/account-map',
    permission: 'write:account-map',
    summary: 'Change account codes',
    body: accountMapSchema,
    handle: (context, { body }) => updateAccountMap(context, body),
  },
  ...masterRoutes(members),
];
