import { invalid } from './refusal.js';
import { capitalized } from './words.js';

const MOST_PROBLEMS = 100;

/** `lines.2.unitCost` reads as "Line 3, unit cost". */
function placeOf(path) {
  const words = path.map((part) =>
    typeof part === 'number'
      ? `#${part + 1},`
      : part.replace(/Ids?$/, '').replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`),
  );
  return capitalized(words.join(' ').replace(/s? #/g, ' ').replace(/,$/, ''));
}

/** Gives the parsed input, or throws a refusal that names each bad field. */
export function validate(schema, input) {
  const { success, data, error } = schema.safeParse(input);
  if (success) return data;
  const issues = error.issues.slice(0, MOST_PROBLEMS);
  const [{ path, message }] = issues;
  const fields = {};
  for (const issue of issues) fields[issue.path.join('.')] ??= issue.message;
  throw invalid(path.length ? `${placeOf(path)}: ${message}` : message, fields);
}
