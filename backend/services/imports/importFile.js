import { rehearse } from '../../db/sql.js';
import { withCompanyLock } from '../context.js';
import { readTable } from './readTable.js';

/** All or nothing. The file is read before the company is locked, and a dry run is the real one, rolled back. */
export async function importFile(context, kind, bytes, { dryRun, previewRows }) {
  const warnings = [];
  const warn = (warning) => warnings.push(warning);
  const rows = readTable(bytes, kind.columns, { timeZone: context.company.timeZone, warn });
  const result = await withCompanyLock(context, (locked) => {
    const apply = () => kind.apply(locked, rows);
    return dryRun ? rehearse(locked.db, apply) : apply();
  });
  result.warnings?.forEach(warn);
  const reply = { rows: rows.length, created: 0, updated: 0, added: {}, ...result, warnings };
  // Drafts that were rolled back have no ids to give.
  return dryRun
    ? { ...reply, adjustmentIds: result.adjustmentIds && [], preview: rows.slice(0, previewRows) }
    : reply;
}
