import { cellText, isFigure } from '../../../domain/reports/columns';
import { SPACE } from '../../theme/tokens';

const DIGIT_WIDTH = 9.3;
const HEADING_LETTER_WIDTH = 7;
const NAME_WIDTH = 170;

// In digits: a mark or a space is about half as wide as one, and a per cent sign or an m half as wide again.
const lengthOf = (text) => (text.length + text.replace(/[.,\s]/g, '').replace(/[%mwA-Z]/g, 'xx').length) / 2;

const longest = (texts) => texts.reduce((most, text) => Math.max(most, lengthOf(text)), 0);

const totalWidth = (figures) => figures.reduce((total, figure) => total + figure.width, 0);

const sized = (figures, widthOf) =>
  figures.map((figure) => ({ ...figure, width: Math.floor(widthOf(figure)) }));

/** Shares out the room that the figures do not need, up to `most` each. */
const spread = (figures, room, most = Infinity) =>
  sized(figures, ({ width }) => width + Math.min(most, (room - totalWidth(figures)) / figures.length));

function arranged(figures, room) {
  if (totalWidth(figures) + NAME_WIDTH <= room) {
    const halfTheSpare = (room - NAME_WIDTH + totalWidth(figures)) / 2;
    return { beside: spread(figures, halfTheSpare, 2 * SPACE.l), below: [] };
  }
  const [beside, below] = [true, false].map((isLead) => figures.filter(({ lead }) => lead === isLead));
  if (totalWidth(below) <= room) return { beside, below: spread(below, room) };
  const fitting = Math.max(1, Math.floor(room / Math.max(...below.map(({ width }) => width))));
  const across = Math.ceil(below.length / Math.ceil(below.length / fitting));
  return { beside, below: sized(below, () => room / across), isGrid: true };
}

/**
 * Fits a table to `width` without cutting a figure short. Figures stand `beside` a row's name where they all fit.
 * Otherwise only the `lead` one does, by default the last, and the rest go `below`: in one line,
 * or in a grid where each has its own label.
 */
export function tableLayout(columns, rows, { format, width, fontScale }) {
  const neededBy = (column) =>
    Math.max(
      DIGIT_WIDTH * longest(rows.map((row) => cellText(column, row, format))),
      HEADING_LETTER_WIDTH * longest(column.label.split(' ')),
    );
  const all = columns.filter(isFigure);
  const leader = all.find(({ lead }) => lead) ?? all[all.length - 1];
  const figures = all.map((column) => ({
    ...column,
    lead: column === leader,
    width: Math.ceil(fontScale * neededBy(column)) + SPACE.s,
  }));
  return { words: columns.filter((column) => !isFigure(column)), ...arranged(figures, width) };
}
