import { accountMapSchema } from '../../domain/accounts.js';
import { companySchema, newCompanySchema } from '../../domain/company.js';
import { createCompany, updateCompany } from '../services/accounts/companies.js';
import { inviteMember } from '../services/accounts/invitations.js';
import { members } from '../services/accounts/members.js';
import { companyOf, readMe } from '../services/accounts/users.js';
import { readAccountMap, updateAccountMap } from '../services/ledger/accounts.js';
import { masterRoutes } from './shared/masterRoutes.js';
import { changeBody } from './shared/schemas.js';
import { signInRoutes } from './signIn.js';

// Inviting sends mail, so it takes the company's lock itself and for less time.
const INVITE = {
  summary: 'Invite one member',
  locks: false,
  throttled: true,
  handle: (context, { body }) => inviteMember(context, body),
};

export const accountRoutes = [
  ...signInRoutes,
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
    throttled: true,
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
  ...masterRoutes(members).map((route) => (route.method === 'post' ? { ...route, ...INVITE } : route)),
];
