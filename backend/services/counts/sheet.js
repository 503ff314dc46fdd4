// The count sheet as a file: out with an empty column, and back in with that column filled.
import { placeKey } from '../../../domain/counts/stockCount.js';
import { notNegative } from '../../../domain/fields.js';
import { refuseBadCells } from '../../../domain/imports/badCells.js';
import { openingStockImport } from '../../../domain/imports/openingStock.js';
import { LIMITS } from '../../../domain/limits.js';
import { stockProblem, unitSchema } from '../../../domain/masters/catalog.js';
import { invalid } from '../../../domain/refusal.js';
import { folded } from '../../../domain/search.js';
import { withCompanyLock } from '../context.js';
import { findNamed } from '../imports/masters.js';
import { readTable } from '../imports/readTable.js';
import { products } from '../masters/catalog.js';
import { shelves } from '../masters/places.js';
import { fromCompany } from '../records/tables.js';
import { checkOpen, requireCount } from './access.js';
import { recordEntries } from './entries.js';

const COLUMNS = {
  shelfCode: { ...openingStockImport.columns.shelf, required: true },
  productCode: openingStockImport.columns.productCode,
  unit: { title: 'unit', schema: unitSchema.shape.code },
  qty: { title: 'counted', type: 'figure', schema: notNegative, required: true, mayBeBlank: true },
};

const columnsOf = (labels) => Object.entries(labels).map(([key, label]) => ({ key, label }));

const LINE_LABELS = {
  shelfCode: 'Shelf',
  productCode: 'Product code',
  productName: 'Product name',
  productUnit: 'Unit',
};

/** The sheet is for the counters, so a blind count's has no expected figures whoever asks for it. */
export const sheetColumns = (count) =>
  columnsOf({
    ...LINE_LABELS,
    ...(!count.blind && { bookQty: 'Expected' }),
    toFillIn: 'Counted',
  });

export const varianceColumns = ({ company }) =>
  columnsOf({
    ...LINE_LABELS,
    systemQty: 'Frozen',
    expectedQty: 'Expected',
    countedQty: 'Counted',
    difference: 'Difference',
    value: `Value (${company.currency})`,
    countedByEmail: 'Counted by',
    countedAt: 'Counted at',
    note: 'Note',
  });

async function withRecords(context, { warehouseId }, rows) {
  const productOf = (row) => ({ code: row.productCode });
  const shelfOf = (row) => ({ warehouseId, code: row.shelfCode });
  const findProduct = await findNamed(context, products, rows.map(productOf));
  const findShelf = await findNamed(context, shelves, rows.map(shelfOf));
  const units = await fromCompany(context, 'units').select(['id', 'code']).execute();
  const unitCodes = new Map(units.map(({ id, code }) => [id, code]));
  return rows.map((row) => {
    const { id: productId, name, type, baseUnitId } = findProduct(productOf(row)) ?? {};
    return {
      ...row,
      productId,
      name,
      type,
      baseUnit: unitCodes.get(baseUnitId),
      shelfId: findShelf(shelfOf(row))?.id,
    };
  });
}

function problemOf(row, earlier) {
  if (!row.shelfId) return ['shelfCode', `This warehouse has no shelf ${row.shelfCode}`];
  if (!row.productId) return ['productCode', `No product has the code ${row.productCode}`];
  if (stockProblem(row)) return ['productCode', stockProblem(row)];
  if (row.unit && folded(row.unit) !== folded(row.baseUnit))
    return ['unit', `Count ${row.name} in ${row.baseUnit}`];
  if (earlier)
    return ['productCode', `Row ${earlier.row} has the same product and shelf. Add them up in one row.`];
}

function* problemsIn(rows) {
  const seen = new Map();
  for (const row of rows) {
    const [field, message] = problemOf(row, seen.get(placeKey(row))) ?? [];
    if (field) yield { row: row.row, column: COLUMNS[field], message };
    else seen.set(placeKey(row), row);
  }
}

/** All or nothing. A row left blank is skipped, since blank is not zero. The file is read before the lock is taken. */
export async function importSheet(context, id, bytes, { countedAt }) {
  const table = readTable(bytes, COLUMNS, { mostRows: LIMITS.countLines });
  const filled = table.filter(({ qty }) => qty !== null);
  if (!filled.length) throw invalid('No row has a figure in the Counted column');
  await withCompanyLock(context, async (locked) => {
    const count = await requireCount(locked, id);
    checkOpen(count);
    const rows = await withRecords(locked, count, filled);
    refuseBadCells(problemsIn(rows));
    const entries = rows.map(({ productId, shelfId, qty }) => ({
      productId,
      shelfId,
      qty,
      countedAt,
      fromPaper: true,
    }));
    await recordEntries(locked, count, { entries });
  });
  return { rows: table.length, entered: filled.length };
}
