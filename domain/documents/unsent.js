import { REFERENCES } from '../references.js';
import { initialStatusOf } from './lifecycle.js';

const NAMES = new Set([...REFERENCES.values()].flatMap(({ nameKeys }) => nameKeys));

const isFigure = ([field, value]) =>
  typeof value === 'string' && /^-?\d+(\.\d+)?$/.test(value) && !NAMES.has(field);

/**
 * A draft as it is shown until the server has it: the checked `input`, with the names that the form held beside it.
 * Totals that the server worked out for an earlier version are left out, since they may no longer be true.
 */
export function unsentDocument(type, typed, input) {
  const withNames = ([field, value]) => [
    field,
    Array.isArray(value)
      ? value.map((line, index) => (typeof line === 'object' ? { ...typed[field][index], ...line } : line))
      : value,
  ];
  return {
    ...Object.fromEntries(Object.entries(typed).filter((entry) => !isFigure(entry))),
    ...Object.fromEntries(Object.entries(input).map(withNames)),
    status: initialStatusOf(type),
    lineCount: input.lines?.length,
  };
}
