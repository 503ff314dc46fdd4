// A posting names accounts by their key in the account map, or by `{id}` for any other.
import { Decimal, isNegative, isZero, sum, ZERO } from '../decimal.js';

export const debit = (account, amount) => ({ account, amount: Decimal(amount) });
export const credit = (account, amount) => ({ account, amount: ZERO.minus(amount) });

/** The usual entry: goods that leave are charged to one account, and goods that arrive are credited to it. */
export const against =
  (account) =>
  ({ valueIn, valueOut }) => [
    debit(account, valueOut),
    credit('inventory', valueOut),
    debit('inventory', valueIn),
    credit(account, valueIn),
  ];

/** Drops empty lines and puts each amount on its side. An entry that would break the books is a bug, and throws. */
export function journalLines(signedLines, { valueIn, valueOut }) {
  const total = (lines) => sum(lines, (line) => line.amount);
  if (!isZero(total(signedLines))) throw new Error('Debits do not equal credits');
  const inventory = total(signedLines.filter((line) => line.account === 'inventory'));
  if (!inventory.eq(valueIn.minus(valueOut))) throw new Error('The entry does not match the value moved');
  return signedLines
    .filter(({ amount }) => !isZero(amount))
    .map(({ account, amount }) =>
      isNegative(amount)
        ? { account, debit: ZERO, credit: amount.neg() }
        : { account, debit: amount, credit: ZERO },
    );
}
