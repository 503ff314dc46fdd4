import { isTooLarge, isZero, qtyText } from '../../../domain/decimal.js';
import { stockProblem } from '../../../domain/masters/catalog.js';
import { shelfProblem } from '../../../domain/masters/places.js';
import { invalid } from '../../../domain/refusal.js';
import { factorOf, toBase } from '../../../domain/units.js';

/** A refusal that points at one field of one line. */
export const badLine = (index, field, message, list = 'lines') =>
  invalid(`Line ${index + 1}: ${message}`, { [`${list}.${index}.${field}`]: message });

/**
 * Checks product lines, and gives each the `unitId`, `factor` and `qtyBase` that it keeps from then on.
 * `shelves` maps each shelf field to the warehouse that it must be in.
 */
export function completeLines(
  lines,
  find,
  { shelves = {}, allowServices = false, allowZero = false, list, qtyField = 'qty' } = {},
) {
  return lines.map((line, index) => {
    const refusal = (field, message) => badLine(index, field, message, list);
    const product = find('products', line.productId);
    if (!allowServices && stockProblem(product)) throw refusal('productId', stockProblem(product));
    for (const [field, warehouseId] of Object.entries(shelves)) {
      const problem = line[field] && shelfProblem(find('shelves', line[field]), warehouseId);
      if (problem) throw refusal(field, problem);
    }
    const factor = line.factor ?? factorOf(product, line.unitId);
    if (!factor) throw refusal('unitId', `${product.name} has no unit ${find('units', line.unitId).code}`);
    const qtyBase = toBase(line[qtyField], factor);
    if (isZero(qtyBase) && !(allowZero && isZero(line[qtyField])))
      throw refusal(qtyField, 'That is too little to count in the base unit');
    if (isTooLarge(qtyBase)) throw refusal(qtyField, 'That is too much to store in the base unit');
    return { ...line, unitId: line.unitId ?? product.baseUnitId, factor, qtyBase: qtyText(qtyBase) };
  });
}

const asEntered = (line) =>
  [line.poLineIdx ?? line.productId, line.unitId, line.qty ?? line.loadedQty].join();

/** Saving again leaves each line that was not changed its factor, whatever the product's is by now. */
export function keepFactors(lines, savedLines = []) {
  const factors = new Map(savedLines.map((line) => [asEntered(line), line.factor]));
  return lines.map((line) => ({ ...line, factor: factors.get(asEntered(line)) }));
}

/** The `prepare` of a document whose lines are goods in its one warehouse. */
export const prepareStockLines = (_context, document, { find }) => ({
  ...document,
  lines: completeLines(document.lines, find, { shelves: { shelfId: document.warehouseId } }),
});

/** A document's line as the ledger takes it. `path` lets a refusal point back at the line. */
export const ledgerLine = (warehouseId, { productId, shelfId, qtyBase }, index) => ({
  productId,
  warehouseId,
  shelfId,
  qty: qtyBase,
  path: `lines.${index}`,
});
