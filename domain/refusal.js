/** A request turned down, with a message fit to show. `fields` maps a path such as `lines.2.qty` to its problem. */
export class Refusal extends Error {
  constructor(status, code, message, fields) {
    super(message);
    Object.assign(this, { status, code, fields });
  }
}

export const notSignedIn = (message = 'Sign in to continue') => new Refusal(401, 'not_signed_in', message);

export const forbidden = (message) => new Refusal(403, 'forbidden', message);

export const notFound = (noun) => new Refusal(404, 'not_found', `That ${noun} does not exist`);

/** The request is sound, but the state of the books or of the record does not allow it. */
export const conflict = (code, message, fields) => new Refusal(409, code, message, fields);

export const conflictInField = (path, code, message) => conflict(code, message, { [path]: message });

/** A conflict with another record, which the reply gives as `details` so that the app can offer a way out. */
export const conflictWith = (details, code, message) => Object.assign(conflict(code, message), { details });

export const invalid = (message, fields) => new Refusal(422, 'invalid', message, fields);

export const invalidField = (path, message) => invalid(message, { [path]: message });
