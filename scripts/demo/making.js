import { isZero } from '../../domain/decimal.js';
import { BREAKDOWNS } from './pantry.js';
import { goodsIn } from './storing.js';

export const planBatch = (office, ids, { code, machine }, plannedQty) =>
  office.create(
    'production-orders',
    {
      recipeId: ids.recipes[code],
      plannedQty,
      warehouseId: ids.factory,
      machineId: ids.machines[machine],
      plannedStart: office.today,
      plannedEnd: office.today,
    },
    'release',
  );

/** Gives the batch once it has started. If its materials are short, it is cancelled and there is none. */
export async function startBatch(office, ids, goods, plannedQty) {
  const batch = await planBatch(office, ids, goods, plannedQty);
  const { items } = await office.view('production-orders', batch, 'requirements');
  const canStart = items.every(({ shortage }) => isZero(shortage));
  await office.act('production-orders', batch, canStart ? 'start' : 'cancel');
  return canStart ? batch : null;
}

const stop = (office, machineId, minutes, why) =>
  office.create('downtimes', { machineId, start: office.wait(0), end: office.wait(minutes), ...why });

/** A batch of whatever the factory has least of. */
export async function makeABatch(office, ids) {
  const [scarcest] = (await goodsIn(office, ids.factory)).sort((a, b) => a.held - b.held);
  const plannedQty = 100 * office.roll(4, 6);
  const batch = await startBatch(office, ids, scarcest, plannedQty);
  if (!batch) return;

  office.wait(office.roll(30, 90));
  if (office.oneIn(3))
    await stop(office, batch.machineId, office.roll(10, 80), {
      reason: office.oneOf(BREAKDOWNS),
      kind: 'unplanned',
    });
  office.wait(office.roll(60, 90));
  await office.act('production-orders', batch, 'complete', { actualQty: plannedQty - office.roll(0, 18) });
  if (office.oneIn(4)) await stop(office, batch.machineId, 30, { reason: 'Cleaning', kind: 'planned' });
}
