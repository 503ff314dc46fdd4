import { z } from 'zod';
import { entriesSchema, resolutionSchema } from '../../domain/counts/stockCount.js';
import { choice, id, instant, queryFlag, text } from '../../domain/fields.js';
import { csvFile } from '../controllers/csv.js';
import { requireCount } from '../services/counts/access.js';
import { changesTo } from '../services/counts/changes.js';
import { closeCount, presentCount, stockCounts } from '../services/counts/counts.js';
import { recordEntries } from '../services/counts/entries.js';
import { listEntries } from '../services/counts/history.js';
import { resolveLine } from '../services/counts/resolve.js';
import { reviewCount } from '../services/counts/review.js';
import { importSheet, sheetColumns, varianceColumns } from '../services/counts/sheet.js';
import { createDraft } from '../services/documents/drafts.js';
import { previewOf } from '../services/documents/effects.js';
import { listDocuments } from '../services/documents/list.js';
import { withNames } from '../services/records/names.js';
import { actionRoutes, documentQuery } from './shared/documentRoutes.js';
import { createBody, listQuery, queryOf } from './shared/schemas.js';

const WITH_LINES = queryOf({ lines: queryFlag.describe('false leaves out the lines') });

const route = (method, path, details) => ({
  method,
  path: `/stock-counts${path}`,
  permission: `${method === 'get' ? 'read' : 'write'}:stock-counts`,
  ...details,
});

/** Handlers for a route about one count. A change gives back the count with only the lines that it touched. */
const reading = (read) => async (context, input) =>
  read(context, await requireCount(context, input.id), input.query);
const changing = (change) => async (context, input) =>
  presentCount(context, await change(context, await requireCount(context, input.id), input.body));

function closingRoutes(action) {
  const [doing, preview] = actionRoutes(stockCounts, action);
  const close = (context, input) => closeCount(context, input.id, action, input.body);
  return [
    {
      ...doing,
      query: WITH_LINES,
      handle: async (context, input) => presentCount(context, await close(context, input), input.query),
    },
    { ...preview, handle: (context, input) => previewOf(context, () => close(context, input)) },
  ];
}

async function sheetFile(context, count) {
  const { lines } = await presentCount(context, count);
  return csvFile(`${count.number}-sheet`, sheetColumns(count), [lines]);
}

async function reviewOrFile(context, count, query) {
  if (!query.format) return reviewCount(context, count, query);
  const { rows } = await withNames(context, await reviewCount(context, count, {}));
  return csvFile(`${count.number}-variance`, varianceColumns(context), [rows]);
}

export const countRoutes = [
  route('get', '', {
    summary: 'List stock counts, without their lines',
    query: documentQuery(stockCounts).omit({ lines: true, standing: true }),
    handle: (context, { query }) => listDocuments(context, stockCounts, { ...query, lines: false }),
  }),
  route('post', '', {
    summary: 'Open a stock count, which freezes the quantities',
    query: WITH_LINES,
    body: createBody(stockCounts.schema),
    status: 201,
    handle: async (context, { body, query }) =>
      presentCount(context, await createDraft(context, stockCounts, body), query),
  }),
  route('get', '/:id', { summary: 'Read one stock count', query: WITH_LINES, handle: reading(presentCount) }),
  route('get', '/:id/changes', {
    summary: 'The lines that changed since an earlier reply, packed, with barcodes and units',
    query: queryOf({
      since: z.string().regex(/^\d{1,15}\.\d{1,15}$/, 'Use the “since” of an earlier reply'),
      cursor: text(),
    }),
    handle: reading(changesTo),
  }),
  route('post', '/:id/entries', {
    summary: 'Enter counted quantities',
    body: entriesSchema,
    handle: changing(recordEntries),
  }),
  route('get', '/:id/entries', {
    summary: 'Who entered what, and when',
    query: listQuery({ productId: id, shelfId: id }).omit({ q: true }),
    handle: reading(listEntries),
  }),
  route('post', '/:id/resolve', {
    summary: 'Settle a line, send it back for a recount, or give it a cost or a note',
    body: resolutionSchema,
    handle: changing(resolveLine),
  }),
  route('get', '/:id/review', {
    summary: 'Differences by value with the entry they post; once finalized, the variance report',
    query: listQuery({ format: choice(['csv']) }).omit({ q: true }),
    handle: reading(reviewOrFile),
  }),
  route('get', '/:id/sheet', { summary: 'The count sheet as CSV', handle: reading(sheetFile) }),
  route('post', '/:id/sheet', {
    summary: 'Enter the figures of a filled count sheet, as CSV or XLSX',
    query: queryOf({
      countedAt: instant.describe('Required if any of its lines has moved since the freeze'),
    }),
    takesFile: true,
    locks: false,
    handle: (context, input) => importSheet(context, input.id, input.body, input.query),
  }),
  ...Object.keys(stockCounts.transitions).flatMap(closingRoutes),
];
