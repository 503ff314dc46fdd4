import { downtimesImport } from './downtimes.js';
import { openingStockImport } from './openingStock.js';
import { productsImport } from './products.js';

/** What the Import screen offers. docs/extending.md describes a kind. */
export const IMPORT_KINDS = [productsImport, openingStockImport, downtimesImport];

export const importPermission = ({ entity }) => `write:${entity}`;
