import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import Papa from 'papaparse';
import { refuseBadCells } from '../../../../domain/imports/badCells.js';
import { betterHeader, HEADER_WITHIN, likeliestHeader } from '../../../../domain/imports/header.js';
import { invalid } from '../../../../domain/refusal.js';
import { MOST_COLUMNS, newAllowance } from './allowance.js';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_WITHIN_CHARACTERS = 64_000;
const UNICODE = ['ascii', 'utf-8', 'utf-8-sig', 'utf-16', 'utf-16-le', 'utf-16-be'];
// Only one is Latin, since a few accents cannot tell those apart: Crêpe would be as likely Crępe.
const WINDOWS = ['cp1252', 'cp1251', 'cp1253', 'cp1255', 'cp1256', 'cp932', 'gb18030'];

function textOf(bytes, warn) {
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: [...UNICODE, ...WINDOWS],
    maxBytes: bytes.length,
  });
  if (!encoding) throw invalid('This is not a CSV or XLSX file. Save it as one of those.');
  if (!/^(ascii|utf)/i.test(encoding))
    warn(
      `This file is not UTF-8, so it was read as ${encoding}. If any letter looks wrong, save it as CSV UTF-8 or XLSX.`,
    );
  return iconv.decode(bytes, encoding.replace(/-sig$/i, ''));
}

function cellOf(written) {
  // Exports put an apostrophe before text that a spreadsheet would run as a formula.
  const text = written.trim().replace(/^'(?=[-=+@\t\r])/, '');
  return text ? { text } : undefined;
}

/** People type `a, "b, c"`, and the parser sees a quoted cell only straight after the delimiter. */
const withoutSpacesBeforeQuotes = (text, delimiter) =>
  text.replace(new RegExp(`(^|[${delimiter}]) *((?:"[^"]*"){1,1000})`, 'gm'), '$1$2');

function rowsIn(text, delimiter, mostRows) {
  const rows = [];
  const allowance = newAllowance();
  let row = 0;
  function step({ data, errors }, parser) {
    row += 1;
    allowance.cells(data.length);
    const cells = data.slice(0, MOST_COLUMNS).map(cellOf);
    if (cells.some(Boolean)) rows.push({ row, cells, badlyQuoted: errors.length > 0 });
    if (rows.length === mostRows) parser.abort();
  }
  // Fast mode would split the whole file before the first row could be counted.
  Papa.parse(withoutSpacesBeforeQuotes(text, delimiter), { delimiter, newline: '\n', fastMode: false, step });
  return rows;
}

/** Rows that would otherwise lose or shift their cells in silence. */
function* brokenRows([header, ...rows], delimiter) {
  const allEndInDelimiter = rows.every(({ cells }) => cells.length > header.cells.length);
  for (const { row, cells, badlyQuoted } of rows) {
    const width = allEndInDelimiter ? cells.findLastIndex(Boolean) + 1 : cells.length;
    const bad = (message) => ({ row, column: { title: `column ${width}` }, message });
    if (badlyQuoted) yield bad('A quotation mark in this row is not closed. Write "" for one inside a cell.');
    else if (width > header.cells.length)
      yield bad(
        `The row has more cells than the header. Put quotation marks around a value with “${delimiter}” in it.`,
      );
  }
}

/** A CSV file as one sheet, split at whichever delimiter reveals the header. */
export function csvSheets(bytes, { columns, mostRows, warn }) {
  const text = textOf(bytes, warn)
    .replace(/\r\n?/g, '\n')
    // A hint for Excel, which does not show it as a row.
    .replace(/^sep=.\n/i, '');
  const start = text.slice(0, HEADER_WITHIN_CHARACTERS);
  const { delimiter, index, missing } = DELIMITERS.map((candidate) => ({
    ...likeliestHeader(rowsIn(start, candidate, HEADER_WITHIN), columns),
    delimiter: candidate,
  })).reduce(betterHeader);
  if (missing.length) return [{ rows: rowsIn(start, delimiter, HEADER_WITHIN) }];

  const rows = rowsIn(text, delimiter, mostRows);
  refuseBadCells(brokenRows(rows.slice(index), delimiter));
  return [{ rows, pointIsUsual: delimiter === ',' }];
}
