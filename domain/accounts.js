import { z } from 'zod';
import { text } from './fields.js';

/** The accounts that every company starts with, by their key in the account map. */
export const ACCOUNTS = {
  cash: { code: '1000', name: 'Cash' },
  inventory: { code: '1300', name: 'Inventory' },
  in_transit: { code: '1310', name: 'Goods in transit' },
  wip: { code: '1320', name: 'Work in progress' },
  payable: { code: '2000', name: 'Accounts payable' },
  adjustment: { code: '3900', name: 'Stock adjustment' },
  cogs: { code: '5000', name: 'Cost of goods sold' },
};

export const accountCode = text(30);

export const accountMapSchema = z.object(
  Object.fromEntries(Object.keys(ACCOUNTS).map((key) => [key, accountCode.optional()])),
);

/** An account outside the map is one that a payment named. */
export const accountName = (key) => (key ? ACCOUNTS[key].name : 'Cash or bank');
