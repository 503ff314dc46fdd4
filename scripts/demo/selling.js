import { CUSTOMERS, DRIVERS } from './pantry.js';
import { goodsIn } from './storing.js';

const PER_CASE = 12;

/** A delivery note for up to `mostCases` each of the three goods that the factory has most of. */
export async function deliver(office, ids, mostCases) {
  const lines = (await goodsIn(office, ids.factory))
    .sort((a, b) => b.held - a.held)
    .slice(0, 3)
    .map(({ code, held }) => ({
      productId: ids.products[code],
      unitId: ids.units.case,
      qty: Math.min(office.roll(2, mostCases), Math.floor(held / PER_CASE / 3)),
    }));
  return office.create(
    'delivery-notes',
    { ...office.oneOf(CUSTOMERS), warehouseId: ids.factory, lines },
    'post',
  );
}

export async function sendTheLorry(office, ids) {
  const deliveryNoteIds = [(await deliver(office, ids, 6)).id, (await deliver(office, ids, 6)).id];
  return office.create(
    'shipments',
    { deliveryNoteIds, vehicleId: ids.lorry, driverLabel: office.oneOf(DRIVERS) },
    'depart',
  );
}

export async function makeARound(office, ids) {
  const shipment = await sendTheLorry(office, ids);
  office.wait(office.roll(50, 140));
  await office.act('shipments', shipment, 'arrive');
}

export async function loadTheVan(office, ids) {
  const lines = (await goodsIn(office, ids.depot))
    .filter(({ held }) => held > 0)
    .map(({ code, held, price }) => ({
      productId: ids.products[code],
      loadedQty: Math.min(held, 60),
      price,
    }));
  return office.create('canvas-loads', { vehicleId: ids.van, warehouseId: ids.depot, lines }, 'post');
}

export async function sellFromTheVan(office, ids) {
  const load = await loadTheVan(office, ids);
  office.wait(7 * 60);
  const lines = load.lines.map(({ productId, loadedQty }) => {
    const returnedQty = office.roll(1, Math.ceil(loadedQty / 2));
    return { productId, soldQty: loadedQty - returnedQty, returnedQty };
  });
  await office.act('canvas-loads', load, 'settle', { lines });
}
