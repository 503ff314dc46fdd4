import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startBrowser } from '../support/browser.js';
import { inMinutes, Plant } from '../support/plant.js';
import { startServer } from '../support/server.js';
import { appIsKept } from '../support/waits.js';

const server = await startServer();
const open = await startBrowser(server);

const UNSENT = 'Saved on this phone, to be sent';

/** Opens the board and waits until the reasons are on the phone too. */
async function atTheBoard(as) {
  const phone = await open({ as, screen: 'machines' });
  await phone.tap('Machine stopped: Filler');
  await phone.sees('Jam');
  await phone.tap('Close');
  return phone;
}

/** Gives a check that an instant lies within the time that the tap took. */
async function timedTap(phone, name) {
  const before = inMinutes(0);
  await phone.tap(name);
  const after = inMinutes(0);
  return (instant) =>
    assert.ok(before <= instant && instant <= after, `${instant} is not in ${before} – ${after}`);
}

test('a stop is logged offline in two taps and ended in one, and the server gets the times of the taps', async () => {
  const plant = await Plant.open(server);
  const phone = await atTheBoard(await plant.member('planner'));
  await appIsKept(phone);
  await phone.setOffline(true);

  const assertIsFirstTap = await timedTap(phone, 'Machine stopped: Filler');
  await phone.tap('Jam');
  await phone.sees('Down', UNSENT);
  await phone.page.reload();
  await phone.sees('Down', 'Jam', /^0:(?!00:0[0-2])\d\d:\d\d$/);
  const assertIsLastTap = await timedTap(phone, 'Running again: Filler');
  await phone.sees('Idle', UNSENT);
  assert.deepEqual(await plant.all('/downtimes'), []);

  await phone.setOffline(false);
  await phone.seesNo(UNSENT);
  const [stop, ...others] = await plant.all('/downtimes');
  assert.deepEqual([stop.reason, stop.kind, others], ['Jam', 'unplanned', []]);
  assertIsFirstTap(stop.start);
  assertIsLastTap(stop.end);
});

test('Home names the machine that is down, and a phone whose clock is slow times and ends the stop rightly', async () => {
  const plant = await Plant.open(server);
  await plant.post('/machines', { name: 'Capper' });
  const { id } = await plant.stop(inMinutes(-210));
  const phone = await open({ as: plant });
  await phone.page.clock.setSystemTime(inMinutes(-120));
  await phone.sees('Filler is down');
  await phone.tap('View machines');
  await phone.sees(/^3:3\d:\d\d$/);
  const topOf = async (name) => (await phone.text(name).boundingBox()).y;
  assert.ok((await topOf('Filler')) < (await topOf('Capper')));

  const sent = phone.page.waitForResponse(`**/downtimes/${id}/end`);
  await phone.tap('Running again: Filler');
  assert.ok((await (await sent).json()).end > inMinutes(-5));
  await phone.menu('Home');
  await phone.sees('Quick actions');
  await phone.seesNo('Filler is down');
});

test('a refused stop stays on the phone with the reason, and can extend the stop in its way', async () => {
  const plant = await Plant.open(server);
  const phone = await atTheBoard(plant);
  await phone.setOffline(true);
  await phone.tap('Machine stopped: Filler');
  await phone.fill({ 'Search, or type a new one': 'Torn belt' });
  await phone.tap('Add “Torn belt” as unplanned');
  await phone.sees(UNSENT);
  const other = await plant.stop(inMinutes(-30));

  await phone.setOffline(false);
  await phone.sees(/“Torn belt”, since .* was not saved. This overlaps the stop “Breakdown”/);
  await plant.post(`/downtimes/${other.id}/end`);
  await phone.tap('Review');
  await phone.tap('Save');
  await phone.tap('Extend that stop instead');
  await phone.sees('Machines', 'Down', 'Breakdown');
  await phone.seesNo(/was not saved/);
  assert.deepEqual(
    (await plant.all('/downtimes')).map(({ start, end }) => [start, end]),
    [[other.start, null]],
  );
});

test("a past stop is typed in the company's time, corrected and deleted, and the figures follow", async () => {
  const plant = await Plant.open(server, { timeZone: 'Europe/Berlin' });
  const phone = await open({
    as: plant,
    screen: `machines/view?id=${plant.machine.id}`,
    timezoneId: 'America/New_York',
  });
  await phone.tap('Add a past stop');
  await phone.tap('Reason');
  await phone.tap('Jam');
  await phone.fill({ 'Start date': '2026-03-29', 'Start time': '01:00', 'End date': '2026-03-29' });
  await phone.tap('Save');
  await phone.sees('Enter a date and a time');
  await phone.fill({ 'End time': '04:00' });
  await phone.tap('Save');
  await phone.tap('Last stop: 29 Mar 2026');
  await phone.sees('2.00 h', '23.00 h');

  await phone.tap(/^Jam/);
  await phone.tap('Correct');
  await phone.fill({ 'End time': '05:30' });
  await phone.tap('Save');
  await phone.sees('End: 29 Mar 2026, 04:00 → 29 Mar 2026, 05:30');
  await phone.tap('Back');
  await phone.choose('Week');
  await phone.tap(/^Sun 29: .* unplanned 3 h 30 min/);
  await phone.sees('3.50 h', '23.00 h');
  await phone.tap(/^Jam/);
  await phone.confirm('Delete');
  await phone.sees('No stops on this day.');
  await phone.seesNo('3.50 h');
});

test('a new machine gets a day shift and a night shift from a date', async () => {
  const plant = await Plant.open(server);
  const phone = await open({ as: plant, screen: 'machines' });
  await phone.tap('New machine');
  await phone.tap('Set working hours');
  await phone.fill({ Name: 'Capper', 'Apply from': '2026-01-05' });
  await phone.tap('Add a shift');
  await phone.fill({ 'Shift start': '22:00', 'Shift end': '04:00' });
  await phone.button('Friday', 'checkbox').tap();
  await phone.tap('Save');
  await phone.tap(/^Capper/);
  await phone.sees('Mon–Fri', '08:00 – 16:00', 'Mon–Thu', '22:00 – 04:00 next day');

  await phone.visit('reports/downtime?from=2026-01-05&to=2026-01-11');
  await phone.sees('232.00 h', 'Working hours, up to now');
});
