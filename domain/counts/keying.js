// What a counter means by what they type or scan.
import { sum } from '../decimal.js';
import { notNegative, typedDecimal } from '../fields.js';
import { toBase } from '../units.js';
import { isCounted } from './line.js';

export const BASE_UNIT = 'base';

// Shorter runs of digits are likelier quantities than barcodes, and from EAN-8 on it is the other way round.
const SHORTEST_KNOWN_BARCODE = 6;
const SURELY_A_BARCODE = /^\d{8,}$/;
const PADDED_UPC = /^0\d{12}$/;

/** The units that a line can be counted in, the base unit last. */
export const unitsOf = (line) => [
  ...(line.conversions ?? []),
  { unitId: BASE_UNIT, unitCode: line.productUnit, factorToBase: '1' },
];

/** Adds up what was `typed`, by unit id, in base units. Gives `{qty}`, `{problem}`, or neither if nothing was typed. */
export function readTyped(line, typed) {
  const parts = unitsOf(line)
    .filter(({ unitId }) => typed[unitId]?.trim())
    .map(({ unitId, factorToBase }) => Object.assign(notNegative.safeParse(typed[unitId]), { factorToBase }));
  if (!parts.length) return {};
  const { data, error } =
    parts.find((part) => !part.success) ??
    notNegative.safeParse(sum(parts, (part) => toBase(part.data, part.factorToBase)).toString());
  return { qty: data, problem: error?.issues[0].message };
}

/**
 * A keyboard-style scanner types into the quantity field and presses Enter, perhaps after digits that were already
 * there. Gives `{figure, code}` if `text` ends in a scan.
 */
export function splitScan(list, text) {
  for (let start = 0; start <= text.length - SHORTEST_KNOWN_BARCODE; start += 1) {
    const figure = text.slice(0, start);
    const code = text.slice(start);
    // Some scanners put a zero before a UPC, which must not count the line on screen as empty.
    const isFigure = typedDecimal(figure) && !PADDED_UPC.test(text);
    if (list.withCode('barcode', code).length) return { figure: isFigure ? figure : '', code };
  }
  const isCode = SURELY_A_BARCODE.test(text) || /\p{L}|.-/u.test(text);
  return isCode ? { figure: '', code: text } : null;
}

// A UPC is an EAN-13 less its leading zero, and cameras differ in which they report.
function spellingsOf(code) {
  if (PADDED_UPC.test(code)) return [code, code.slice(1)];
  return PADDED_UPC.test(`0${code}`) ? [code, `0${code}`] : [code];
}

const firstUncounted = (list, keys) => keys.find((key) => !isCounted(list.line(key))) ?? keys[0];

/** Where to start on a shelf. */
export const findOnShelf = (list, code) => firstUncounted(list, list.withCode('shelfCode', code));

/** The line that a scan leads to, as `{key, isShelf}`: for a product, the one on the shelf at hand if there is one. */
export function findScanned(list, code, shelfId) {
  const matches = [
    ...spellingsOf(code).map((barcode) => list.withCode('barcode', barcode)),
    list.withCode('productCode', code),
  ];
  const keys = matches.find((found) => found.length);
  if (!keys) return { key: findOnShelf(list, code), isShelf: true };
  return { key: keys.find((key) => list.line(key).shelfId === shelfId) ?? firstUncounted(list, keys) };
}
