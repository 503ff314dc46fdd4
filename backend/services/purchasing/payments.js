import { firstRepeat, indexBy } from '../../../domain/collections.js';
import { amountsAsText, amountText, Decimal, decimalsIn, isPositive, sum } from '../../../domain/decimal.js';
import { supplierPayment } from '../../../domain/documents/supplierPayment.js';
import { id } from '../../../domain/fields.js';
import { credit, debit } from '../../../domain/ledger/entry.js';
import { conflictInField, invalidField } from '../../../domain/refusal.js';
import { counted } from '../../../domain/words.js';
import { findPayingAccount, listAccounts, openPayingAccount } from '../ledger/accounts.js';
import { post } from '../ledger/post.js';
import { relink } from '../records/links.js';
import { resolveReferences } from '../records/references.js';
import { adding, allocateOldestFirst, changeInvoices } from './credit.js';

function exactAmount({ currency, currencyDecimals: decimals }, amount, path) {
  if (decimalsIn(amount) <= decimals) return amountText(amount, decimals);
  throw invalidField(path, `An amount in ${currency} has ${counted(decimals, 'decimal')}`);
}

function checkAllocations({ currencyDecimals }, { supplierId, amount, allocations }, find) {
  const repeat = firstRepeat(allocations, ({ invoiceId }) => invoiceId);
  allocations.forEach(({ invoiceId }, index) => {
    const invoice = find('supplier-invoices', invoiceId);
    const refusal = (problem) =>
      invalidField(`allocations.${index}.invoiceId`, `${invoice.number} ${problem}`);
    if (invoice.supplierId !== supplierId) throw refusal('is another supplier’s invoice');
    if (index === repeat) throw refusal('is on this payment twice');
  });
  const allocated = amountText(
    sum(allocations, (allocation) => allocation.amount),
    currencyDecimals,
  );
  if (allocations.length && allocated !== amount) {
    throw invalidField('amount', `The payment is ${amount}, but its invoices are given ${allocated}`);
  }
}

async function preparePayment(context, input, { existing, find }) {
  const { company } = context;
  const payment = {
    ...input,
    amount: exactAmount(company, input.amount, 'amount'),
    allocations: input.allocations.map(({ invoiceId, amount }, index) => ({
      invoiceId,
      amount: exactAmount(company, amount, `allocations.${index}.amount`),
    })),
  };
  checkAllocations(company, payment, find);
  // A draft keeps to its account, even if that has been given another code since.
  if (existing && existing.accountCode === input.accountCode)
    return { ...payment, accountId: existing.accountId };
  const account = await findPayingAccount(context, input.accountCode);
  return { ...payment, accountId: account?.id ?? null, accountCode: account?.code ?? input.accountCode };
}

const overpayment = (path, message) => conflictInField(path, 'overpayment', message);

async function oldestFirst(context, { supplierId, amount }, find) {
  const decimals = context.company.currencyDecimals;
  const { allocations, left } = await allocateOldestFirst(context, supplierId, amount);
  if (isPositive(left)) {
    const owed = amountText(Decimal(amount).minus(left), decimals);
    const { name } = find('suppliers', supplierId);
    throw overpayment('amount', `Cannot pay ${amount}: only ${owed} is owed to ${name}`);
  }
  return allocations.map((allocation) => amountsAsText(allocation, ['amount'], decimals));
}

function byHand({ company }, { allocations }, find) {
  allocations.forEach(({ invoiceId, amount }, index) => {
    const { number, balance } = find('supplier-invoices', invoiceId);
    if (Decimal(amount).lte(balance)) return;
    const open = amountText(balance, company.currencyDecimals);
    throw overpayment(
      `allocations.${index}.amount`,
      `Cannot pay ${amount} on ${number}: only ${open} is open`,
    );
  });
  return allocations;
}

async function pay(context, payment) {
  const { supplierId, amount } = payment;
  const find = await resolveReferences(context, { supplierId, allocations: payment.allocations });
  const allocations = await (payment.allocations.length ? byHand : oldestFirst)(context, payment, find);
  const accountId = payment.accountId ?? (await openPayingAccount(context, payment.accountCode)).id;
  await post(context, payment, {
    memo: `Paid to ${find('suppliers', supplierId).name}`,
    entry: () => [debit('payable', amount), credit({ id: accountId }, amount)],
  });
  await changeInvoices(context, supplierId, adding('paid', allocations));
  await relink(context, payment.entity, [
    { id: payment.id, before: payment.allocations, after: allocations },
  ]);
  return { results: { allocations, accountId } };
}

function unpay(context, { supplierId, allocations }) {
  const takenBack = allocations.map(({ invoiceId, amount }) => ({
    invoiceId,
    amount: Decimal(amount).neg(),
  }));
  return changeInvoices(context, supplierId, adding('paid', takenBack));
}

async function withCurrentCodes(context, payments) {
  const accounts = indexBy(await listAccounts(context));
  return payments.map(({ accountId, ...payment }) => ({
    ...payment,
    accountCode: accounts.get(accountId)?.code ?? payment.accountCode,
  }));
}

export const supplierPayments = {
  ...supplierPayment,
  filters: { supplierId: id, invoiceId: id },
  searchedBy: ['supplierId'],
  prepare: preparePayment,
  present: withCurrentCodes,
  actions: { post: pay, reverse: unpay },
};
