import { pipeline } from 'node:stream/promises';
import { setImmediate as letOthersIn } from 'node:timers/promises';
import Papa from 'papaparse';

// A spreadsheet would run these as formulas, so they gain a leading apostrophe. A negative number does not.
const LOOKS_LIKE_A_FORMULA = /^(?!-\d+(\.\d+)?$)[=+\-@\t\r]/;

const linesOf = (rows) => `${Papa.unparse(rows, { escapeFormulae: LOOKS_LIKE_A_FORMULA })}\r\n`;

async function* csvText(columns, batches) {
  // The mark tells a spreadsheet that the file is UTF-8.
  yield Papa.BYTE_ORDER_MARK + linesOf([columns.map(({ label }) => label)]);
  for await (const rows of batches) {
    if (rows.length) yield linesOf(rows.map((row) => columns.map(({ key }) => row[key])));
    await letOthersIn();
  }
}

/**
 * What a route's `handle` gives to send `<name>.csv`. `columns` are `{key, label}`, and `batches` is an array, or an
 * async generator, of arrays of rows. A batch is read only once the one before it has been sent.
 */
export const csvFile = (name, columns, batches) => (response) =>
  pipeline(csvText(columns, batches), response.attachment(`${name}.csv`)).catch((error) => {
    // The person gave up on the download.
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
  });
