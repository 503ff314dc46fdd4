import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startBrowser } from '../support/browser.js';
import { Company } from '../support/company.js';
import { startMailServer } from '../support/mail.js';
import { startNetwork } from '../support/network.js';
import { Phone } from '../support/phone.js';
import { newEmail, startServer } from '../support/server.js';

const ENDED = 'Your session has ended. Sign in again.';

const server = await startServer();
const network = await startNetwork(server);
const open = await startBrowser(network);

const count = (line) => network.passed.filter((passed) => passed === line).length;

/** An owner who has typed a new unit, and is about to save it. */
async function aboutToSave() {
  const company = await Company.open(server);
  const owner = await server.signIn(company.email);
  const phone = await open({ as: owner, screen: 'units/form', serviceWorkers: 'block' });
  await phone.fill({ Code: 'box' });
  network.passed.length = 0;
  return { company, owner, phone };
}

/** The next saves reach the server with a token that it does not take. */
const spoilToken = ({ page }, times) =>
  page.route(
    '**/units',
    (route) => route.continue({ headers: { ...route.request().headers(), authorization: 'Bearer expired' } }),
    { times },
  );

test('on a 401 the app refreshes once and carries on', async () => {
  const { phone } = await aboutToSave();
  await spoilToken(phone, 1);
  await phone.tap('Save');
  await phone.sees('Low on stock');
  assert.deepEqual([count('POST /units'), count('POST /auth/refresh')], [2, 1]);
});

test('a second 401 leads to sign-in, with no further refresh', async () => {
  const { phone } = await aboutToSave();
  await spoilToken(phone);
  await phone.tap('Save');
  await phone.sees(ENDED, 'Send me a code');
  assert.deepEqual([count('POST /units'), count('POST /auth/refresh')], [2, 1]);
});

test('a refused refresh leads to sign-in', async () => {
  const { owner, phone } = await aboutToSave();
  await owner.post('/auth/sign-out', owner.tokens);
  await spoilToken(phone, 1);
  await phone.tap('Save');
  await phone.sees(ENDED, 'Send me a code');
});

test('a refresh that is cut off, or meets a broken proxy, signs nobody out', async () => {
  const { company, phone } = await aboutToSave();
  await spoilToken(phone, 1);
  await Promise.all([network.cutAfter(/auth\/refresh/), phone.tap('Save')]);
  await phone.sees('Cannot reach the server. Check your connection and try again.');

  network.mend();
  network.answer(/auth\/refresh|health/, 'text/html', 'Bad gateway', 502);
  await phone.visit('units');
  await phone.sees('Units', /^Offline/);

  await company.post('/units', { code: 'crate' });
  network.mend();
  await phone.sees('crate');
});

test('a 403 shows the role message, and the app takes on the new role', async () => {
  const company = await Company.open(server);
  const buyer = await company.member('purchaser');
  const phone = await open({ as: buyer, screen: 'suppliers/form', serviceWorkers: 'block' });
  await phone.fill({ Name: 'Mill' });
  await phone.page.route('**/suppliers', async (route) => {
    await company.put(`/members/${buyer.member.id}`, { role: 'warehouse' });
    await route.continue();
  });
  // The form closes once the app has read its new role, so that is held back until the message is seen.
  const seen = phone.sees('The warehouse role cannot do this. Ask an owner or an admin.');
  await phone.page.route('**/me', (route) => seen.then(() => route.continue()));
  await phone.tap('Save');
  await seen;
  await phone.sees('Your role is now warehouse');
  await phone.menu('Stock', 'Adjustments');
  await phone.sees('No adjustments yet');
});

test('a removed member lands on sign-in and is told why', async () => {
  const company = await Company.open(server, { name: 'Harbour Bakery' });
  const clerk = await company.member('warehouse');
  const phone = await open({ as: clerk });
  await phone.sees('Low on stock');
  await company.delete(`/members/${clerk.member.id}`);
  await phone.visit('adjustments');
  await phone.sees('You are no longer a member of Harbour Bakery.', 'Send me a code');
});

test('two tabs share a session, and signing out of one ends it in both and on the server', async () => {
  const company = await Company.open(server);
  const first = await open({ as: company });
  const second = new Phone(await first.page.context().newPage(), network.url);
  await Promise.all([first.visit('units'), second.visit('units')]);
  for (const tab of [first, second]) await tab.sees('pc');

  const [reply] = await Promise.all([second.page.waitForResponse(/sign-out/), second.menu('Sign out')]);
  await first.sees('Send me a code');
  await second.seesNo(ENDED);
  await company.refused(401, 'POST /auth/refresh', reply.request().postDataJSON());
});

test('a code that cannot be mailed is explained, and one that can signs in', async () => {
  const post = await startMailServer();
  const [phone, email] = [await open(), newEmail()];
  await phone.page.goto((await startServer({ smtpUrl: post.url })).url);
  post.onMail = () => Promise.reject(new Error('Try later'));
  await phone.fill({ Email: email });
  await phone.tap('Send me a code');
  await phone.sees(/^The mail could not be sent/);

  post.onMail = null;
  await phone.tap('Send me a code');
  await phone.sees(`We sent a code to ${email}. It lasts 10 minutes.`);
  await phone.fill({ Code: post.codeFor(email) });
  await phone.tap('Sign in');
  await phone.sees('Create your company');
});
