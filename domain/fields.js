// The building blocks of every schema. Forms and the server validate with the same ones.
import { z } from 'zod';
import { Decimal, decimalsIn, isNegative, isPositive, isTooLarge, isZero, QTY_DECIMALS } from './decimal.js';
import { LONGEST_FIGURE, readFigure } from './writtenFigures.js';
import { LIMITS } from './limits.js';

const FLOAT_DIGITS = 15;

const isBlank = (value) => value == null || (typeof value === 'string' && value.trim() === '');

/** Says "Required" for a missing value and `message` for a wrong one. */
const orRequired = (message) => ({ error: ({ input }) => (isBlank(input) ? 'Required' : message) });

/** Missing, null and an empty form field all become `fallback`. */
export const optional = (field, fallback = null) =>
  z.preprocess((value) => (isBlank(value) ? fallback : value), field.nullable()).default(fallback);

export const text = (longest = 200) =>
  z
    .string(orRequired('Must be text'))
    .trim()
    .min(1, 'Required')
    .max(longest, `Use at most ${longest} characters`)
    // PostgreSQL can store neither NUL nor half of a surrogate pair.
    .refine((value) => !/[\0\ud800-\udfff]/u.test(value), 'Contains a character that cannot be stored');

export const id = z.guid(orRequired('Must be a UUID')).toLowerCase();

export const flag = z.boolean(orRequired('Must be true or false'));

export const queryFlag = z.stringbool({ error: 'Must be true or false' });

export const choice = (values) => z.enum(values, orRequired(`Choose one of: ${values.join(', ')}`));

const inOurEra = (value) => value >= '1900' && value < '2200';
const ERA_MESSAGE = 'Use a year from 1900 to 2199';

export const date = z.iso
  .date({ ...orRequired('Enter a date as YYYY-MM-DD'), abort: true })
  .refine(inOurEra, ERA_MESSAGE);

const isoTime = (precision) => z.iso.datetime({ offset: true, abort: true, precision });

export const instant = z
  .union([isoTime(), isoTime(z.TimePrecision.Minute)], orRequired('Enter a time as ISO 8601 with an offset'))
  .refine(inOurEra, ERA_MESSAGE);

export const email = text(254).toLowerCase().pipe(z.email('Enter an email address'));

function readDecimal(input) {
  if (isBlank(input)) return { problem: 'Required' };
  if (typeof input === 'number') {
    const value = Decimal(String(input));
    // JSON parsing has already rounded a longer number.
    return value.c.length > FLOAT_DIGITS ? { problem: 'Send a number this long as a string' } : { value };
  }
  return input.length > LONGEST_FIGURE ? { problem: 'That number is too long' } : readFigure(input);
}

function sizeProblem(value) {
  if (decimalsIn(value) > QTY_DECIMALS) return `Use at most ${QTY_DECIMALS} decimals`;
  if (isTooLarge(value)) return `Use at most ${LIMITS.wholeDigits} digits before the point`;
}

/** A string or a number in, a plain decimal string out. */
const decimal = z
  .union([z.string(), z.number()], orRequired('Enter a number'))
  .transform((input, context) => {
    const { value, problem = sizeProblem(value) } = readDecimal(input);
    if (!problem) return Decimal(value).toString();
    context.issues.push({ code: 'custom', message: problem, input });
    return z.NEVER;
  });

/** What has been typed so far as a decimal, or null while it is not one. */
export const typedDecimal = (input) => decimal.safeParse(input).data ?? null;

export const positive = decimal.refine(isPositive, 'Must be more than zero');
export const notNegative = decimal.refine((value) => !isNegative(value), 'Cannot be negative');
export const notZero = decimal.refine((value) => !isZero(value), 'Cannot be zero');

export const wholeNumber = (least, most) => {
  const message = `Enter a whole number from ${least} to ${most}`;
  return z.preprocess(
    (value) => (typeof value === 'string' && /^\s*\d+\s*$/.test(value) ? Number(value) : value),
    z.int(orRequired(message)).min(least, message).max(most, message),
  );
};

/** The length is checked first, so that an oversized list is refused without reading its items. */
export const list = (item, { least = 0, most = LIMITS.documentLines, noun = 'line' } = {}) =>
  z.preprocess(
    (input, context) => {
      if (Array.isArray(input) && input.length > most) {
        context.issues.push({ code: 'custom', message: `Use at most ${most} ${noun}s`, input });
      }
      return input;
    },
    z.array(item, orRequired('Must be a list')).min(least, `Add at least one ${noun}`).max(most),
  );

export const lines = (shape) => list(z.object(shape), { least: 1 });
