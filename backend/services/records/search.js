import { sql } from 'kysely';
import { searchable } from '../../../domain/search.js';

// `like` takes half the time of `strpos`.
const has = (text, word) => sql`${text} like ${`%${word.replace(/[\\%_]/g, '\\$&')}%`}`;

const everyWord = (q, matches) => sql.join(searchable(q).split(' ').map(matches), sql` and `);

/** True where a `search_text` column has every word of `q`. */
export const matchesWords = (column, q) => everyWord(q, (word) => has(sql.ref(column), word));

export const numberHas = (text) => has(sql`number`, text.toUpperCase());

/** True where every word of `q` is in the `number` or in `searchText`. */
export const numberOrTextMatches = (q, searchText) =>
  everyWord(q, (word) => sql`(${numberHas(word)} or ${has(searchText, word)})`);
