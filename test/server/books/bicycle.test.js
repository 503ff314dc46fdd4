import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import Papa from 'papaparse';
import { groupBy, indexBy } from '../../../domain/collections.js';
import { Decimal, ZERO } from '../../../domain/decimal.js';
import { recipeFor } from '../../support/bakery.js';
import { Company } from '../../support/company.js';
import { startServer } from '../../support/server.js';

const FOLDER = new URL('../../../../shared/data/adventure-works/', import.meta.url);
const skip = !existsSync(FOLDER) && 'the AdventureWorks files are not here';
const rowsIn = (name) =>
  Papa.parse(readFileSync(new URL(name, FOLDER), 'utf8'), { header: true, skipEmptyLines: true }).data;

const MOUNTAIN_200 = 'BK-M68B-42';

/** How much of every part and sub-assembly goes into `qty` of a product. Each comes after its own components. */
function explode(recipes, code, qty, totals = new Map()) {
  for (const line of recipes.get(code) ?? [])
    explode(recipes, line['component code'], qty.times(line.quantity), totals);
  return totals.set(code, qty.plus(totals.get(code) ?? ZERO));
}

const server = await startServer();

test('an AdventureWorks bicycle is built from its bought parts, sub-assemblies first', { skip }, async () => {
  const company = await Company.open(server);
  const recipes = groupBy(rowsIn('recipes.csv'), (row) => row['product code']);
  const costs = indexBy(rowsIn('opening-stock.csv'), (row) => row['product code']);
  const totals = [...explode(recipes, MOUNTAIN_200, Decimal('1'))];
  const products = new Map();
  for (const [code] of totals) products.set(code, await company.product(code));

  const bought = totals
    .filter(([code]) => !recipes.has(code))
    .map(([code, qty]) => ({ product: products.get(code), qty, unitCost: costs.get(code)['unit cost'] }));
  await company.adjust(bought, { kind: 'opening' });

  for (const [code, qty] of totals.filter(([made]) => recipes.has(made))) {
    const components = recipes.get(code).map((line) => [products.get(line['component code']), line.quantity]);
    const recipe = await company.post('/recipes', recipeFor(products.get(code), 1, ...components));
    const plan = { recipeId: recipe.id, plannedQty: qty, warehouseId: company.warehouse.id };
    const order = await company.make('production-orders', plan, 'release', 'start');
    await company.post(`/production-orders/${order.id}/complete`, { actualQty: qty });
  }

  // The 48 bought parts cost 10,361.33, and all of it has ended up in the one bicycle.
  const stock = await company.all('/stock-balances');
  assert.deepEqual(
    stock.map((row) => [row.productCode, row.qtyBase, row.value]),
    [[MOUNTAIN_200, '1', '10361.33']],
  );
  assert.equal(await company.balanceOf('wip'), '0.00');
  await company.assertReconciled();
});
