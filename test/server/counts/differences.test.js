import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Bakery } from '../../support/bakery.js';
import { Company } from '../../support/company.js';
import { Count, countOf, stopClock } from '../../support/count.js';
import { startServer } from '../../support/server.js';

const server = await startServer();
const later = stopClock();

const counts = (qty) => (day) => day.count.enter(day.product, qty);
const delivers = (qty) => (day) => day.company.deliver(day.product, qty);
const receives =
  (qty, daysAgo = 0) =>
  (day) =>
    day.company.buy(day.product, qty, 5, { date: day.company.day(-daysAgo) });
const countsOffline = (qty) => (day) => Object.assign(day, { unsent: [qty, { countedAt: later() }] });
const syncs = ({ count, product, unsent: [qty, entry] }) =>
  count.enter(product, qty, { ...entry, sentAt: later() });

for (const [story, frozen, steps, posts, stock] of [
  ['count 8', 10, [counts(8)], '-2', '8'],
  ['count 18, deliver 5', 20, [counts(18), delivers(5)], '-2', '13'],
  ['deliver 5, count 15', 20, [delivers(5), counts(15)], null, '15'],
  [
    'count 90 offline, receive 20, the phone syncs',
    100,
    [countsOffline(90), receives(20), syncs],
    '-10',
    '110',
  ],
  ['count 15, post yesterday’s receipt of 5', 10, [counts(15), receives(5, 1)], null, '15'],
  ['left blank, deliver 2', 7, [delivers(2)], null, '5'],
  ['count 0', 3, [counts(0)], '-3', '0'],
]) {
  test(`frozen at ${frozen}, ${story}: posts ${posts ?? 'nothing'} and leaves ${stock}`, async () => {
    const day = await countOf(server, frozen);
    for (const step of steps) {
      later();
      await step(day);
    }
    const { adjustmentId, lines } = await day.count.finalize();
    const adjustment = adjustmentId && (await day.company.get(`/adjustments/${adjustmentId}`));
    assert.equal(adjustment && adjustment.lines[0].qty, posts);
    assert.equal(lines[0].systemQty, String(frozen));
    assert.equal((await day.company.stockOf(day.product)).qty, stock);
    await day.company.assertReconciled();
  });
}

test('frozen at 10, count 2, deliver 5: refused until it is recounted', async () => {
  const { company, product, count } = await countOf(server, 10);
  await count.enter(product, 2);
  await company.deliver(product, 5);
  assert.match((await count.refused(409, 'finalize')).message, /A \(A\) on GENERAL: .*below zero.*recount/);
  assert.equal((await company.stockOf(product)).qty, '5');
  await count.enter(product, 4, { countedAt: later() });
  await count.finalize();
  assert.equal((await company.stockOf(product)).qty, '4');
});

test('finalizing posts one adjustment at the current average, once, and it cannot be reversed', async () => {
  const { company, product, count } = await countOf(server, 10);
  await count.enter(product, 8);
  await company.buy(product, 10, 7);
  const [first, second] = await Promise.all([count.finalize(), count.finalize()]);
  assert.deepEqual(first, second);
  const [adjustment, ...others] = await company.all('/adjustments?kind=count');
  assert.deepEqual([adjustment.id, adjustment.countNumber, others], [first.adjustmentId, count.number, []]);
  assert.deepEqual(await company.entryOf(adjustment), ['Dr adjustment 12.00', 'Cr inventory 12.00']);
  await count.refused(409, 'finalize', { uncounted: 'zero' });
  await count.refused(409, 'cancel');
  await company.refused(409, `POST /adjustments/${adjustment.id}/reverse`);
});

test('finalizing names every blocked line at once, and posts nothing', async () => {
  const company = await Company.open(server);
  const codes = ['ADJUSTED', 'DISPUTED', 'FOUND', 'REVERSED', 'SENT-BACK', 'SOLD'];
  const [adjusted, disputed, found, reversed, sentBack, sold] = await Promise.all(
    codes.map((code) => company.product(code)),
  );
  for (const product of [adjusted, disputed, reversed, sentBack, sold]) await company.opening(product, 10, 5);
  const mistake = await company.deliver(reversed, 1);
  const count = await Count.open(company);
  for (const product of [adjusted, disputed, found, reversed, sold]) await count.enter(product, 2);
  await count.enter(disputed, 3, { by: await company.member('warehouse') });
  await count.resolve(sentBack, { recount: true });
  await company.adjust([{ product: adjusted, qty: -1 }]);
  await company.reverse('delivery-notes', mistake);
  await company.deliver(sold, 5);

  const { message, fields } = await count.refused(409, 'finalize', { uncounted: 'zero' });
  const reasons = ['booked twice', 'disagree', 'no known cost', 'booked twice', 'Waiting', 'below zero'];
  codes.forEach((code, index) => {
    assert.match(fields[`lines.${index}`], new RegExp(`^${code} .*${reasons[index]}`));
    assert.ok(message.includes(code));
  });
  assert.equal((await count.read('/review')).totals.blockedLines, 6);
  assert.deepEqual(await company.all('/adjustments?kind=count'), []);
});

test('a gain comes in at the last cost paid, and one with no known cost at the cost given', async () => {
  const company = await Company.open(server);
  const [soldOut, stranger] = [await company.product('A'), await company.product('B')];
  await company.buy(soldOut, 1, 7);
  await company.deliver(soldOut, 1);
  const count = await Count.open(company);
  await count.enter(soldOut, 2);
  await count.enter(stranger, 3);
  assert.deepEqual(Object.keys((await count.refused(409, 'finalize')).fields), ['lines.1']);
  await count.resolve(stranger, { unitCost: '1.115' });
  await count.finalize();
  assert.deepEqual(await company.stockOf(soldOut), { qty: '2', value: '14.00' });
  assert.deepEqual(await company.stockOf(stranger), { qty: '3', value: '3.35' });
});

test('goods missing from one shelf and found on another change shelves only', async () => {
  const { company, product, count } = await countOf(server, 10);
  await count.enter(product, 8);
  await count.enter(product, 2, { shelfId: (await company.shelf('B-1')).id });
  const { adjustmentId } = await count.finalize();
  assert.deepEqual(await company.shelvesOf(product), { 'B-1': '2', GENERAL: '8' });
  assert.deepEqual(await company.entryOf({ id: adjustmentId }), []);
  const layers = server.db
    .selectFrom('stockLayers')
    .select(['date', 'qty'])
    .where('productId', '=', product.id);
  assert.deepEqual(await layers.execute(), [{ date: company.day(-7), qty: '10' }]);
});

test('the review ranks differences by value, shows the entry that posts, and stays as the variance report', async () => {
  const company = await Company.open(server);
  const [cheap, dear, right, blank] = await Promise.all(
    ['A', 'B', 'C', 'D'].map((code) => company.product(code)),
  );
  for (const [product, cost] of [
    [cheap, 1],
    [dear, '3.333333'],
    [right, 2],
    [blank, 2],
  ])
    await company.opening(product, 3, cost);
  const count = await Count.open(company);
  for (const [product, qty] of [
    [cheap, 5],
    [dear, 0],
    [right, 3],
  ])
    await count.enter(product, qty);
  await count.enter(dear, 1, { shelfId: (await company.shelf('Z')).id });
  await company.deliver(right, 1);

  const review = await count.read('/review');
  const summary = ({ productCode, difference, value, cautions }) => [
    productCode,
    difference,
    value,
    ...cautions,
  ];
  const differences = [
    ['B', '-3', '-6.67'],
    ['A', '2', '2.00'],
    ['B', '1', '0.00'],
  ];
  assert.deepEqual(review.rows.map(summary), [...differences, ['C', '0', null, 'moved']]);
  const { gains, losses, netValue, uncountedLines, accuracy } = review.totals;
  assert.deepEqual([gains, losses, netValue, uncountedLines, accuracy], ['2.00', '6.67', '-4.67', 1, '0.25']);

  const { adjustmentId } = await count.finalize();
  const [posted] = await company.all(`/journal-entries?sourceId=${adjustmentId}`);
  const sides = ({ accountCode, debit, credit }) => [accountCode, debit, credit];
  assert.deepEqual(posted.lines.map(sides), review.entry.map(sides));
  await company.buy(dear, 10, 100);
  assert.deepEqual((await company.all(`${count.path}/review`, 2)).map(summary), differences);
  assert.equal((await company.all('/stock-counts'))[0].accuracy, '0.25');
});

test('"set to zero" empties the uncounted lines, whatever has moved on them', async () => {
  const { company, product, count } = await countOf(server, 7);
  await company.deliver(product, 2);
  later();
  const { lines } = await count.finalize({ uncounted: 'zero' });
  assert.deepEqual([lines[0].countedQty, lines[0].difference], ['0', '-5']);
  assert.deepEqual(await company.stockOf(product), { qty: '0', value: '0.00' });
});

test('a count may be dated back to the day of counting, and no further', async () => {
  const { company, product, count } = await countOf(server, 10);
  await count.enter(product, 8);
  later(2 * 24 * 3600);
  await company.refresh();
  assert.equal((await count.refused(409, 'finalize', { date: company.day(-3) })).code, 'too_early');
  assert.equal((await count.refused(409, 'finalize', { date: company.day(1) })).code, 'future_date');
  const { adjustmentId } = await count.finalize({ date: company.day(-2) });
  assert.equal((await company.all(`/journal-entries?sourceId=${adjustmentId}`))[0].date, company.day(-2));
});

test('what a finalized count saw can be neither back-dated nor reversed, even where it matched', async () => {
  const { company, product, count } = await countOf(server, 10);
  const delivery = await company.deliver(product, 1);
  await count.enter(product, 9, { countedAt: later() });
  assert.equal((await count.finalize()).adjustmentId, null);
  const backDated = await company.unpostable('adjustments', [{ product, qty: 1 }], { date: company.day(-1) });
  const reversal = await company.refused(409, `POST /delivery-notes/${delivery.id}/reverse`);
  for (const { message } of [backDated, reversal]) assert.ok(message.includes(count.number));
});

test('a figure that arrives after the review stops the finalizing of that version', async () => {
  const { product, count } = await countOf(server, 10);
  const { version } = await count.read('/review');
  await count.enter(product, 0);
  assert.equal((await count.refused(409, 'finalize', { version })).code, 'stale_version');
});

test('a cancelled count posts nothing and frees its goods for another', async () => {
  const { company, product, count } = await countOf(server, 10);
  await count.enter(product, 8);
  assert.equal((await company.post(`${count.path}/cancel`)).status, 'cancelled');
  await count.refused(409, 'finalize');
  assert.equal((await Count.open(company)).lines[0].systemQty, '10');
});

test('a component of a production order in progress carries a caution', async () => {
  const bakery = await Bakery.open(server);
  await bakery.opening(bakery.flour, 20, 1);
  await bakery.started(10);
  const count = await Count.open(bakery);
  await count.enter(bakery.flour, 15);
  assert.deepEqual((await count.read('/review')).rows[0].cautions, ['in_production']);
});
