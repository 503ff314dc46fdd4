import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Bakery } from '../support/bakery.js';
import { startBrowser } from '../support/browser.js';
import { startServer } from '../support/server.js';

const server = await startServer();
const open = await startBrowser(server);

test('acceptance 8: 20 bread need 10 kg of flour, 8 kg are short, and Start is blocked', async () => {
  const bakery = await Bakery.open(server);
  await bakery.delete(`/recipes/${bakery.breadRecipe.id}`);
  await bakery.opening(bakery.flour, 2, 1);
  const phone = await open({ as: await bakery.member('planner'), screen: 'recipes' });
  await phone.tap('New recipe');
  await phone.pick('Finished product', 'Bread');
  await phone.fill({ 'Output quantity': '10' });
  await phone.pick('Add component', 'Flour');
  await phone.fill({ Quantity: '5' });
  await phone.tap('Save');
  await phone.sees('From Flour', '10 pc');

  await phone.visit('production-orders');
  await phone.tap('New production order');
  await phone.pick('Recipe', 'Bread');
  await phone.fill({ 'Planned quantity': '20' });
  await phone.confirm('Release');
  await phone.sees('Released', 'Material requirements');
  for (const figure of [/Needed: 10\skg/, /Available: 2\skg/, /Shortage: 8\skg/])
    await phone.field(figure).waitFor();

  await phone.sees('W1 is short of 1 component, so this order cannot start yet.');
  assert.ok(await phone.button('Start').isDisabled());
  await phone.seesNo('Override');
  assert.equal((await bakery.all('/production-orders'))[0].status, 'released');
});

test('an owner starts despite a shortage, and completes with what was really used and made', async () => {
  const bakery = await Bakery.open(server);
  await bakery.opening(bakery.flour, 9, 2);
  const order = await bakery.plan({ plannedQty: 20 }, 'release');
  const phone = await open({ as: bakery, screen: `production-orders/view?id=${order.id}` });
  await phone.tap('Override');
  await phone.button('Start even with a shortage', 'switch').tap();
  await phone.tap('Start');
  await phone.sees('In progress', 'Shortage overridden by');

  await phone.tap('Complete');
  await phone.sees('Insufficient stock of Flour in W1 (available 9)');
  await phone.fill({ 'Actual output': '18', Used: '9' });
  await phone.sees('+18 pc');
  await phone.tap('Complete');
  await phone.sees('Completed', 'Components used', '18.00 USD', '1.00 USD');
  assert.deepEqual(await bakery.stockOf(bakery.bread), { qty: '18', value: '18.00' });
});
