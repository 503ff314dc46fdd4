import { validate } from '../../../domain/validate.js';
import { checkVersion, fingerprintOf } from './retries.js';

/**
 * What a PUT makes of a record: the fields it sends, over the ones it omits. Gives null if that changes nothing,
 * which is how a retry of a PUT that went through passes despite its stale version.
 */
export async function changesTo(record, { version, ...sent }, schema, complete = (input) => input) {
  const completed = await complete(validate(schema, { ...record, ...sent }));
  const asInput = (fields) => fingerprintOf(schema.safeParse(fields).data ?? fields);
  if (asInput(completed) === asInput(record)) return null;
  checkVersion(record, version);
  return completed;
}
