import SSF from 'ssf';
import { Decimal } from '../../../../domain/decimal.js';
import { invalid, Refusal } from '../../../../domain/refusal.js';
import { MOST_COLUMNS, newAllowance } from './allowance.js';
import { openWorkbook, stringRuns } from './workbook.js';

// A spreadsheet keeps 15 digits. Any more are noise from its binary floats.
const SPREADSHEET_DIGITS = 15;
const NUMBER = /^-?\d{1,30}(\.\d{1,40})?(e[-+]?\d{1,3})?$/i;
const PADDED_CODE = /^0[-0 \\]{1,60}$/;
const LONGEST_TEXT = 2000;
const DAY_SECONDS = 86_400;

function timeCell(days, { date1904 }) {
  const dayZero = date1904 ? Date.UTC(1904, 0, 1) : Date.UTC(1899, 11, 30);
  const moment = new Date(dayZero + Math.round(days * DAY_SECONDS) * 1000);
  return { text: moment.toJSON()?.slice(0, 19).replace('T', ' ') ?? days, isDate: true };
}

function numberCell(value, format = '', workbook) {
  if (SSF.is_date(format.slice(0, 255))) return timeCell(value, workbook);
  const figure = Decimal(value).prec(SPREADSHEET_DIGITS).round(10).toString();
  return { figure, text: PADDED_CODE.test(format) ? SSF.format(format, Number(figure)) : figure };
}

function cellOf({ type = 'n', style = 0, value = '', hasFormula }, workbook) {
  if (type === 'e') return { text: value, problem: `The formula here gives ${value.slice(0, 20)}` };
  if (type === 'n' && NUMBER.test(value)) return numberCell(value, workbook.formats[style], workbook);
  if (type === 'n' && hasFormula && !value)
    return {
      text: '',
      problem: 'The formula here has no result. Open the file in a spreadsheet and save it.',
    };
  if (type === 'b') return { text: value === '1' ? 'TRUE' : 'FALSE' };
  const text = (type === 's' && value ? workbook.strings[value] : value).trim();
  // Any number of cells can share one long string.
  if (text.length > LONGEST_TEXT) return { text: '', problem: 'This text is too long' };
  return text ? { text } : undefined;
}

/** The position of the column in an address such as AB12. */
const positionOf = (address) =>
  [.../^[A-Z]{1,3}/.exec(address)[0]].reduce((total, letter) => total * 26 + parseInt(letter, 36) - 9, 0) - 1;

function rowsIn(workbook, path, mostRows, allowance) {
  const rows = [];
  const runs = stringRuns();
  let row = 0;
  let cells = [];
  let position = -1;
  let stored = {};
  const open = {
    row({ r: number }) {
      row = Number(number) || row + 1;
      cells = [];
      position = -1;
    },
    c({ r: address, t: type, s: style }) {
      position = address ? positionOf(address) : position + 1;
      stored = { type, style };
    },
  };
  const close = {
    ...runs.close,
    f: () => (stored.hasFormula = true),
    v: (text) => (stored.value = text),
    is: () => (stored.value = runs.take()),
    c() {
      const cell = position < MOST_COLUMNS && cellOf(stored, workbook);
      if (cell) cells[position] = cell;
    },
    row() {
      allowance.cells(cells.length);
      if (cells.length) rows.push({ row, cells });
    },
  };
  workbook.read(path, { open, close, isDone: () => rows.length === mostRows });
  return rows;
}

/** Each visible sheet of a workbook, read when it is asked for. */
export function* xlsxSheets(bytes, { mostRows }) {
  const allowance = newAllowance();
  try {
    const workbook = openWorkbook(bytes, allowance);
    for (const { name, path } of workbook.sheets)
      yield { name, rows: rowsIn(workbook, path, mostRows, allowance) };
  } catch (error) {
    throw error instanceof Refusal
      ? error
      : invalid('This file is damaged, or is not an Excel workbook. Save it again as XLSX or CSV.');
  }
}
