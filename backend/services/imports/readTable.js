import {
  betterHeader,
  HEADER_WITHIN,
  likeliestHeader,
  missingColumns,
  placedColumns,
} from '../../../domain/imports/header.js';
import { typedRows } from '../../../domain/imports/rows.js';
import { LIMITS } from '../../../domain/limits.js';
import { invalid } from '../../../domain/refusal.js';
import { csvSheets } from './files/csv.js';
import { xlsxSheets } from './files/xlsx.js';

const ZIP = '504b0304';
const OLD_OFFICE = 'd0cf11e0';

function sheetsIn(bytes, wanted) {
  const signature = bytes.toString('hex', 0, 4);
  if (!bytes.length) throw invalid('The file is empty');
  if (signature === OLD_OFFICE)
    throw invalid('This is an old XLS file, or it has a password. Save it as XLSX or CSV, with no password.');
  return signature === ZIP ? xlsxSheets(bytes, wanted) : csvSheets(bytes, wanted);
}

function sheetWithHeader(sheets, columns) {
  let found = null;
  let closest = likeliestHeader([], columns);
  for (const sheet of sheets) {
    const header = likeliestHeader(sheet.rows, columns);
    closest = betterHeader(closest, header);
    if (header.missing.length) continue;
    if (found)
      throw invalid(`The sheets “${found.name}” and “${sheet.name}” both have these columns. Keep one.`);
    found = { ...sheet, header };
  }
  if (!found) throw missingColumns(closest);
  return found;
}

/**
 * The one reader of CSV and XLSX files. Gives `{row, ...fields}` for each filled row under the header, or refuses the
 * file and lists its bad cells. A blank cell is null, and a column that the file lacks is left out.
 * docs/extending.md describes `columns`.
 */
export function readTable(bytes, columns, { timeZone, mostRows = LIMITS.importRows, warn = () => {} } = {}) {
  // One row past the limit is enough to refuse the file.
  const sheets = sheetsIn(bytes, { columns, warn, mostRows: HEADER_WITHIN + mostRows + 1 });
  const { header, rows, pointIsUsual } = sheetWithHeader(sheets, columns);
  const body = rows.slice(header.index + 1);
  if (!body.length) throw invalid('The file has no rows under its header');
  if (body.length > mostRows)
    throw invalid(
      `The file has more than ${mostRows.toLocaleString('en')} rows. Split it into smaller files.`,
    );
  return typedRows(body, placedColumns(header, columns), { timeZone, pointIsUsual });
}
