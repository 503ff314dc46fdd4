export const capitalized = (words) => words.charAt(0).toUpperCase() + words.slice(1);

export const plural = (noun) => `${noun.replace(/([^aeiou])y$/, '$1ie').replace(/f$/, 've')}s`;

/** "1 document", "3 documents". */
export const counted = (count, noun) => `${count} ${count === 1 ? noun : plural(noun)}`;

/** "A, B and C", or "A, B and 4 more" past `most`. */
export function listed(names, most = 10) {
  const shown = names.length > most ? [...names.slice(0, most), `${names.length - most} more`] : names;
  return shown.length > 1
    ? `${shown.slice(0, -1).join(', ')} and ${shown[shown.length - 1]}`
    : (shown[0] ?? '');
}

/** A status or a key as words: `in_transit` reads "in transit". */
export const spelled = (key) => key.replace(/[_-]/g, ' ');

/** Parts of a subtitle, less the missing ones. */
export const dotted = (...parts) => parts.filter(Boolean).join(' · ');

export const statusLabel = (status) => capitalized(spelled(status));
