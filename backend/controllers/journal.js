import { LIMITS } from '../../domain/limits.js';
import { rowsByPage } from '../../domain/pages.js';
import { ENTITIES } from '../../domain/references.js';
import { capitalized } from '../../domain/words.js';
import { listJournal } from '../services/journal/entries.js';
import { csvFile } from './csv.js';

const columnsOf = ({ currency }) => [
  { key: 'date', label: 'Date' },
  { key: 'sourceNumber', label: 'Document' },
  { key: 'source', label: 'Source' },
  { key: 'memo', label: 'Memo' },
  { key: 'accountCode', label: 'Account code' },
  { key: 'accountName', label: 'Account' },
  { key: 'debit', label: `Debit (${currency})` },
  { key: 'credit', label: `Credit (${currency})` },
];

const rowsOfEntry = ({ lines, ...entry }) =>
  lines.map((line) => ({ ...entry, ...line, source: capitalized(ENTITIES[entry.sourceType].noun) }));

/** A row for each line, oldest first, of the entries that were posted when it was asked for. */
export function journalCsv(context, query) {
  const { company, today } = context;
  const whole = { ...query, limit: LIMITS.pageSize, oldestFirst: true, upToSeq: company.lastEntrySeq };
  const pageAt = (cursor) => listJournal(context, { ...whole, cursor });
  async function* batches() {
    for await (const entries of rowsByPage(await pageAt(), pageAt)) yield entries.flatMap(rowsOfEntry);
  }
  return csvFile(`journal-${today}`, columnsOf(company), batches());
}
