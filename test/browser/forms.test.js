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
  await phone.tap('Back');
  await phone.sees('Quick actions');
});
