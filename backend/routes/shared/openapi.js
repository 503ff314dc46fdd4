import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { createDocument } from 'zod-openapi';
import { id } from '../../../domain/fields.js';

const { description, version } = JSON.parse(readFileSync(new URL('../../../package.json', import.meta.url)));

const refusal = z
  .object({
    error: z.object({
      code: z.string(),
      message: z.string(),
      fields: z.record(z.string(), z.string()).optional(),
    }),
  })
  .meta({ id: 'Refusal' });

const json = (schema) => ({ content: { 'application/json': { schema } } });

const FILE = { content: { 'application/octet-stream': { schema: { type: 'string', format: 'binary' } } } };

const operationOf = ({
  path,
  summary,
  permission,
  query,
  body,
  documentedBody = body,
  takesFile,
  status = 200,
}) => ({
  summary,
  tags: [path.split('/')[1]],
  'x-permission': permission,
  ...(permission === 'anyone' && { security: [] }),
  requestParams: { ...(query && { query }), ...(path.includes(':id') && { path: z.object({ id }) }) },
  ...(documentedBody && { requestBody: json(documentedBody) }),
  ...(takesFile && { requestBody: FILE }),
  responses: { [status]: { description: 'Done' }, '4XX': { description: 'Refused', ...json(refusal) } },
});

export function describeRoutes(routes) {
  const paths = {};
  for (const route of routes)
    (paths[route.path.replace(':id', '{id}')] ??= {})[route.method] = operationOf(route);
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Inventory Supply Chain', description, version },
    components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } } },
    security: [{ accessToken: [] }],
    paths,
  });
}
