import { unique } from '../../../domain/collections.js';
import { amountText, isZero, sum } from '../../../domain/decimal.js';
import { valueAtCost } from '../../../domain/documents/adjustment.js';
import { refuseBadCells } from '../../../domain/imports/badCells.js';
import { openingStockImport } from '../../../domain/imports/openingStock.js';
import { stockProblem } from '../../../domain/masters/catalog.js';
import { GENERAL_SHELF } from '../../../domain/masters/places.js';
import { invalid } from '../../../domain/refusal.js';
import { folded } from '../../../domain/search.js';
import { counted, listed } from '../../../domain/words.js';
import { products } from '../masters/catalog.js';
import { shelves, warehouses } from '../masters/places.js';
import { findNamed, findOrCreate, saveAll } from './masters.js';
import { saveOpeningDrafts } from './openingDrafts.js';

const MOST_WAREHOUSES = 200;

const { columns } = openingStockImport;

async function withProducts(context, rows) {
  const codes = rows.map(({ productCode }) => ({ code: productCode }));
  const find = await findNamed(context, products, codes);
  return rows.map((row, index) => ({ ...row, product: find(codes[index]) }));
}

function* problemsIn(rows) {
  for (const { row, product, productCode, unitCost } of rows) {
    const bad = (field, message) => ({ row, column: columns[field], message });
    if (!product) yield bad('productCode', `No product has the code ${productCode}. Add or import it first.`);
    else if (stockProblem(product)) yield bad('productCode', stockProblem(product));
    if (unitCost === null) yield bad('unitCost', 'Required. Enter 0 for goods that cost nothing.');
  }
}

async function findOrCreateWarehouses(context, rows) {
  if (unique(rows.map(({ warehouse }) => folded(warehouse))).length > MOST_WAREHOUSES)
    throw invalid(`The file names more than ${MOST_WAREHOUSES} warehouses. Split it into smaller files.`);
  const names = rows.map(({ warehouse }) => ({ name: warehouse }));
  const found = await findOrCreate(context, warehouses, names, (input) =>
    warehouses.prepare(context, input, {}),
  );
  const generalShelves = found.created.map(({ id, generalShelfId }) => ({
    id: generalShelfId,
    after: { warehouseId: id, code: GENERAL_SHELF },
  }));
  await saveAll(context, shelves, generalShelves);
  return found;
}

async function placedLines(context, rows) {
  const foundWarehouses = await findOrCreateWarehouses(context, rows);
  const places = rows.map(({ warehouse, shelf }) => ({
    warehouseId: foundWarehouses.find({ name: warehouse }).id,
    code: shelf,
  }));
  const foundShelves = await findOrCreate(context, shelves, places);
  const lines = rows.map(({ product, quantity, unitCost }, index) => ({
    warehouseId: places[index].warehouseId,
    shelfId: foundShelves.find(places[index])?.id,
    productId: product.id,
    productCode: product.code,
    qty: quantity,
    unitCost,
  }));
  return { lines, added: { warehouses: foundWarehouses.names, shelves: foundShelves.names } };
}

const skipped = (count, why) => count > 0 && `Skipped: ${counted(count, 'row')} ${why}.`;

function secondOpeningWarning(lines) {
  const codes = listed(unique(lines.map(({ productCode }) => productCode)), 5);
  return (
    codes && `The same warehouse already has opening stock of ${codes}. Posting both adds them together.`
  );
}

async function apply(context, allRows) {
  const stocked = allRows.filter(({ quantity }) => !isZero(quantity));
  const rows = await withProducts(context, stocked);
  refuseBadCells(problemsIn(rows));
  const { lines, added } = await placedLines(context, rows);
  const { adjustmentIds, saved, openedTwice } = await saveOpeningDrafts(context, lines);

  const decimals = context.company.currencyDecimals;
  const value = sum(saved, (line) => valueAtCost(line, decimals));
  const warnings = [
    skipped(allRows.length - rows.length, 'with a quantity of 0'),
    skipped(rows.length - saved.length, 'already imported'),
    secondOpeningWarning(openedTwice),
  ].filter(Boolean);
  return { created: saved.length, value: amountText(value, decimals), adjustmentIds, added, warnings };
}

export const openingStockImports = { ...openingStockImport, apply };
