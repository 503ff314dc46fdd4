import assert from 'node:assert/strict';
import { test } from 'node:test';
import { companyWithProduct } from '../../support/company.js';
import { Count } from '../../support/count.js';
import { startServer } from '../../support/server.js';

const server = await startServer();

test('today, and the year in a number, follow the company’s time zone', async (t) => {
  t.mock.timers.enable({ apis: ['Date'], now: new Date('2025-12-31T12:00:00Z') });
  for (const [timeZone, date, number] of [
    ['Pacific/Kiritimati', '2026-01-01', 'ADJ-2026-0001'],
    ['Pacific/Pago_Pago', '2025-12-31', 'ADJ-2025-0001'],
  ]) {
    const [company, product] = await companyWithProduct(server, { timeZone });
    const opening = await company.opening(product, 1, 1);
    const [entry] = await company.all(`/journal-entries?from=${date}&to=${date}`);
    assert.deepEqual([opening.date, opening.number, entry.sourceNumber], [date, number, number]);
  }
});

test('a document is numbered as it leaves draft, in the year of its date', async () => {
  const [company, product] = await companyWithProduct(server);
  const draft = await company.draft('adjustments', [{ product, qty: 1, unitCost: 1 }], {
    date: '2020-06-01',
  });
  assert.equal(draft.number, null);
  assert.equal((await company.opening(product, 1, 1, { date: '2020-07-01' })).number, 'ADJ-2020-0001');
  assert.equal((await company.opening(product, 1, 1, { date: '2021-01-01' })).number, 'ADJ-2021-0001');
  assert.equal((await company.post(`/adjustments/${draft.id}/post`)).number, 'ADJ-2020-0002');
});

test('nothing posts in the future, or on or before the lock date', async () => {
  const [company, product] = await companyWithProduct(server);
  const lines = [{ product, qty: 1, unitCost: 1 }];
  await company.put('/company', { lockDate: company.day(-3) });
  assert.equal(
    (await company.unpostable('adjustments', lines, { date: company.day(1) })).code,
    'future_date',
  );
  assert.equal(
    (await company.unpostable('adjustments', lines, { date: company.day(-3) })).code,
    'locked_date',
  );
  assert.equal((await company.adjust(lines, { date: company.day(-2) })).status, 'posted');
});

test('a back-dated delivery is refused if any day since would end short, and the refusal names that day', async () => {
  const [company, product] = await companyWithProduct(server);
  await company.opening(product, 10, 1, { date: company.day(-9) });
  await company.deliver(product, 8, { date: company.day(-5) });
  await company.opening(product, 10, 1, { date: company.day(-2) });

  const late = { customerName: 'Shop', date: company.day(-7) };
  const refusal = await company.unpostable('delivery-notes', [{ product, qty: 3 }], late);
  assert.match(refusal.message, new RegExp(`A in W1 on ${company.day(-5)}\\. Post it today`));
  await company.deliver(product, 2, late);
  await company.assertReconciled();
});

test('back-dating may not take more value than a past day had, nor leave value without stock', async () => {
  for (const [laterCost, qty] of [
    [100, 5],
    [0, 10],
  ]) {
    const [company, product] = await companyWithProduct(server);
    await company.opening(product, 10, 1, { date: company.day(-9) });
    await company.opening(product, 10, laterCost);
    const refusal = await company.unpostable('adjustments', [{ product, qty: -qty }], {
      date: company.day(-1),
    });
    assert.equal(refusal.code, 'back_dated');
  }
});

test('back-dating may not empty a shelf before it was filled', async () => {
  const [company, product] = await companyWithProduct(server);
  const { id: shelfId } = await company.shelf('A-1');
  await company.opening(product, 10, 1, { date: company.day(-9) });
  await company.adjust([{ product, shelfId, qty: 5 }]);
  const refusal = await company.unpostable('adjustments', [{ product, shelfId, qty: -1 }], {
    date: company.day(-1),
  });
  assert.equal(refusal.code, 'back_dated');
});

test('costing follows the order of posting, so a back-dated receipt changes no earlier cost', async () => {
  const [company, product] = await companyWithProduct(server);
  await company.opening(product, 10, 5, { date: company.day(-9) });
  const note = await company.deliver(product, 2, { date: company.day(-3) });
  await company.buy(product, 10, 7, { date: company.day(-6) });
  assert.deepEqual(await company.entryOf(note), ['Dr cogs 10.00', 'Cr inventory 10.00']);
  assert.deepEqual(await company.stockOf(product), { qty: '18', value: '110.00' });
  await company.assertReconciled();
});

test('moving the time zone west never dates a reversal before its original', async (t) => {
  t.mock.timers.enable({ apis: ['Date'], now: new Date('2026-03-10T03:00:00Z') });
  const [company, product] = await companyWithProduct(server, { timeZone: 'UTC' });
  await company.opening(product, 10, 5);
  const note = await company.deliver(product, 1);
  await company.put('/company', { timeZone: 'America/Chicago' });
  const { message } = await company.refused(409, `POST /delivery-notes/${note.id}/reverse`);
  assert.match(message, /before 2026-03-10/);
});

test('a change of time zone waits for open counts, and leaves the figures of closed ones alone', async (t) => {
  t.mock.timers.enable({ apis: ['Date'], now: new Date('2026-03-10T03:00:00Z') });
  const [company, product] = await companyWithProduct(server, { timeZone: 'America/Chicago' });
  await company.opening(product, 10, 5);
  const count = await Count.open(company);
  await count.enter(product, 9);
  t.mock.timers.tick(1000);
  await company.deliver(product, 1);
  const { message } = await company.refused(409, 'PUT /company', { timeZone: 'UTC' });
  assert.match(message, /SC-2026-0001/);

  await count.finalize();
  await company.put('/company', { timeZone: 'UTC' });
  assert.equal((await count.read()).lines[0].difference, '-1');
});
