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

/** Validates a request and runs its route. A write holds the company's lock unless its route says `locks: false`. */
export function runRoute(route, context, request) {
  const input = inputOf(route, request);
  if (!context.company) return route.handle(context, input);
  const handle = async (scope) => withNames(scope, await route.handle(scope, input));
  const { locks = route.method !== 'get' } = route;
  return locks ? withCompanyLock(context, handle) : handle(context);
}

/** Sends what a route gives as JSON. A route that sends a file gives a function, which is handed the response. */
export const respond = (route) => async (request, response) => {
  const reply = await runRoute(route, response.locals.context, request);
  response.set('Cache-Control', 'no-store');
  if (typeof reply === 'function') await reply(response);
  else response.status(route.status ?? 200).json(reply);
};
