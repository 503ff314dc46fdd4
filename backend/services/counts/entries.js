import { hash } from 'node:crypto';
import { sql } from 'kysely';
import { indexBy } from '../../../domain/collections.js';
import { timeOfEntry } from '../../../domain/counts/clock.js';
import { placeKey } from '../../../domain/counts/stockCount.js';
import { stockProblem } from '../../../domain/masters/catalog.js';
import { conflictInField, invalidField, Refusal } from '../../../domain/refusal.js';
import { listed } from '../../../domain/words.js';
import { companyKey, rowsOf, tableOf } from '../../db/sql.js';
import { resolveReferences } from '../records/references.js';
import { fingerprintOf } from '../records/retries.js';
import { checkOpen } from './access.js';
import { addFoundLines, checkShelf } from './freeze.js';
import { revise } from './history.js';
import { lineName, loadLines } from './lines.js';

const placesOf = (entries) => [...indexBy(entries, placeKey).values()];

/** An entry with a time of its own but no id is known by what it says, so that sending it twice changes nothing either. */
function identified({ user }, entry, index) {
  const fingerprint = fingerprintOf(entry);
  const claimedAt = entry.countedAt && new Date(entry.countedAt).toISOString();
  const impliedId = claimedAt && !entry.fromPaper ? hash('sha256', user.id + fingerprint).slice(0, 32) : null;
  return { ...entry, id: entry.id ?? impliedId, fingerprint, claimedAt, index };
}

async function withoutRepeats({ db, company }, entries) {
  const stored = await rowsOf(
    db,
    sql`
      select sent.id, earlier.fingerprint from ${tableOf('sent', entries, { id: 'text' })}, lateral (
        select fingerprint from count_entries
        where company_id = ${companyKey(company)} and id = sent.id::uuid limit 1) earlier`,
  );
  const seen = indexBy(stored);
  return entries.filter((entry) => {
    const earlier = entry.id && seen.get(entry.id);
    if (earlier && earlier.fingerprint !== entry.fingerprint) {
      const message = 'This id already belongs to an entry with other figures';
      throw conflictInField(`entries.${entry.index}.id`, 'id_taken', message);
    }
    seen.set(entry.id, entry);
    return !earlier;
  });
}

async function checkFoundGoods(context, count, found) {
  const entries = Object.fromEntries(
    found.map(({ index, productId, shelfId }) => [index, { productId, shelfId }]),
  );
  const find = await resolveReferences(context, { entries });
  for (const { productId, shelfId, index } of found) {
    const problem = stockProblem(find('products', productId));
    if (problem) throw invalidField(`entries.${index}.productId`, problem);
    checkShelf(count, find('shelves', shelfId), `entries.${index}.shelfId`);
  }
}

/** The lines that `entries` are for, and how many of them had to be added. */
async function linesFor(context, count, entries) {
  const places = placesOf(entries);
  const listedLines = indexBy(await loadLines(context, count, places), placeKey);
  const found = places.filter((place) => !listedLines.has(placeKey(place)));
  if (!found.length) return { lines: [...listedLines.values()] };
  await checkFoundGoods(context, count, found);
  await addFoundLines(context, count, found);
  return {
    lines: [...listedLines.values(), ...(await loadLines(context, count, found))],
    added: found.length,
  };
}

/** Paper is typed in after the fact, so "now" will do as its time only where nothing has moved. */
function checkPaperIsTimed(lines, entries) {
  const untimed = new Set(entries.filter((entry) => entry.fromPaper && !entry.countedAt).map(placeKey));
  const moved = lines.filter((line) => line.moves.length && untimed.has(placeKey(line)));
  if (!moved.length) return;
  const message = `Say when these were counted: ${listed(moved.map(lineName), 3)} moved since the count opened`;
  throw new Refusal(422, 'counted_at_needed', message, { countedAt: message });
}

function timed({ user, now }, { frozenAt }, lines, entries, sentAt) {
  const linesByPlace = indexBy(lines, placeKey);
  return entries.map((entry) => {
    const own = linesByPlace.get(placeKey(entry)).entries.filter(({ countedBy }) => countedBy === user.id);
    const countedAt = timeOfEntry(entry, own, { sentAt, frozenAt, now });
    return { ...entry, kind: entry.fromPaper ? 'paper' : 'count', countedAt };
  });
}

/** Gives the count with only the lines that the entries are for. */
export async function recordEntries(context, count, { sentAt, entries: sent }) {
  const entries = sent.map((entry, index) => identified(context, { ...entry, countId: count.id }, index));
  const fresh = await withoutRepeats(context, entries);
  if (!fresh.length) return { ...count, lines: await loadLines(context, count, placesOf(entries)) };
  checkOpen(count);
  const { lines, added } = await linesFor(context, count, entries);
  checkPaperIsTimed(lines, fresh);
  return revise(context, count, { lines, entries: timed(context, count, lines, fresh, sentAt), added });
}
