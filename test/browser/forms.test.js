import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startBrowser } from '../support/browser.js';
import { Company, companyWithProduct } from '../support/company.js';
import { startServer } from '../support/server.js';

const server = await startServer();
const open = await startBrowser(server);

/** Waits until nothing covers the text and it has not scrolled out of sight. */
async function comesIntoView(phone, text) {
  const isOnTop = (element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return element.ownerDocument.elementFromPoint(x + width / 2, y + height / 2) === element;
  };
  await phone.page.waitForFunction(isOnTop, await phone.text(text).first().elementHandle());
}

test('the record under a finger is the one picked, though the search is answered meanwhile', async () => {
  const company = await Company.open(server);
  for (const name of ['Almonds', 'Barley']) await company.product(name);
  const phone = await open({ as: company, screen: 'adjustments/form' });
  await phone.tap('Add line');
  await phone.button(/^Almonds/).tap({ trial: true });
  const { x, y } = await phone.button(/^Almonds/).boundingBox();
  const screen = await phone.page.context().newCDPSession(phone.page);

  const answered = phone.page.waitForResponse(/q=Barley/);
  await screen.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x: x + 20, y: y + 20 }],
  });
  await phone.fill({ Search: 'Barley' });
  await answered;
  await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await phone.sees('Available: 0 pc', 'Almonds');
  await phone.seesNo('Barley');
});

test('a missing product is made from the search, and the order goes on where it was', async () => {
  const company = await Company.open(server);
  await company.post('/suppliers', { name: 'Mill', paymentTermDays: 30 });
  const phone = await open({ as: company, screen: 'suppliers' });
  await phone.sees('Pay within 30 days');
  await phone.visit('purchase-orders/form');
  await phone.pick('Supplier', 'Mill');
  await phone.tap('Add line');
  await phone.tap('New product');
  await phone.fill({ Code: 'R', Name: 'Rye' });
  await phone.pick('Base unit', 'pc');
  await phone.tap('Save');
  await phone.tap(/^Rye/);
  await phone.fill({ Quantity: '3', Price: '2' });
  await phone.confirm('Confirm');
  await phone.sees('Confirmed', 'Mill', '6.00 USD');
});

test('each refusal brings the first fault into view', async () => {
  const phone = await open({
    as: await Company.open(server),
    screen: 'production-orders/form',
    viewport: { width: 360, height: 480 },
  });
  await phone.fill({ 'Planned quantity': '1' });
  for (const button of ['Release', 'Save draft']) {
    await phone.field('Planned end').scrollIntoViewIfNeeded();
    await phone.tap(button);
    await comesIntoView(phone, 'Required');
  }
});

test('a posted delivery note leads on to its shipment', async () => {
  const [company, product] = await companyWithProduct(server);
  await company.opening(product, 5, 1);
  const note = await company.deliver(product, 2);
  await company.post('/vehicles', { plate: 'B 123' });
  const phone = await open({ as: company, screen: `delivery-notes/view?id=${note.id}` });
  await phone.sees('Posted');
  await phone.tap('Plan a shipment');
  await phone.button(`Remove ${note.number}`).waitFor();
  await phone.pick('Vehicle', 'B 123');
  await phone.confirm('Depart');
  await phone.sees('In transit');
  assert.equal((await company.get(`/delivery-notes/${note.id}`)).status, 'shipped');
});

test('half a link spoils one screen, and Back leads Home', async () => {
  const phone = await open({ as: await Company.open(server), screen: 'purchase-orders/view' });
  await phone.sees('This could not be shown');
  assert.match(phone.crashes.splice(0).join(), /^TypeError/);
  await phone.tap('Back');
  await phone.sees('Quick actions');
});
