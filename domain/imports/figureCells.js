import { LONGEST_FIGURE, readingsOf } from '../writtenFigures.js';

// A spreadsheet saves 1408 as 1.41E+03 if that is how it shows it.
const notANumber = (text) =>
  /\de[-+]?\d{1,3}$/i.test(text)
    ? 'Write this number in full, since an exponent may hide rounding'
    : 'Enter a number';

const readingsIn = ({ text }) =>
  text.length > LONGEST_FIGURE ? {} : readingsOf(text.replace(/^([-−]?)\p{Sc} ?| ?\p{Sc}$/u, '$1'));

/**
 * Reads a file's figures together, since 2,5 in one cell says what 1,000 means in another. Gives `{value}` or
 * `{problem}` for each. With `pointIsUsual`, 1.125 is a decimal unless another cell shows a decimal comma.
 */
export function readFigureCells(cells, { pointIsUsual }) {
  const readings = cells.map((cell) =>
    cell.figure ? { point: cell.figure, comma: cell.figure } : readingsIn(cell),
  );
  const showsPoint = readings.some(({ point, comma }) => point && !comma);
  const showsComma = readings.some(({ point, comma }) => comma && !point);

  return readings.map(({ point, comma }, index) => {
    const { text } = cells[index];
    if (!point && !comma) return { problem: notANumber(text) };
    if (!point || !comma || point === comma) return { value: point ?? comma };
    if (showsPoint !== showsComma) return { value: showsPoint ? point : comma };
    if (pointIsUsual && !showsComma && text.includes('.')) return { value: point };
    const [whole, fraction] = point.includes('.') ? [comma, point] : [point, comma];
    return { problem: `${text} could mean ${whole} or a decimal. Write ${whole} or ${fraction}0.` };
  });
}
