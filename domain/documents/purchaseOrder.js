import { z } from 'zod';
import { Decimal, sum } from '../decimal.js';
import { date, id, lines, list, notNegative, optional, positive, text } from '../fields.js';

export const OPEN_ORDER_STATUSES = ['confirmed', 'partial'];

const percentage = notNegative.refine((value) => Decimal(value).lte('100'), 'Cannot be more than 100');

export const purchaseOrder = {
  entity: 'purchase-orders',
  prefix: 'PO',
  statuses: ['draft', 'confirmed', 'partial', 'received', 'closed', 'cancelled'],
  transitions: {
    confirm: { from: ['draft'], to: 'confirmed' },
    cancel: { from: ['draft', 'confirmed'], to: 'cancelled' },
    close: { from: [...OPEN_ORDER_STATUSES, 'received'], to: 'closed' },
  },
  schema: z.object({
    supplierId: id,
    warehouseId: id,
    date: optional(date),
    note: optional(text(500)),
    requestIds: optional(list(id, { most: 100, noun: 'request' }), []),
    lines: lines({
      productId: id,
      qty: positive,
      unitId: optional(id),
      price: notNegative,
      taxPct: optional(percentage, '0'),
    }),
  }),
};

/** Unrounded, since a line rounds once. */
export const withTax = (price, taxPct) => Decimal(taxPct).times('0.01').plus('1').times(price);

export const orderLineAmount = ({ qty, price, taxPct }, decimals) =>
  withTax(price, taxPct).times(qty).round(decimals);

export const orderTotal = (orderLines, decimals) =>
  sum(orderLines, (line) => orderLineAmount(line, decimals));
