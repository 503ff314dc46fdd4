import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { afterEach, test } from 'node:test';
import { Client } from '../../support/client.js';
import { Company } from '../../support/company.js';
import { startMailServer } from '../../support/mail.js';
import { newEmail, signInAt, startServer } from '../../support/server.js';

const post = await startMailServer();
const server = await startServer({ smtpUrl: post.url, publicUrl: 'https://stock.example.test' });
server.signIn = (email) => signInAt(server.url, post.codeFor, email);
const visitor = new Client(server.url);

afterEach(() => (post.onMail = null));
const refuseMail = () => (post.onMail = () => Promise.reject(new Error('Mailbox unavailable')));

test('someone signs in with the code from their mail', async () => {
  const person = await server.signIn();
  assert.equal((await person.get('/me')).user.email, person.email);
  const [{ from, subject }] = post.to(person.email);
  assert.equal(from.address, 'no-reply@stock.example.test');
  assert.equal(subject, 'Your sign-in code for Inventory Supply Chain');
  assert.equal((await visitor.get('/auth/methods')).delivery, 'mail');
});

test('a code that cannot be mailed gives a clear error, and the next try works', async () => {
  const email = newEmail();
  refuseMail();
  const { message } = await visitor.refused(503, 'POST /auth/email/request', { email });
  assert.match(message, /^The mail could not be sent\. Check the address and try again/);
  post.onMail = null;
  await server.signIn(email);
});

test('an invitation says who invites and where to go, and a retry does not send it again', async () => {
  const company = await Company.open(server, { name: 'Bäckerei Süd' });
  const member = { id: randomUUID(), email: newEmail(), role: 'purchaser' };
  assert.equal((await company.post('/members', member)).invitation, 'sent');
  await company.post('/members', member);

  const [{ subject, text }, ...more] = post.to(member.email);
  assert.equal(subject, 'Join Bäckerei Süd on Inventory Supply Chain');
  assert.ok(text.startsWith(`${company.email} has invited you to “Bäckerei Süd”, with the purchaser role.`));
  assert.ok(text.includes(`Open https://stock.example.test and sign in as ${member.email}.`));
  assert.deepEqual(more, []);
});

test('a refused invitation sends no mail', async () => {
  const admin = await (await Company.open(server)).member('admin');
  const email = newEmail();
  await admin.refused(403, 'POST /members', { email, role: 'owner' });
  assert.deepEqual(post.to(email), []);
});

test('someone whose invitation could not be mailed is a member all the same', async () => {
  const company = await Company.open(server);
  refuseMail();
  const { email, invitation } = await company.post('/members', { email: newEmail(), role: 'warehouse' });
  assert.equal(invitation, 'failed');
  post.onMail = null;
  assert.equal((await (await server.signIn(email)).get('/company')).id, company.profile.id);
});

test('the company goes on posting while the mail server is slow', async () => {
  const company = await Company.open(server);
  const flour = await company.product('Flour');
  post.onMail = () => company.opening(flour, 10, 5);
  assert.equal((await company.post('/members', { email: newEmail(), role: 'warehouse' })).invitation, 'sent');
  assert.equal((await company.stockOf(flour)).qty, '10');
});

test('an address that is invited over and over gets five mails a day', async () => {
  const company = await Company.open(server);
  const email = newEmail();
  for (let count = 0; count < 6; count++)
    await company.delete(`/members/${(await company.post('/members', { email, role: 'warehouse' })).id}`);
  assert.equal(post.to(email).length, 5);
});

test('a company’s name stays text in a mail', async () => {
  const company = await Company.open(server, { name: '<b>Mill</b>\r\nBcc: other@example.test\r\n.\r\n' });
  const { email } = await company.post('/members', { email: newEmail(), role: 'warehouse' });
  const [{ recipients, headers, html, text }] = post.to(email);
  assert.deepEqual(recipients, [email]);
  assert.ok(!headers.some(({ key }) => key === 'bcc'));
  assert.equal(html, undefined);
  assert.ok(text.includes('“<b>Mill</b> Bcc: other@example.test .”'));
});
