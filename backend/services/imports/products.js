import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { groupBy } from '../../../domain/collections.js';
import { refuseBadCells } from '../../../domain/imports/badCells.js';
import { productsImport } from '../../../domain/imports/products.js';
import { folded } from '../../../domain/search.js';
import { categories, changedFixedField, fixedFieldMessage, products, units } from '../masters/catalog.js';
import { usesOfEach } from '../records/links.js';
import { fromCompany } from '../records/tables.js';
import { findNamed, findOrCreate, saveAll } from './masters.js';

const { columns } = productsImport;
const FIELDS = Object.keys(products.schema.shape);
const DEFAULTS = products.schema.omit({ code: true, name: true, baseUnitId: true }).parse({});

function* repeats(rows, field, keyOf = (value) => value) {
  const filled = rows.filter((row) => row[field]);
  for (const [first, ...others] of groupBy(filled, (row) => keyOf(row[field])).values()) {
    for (const { row } of others)
      yield { row, column: columns[field], message: `Row ${first.row} has the same ${columns[field].title}` };
  }
}

/** A row over the product that it updates. A blank type keeps the product's own; any other blank cell clears. */
function changeFor({ row, code, unit, category, type, ...cells }, before, found) {
  const current = before ?? { ...DEFAULTS, code };
  const after = {
    ...Object.fromEntries(FIELDS.map((field) => [field, current[field]])),
    ...cells,
    type: type ?? current.type,
    baseUnitId: found.units.find({ code: unit }).id,
  };
  if (category !== undefined) after.categoryId = found.categories.find({ name: category })?.id ?? null;
  return { row, id: before?.id ?? randomUUID(), before, after };
}

const changesSomething = ({ before, after }) =>
  !before || FIELDS.some((field) => before[field] !== after[field]);

async function fixedFieldProblems(context, changes) {
  const suspects = changes.filter(({ before, after }) => before && changedFixedField(after, before));
  const ids = suspects.map(({ id }) => id);
  const usesById = groupBy(await usesOfEach(context, ids), ({ id }) => id);
  return suspects
    .filter(({ id }) => usesById.has(id))
    .map(({ row, id, before, after }) => {
      const field = changedFixedField(after, before);
      return {
        row,
        column: columns[field] ?? columns.unit,
        message: fixedFieldMessage(field, usesById.get(id)),
      };
    });
}

const strandedUnitProblems = (changes) =>
  changes
    .filter(({ before, after }) => before?.conversions.length && before.baseUnitId !== after.baseUnitId)
    .map(({ row }) => ({
      row,
      column: columns.unit,
      message: 'Its other units are measured in its base unit. Change them together on the product’s form.',
    }));

/** A barcode may move between products of the file, but not be taken from one that keeps it. */
async function barcodeProblems(context, changes) {
  const moved = changes.filter(({ before, after }) => after.barcode !== (before?.barcode ?? null));
  const movedIds = new Set(moved.map(({ id }) => id));
  const holders = await fromCompany(context, 'products')
    .select(['id', 'name', 'barcode'])
    .where(sql`barcode = any(${moved.map(({ after }) => after.barcode)}::text[])`)
    .execute();
  const keepers = new Map(
    holders.filter(({ id }) => !movedIds.has(id)).map(({ barcode, name }) => [barcode, name]),
  );
  return moved
    .filter(({ after }) => keepers.has(after.barcode))
    .map(({ row, after }) => ({
      row,
      column: columns.barcode,
      message: `${keepers.get(after.barcode)} already has this barcode`,
    }));
}

async function apply(context, rows) {
  const found = {
    units: await findOrCreate(
      context,
      units,
      rows.map(({ unit }) => ({ code: unit })),
    ),
    categories: await findOrCreate(
      context,
      categories,
      rows.map(({ category }) => ({ name: category })),
    ),
  };
  const findProduct = await findNamed(context, products, rows);
  const changes = rows.map((row) => changeFor(row, findProduct(row), found)).filter(changesSomething);
  refuseBadCells([
    ...repeats(rows, 'code', folded),
    ...repeats(rows, 'barcode'),
    ...(await fixedFieldProblems(context, changes)),
    ...strandedUnitProblems(changes),
    ...(await barcodeProblems(context, changes)),
  ]);
  await saveAll(context, products, changes);
  const created = changes.filter(({ before }) => !before).length;
  return {
    created,
    updated: rows.length - created,
    added: { units: found.units.names, categories: found.categories.names },
  };
}

export const productImports = { ...productsImport, apply };
