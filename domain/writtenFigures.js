/** In characters. Longer text is refused without being read. */
export const LONGEST_FIGURE = 60;

const PLAIN = /^(\d*)(?:\.(\d*))?$/;
// Thousands, or the lakh grouping of India, with one kind of separator throughout.
const GROUPED = /^([1-9]\d{0,2}([, '])(?:\d{2,3}\2)*\d{3})(?:\.(\d*))?$/;

export const swapMarks = (text) => text.replace(/[.,]/g, (mark) => (mark === '.' ? ',' : '.'));

function readWithPoint(sign, text) {
  const match = /\d/.test(text) && (PLAIN.exec(text) ?? GROUPED.exec(text));
  if (!match) return null;
  const fraction = match[match.length - 1];
  return `${sign}${match[1].replace(/\D/g, '') || '0'}${fraction ? `.${fraction}` : ''}`;
}

/**
 * What a written figure means where the decimal mark is a point, and where it is a comma.
 * Each reading is a plain decimal string, or null if the text is no number in that style.
 */
export function readingsOf(written) {
  const text = written.trim().replace(/\s/g, ' ').replace(/’/g, "'");
  const sign = /^[-−]/.test(text) ? '-' : '';
  const digits = text.replace(/^[-−+]/, '');
  return { point: readWithPoint(sign, digits), comma: readWithPoint(sign, swapMarks(digits)) };
}

/** Reads a typed figure as `{value}`, or gives `{problem}`. A lone point is always the decimal mark. */
export function readFigure(written) {
  const { point, comma } = readingsOf(written);
  if (point && comma && written.includes(',')) {
    return { problem: `${written.trim()} could mean ${point} or ${comma}. Write it as one of those.` };
  }
  const value = point ?? comma;
  return value ? { value } : { problem: 'Enter a number' };
}
