import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Bakery, recipeFor } from '../../support/bakery.js';
import { startServer } from '../../support/server.js';

const server = await startServer();

test('a recipe that contains its own product, directly or through others, is refused', async () => {
  const bakery = await Bakery.open(server);
  const { flour, bread } = bakery;
  const [toast, salt] = [await bakery.product('Toast'), await bakery.product('Salt')];
  const direct = await bakery.refused(422, 'POST /recipes', recipeFor(toast, 1, [toast, 1]));
  assert.equal(direct.message, 'Line 1: A recipe cannot contain its own product');

  await bakery.post('/recipes', recipeFor(toast, 1, [bread, 1], [flour, 1]));
  const { fields } = await bakery.refused(422, 'POST /recipes', recipeFor(flour, 1, [salt, 1], [toast, 1]));
  assert.deepEqual(fields, {
    'components.1.productId': 'A recipe cannot contain its own product, and Toast is made from Flour',
  });
  await bakery.refused(422, `PUT /recipes/${bakery.breadRecipe.id}`, recipeFor(bread, 1, [toast, 1]));
});

test('a recipe may be turned round, since what it used to say no longer counts', async () => {
  const bakery = await Bakery.open(server);
  const turned = await bakery.put(
    `/recipes/${bakery.breadRecipe.id}`,
    recipeFor(bakery.flour, 1, [bakery.bread, 3]),
  );
  assert.equal(turned.name, 'Flour');
});

test('a service is neither made nor used up', async () => {
  const bakery = await Bakery.open(server);
  const baking = await bakery.product('Baking', { type: 'service' });
  await bakery.refused(422, 'POST /recipes', recipeFor(baking, 1, [bakery.flour, 1]));
  await bakery.refused(422, 'POST /recipes', recipeFor(bakery.bread, 1, [baking, 1]));
});

test('a product may have several recipes, and they follow its name', async () => {
  const bakery = await Bakery.open(server);
  const another = recipeFor(bakery.bread, 1, [bakery.flour, 1]);
  await bakery.post('/recipes', { ...another, variant: 'Rustic' });
  await bakery.post('/recipes', another);
  const order = await bakery.plan({ plannedQty: 1 });
  await bakery.put(`/products/${bakery.bread.id}`, { code: 'L1', name: 'Loaf' });

  const found = async (q) => (await bakery.all(`/recipes?q=${q}`, 2)).map(({ name }) => name);
  assert.deepEqual(await found('loaf'), ['Loaf', 'Loaf', 'Loaf (Rustic)']);
  assert.deepEqual(await found('rustic l1'), ['Loaf (Rustic)']);
  assert.deepEqual(await found('bread'), []);
  const [listed] = await bakery.all('/production-orders?q=loaf');
  assert.deepEqual([listed.id, listed.recipeName], [order.id, 'Loaf']);
});

test('a recipe that an order uses keeps its product and cannot be deleted', async () => {
  const bakery = await Bakery.open(server);
  await bakery.plan({ plannedQty: 1 });
  const path = `/recipes/${bakery.breadRecipe.id}`;
  await bakery.refused(409, `PUT ${path}`, { productId: (await bakery.product('Cake')).id });
  assert.equal((await bakery.refused(409, `DELETE ${path}`)).message, 'Used in 1 document');
  assert.equal(
    (await bakery.refused(409, `DELETE /products/${bakery.flour.id}`)).message,
    'Used in 1 recipe',
  );
});
