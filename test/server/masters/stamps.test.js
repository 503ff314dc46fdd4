import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { Company } from '../../support/company.js';
import { startServer } from '../../support/server.js';

const server = await startServer();

const inPart = (part) => ({ id: part + randomUUID().slice(1) });

test('adding, changing or deleting a record changes the stamp of its part alone', async () => {
  const company = await Company.open(server);
  const driver = await company.member('logistics');
  await company.product('Flour', inPart('a'));
  await company.product('Sugar', inPart('b'));
  const stamps = [];
  const look = async () => stamps.push((await driver.get('/master-lists')).products);

  await look();
  const salt = await company.product('Salt', inPart('b'));
  await look();
  await company.put(`/products/${salt.id}`, { name: 'Sea salt' });
  await look();
  await company.delete(`/products/${salt.id}`);
  await company.product('Yeast', inPart('b'));
  await look();

  assert.equal(new Set(stamps.map(({ a }) => a)).size, 1);
  assert.equal(new Set(stamps.map(({ b }) => b)).size, 4);
  assert.deepEqual(
    (await driver.all('/products?parts=0b')).map(({ code }) => code),
    ['Sugar', 'Yeast'],
  );
  assert.deepEqual((await (await Company.open(server)).get('/master-lists')).products, {});
});
