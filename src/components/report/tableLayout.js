import { cellText, isFigure } from '../../../domain/reports/columns';
import { SPACE } from '../../theme/tokens';

const DIGIT_WIDTH = 8.9;
const HEADING_LETTER_WIDTH = 7.4;
const NAME_WIDTH = 170;

const longest = (texts) => texts.reduce((most, text) => Math.max(most, text.length), 0);

/**
 * Fits a table to `width` without cutting a figure short. Its figures stand `beside` each row's name, else in columns
 * `below` it, else in a `grid` where each has its own label.
 */
export function tableLayout(columns, rows, { format, width, fontScale }) {
  const widthOf = (column) =>
    fontScale *
    Math.max(
      DIGIT_WIDTH * longest(rows.map((row) => cellText(column, row, format))),
      HEADING_LETTER_WIDTH * longest(column.label.split(' ')),
    );
  const figures = columns.filter(isFigure).map((column) => ({ ...column, width: widthOf(column) + SPACE.s }));
  const needed = figures.reduce((total, figure) => total + figure.width, 0);
  const mode = needed + NAME_WIDTH <= width ? 'beside' : needed <= width ? 'below' : 'grid';
  const across = Math.max(1, Math.floor(width / Math.max(...figures.map((figure) => figure.width))));
  const spare = (width - needed - (mode === 'beside' ? NAME_WIDTH : 0)) / figures.length;
  const fitted = {
    beside: (figure) => figure.width + Math.min(spare / 2, 2 * SPACE.l),
    below: (figure) => figure.width + spare,
    grid: () => width / across,
  }[mode];
  return {
    mode,
    words: columns.filter((column) => !isFigure(column)),
    figures: figures.map((figure) => ({ ...figure, width: Math.floor(fitted(figure)) })),
  };
}
