import { randomUUID } from 'node:crypto';
import { accountName, ACCOUNTS } from '../../../domain/accounts.js';
import { conflict } from '../../../domain/refusal.js';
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
      throw conflict('duplicate', message, { [key]: message });
    }
    await onRecord(context.db.updateTable('accounts'), context.company, id).set({ code }).execute();
  }
  return mapOf(accounts);
}
