import currencies from 'currency-codes';
import { z } from 'zod';
import { isTimeZone } from './dates.js';
import { choice, date, email, flag, id, optional, text } from './fields.js';
import { ROLES } from './roles.js';

export const currencyNameOf = (code) => currencies.code(code)?.currency;

export const currencyDecimalsOf = (code) => currencies.code(code).digits;

const currency = text(3)
  .toUpperCase()
  .refine((code) => currencies.code(code), 'Enter a currency code such as USD');

// Newer engines also take an offset such as +01:00, which older phones cannot read.
const timeZone = text(60).refine(
  (name) => /^[a-z]/i.test(name) && isTimeZone(name),
  'Enter a time zone such as Europe/Berlin',
);

export const newCompanySchema = z.object({
  id: id.optional(),
  name: text(),
  currency,
  timeZone: optional(timeZone, 'UTC'),
  defaultWarehouse: optional(text()),
});

export const companySchema = z.object({ name: text(), currency, timeZone, lockDate: optional(date) });

export const memberSchema = z.object({ email, role: choice(ROLES), active: optional(flag, true) });
