/** Text as it is matched: letter case, stray spaces and the way an accent was typed make no difference. */
export const folded = (text) => text.normalize('NFC').trim().replace(/\s+/g, ' ').toLowerCase();

/** Text as it is searched: accents make no difference either. */
export const searchable = (text) =>
  folded(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');

/** Gives a test of whether a text that is already `searchable` has every word of `q`. */
export function hasWordsOf(q) {
  const words = searchable(q).split(' ');
  return (text) => words.every((word) => text.includes(word));
}
