import { Decimal, max, sum } from '../../domain/decimal.js';
import { GOODS } from './pantry.js';

/** The finished goods, each with the whole pieces `held` in a warehouse. */
export async function goodsIn(office, warehouseId) {
  const { items } = await office.read('/stock-balances', { warehouseId });
  const heldOf = (code) =>
    sum(
      items.filter((row) => row.productCode === code),
      (row) => row.qtyBase,
    ).toNumber();
  return GOODS.map((goods) => ({ ...goods, held: heldOf(goods.code) }));
}

export async function sendToDepot(office, ids) {
  const lines = (await goodsIn(office, ids.factory))
    .filter(({ held }) => held > 0)
    .map(({ code, held }) => ({ productId: ids.products[code], qty: Math.min(held, 48) }));
  return office.create(
    'transfers',
    { fromWarehouseId: ids.factory, toWarehouseId: ids.depot, lines },
    'post',
  );
}

export async function stockTheDepot(office, ids) {
  const transfer = await sendToDepot(office, ids);
  office.wait(45);
  await office.act('transfers', transfer, 'receive');
}

/** Opens a count of the factory and counts its first lines. About one in five is a little short. */
export async function startCount(office, ids, linesToCount) {
  const count = await office.create('stock-counts', { warehouseId: ids.factory });
  office.wait(20);
  const entries = count.lines.slice(0, linesToCount).map(({ productId, shelfId, systemQty }) => {
    const missing = office.oneIn(5) ? office.roll(1, 3) : 0;
    return { productId, shelfId, qty: String(max(Decimal(systemQty).minus(String(missing)), '0')) };
  });
  await office.act('stock-counts', count, 'entries', { entries });
  return count;
}

export const countTheFactory = async (office, ids) =>
  office.act('stock-counts', await startCount(office, ids, Infinity), 'finalize');

export const writeOffJars = (office, ids, qty) =>
  office.create(
    'adjustments',
    {
      warehouseId: ids.factory,
      reason: 'Broken jars',
      lines: [{ productId: ids.products['PAK-01'], qty: -qty }],
    },
    'post',
  );
