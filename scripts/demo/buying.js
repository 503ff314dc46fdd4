import { groupBy } from '../../domain/collections.js';
import { shiftDay } from '../../domain/dates.js';
import { isPositive, isZero, share, sum } from '../../domain/decimal.js';
import { OPEN_ORDER_STATUSES } from '../../domain/documents/purchaseOrder.js';
import { MATERIALS } from './pantry.js';

const LEAD_DAYS = 4;

const percentOf = (figure, percent, decimals) => String(share(figure, String(percent), '100', decimals));

export const requestLines = (office, ids, materials) =>
  materials.map(({ code, reorderLevel }) => ({
    productId: ids.products[code],
    qty: reorderLevel,
    neededBy: shiftDay(office.today, LEAD_DAYS),
  }));

/** Requests, approves and orders materials that have one supplier. */
export async function order(office, ids, materials) {
  const wanted = requestLines(office, ids, materials);
  const request = await office.create('purchase-requests', { lines: wanted }, 'submit', 'approve');
  const lines = materials.map(({ cost, category }, index) => ({
    ...wanted[index],
    price: percentOf(cost, office.roll(96, 108), 2),
    taxPct: category === 'Packaging' ? 8 : 0,
  }));
  if (materials.some(({ shelf }) => shelf === 'COLD'))
    lines.push({ productId: ids.freight, qty: 1, price: 45 });
  const header = { supplierId: ids.suppliers[materials[0].supplier], warehouseId: ids.factory };
  await office.create('purchase-orders', { ...header, requestIds: [request.id], lines }, 'confirm');
}

export async function orderWhatIsLow(office, ids) {
  const { rows } = await office.read('/reports/low-stock');
  const low = MATERIALS.filter(({ code }) =>
    rows.some((row) => row.productCode === code && isZero(row.onOrderQty)),
  );
  for (const materials of groupBy(low, ({ supplier }) => supplier).values())
    await order(office, ids, materials);
}

/** Now and then an order comes in two parts, or some of it goes back. */
export async function receiveWhatIsDue(office) {
  const due = { status: OPEN_ORDER_STATUSES.join(), to: shiftDay(office.today, -LEAD_DAYS) };
  for (const { id: poId, status, lines: ordered } of (await office.read('/purchase-orders', due)).items) {
    const percent = status === 'confirmed' && office.oneIn(4) ? 60 : 100;
    const lines = ordered
      .map(({ productId, outstandingQty }, poLineIdx) => ({
        productId,
        poLineIdx,
        qty: percentOf(outstandingQty, percent, 0),
      }))
      .filter(({ qty }) => isPositive(qty));
    const receipt = await office.create('goods-receipts', { poId, lines }, 'post');
    if (!office.oneIn(7)) continue;
    const damaged = [{ productId: lines[0].productId, qty: percentOf(lines[0].qty, 10, 1) }];
    await office.create(
      'purchase-returns',
      { receiptId: receipt.id, reason: 'Damaged on arrival', lines: damaged },
      'post',
    );
  }
}

/** The company pays late, so that something is always due. */
export async function paySuppliers(office) {
  const { items } = await office.read('/supplier-invoices', { limit: 1000 });
  const late = items.filter(
    ({ balance, dueDate }) => isPositive(balance) && dueDate < shiftDay(office.today, -10),
  );
  for (const [supplierId, invoices] of groupBy(late, (invoice) => invoice.supplierId))
    await office.create(
      'supplier-payments',
      { supplierId, amount: String(sum(invoices, ({ balance }) => balance)) },
      'post',
    );
}
