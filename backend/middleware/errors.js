import { LIMITS } from '../../domain/limits.js';
import { Refusal } from '../../domain/refusal.js';
import { logger } from '../logger.js';

/** Express and its body parser mark the errors that are the sender's with a status below 500. */
function refusalFor(error) {
  if (error instanceof Refusal) return error;
  if (error.status === 413)
    return new Refusal(413, 'too_large', `Send at most ${LIMITS.requestBytes / 2 ** 20} MB at a time`);
  if (error.type === 'entity.parse.failed')
    return new Refusal(400, 'not_json', 'The request is not valid JSON');
  if (error.status < 500) return new Refusal(400, 'unreadable', 'The request could not be read');
}

export function unknownRoute(request) {
  throw new Refusal(404, 'not_found', `There is no ${request.method} route at that address`);
}

export function sendError(error, request, response, _next) {
  let refusal = refusalFor(error);
  if (!refusal) {
    // Only the stack: a database error's other fields quote the rows involved.
    logger.error({ route: request.route?.path, code: error.code, stack: error.stack }, 'A request failed');
    refusal = new Refusal(500, 'server_error', 'The server could not finish this. It is safe to try again.');
  }
  // A reply that has begun must break off, so that half a file is never taken for a whole one.
  if (response.headersSent) return response.destroy();
  const { status, code, message, fields, details } = refusal;
  response.status(status).json({ error: { code, message, fields, details } });
}
