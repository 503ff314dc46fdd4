import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { unpackLines } from '../../../domain/counts/packedLines.js';
import { placeKey } from '../../../domain/counts/stockCount.js';
import { Company } from '../../support/company.js';
import { Count, countOf, stopClock } from '../../support/count.js';
import { countOfItems } from '../../support/counting.js';
import { startServer } from '../../support/server.js';

const server = await startServer();
const later = stopClock();

const hoursOff = (time, hours) => new Date(Date.parse(time) + hours * 3600_000).toISOString();

test('a wrong clock is corrected by sentAt, and a time stays between the freeze and now', async () => {
  const { company, product, count } = await countOf(server, 20);
  assert.equal(
    (await count.enter(product, 1, { countedAt: hoursOff(later(), -9) })).countedAt,
    count.frozenAt,
  );
  const countedAt = later();
  later();
  await company.deliver(product, 5);
  const line = await count.enter(product, 18, {
    countedAt: hoursOff(countedAt, 3),
    sentAt: hoursOff(later(), 3),
  });
  assert.deepEqual([line.countedAt, line.expectedQty, line.difference], [countedAt, '20', '-2']);
  const now = later();
  assert.equal((await count.enter(product, 2, { countedAt: hoursOff(now, 9) })).countedAt, now);
});

test('the figure counted last stands, whenever it arrives, and each is kept as history', async () => {
  const { company, product, count } = await countOf(server, 10);
  const [first, second] = [later(), later()];
  await count.enter(product, 9, { countedAt: second });
  assert.equal((await count.enter(product, 7, { countedAt: first })).countedQty, '9');
  const { items } = await count.read(`/entries?productId=${product.id}`);
  assert.deepEqual(
    items.map(({ qty, countedAt, countedByEmail }) => [qty, countedAt, countedByEmail]),
    [
      ['7', first, company.email],
      ['9', second, company.email],
    ],
  );
});

test('sending an entry twice changes nothing, even once the count is finalized', async () => {
  const { product, count } = await countOf(server, 10);
  const [withId, withTime] = [{ id: randomUUID() }, { countedAt: later() }];
  await count.enter(product, 6, withTime);
  await count.enter(product, 7, withId);
  await count.enter(product, 8, { countedAt: later() });
  const before = await count.read();
  await count.enter(product, 6, { ...withTime, sentAt: later() });
  await count.enter(product, 7, withId);
  assert.deepEqual(await count.read(), before);
  await count.refused(409, 'entries', { entries: [count.on(product, { ...withId, qty: 1 })] });
  await count.finalize();
  assert.equal((await count.enter(product, 7, withId)).countedQty, '8');
});

test('a new entry for a finalized count is refused with the reason', async () => {
  const { product, count } = await countOf(server, 10);
  await count.finalize();
  const { message } = await count.refused(409, 'entries', { entries: [count.on(product, { qty: 1 })] });
  assert.match(message, new RegExp(`${count.number} is already finalized`));
  await count.refused(409, 'resolve', count.on(product, { recount: true }));
});

test('null clears a line, and blank is not zero', async () => {
  const { company, product, count } = await countOf(server, 10);
  await count.enter(product, 0, { by: await company.member('warehouse') });
  assert.equal((await count.read()).countedLines, 1);
  const { state, countedQty, difference } = await count.enter(product, null);
  assert.deepEqual(
    [state, countedQty, difference, (await count.read()).countedLines],
    ['uncounted', null, null, 0],
  );
  assert.equal((await count.enter(product, 9)).state, 'counted');
});

/** One person counts 6 of 20, 5 are delivered, and another counts 9. */
async function disputed() {
  const { company, product, count } = await countOf(server, 20);
  const colleague = await company.member('warehouse');
  await count.enter(product, 6, { by: colleague });
  await company.deliver(product, 5);
  return { product, count, colleague, line: await count.enter(product, 9, { countedAt: later() }) };
}

test('two people agree when their differences do, though their figures differ', async () => {
  const { product, count, line } = await disputed();
  assert.deepEqual([line.state, ...line.rivals.map((rival) => rival.difference)], ['conflict', '-14', '-6']);
  assert.equal((await count.enter(product, 1)).state, 'counted');
});

for (const [choice, qty, rival, difference] of [
  ['the earlier figure keeps its time', 6, 0, '-14'],
  ['the later figure keeps its time', 9, 1, '-6'],
  ['their sum takes the later time', 15, 1, '0'],
]) {
  test(`in a conflict, ${choice}`, async () => {
    const { product, count, line } = await disputed();
    later();
    const settled = await count.resolve(product, { qty });
    assert.deepEqual(
      [settled.state, settled.countedAt, settled.difference],
      ['counted', line.rivals[rival].countedAt, difference],
    );
    assert.deepEqual(await count.resolve(product, { qty }), settled);
  });
}

test('where both counted the same figure at different moments, the entry tells which is meant', async () => {
  const { product, count } = await disputed();
  const { rivals } = await count.enter(product, 6);
  assert.equal((await count.resolve(product, { qty: 6, entryId: rivals[0].entryId })).difference, '-14');
});

test('after a recount is asked for, earlier entries are history only, even those still on their way', async () => {
  const { product, count, colleague } = await disputed();
  const countedAt = later();
  later();
  await count.resolve(product, { recount: true, note: 'Look behind the pallet' });
  assert.equal((await count.enter(product, 3, { by: colleague, countedAt })).state, 'recount');
  const { state, difference, note } = await count.enter(product, 14);
  assert.deepEqual([state, difference, note], ['counted', '-1', 'Look behind the pallet']);
});

test('goods found off the list become a line with what the shelf held at the freeze', async () => {
  const company = await Company.open(server);
  const [listed, found] = [await company.product('A'), await company.product('B')];
  const shelf = await company.shelf('A-1');
  await company.adjust([{ product: listed, qty: 1, unitCost: 1, shelfId: shelf.id }]);
  await company.opening(found, 4, 1);
  const count = await Count.open(company, { shelfIds: [shelf.id] });
  await company.buy(found, 6, 1);
  const reply = await company.post(`${count.path}/entries`, {
    entries: [count.on(found, { qty: 11, countedAt: later() })],
  });
  assert.deepEqual(
    reply.lines.map((line) => [line.systemQty, line.expectedQty, line.difference]),
    [['4', '10', '1']],
  );
  assert.deepEqual([reply.countedLines, reply.lineCount], [1, 2]);
});

test('a product or a shelf that only a count line uses cannot be deleted', async () => {
  const { company, count } = await countOf(server, 1);
  const [product, shelf] = [await company.product('B'), await company.shelf('B-1')];
  await count.enter(product, 1, { shelfId: shelf.id });
  for (const path of [`/products/${product.id}`, `/shelves/${shelf.id}`])
    assert.equal((await company.refused(409, `DELETE ${path}`)).message, 'Used in 1 document');
});

test('one bad entry refuses its batch and is pointed at', async () => {
  const { company, product, count } = await countOf(server, 10);
  const elsewhere = await company.post('/warehouses', { name: 'W2' });
  const service = await company.product('S', { type: 'service' });
  for (const [field, value] of [
    ['qty', -1],
    ['qty', undefined],
    ['productId', service.id],
    ['productId', randomUUID()],
    ['shelfId', elsewhere.generalShelfId],
  ]) {
    const entries = [count.on(product, { qty: 1 }), count.on(product, { qty: 1, [field]: value })];
    assert.deepEqual(Object.keys((await count.refused(422, 'entries', { entries })).fields), [
      `entries.1.${field}`,
    ]);
  }
  assert.deepEqual((await count.read()).lines, count.lines);
});

test('a phone that asks for changes gets only the lines that were counted or moved', async () => {
  const company = await Company.open(server);
  const products = await Promise.all(
    ['A', 'B', 'C'].map((code) => company.product(code, { barcode: `0${code}` })),
  );
  for (const product of products) await company.opening(product, 5, 1);
  const count = await Count.open(company);
  const first = await count.read('/changes');
  await count.enter(products[0], 5);
  await company.deliver(products[2], 1);
  const second = await count.read(`/changes?since=${first.since}`);
  const third = await count.read(`/changes?since=${second.since}`);
  assert.deepEqual(
    [first, second, third].map(({ packedLines }) => unpackLines(packedLines).map((line) => line.barcode)),
    [['0A', '0B', '0C'], ['0A', '0C'], []],
  );
});

test('a slip that took long to arrive does not stand over its correction', async () => {
  const { product, count } = await countOf(server, 10);
  const [slippedAt, correctedAt] = [later(), later(3)];
  later(10);
  await count.enter(product, 80, { countedAt: slippedAt, sentAt: slippedAt });
  assert.equal((await count.enter(product, 8, { countedAt: correctedAt, sentAt: later() })).countedQty, '8');
});

test('a long count reaches a phone in pages, each line once, and so do as many changes', async () => {
  const { company, count } = await countOfItems(server, 5100);
  async function download(since = '') {
    const first = await count.read(`/changes?since=${since}`);
    const second = await count.read(`/changes?since=${since}&cursor=${first.nextCursor}`);
    assert.equal(second.nextCursor, null);
    const lines = [first, second].flatMap((page) => unpackLines(page.packedLines));
    assert.deepEqual(lines.map(placeKey).sort(), count.lines.map(placeKey).sort());
    return {
      since: first.since,
      states: new Set(lines.map((line) => `${line.countedQty} by ${line.countedByEmail}`)),
    };
  }
  const { since } = await download();
  await company.post(`${count.path}/entries`, {
    entries: count.lines.map(({ productId, shelfId }) => ({ productId, shelfId, qty: 0 })),
  });
  assert.deepEqual([...(await download(since)).states], [`0 by ${company.email}`]);
});
