import { purchaseRequest } from '../../../domain/documents/purchaseRequest.js';
import { id } from '../../../domain/fields.js';
import { conflictInField } from '../../../domain/refusal.js';
import { isAnyOf } from '../../db/sql.js';
import { inHeader } from '../documents/filters.js';
import { completeLines } from '../documents/lines.js';
import { updateDocuments } from '../documents/rows.js';
import { withNames } from '../records/names.js';
import { fromCompany } from '../records/tables.js';

/** `note` is the last word on a request, so the requester's own moves to `requestNote`. */
const answered = (request, note) => note && { note, requestNote: request.note };

export const purchaseRequests = {
  ...purchaseRequest,
  filters: { productId: id, requestedBy: id, approvedBy: id, poId: id },
  conditions: inHeader('requestedBy', 'approvedBy', 'poId'),
  prepare: ({ user }, request, { existing, find }) => ({
    ...request,
    requestedBy: existing?.requestedBy ?? user.id,
    approvedBy: null,
    lines: completeLines(request.lines, find, { allowServices: true }),
  }),
  actions: {
    approve: ({ user }, request, { note }) => ({
      results: { approvedBy: user.id, ...answered(request, note) },
    }),
    reject: (_context, request, { note }) => ({ results: answered(request, note) }),
  },
};

async function checkApproved(context, requestIds) {
  const request = await fromCompany(context, 'documents')
    .select(['number', 'results'])
    .where(isAnyOf('id', requestIds))
    .where('status', '<>', 'approved')
    .executeTakeFirst();
  if (!request) return;
  const { poNumber } = await withNames(context, request.results);
  const problem = poNumber ? `has already been ordered on ${poNumber}` : 'has not been approved';
  const message = `${request.number ?? 'A draft request'} ${problem}`;
  throw conflictInField('requestIds', 'request_not_approved', message);
}

export async function orderRequests(context, order) {
  if (!order.requestIds.length) return;
  await checkApproved(context, order.requestIds);
  await updateDocuments(context, order.requestIds, { status: 'ordered', results: { poId: order.id } });
}

/** What a cancelled order was to bring is still needed, so its requests can be ordered again. */
export async function releaseRequests(context, { status, requestIds }) {
  if (status === 'confirmed' && requestIds.length)
    await updateDocuments(context, requestIds, { status: 'approved', results: { poId: null } });
}
