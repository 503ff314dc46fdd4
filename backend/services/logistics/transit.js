// What transfers and van loads share: goods that are on the road remember the value and the ages they left with.
import { amountText } from '../../../domain/decimal.js';
import { against } from '../../../domain/ledger/entry.js';
import { post } from '../ledger/post.js';

/** Takes one ledger line for each of the document's lines out of stock. Gives the action's outcome. */
export async function sendOff(context, document, { outgoing, memo }) {
  const asAmount = (value) => amountText(value, context.company.currencyDecimals);
  const valuation = await post(context, document, { outgoing, memo, entry: against('in_transit') });
  return {
    results: { value: asAmount(valuation.valueOut) },
    lineResults: valuation.outgoing.map(({ value, ages }) => ({ value: asAmount(value), ages })),
  };
}

export const withoutAges = (_context, documents) =>
  documents.map((document) => ({ ...document, lines: document.lines?.map(({ ages, ...line }) => line) }));
