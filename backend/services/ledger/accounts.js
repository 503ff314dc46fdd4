import { randomUUID } from 'node:crypto';
import { accountName, ACCOUNTS } from '../../../domain/accounts.js';
import { conflictInField, invalidField } from '../../../domain/refusal.js';
import { fromCompany, onRecord } from '../records/tables.js';

export const openAccounts = ({ db, company }) =>
  db
    .insertInto('accounts')
    .values(
      Object.entries(ACCOUNTS).map(([key, { code }]) => ({
        companyId: company.id,
        id: randomUUID(),
        key,
        code,
      })),
    )
    .execute();

export async function listAccounts(context) {
  const accounts = await fromCompany(context, 'accounts')
    .select(['id', 'key', 'code'])
    .orderBy('code')
    .execute();
  return accounts.map((account) => ({ ...account, name: accountName(account.key) }));
}

/** The cash or bank account with this code, or cash for none. A code that is new gives undefined. */
export async function findPayingAccount(context, code) {
  const account = (await listAccounts(context)).find((one) =>
    code ? one.code === code : one.key === 'cash',
  );
  if (account?.key && account.key !== 'cash') {
    throw invalidField('accountCode', `${code} is the code of ${account.name}. Use a cash or bank account.`);
  }
  return account;
}

/** A further cash or bank account comes into being with the first payment posted from it. */
export const openPayingAccount = async (context, code) =>
  (await findPayingAccount(context, code)) ??
  context.db
    .insertInto('accounts')
    .values({ companyId: context.company.id, id: randomUUID(), code })
    .returning('id')
    .executeTakeFirst();

const mapOf = (accounts) =>
  Object.fromEntries(accounts.filter(({ key }) => key).map(({ key, code }) => [key, code]));

export const readAccountMap = async (context) => mapOf(await listAccounts(context));

/** Journal lines point to the account, so a new code renumbers past entries too and posts nothing. */
export async function updateAccountMap(context, codes) {
  const accounts = (await listAccounts(context)).map((account) => ({
    ...account,
    code: codes[account.key] ?? account.code,
  }));
  for (const { id, key, code } of accounts.filter((account) => codes[account.key])) {
    const twin = accounts.find((other) => other.code === code && other.id !== id);
    if (twin) {
      const message = `${accountName(key)} and ${twin.name} cannot share the code ${code}`;
      throw conflictInField(key, 'duplicate', message);
    }
    await onRecord(context.db.updateTable('accounts'), context.company, id).set({ code }).execute();
  }
  return mapOf(accounts);
}
