// Figures and dates as people read them. Decimals are formatted as text, never by way of a float.
import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { amountText, isPositive, priceText, qtyText } from './decimal.js';
import { swapMarks } from './writtenFigures.js';

const NOTHING = '–';

/** The formatters for one company. Each gives a dash for a missing value. */
export function formatsFor({ currency, currencyDecimals, timeZone }, usesDecimalComma = false) {
  function number(text) {
    const grouped = text.replace(/\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ',')).replace('-', '−');
    return usesDecimalComma ? swapMarks(grouped) : grouped;
  }
  const orDash =
    (show) =>
    (value, ...rest) =>
      value == null || value === '' ? NOTHING : show(value, ...rest);
  const withUnit = (text, unit) => (unit ? `${number(text)}\u00a0${unit}` : number(text));
  const inZone = (pattern) => orDash((instant) => format(new TZDate(+new Date(instant), timeZone), pattern));
  const signed = (show) => orDash((value, unit) => (isPositive(value) ? '+' : '') + show(value, unit));

  const qty = orDash((value, unit) => withUnit(qtyText(value), unit));
  const money = orDash((value) => withUnit(amountText(value, currencyDecimals), currency));
  return {
    count: orDash((value) => number(String(value))),
    qty,
    signedQty: signed(qty),
    money,
    signedMoney: signed(money),
    /** For a column whose heading names the currency. */
    amount: orDash((value) => number(amountText(value, currencyDecimals))),
    unitCost: orDash((value) => number(priceText(value, currencyDecimals))),
    price: orDash((value) => withUnit(priceText(value, currencyDecimals), currency)),
    hours: orDash((value) => withUnit(amountText(value, 2), 'h')),
    date: orDash((day) => format(parseISO(day), 'd MMM yyyy')),
    dateTime: inZone('d MMM yyyy, HH:mm'),
    time: inZone('HH:mm'),
  };
}
