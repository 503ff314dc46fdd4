import { id as uuid } from '../../domain/fields.js';
import { notFound } from '../../domain/refusal.js';
import { validate } from '../../domain/validate.js';
import { withCompanyLock } from '../services/context.js';
import { withNames } from '../services/records/names.js';

function inputOf(route, { params, query, body }) {
  const id = params.id && uuid.safeParse(params.id).data;
  if (params.id && !id) throw notFound('record');
  return {
    id,
    query: route.query && validate(route.query, query),
    body: route.takesFile ? (body ?? Buffer.alloc(0)) : route.body && validate(route.body, body ?? {}),
  };
}

function replyTo(route, context, input) {
  if (!context.company) return route.handle(context, input);
  const handle = async (scope) => withNames(scope, await route.handle(scope, input));
  const { locks = route.method !== 'get' } = route;
  return locks ? withCompanyLock(context, handle) : handle(context);
}

/**
 * Validates a request, runs its route, and sends what that gives as JSON. A write holds the company's lock unless its
 * route says `locks: false`. A route that sends a file gives a function, which is handed the response.
 */
export const respond = (route) => async (request, response) => {
  const reply = await replyTo(route, response.locals.context, inputOf(route, request));
  response.set('Cache-Control', 'no-store');
  if (typeof reply === 'function') await reply(response);
  else response.status(route.status ?? 200).json(reply);
};
