import { Refusal } from '../../../../domain/refusal.js';

/** Cells to the right of these are not read. */
export const MOST_COLUMNS = 200;

const MOST_CELLS = 2_000_000;
const MOST_XML_ELEMENTS = 3_000_000;
const MOST_UNZIPPED_MB = 64;

function limitOf(most, wording) {
  let left = most;
  return (amount) => {
    left -= amount;
    if (left < 0) throw new Refusal(413, 'too_large', `The file ${wording}. Split it into smaller files.`);
  };
}

/** What reading one file may use up. Each function takes an amount, and refuses the file once it is over. */
export const newAllowance = () => ({
  cells: limitOf(MOST_CELLS, `has more than ${MOST_CELLS.toLocaleString('en')} cells`),
  xmlElements: limitOf(MOST_XML_ELEMENTS, 'has too many cells, counting empty ones with formatting'),
  unzippedBytes: limitOf(MOST_UNZIPPED_MB * 2 ** 20, `unzips to more than ${MOST_UNZIPPED_MB} MB`),
});
