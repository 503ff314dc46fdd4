import {
  codeRequestSchema,
  codeSchema,
  newPasskeySchema,
  passkeySchema,
  refreshSchema,
  signOutSchema,
} from '../../domain/signIn.js';
import { sendCode, signInWithCode } from '../services/accounts/emailCodes.js';
import { addPasskey, listPasskeys, removePasskey, signInWithPasskey } from '../services/accounts/passkeys.js';
import { androidAssociation, appleAssociation, passkeyOriginOf } from '../services/accounts/relyingParty.js';
import { endSession, refreshSession } from '../services/accounts/sessions.js';

const open = (path, summary, body, service) => ({
  method: 'post',
  path,
  permission: 'anyone',
  summary,
  body,
  handle: async ({ runtime }, input) => (await service(runtime, input.body)) ?? {},
});

const throttled = (...route) => ({ ...open(...route), throttled: true });

const published = (path, summary, read) => ({
  method: 'get',
  path,
  permission: 'anyone',
  summary,
  handle: ({ runtime }) => read(runtime.settings, runtime.mailer),
});

const signInMethods = (settings, { delivery }) => ({ delivery, passkeyOrigin: passkeyOriginOf(settings) });

export const signInRoutes = [
  published('/auth/methods', 'Where codes are delivered, and where passkeys work', signInMethods),
  throttled('/auth/email/request', 'Send a sign-in code', codeRequestSchema, sendCode),
  throttled('/auth/email/verify', 'Sign in with a code', codeSchema, signInWithCode),
  throttled(
    '/auth/passkey/verify',
    'Get options, then sign in with a passkey',
    passkeySchema,
    signInWithPasskey,
  ),
  open('/auth/refresh', 'Get new tokens, for another company if one is named', refreshSchema, refreshSession),
  open('/auth/sign-out', 'End a session', signOutSchema, endSession),
  {
    method: 'post',
    path: '/auth/passkey/register',
    permission: 'signed-in',
    summary: 'Get options, then add a passkey',
    body: newPasskeySchema,
    throttled: true,
    handle: ({ runtime, user }, { body }) => addPasskey(runtime, user.id, body),
  },
  {
    method: 'get',
    path: '/me/passkeys',
    permission: 'signed-in',
    summary: 'The user’s passkeys',
    handle: ({ runtime, user }) => listPasskeys(runtime.db, user.id),
  },
  {
    method: 'delete',
    path: '/me/passkeys/:id',
    permission: 'signed-in',
    summary: 'Remove one passkey',
    status: 204,
    handle: ({ runtime, user }, { id }) => removePasskey(runtime.db, user.id, id),
  },
  published('/.well-known/apple-app-site-association', 'Lets the iOS app use passkeys', appleAssociation),
  published('/.well-known/assetlinks.json', 'Lets the Android app use passkeys', androidAssociation),
];
