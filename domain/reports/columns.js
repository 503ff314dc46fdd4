// A column is `{key, label, kind?, unit?}`. Its kind says how it is shown, and `unit` names the field with its unit.
import { statusLabel } from '../words.js';

const FIGURES = ['count', 'qty', 'money', 'price', 'percent', 'hours'];

export const isFigure = ({ kind }) => FIGURES.includes(kind);

/** A value as people read it. `format` comes from `formatsFor`. */
export function valueText(kind, value, format, unit) {
  if (value == null) return isFigure({ kind }) ? format.qty(value) : '';
  if (kind === 'status') return statusLabel(value);
  if (kind === 'percent') return `${format.qty(String(value))}%`;
  return kind ? format[kind](String(value), unit) : String(value);
}

/** A table names its currency once, so its cells leave it out. */
export function cellText({ key, kind, unit }, row, format) {
  return valueText({ money: 'amount', price: 'unitCost' }[kind] ?? kind, row[key], format, row[unit]);
}

export const hasMoney = (columns) => columns.some(({ kind }) => kind === 'money' || kind === 'price');

/** A column that is `offTable` shows only among the totals and in the CSV. */
export const tableColumns = ({ columns }) => columns.filter(({ offTable }) => !offTable);

/** `[label, text]` for each total: those that the report lists, or else those of its columns. */
export const totalFacts = (report, totals, format) =>
  (report.totals ?? report.columns)
    .filter(({ key }) => key in totals)
    .map(({ key, label, kind }) => [label, valueText(kind, totals[key], format)]);

export const PRODUCT_COLUMNS = [
  { key: 'productName', label: 'Product' },
  { key: 'productCode', label: 'Code' },
];

export const WAREHOUSE_COLUMN = { key: 'warehouseName', label: 'Warehouse' };

export const productQty = (key, label) => ({ key, label, kind: 'qty', unit: 'productUnit' });

export const money = (key, label) => ({ key, label, kind: 'money' });
