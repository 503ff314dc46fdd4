import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Company } from '../../support/company.js';
import { startServer } from '../../support/server.js';

const company = await Company.open(await startServer());

async function assertLow(count) {
  const [home, report] = [await company.get('/reports/home'), await company.all('/reports/low-stock')];
  assert.deepEqual([home.lowStock, report.length], [count, count]);
}

test('Home’s low-stock count follows every posting, and every change to the products', async () => {
  await assertLow(0);
  const [flour, salt] = [
    await company.product('F', { reorderLevel: 5 }),
    await company.product('S', { reorderLevel: 0 }),
  ];
  await assertLow(2);
  await company.opening(flour, 6, 1);
  await assertLow(1);
  const note = await company.deliver(flour, 1);
  await assertLow(2);
  await company.reverse('delivery-notes', note);
  await company.delete(`/products/${salt.id}`);
  await assertLow(0);
  await company.post(
    '/imports/products',
    Buffer.from('code,name,unit,reorder level\nF,Flour,pc,6\nY,Yeast,pc,1'),
  );
  await assertLow(2);
  await company.put(`/products/${flour.id}`, { archived: true });
  await assertLow(1);
});
