// Turns the cells under a header into typed rows. A cell is `{text}`, and one from a workbook may also have the
// `figure` behind that text, `isDate` or a `problem`. An empty cell is undefined.
import { groupBy } from '../collections.js';
import { refuseBadCells } from './badCells.js';
import { readFigureCells } from './figureCells.js';
import { readTimeCells } from './timeCells.js';

const ROUNDED_CODE = /^\d[.,]\d{1,20}E\+\d\d$/i;

const readCode = ({ text, isDate }) =>
  isDate || ROUNDED_CODE.test(text)
    ? { problem: `A spreadsheet has turned this into ${text}. Format the column as text and enter it again.` }
    : { value: text };

/** Each type of column reads all of its cells in the file at once. */
const READERS = {
  text: (cells) => cells.map(({ text }) => ({ value: text })),
  code: (cells) => cells.map(readCode),
  choice: (cells) => cells.map(({ text }) => ({ value: text.toLowerCase() })),
  figure: readFigureCells,
  time: readTimeCells,
};

function readCells(rows, placed, settings) {
  const readings = new Map();
  for (const [type, group] of groupBy(placed, ({ column }) => column.type ?? 'text')) {
    const filled = rows.flatMap(({ cells }) => group.map(({ position }) => cells[position])).filter(Boolean);
    READERS[type](filled, settings).forEach((reading, index) => readings.set(filled[index], reading));
  }
  return readings;
}

function checked({ required, mayBeBlank, schema }, reading) {
  if (!reading) return required && !mayBeBlank ? { problem: 'Required' } : { value: null };
  if (reading.problem) return reading;
  const { data, error } = schema.safeParse(reading.value);
  return { value: data, problem: error?.issues[0].message };
}

/** Gives `{row, ...fields}` for each row, or refuses them all. A blank cell is null. */
export function typedRows(rows, placed, settings) {
  const readings = readCells(rows, placed, settings);
  const typed = [];
  function* typeEachRow() {
    for (const { row, cells } of rows) {
      const record = { row };
      for (const { field, column, position } of placed) {
        const cell = cells[position];
        const { value, problem } = checked(column, cell?.problem ? cell : readings.get(cell));
        if (problem) yield { row, column, message: problem };
        record[field] = value;
      }
      typed.push(record);
    }
  }
  refuseBadCells(typeEachRow());
  return typed;
}
