import { rehearse } from '../../db/sql.js';
import { withCompanyLock } from '../context.js';
import { readTable } from './readTable.js';

/** All or nothing. The file is read before the company is locked, and a dry run is the real one, rolled back. */
export async function importFile(context, kind, bytes, { dryRun, previewRows }) {
  const rows = readTable(bytes, kind.columns, { timeZone: context.company.timeZone });
  const result = await withCompanyLock(context, (locked) => {
    const apply = () => kind.apply(locked, rows);
    return dryRun ? rehearse(locked.db, apply) : apply();
  });
  const reply = { rows: rows.length, created: 0, updated: 0, added: {}, warnings: [], ...result };
  // Drafts that were rolled back have no ids to give.
  return dryRun
    ? { ...reply, adjustmentIds: result.adjustmentIds && [], preview: rows.slice(0, previewRows) }
    : reply;
}
