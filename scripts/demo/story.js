import { dayStart, shiftDay } from '../../domain/dates.js';
import { order, orderWhatIsLow, paySuppliers, receiveWhatIsDue, requestLines } from './buying.js';
import { makeABatch, planBatch, startBatch } from './making.js';
import { Office } from './Office.js';
import { GOODS, MATERIALS, PROFILE } from './pantry.js';
import { deliver, loadTheVan, makeARound, sellFromTheVan, sendTheLorry } from './selling.js';
import { setUp } from './setUp.js';
import { countTheFactory, sendToDepot, startCount, stockTheDepot, writeOffJars } from './storing.js';

// A little over three months, so that the oldest stock is past 90 days.
const DAYS = 95;
const DAYS_BETWEEN_COUNTS = 21;

const WORKDAY = [receiveWhatIsDue, makeABatch, makeARound, orderWhatIsLow];
const WEEK_FROM_SUNDAY = [
  [],
  [...WORKDAY, makeARound],
  WORKDAY,
  [...WORKDAY, makeARound],
  [...WORKDAY, stockTheDepot],
  [...WORKDAY, paySuppliers],
  [sellFromTheVan],
];

async function firstDay(office) {
  const ids = await setUp(office);
  await stockTheDepot(office, ids);
  await office.act('adjustments', await writeOffJars(office, ids, 240), 'reverse');
  await writeOffJars(office, ids, 24);
  return ids;
}

/** Something waits for each role, and each of Home's tiles has a figure. */
async function leaveWorkUnderWay(office, ids) {
  const boxes = MATERIALS.filter(({ code }) => code === 'PAK-03');
  const { items } = await office.read('/stock-balances', { productId: ids.products['PAK-03'] });
  const soaked = items.map(({ productId, qtyBase }) => ({ productId, qty: `-${qtyBase}` }));
  await office.create(
    'adjustments',
    { warehouseId: ids.factory, reason: 'Roof leak', lines: soaked },
    'post',
  );
  await office.create('purchase-requests', { lines: requestLines(office, ids, boxes) }, 'submit');
  await order(office, ids, MATERIALS.slice(0, 2));

  for (const goods of GOODS) if (await startBatch(office, ids, goods, 100)) break;
  await planBatch(office, ids, GOODS[2], 3000);
  await sendToDepot(office, ids);
  await loadTheVan(office, ids);
  await sendTheLorry(office, ids);
  await deliver(office, ids, 4);
  await startCount(office, ids, 7);
  await office.create('downtimes', {
    machineId: ids.machines['Stone grinder'],
    start: office.wait(50),
    reason: 'Overheated',
  });
}

/** Makes the demo company, and trades in it day by day up to now. */
export async function tellStory(runtime, timeZone) {
  const office = await Office.open(runtime, { ...PROFILE, timeZone });
  const { now, today } = office;
  function beginDay(daysAgo) {
    office.now = dayStart(shiftDay(today, -daysAgo), timeZone);
    office.wait(8 * 60);
  }

  beginDay(DAYS);
  const ids = await firstDay(office);
  for (let daysAgo = DAYS - 1; daysAgo > 0; daysAgo -= 1) {
    beginDay(daysAgo);
    if (daysAgo % DAYS_BETWEEN_COUNTS === 0) await countTheFactory(office, ids);
    for (const job of WEEK_FROM_SUNDAY[new Date(office.today).getUTCDay()]) {
      office.wait(10);
      await job(office, ids);
    }
  }
  office.now = now;
  office.wait(-2 * 60);
  await leaveWorkUnderWay(office, ids);
}
