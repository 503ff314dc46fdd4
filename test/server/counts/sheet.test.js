import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Company } from '../../support/company.js';
import { Count, countOf, stopClock } from '../../support/count.js';
import { startServer } from '../../support/server.js';

const server = await startServer();
const later = stopClock();

const sheet = (...rows) => Buffer.from(['Shelf,Product code,Unit,Counted', ...rows].join('\n'));

test('a sheet goes out, is filled in and comes back, and the rows left blank stay uncounted', async () => {
  const company = await Company.open(server);
  for (const code of ['=1+1', 'B'])
    await company.opening(await company.product(code, { name: 'Nut, "M4"' }), 10, 5);
  const count = await Count.open(company);
  const [header, first, second] = (await count.read('/sheet')).split('\r\n');
  assert.equal(first, `GENERAL,"'=1+1","Nut, ""M4""",pc,10,`);

  const filled = Buffer.from([header, `${first}8.5`, second].join('\r\n'));
  assert.deepEqual(await company.post(`${count.path}/sheet`, filled), { rows: 2, entered: 1 });
  assert.deepEqual(
    (await count.finalize()).lines.map((line) => line.countedQty),
    ['8.5', null],
  );
  assert.match(
    await count.read('/review?format=csv'),
    new RegExp(`,pc,10,10,8.5,-1.5,-7.50,${company.email},`),
  );
  await count.refused(409, 'sheet', filled);
});

test('a sheet must say when it was counted once one of its lines has moved', async () => {
  const { company, product, count } = await countOf(server, 20);
  const countedAt = later();
  later();
  await company.deliver(product, 5);
  assert.equal((await count.refused(422, 'sheet', sheet('general,a,,18'))).code, 'counted_at_needed');
  for (const qty of [18, 81, 18])
    await company.post(`${count.path}/sheet?countedAt=${countedAt}`, sheet(`general,a,,${qty}`));
  assert.equal((await count.read()).lines[0].difference, '-2');
});

test('the time on paper is not shifted by the clock of the phone that it is typed into', async () => {
  const { product, count } = await countOf(server, 20);
  const countedAt = later();
  later(60);
  const line = await count.enter(product, 18, { countedAt, fromPaper: true, sentAt: '2001-01-01T00:00:00Z' });
  assert.equal(line.countedAt, countedAt);
});

test('a bad sheet is refused by row and column, and changes nothing', async () => {
  const { company, count } = await countOf(server, 10);
  await company.product('S', { type: 'service' });
  const badCells = async (...rows) =>
    Object.keys((await count.refused(422, 'sheet', sheet('GENERAL,A,pc,1', ...rows))).fields);
  assert.deepEqual(await badCells('GENERAL,A,pc,ten', 'GENERAL,A,pc,-1'), [
    'rows.3.counted',
    'rows.4.counted',
  ]);
  assert.deepEqual(
    await badCells('Z-9,A,pc,1', 'GENERAL,X,pc,1', 'GENERAL,S,pc,1', 'GENERAL,A,box,1', 'GENERAL,A,pc,2'),
    ['rows.3.shelf', 'rows.4.product code', 'rows.5.product code', 'rows.6.unit', 'rows.7.product code'],
  );
  assert.deepEqual((await count.read()).lines, count.lines);
});
