import { randomUUID } from 'node:crypto';
import { companySchema, currencyDecimalsOf } from '../../../domain/company.js';
import { conflictInField } from '../../../domain/refusal.js';
import { companyContext } from '../context.js';
import { documentsWithStatus } from '../documents/rows.js';
import { openAccounts } from '../ledger/accounts.js';
import { addUsualReasons } from '../machines/masters.js';
import { warehouses } from '../masters/places.js';
import { createRecord } from '../masters/records.js';
import { changesTo } from '../records/changes.js';
import { checkSameCreate, fingerprintOf } from '../records/retries.js';
import { fromCompany } from '../records/tables.js';
import { members } from './members.js';
import { startSession } from './sessions.js';
import { companiesOf, companyOf, readUser } from './users.js';

async function insertCompany(db, userId, input) {
  const { id = randomUUID(), defaultWarehouse, ...fields } = input;
  const company = await db
    .insertInto('companies')
    .values({
      id,
      ...fields,
      currencyDecimals: currencyDecimalsOf(input.currency),
      fingerprint: fingerprintOf(input),
    })
    .onConflict((clash) => clash.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!company) {
    const earlier = await companiesOf(db, userId).where('c.id', '=', id).executeTakeFirst();
    checkSameCreate(earlier ?? {}, input);
    return earlier;
  }

  const context = companyContext(db, company, { id: userId, role: 'owner' });
  const { email } = await readUser(db, userId);
  await createRecord(context, members, { email, role: 'owner', active: true });
  await openAccounts(context);
  await addUsualReasons(context);
  if (defaultWarehouse) await createRecord(context, warehouses, { name: defaultWarehouse });
  return { ...company, role: 'owner' };
}

export async function createCompany(runtime, userId, input) {
  const company = await runtime.db.transaction().execute((db) => insertCompany(db, userId, input));
  return { company: companyOf(company), ...(await startSession(runtime, userId, company)) };
}

// A count tells a back-dated move by when its day ended, so a new zone would change what it expects.
async function checkNoOpenCount(context) {
  const [count] = await documentsWithStatus(context, 'stock-counts', 'open');
  if (!count) return;
  const message = `Finalize or cancel ${count.number} before changing the time zone`;
  throw conflictInField('timeZone', 'in_use', message);
}

export async function updateCompany(context, body) {
  const { db, company } = context;
  const changes = await changesTo(company, body, companySchema);
  if (!changes) return companyOf(company);
  if (
    changes.currency !== company.currency &&
    (await fromCompany(context, 'documents').select('id').limit(1).executeTakeFirst())
  ) {
    const message = 'The currency cannot change once there are documents';
    throw conflictInField('currency', 'in_use', message);
  }
  if (changes.timeZone !== company.timeZone) await checkNoOpenCount(context);
  const updated = await db
    .updateTable('companies')
    .set({ ...changes, currencyDecimals: currencyDecimalsOf(changes.currency), version: company.version + 1 })
    .where('id', '=', company.id)
    .returningAll()
    .executeTakeFirst();
  return companyOf(updated);
}
