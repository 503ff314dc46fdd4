import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { SHELVES } from '../../support/books/model.js';
import { STEPS } from '../../support/books/steps.js';
import { PRODUCTS, Trader, WAREHOUSES } from '../../support/books/trader.js';
import { startServer } from '../../support/server.js';
import { assertSpellsCoverStock } from '../../support/spells.js';

const server = await startServer();

const DAYS = [0, -1, -35, -70, -100];

const line = fc.record({
  product: fc.constantFrom(...PRODUCTS),
  shelf: fc.constantFrom(undefined, undefined, undefined, ...SHELVES),
  qty: fc.integer({ min: 1, max: 7 }),
  mills: fc.nat(9999),
});

const roll = fc.record({
  step: fc.constantFrom(...Object.keys(STEPS), 'buy', 'reverse', 'reverse'),
  day: fc.constantFrom(0, 0, 0, ...DAYS),
  warehouse: fc.constantFrom(...WAREHOUSES),
  lines: fc.array(line, { minLength: 1, maxLength: 3 }),
  choice: fc.nat(1000),
});

const REVERSIBLE = [
  'adjustments',
  'delivery-notes',
  'goods-receipts',
  'purchase-returns',
  'supplier-payments',
  'transfers',
  'canvas-loads',
  'production-orders',
];

test('posting, back-dating, retrying and reversing at random keeps the books equal to a simple model', async () => {
  const seen = new Set();
  const trading = fc.asyncProperty(fc.array(roll, { minLength: 70, maxLength: 70 }), async (rolls) => {
    const trader = await (await Trader.open(server)).furnish(seen);
    for (const { step, lines, ...rest } of rolls) {
      await STEPS[step](trader, {
        ...rest,
        lines: lines.map((each) => ({ ...each, warehouse: rest.warehouse })),
      });
    }
    await trader.assertMatchesModel(DAYS);
  });
  const { SEED = 1, RUNS = 10 } = process.env;
  await fc.assert(trading, { seed: Number(SEED), numRuns: Number(RUNS), unbiased: true, endOnFailure: true });
  await assertSpellsCoverStock(server.db);

  const wanted = [
    ...REVERSIBLE.map((entity) => `${entity} reverse`),
    'spoils a past day',
    'its cost was used',
    'overpaid',
  ];
  assert.deepEqual(
    wanted.filter((outcome) => !seen.has(outcome)),
    [],
  );
});
