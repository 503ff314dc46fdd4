import { z } from 'zod';
import { permissionFor } from '../../../domain/documents/lifecycle.js';
import { choice, queryFlag } from '../../../domain/fields.js';
import { ENTITIES } from '../../../domain/references.js';
import { capitalized } from '../../../domain/words.js';
import { act } from '../../services/documents/actions.js';
import { createDraft, deleteDraft, updateDraft } from '../../services/documents/drafts.js';
import { effectsOfDocument, previewOf } from '../../services/documents/effects.js';
import { withReversalFilters } from '../../services/documents/filters.js';
import { listDocuments } from '../../services/documents/list.js';
import { present, requireDocument } from '../../services/documents/rows.js';
import { recordRoutes } from './recordRoutes.js';
import { DATE_RANGE, listQuery, version } from './schemas.js';

export const documentQuery = (type) =>
  listQuery({
    ...DATE_RANGE,
    ...type.filters,
    status: z
      .string()
      .transform((statuses) => statuses.split(','))
      .pipe(z.array(choice(type.statuses)))
      .describe(`One or more of ${type.statuses.join(', ')}, with commas between`),
    standing: queryFlag.describe('true leaves out reversed documents and reversals'),
    lines: queryFlag.describe('false leaves out the lines'),
  });

/** An action, and its preview: what it would post, or the refusal it would meet. */
export function actionRoutes(type, action) {
  const { noun } = ENTITIES[type.entity];
  const run = (context, { id, body }) => act(context, type, id, action, body);
  const route = {
    method: 'post',
    path: `/${type.entity}/:id/${action}`,
    permission: permissionFor(type, action),
    body: (type.transitions[action].input ?? z.object({})).safeExtend({ version }),
  };
  return [
    {
      ...route,
      summary: `${capitalized(action)} one ${noun}`,
      handle: async (context, input) => present(context, type, await run(context, input)),
    },
    {
      ...route,
      path: `${route.path}/preview`,
      summary: `See what ${action} would post, without doing it`,
      handle: (context, input) => previewOf(context, () => run(context, input)),
    },
  ];
}

export function documentRoutes(type) {
  const shown = async (context, document) => present(context, type, await document);
  const listed = withReversalFilters(type);
  return [
    ...recordRoutes(type, documentQuery(listed), {
      list: (context, query) => listDocuments(context, listed, query),
      create: (context, body) => shown(context, createDraft(context, type, body)),
      read: (context, id) => shown(context, requireDocument(context, type.entity, id)),
      update: (context, id, body) => shown(context, updateDraft(context, type, id, body)),
      remove: (context, id) => deleteDraft(context, type, id),
    }),
    {
      method: 'get',
      path: `/${type.entity}/:id/effects`,
      permission: `read:${type.entity}`,
      summary: 'The stock moves and journal entries that it posted',
      handle: (context, { id }) => effectsOfDocument(context, type, id),
    },
    ...Object.keys(type.transitions).flatMap((action) => actionRoutes(type, action)),
  ];
}
