import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pricesOn } from '../../../domain/masters/priceList.js';
import { Buyer } from '../../support/buyer.js';
import { startServer } from '../../support/server.js';

const company = await Buyer.open(await startServer());
const [{ id: productId }, cases] = await company.productInCases();
const perPiece = { productId, unitId: company.unit.id };
const perCase = { productId, unitId: cases.id };

test('a price is per base unit and valid from today, unless it says otherwise', async () => {
  const { items } = await company.post('/price-lists', { name: 'Retail', items: [{ productId, price: 2 }] });
  const [{ productName, unitCode, price, validFrom }] = items;
  assert.deepEqual([productName, unitCode, price, validFrom], ['Cola', 'pc', '2.00', company.day()]);
  assert.equal((await company.refused(409, `DELETE /products/${productId}`)).message, 'Used in 1 price list');
});

test('a line takes the latest price that is valid on its day, for its own unit', async () => {
  const list = await company.post('/price-lists', {
    name: 'Wholesale',
    items: [
      { ...perPiece, price: '1.125', validFrom: '2025-06-01' },
      { ...perPiece, price: 1, validFrom: '2025-01-01' },
      { ...perCase, price: 20, validFrom: '2025-06-01' },
    ],
  });
  const pricesAt = (day) => [perPiece, perCase].map(pricesOn(list, day));
  assert.deepEqual(pricesAt('2024-12-31'), [undefined, undefined]);
  assert.deepEqual(pricesAt('2025-05-31'), ['1.00', undefined]);
  assert.deepEqual(pricesAt('2025-06-01'), ['1.125', '20.00']);
});

test('a unit that the product lacks, and two prices from one day, are refused at their line', async () => {
  const problemsIn = async (items) =>
    (await company.refused(422, 'POST /price-lists', { name: 'Bad', items })).fields;
  assert.deepEqual(await problemsIn([{ ...perCase, productId: company.goods.id, price: 1 }]), {
    'items.0.unitId': 'A has no unit case',
  });
  assert.deepEqual(
    await problemsIn([
      { ...perPiece, price: 1 },
      { productId, price: 2 },
    ]),
    {
      'items.1.validFrom': `Cola already has a price for this unit from ${company.day()}`,
    },
  );
});
