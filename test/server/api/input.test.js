import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Company } from '../../support/company.js';
import { startServer } from '../../support/server.js';

const company = await Company.open(await startServer());
const gram = await company.post('/units', { code: 'g' });
const product = await company.product('A', { conversions: [{ unitId: gram.id, factorToBase: '0.001' }] });

const adjustmentOf = (line) => ({
  warehouseId: company.warehouse.id,
  lines: [{ productId: product.id, ...line }],
});

test('a figure is read as people type it', async () => {
  const spellings = {
    '1,5': '1.5',
    ' 1 234,50 ': '1234.5',
    '1,234.5': '1234.5',
    '1.234,5': '1234.5',
    '.5': '0.5',
    '−2': '-2',
  };
  for (const [qty, expected] of Object.entries(spellings)) {
    assert.equal((await company.post('/adjustments', adjustmentOf({ qty }))).lines[0].qty, expected);
  }
});

test('a figure that is ambiguous, too fine or too large is refused, never cut', async () => {
  for (const [line, problem] of [
    [{ qty: '1,000' }, /could mean 1000 or 1\.000/],
    [{ qty: '0.0000001' }, /at most 6 decimals/],
    [{ qty: '1000000000000' }, /at most 12 digits/],
    [{ qty: 0.1 + 0.2 }, /as a string/],
    [{ qty: '1e3' }, /Enter a number/],
    [{ qty: '0.0001', unitId: gram.id }, /too little/],
  ]) {
    const { fields } = await company.refused(422, 'POST /adjustments', adjustmentOf(line));
    assert.match(fields['lines.0.qty'], problem);
  }
});

test('a request past a limit, or not JSON, gets its own status', async () => {
  const [line] = adjustmentOf({ qty: 1 }).lines;
  await company.refused(422, 'POST /adjustments', { ...adjustmentOf(), lines: Array(10_001).fill(line) });
  await company.refused(413, 'POST /units', Buffer.alloc(11 * 2 ** 20, ' '));
  await company.refused(400, 'POST /units', Buffer.from('{"code":'));
  await company.refused(422, 'POST /units', { code: 'a\0b' });
  await company.refused(422, 'GET /units?limit=1001');
  await company.refused(422, 'GET /adjustments?cursor=nonsense');
  await company.refused(404, 'GET /units/not-an-id');
});

test('a page of long documents ends early rather than growing without bound', async () => {
  const other = await Company.open(company.server);
  const lines = Array(10_000).fill({ product: await other.product('A'), qty: 1 });
  for (let made = 0; made < 3; made++) await other.draft('adjustments', lines);
  assert.equal((await other.get('/adjustments')).items.length, 2);
  assert.equal((await other.all('/adjustments')).length, 3);
  assert.deepEqual(
    (await other.get('/adjustments?lines=false')).items.map((item) => [item.lineCount, item.lines]),
    Array(3).fill([10_000, undefined]),
  );
});
