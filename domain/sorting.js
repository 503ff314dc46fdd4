/** Sorts codes as people read them, A-2 before A-10, by putting each number's length in front of it. */
export const naturalKey = (code) =>
  code.toLowerCase().replace(/0*(\d+)/g, (_, digits) => `${String(digits.length).padStart(2, '0')}${digits}`);

const compare = (a, b) => (a < b ? -1 : Number(a > b));

export const compareCodes = (a, b) => compare(naturalKey(a), naturalKey(b)) || compare(a, b);
