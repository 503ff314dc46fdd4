import { sql } from 'kysely';
import { groupBy, indexBy } from '../../../domain/collections.js';
import { isZero } from '../../../domain/decimal.js';
import { refuseBadCells } from '../../../domain/imports/badCells.js';
import { openingStockImport } from '../../../domain/imports/openingStock.js';
import { LIMITS } from '../../../domain/limits.js';
import { GENERAL_SHELF } from '../../../domain/shelves.js';
import { counted, listed } from '../../../domain/words.js';
import { createDraft } from '../documents/drafts.js';
import { documentOf } from '../documents/rows.js';
import { products } from '../masters/catalog.js';
import { shelves, warehouses } from '../masters/places.js';
import { fingerprintOf } from '../records/retries.js';
import { fromCompany } from '../records/tables.js';
import { adjustments } from '../stock/adjustments.js';
import { findNamed, findOrCreate, saveAll } from './masters.js';

const { columns } = openingStockImport;

function* problemsIn(rows) {
  for (const { row, product, productCode, unitCost } of rows) {
    const badProduct = (message) => ({ row, column: columns.productCode, message });
    if (!product)
      yield badProduct(`No product has the code ${productCode}. Import or add the product first.`);
    else if (product.type === 'service') yield badProduct(`${product.name} is a service, so it has no stock`);
    if (unitCost === null)
      yield { row, column: columns.unitCost, message: 'Required. Enter 0 for goods that cost nothing.' };
  }
}

async function findOrCreateWarehouses(context, rows) {
  const wanted = rows.map(({ warehouse }) => ({ name: warehouse }));
  const found = await findOrCreate(context, warehouses, wanted, (input) =>
    warehouses.prepare(context, input, {}),
  );
  const generalShelves = found.created.map(({ id, generalShelfId }) => ({
    id: generalShelfId,
    after: { warehouseId: id, code: GENERAL_SHELF },
  }));
  await saveAll(context, shelves, generalShelves);
  return found;
}

/** One draft for each warehouse, or several where it has more lines than a document holds. */
function* draftsOf(lines) {
  for (const [warehouseId, all] of groupBy(lines, (line) => line.warehouseId)) {
    for (let start = 0; start < all.length; start += LIMITS.documentLines) {
      yield adjustments.schema.parse({
        warehouseId,
        kind: 'opening',
        lines: all.slice(start, start + LIMITS.documentLines),
      });
    }
  }
}

/** Opening stock in these warehouses that is a draft, or posted and not reversed. */
async function standingOpenings(context, warehouseIds) {
  const rows = await fromCompany(context, 'documents')
    .select(['id', 'details', 'lines'])
    .where('entity', '=', adjustments.entity)
    .where(sql`details->>'kind' = 'opening' and details->>'warehouseId' = any(${warehouseIds}::text[])`)
    .where('reversalOfId', 'is', null)
    .where('reversedById', 'is', null)
    .execute();
  return rows.map(documentOf);
}

const contentOf = ({ warehouseId, lines }) =>
  fingerprintOf({
    warehouseId,
    lines: lines
      .map(({ productId, shelfId, qty, factor = '1', unitCost }) =>
        [productId, shelfId, qty, factor, unitCost].join(),
      )
      .sort(),
  });

const placesIn = (documents) =>
  documents.flatMap(({ warehouseId, lines }) => lines.map(({ productId }) => `${warehouseId}/${productId}`));

/** The codes of products that the new drafts would open a second time in a warehouse. */
function openedTwice(lines, drafts, standing) {
  const opened = new Set(placesIn(standing));
  const twice = new Set(placesIn(drafts).filter((place) => opened.has(place)));
  return [
    ...new Set(
      lines
        .filter((line) => twice.has(`${line.warehouseId}/${line.productId}`))
        .map((line) => line.productCode),
    ),
  ];
}

/** Lines that a standing opening already holds are not saved again, so that a file can be resent after a lost reply. */
async function saveDrafts(context, lines) {
  const drafts = [...draftsOf(lines)];
  const standing = await standingOpenings(
    context,
    drafts.map(({ warehouseId }) => warehouseId),
  );
  const byContent = indexBy(standing, contentOf);
  const [adjustmentIds, fresh] = [[], []];
  for (const draft of drafts) {
    const earlier = byContent.get(contentOf(draft));
    if (!earlier) fresh.push(draft);
    adjustmentIds.push((earlier ?? (await createDraft(context, adjustments, draft))).id);
  }
  const created = fresh.reduce((total, draft) => total + draft.lines.length, 0);
  return { adjustmentIds, created, doubled: openedTwice(lines, fresh, standing) };
}

async function apply(context, allRows) {
  const stocked = allRows.filter(({ quantity }) => !isZero(quantity));
  const codeOf = ({ productCode }) => ({ code: productCode });
  const findProduct = await findNamed(context, products, stocked.map(codeOf));
  const rows = stocked.map((row) => ({ ...row, product: findProduct(codeOf(row)) }));
  refuseBadCells(problemsIn(rows));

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

  const { adjustmentIds, created, doubled } = await saveDrafts(context, lines);
  const [empty, repeated] = [allRows.length - rows.length, rows.length - created];
  const warnings = [
    empty && `Skipped: ${counted(empty, 'row')} with a quantity of 0.`,
    repeated && `Skipped: ${counted(repeated, 'row')} already imported.`,
    doubled.length &&
      `There is already opening stock of ${listed(doubled, 5)} in the same warehouse. Posting both adds them together.`,
  ].filter(Boolean);
  return {
    created,
    adjustmentIds,
    warnings,
    added: { warehouses: foundWarehouses.names, shelves: foundShelves.names },
  };
}

export const openingStockImports = { ...openingStockImport, apply };
