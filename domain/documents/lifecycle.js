// A document type is `{entity, prefix, schema, transitions}`, with `initialStatus` if it does not start as a draft.
// A transition is `{from, to}`, with `input` (a schema) if it takes a body and `permission` if writing is not enough.
// With `isOffered(document)`, the app leaves the action out where it could only be refused.
import { can } from '../roles.js';

export const initialStatusOf = (type) => type.initialStatus ?? 'draft';

export const isEditable = (type, document) => document.status === initialStatusOf(type);

/** Reverse leaves the status as it is. */
export const reversibleFrom = (...statuses) => ({ from: statuses, permission: 'manage' });

export const POST_AND_REVERSE = {
  post: { from: ['draft'], to: 'posted' },
  reverse: reversibleFrom('posted'),
};

/** Neither reversed nor a reversal. */
export const stands = (document) => !document.reversedById && !document.reversalOfId;

export const permissionFor = (type, action) => type.transitions[action].permission ?? `write:${type.entity}`;

export const actionsFor = (type, document, role) =>
  Object.keys(type.transitions).filter(
    (action) =>
      stands(document) &&
      type.transitions[action].from.includes(document.status) &&
      type.transitions[action].isOffered?.(document) !== false &&
      can(role, permissionFor(type, action)),
  );

export const documentNumber = (prefix, year, serial) =>
  `${prefix}-${year}-${String(serial).padStart(4, '0')}`;
