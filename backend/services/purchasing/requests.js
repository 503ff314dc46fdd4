import { sql } from 'kysely';
import { purchaseRequest } from '../../../domain/documents/purchaseRequest.js';
import { id } from '../../../domain/fields.js';
import { conflict } from '../../../domain/refusal.js';
import { isAnyOf } from '../../db/sql.js';
import { completeLines } from '../documents/lines.js';
import { withNames } from '../records/names.js';
import { fromCompany } from '../records/tables.js';

/** `note` is the last word on a request, so the requester's own moves to `requestNote`. */
const answered = (request, note) => note && { note, requestNote: request.note };

export const purchaseRequests = {
  ...purchaseRequest,
  filters: { productId: id },
  searchedBy: ['note'],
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

async function moveRequests({ db, company }, requestIds, status, poId) {
  await db
    .updateTable('documents')
    .set({ status, results: sql`results || ${JSON.stringify({ poId })}::jsonb`, version: sql`version + 1` })
    .where('companyId', '=', company.id)
    .where(isAnyOf('id', requestIds))
    .execute();
}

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
  throw conflict('request_not_approved', message, { requestIds: message });
}

export async function orderRequests(context, order) {
  if (!order.requestIds.length) return;
  await checkApproved(context, order.requestIds);
  await moveRequests(context, order.requestIds, 'ordered', order.id);
}

/** What a cancelled order was to bring is still needed, so its requests can be ordered again. */
export async function releaseRequests(context, { status, requestIds }) {
  if (status === 'confirmed' && requestIds.length) await moveRequests(context, requestIds, 'approved', null);
}
