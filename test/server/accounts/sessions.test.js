import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Client } from '../../support/client.js';
import { Company } from '../../support/company.js';
import { newEmail, startServer } from '../../support/server.js';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

const server = await startServer();
const visitor = new Client(server.url);

async function askForCode(email = newEmail()) {
  await visitor.post('/auth/email/request', { email });
  return { email, code: server.codes.get(email) };
}
const verify = (credentials) => visitor.post('/auth/email/verify', credentials);
const refusesCode = (credentials) => visitor.refused(401, 'POST /auth/email/verify', credentials);
const refresh = ({ refreshToken }) => visitor.post('/auth/refresh', { refreshToken });
const refusesRefresh = ({ refreshToken }) => visitor.refused(401, 'POST /auth/refresh', { refreshToken });
const signOut = ({ refreshToken }) => visitor.post('/auth/sign-out', { refreshToken });
const times = (count, task) => Promise.all(Array.from({ length: count }, task));

function clockOf({ mock: { timers } }) {
  timers.enable({ apis: ['Date'], now: Date.now() });
  return timers;
}

test('asking for a code gets the same reply for any address, and never the code', async () => {
  const { email: known } = await server.signIn();
  for (const email of [known, newEmail()])
    assert.deepEqual(await visitor.post('/auth/email/request', { email }), { delivery: 'console' });
});

test('a code works once, even when sent several times at the same moment', async () => {
  const credentials = await askForCode();
  const replies = await times(3, () => visitor.send('POST', '/auth/email/verify', credentials));
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 401, 401]);
});

test('a code lasts ten minutes', async (t) => {
  const clock = clockOf(t);
  const [prompt, late] = [await askForCode(), await askForCode()];
  clock.tick(10 * MINUTE - 1);
  await verify(prompt);
  clock.tick(1);
  await refusesCode(late);
});

test('a code allows five tries, and a new code five more', async () => {
  const [clumsy, guessed] = [await askForCode(), await askForCode()];
  await times(4, () => refusesCode({ ...clumsy, code: 'wrong' }));
  await verify(clumsy);

  await times(5, () => refusesCode({ ...guessed, code: 'wrong' }));
  await refusesCode(guessed);
  await verify(await askForCode(guessed.email));
});

test('an address matches whatever its letter case, and a code whatever its spaces', async () => {
  const company = await Company.open(server);
  await company.post('/members', { email: 'Dana.Reyes@Example.test', role: 'warehouse' });
  await visitor.post('/auth/email/request', { email: ' DANA.REYES@example.test ' });
  const code = server.codes.get('dana.reyes@example.test').replace(/^\d{3}/, '$& ');
  const dana = new Client(server.url, await verify({ email: 'dana.reyes@EXAMPLE.TEST', code }));
  assert.equal((await dana.get('/company')).id, company.profile.id);
});

test('neither codes nor refresh tokens are stored as they were sent', async () => {
  const [{ code }, { tokens }] = [await askForCode(), await server.signIn()];
  const stored = async (table) =>
    (await server.db.selectFrom(table).selectAll().execute()).flatMap(Object.values);
  assert.ok(!(await stored('signInCodes')).includes(code));
  assert.ok(!(await stored('refreshTokens')).includes(tokens.refreshToken));
});

test('an address gets ten unused codes an hour and thirty a day', async (t) => {
  const clock = clockOf(t);
  const email = newEmail();
  for (let hour = 0; hour < 3; hour++) {
    await times(10, () => askForCode(email));
    const { message } = await visitor.refused(429, 'POST /auth/email/request', {
      email: email.toUpperCase(),
    });
    assert.match(message, /Try again in about 1 hour/);
    clock.tick(60 * MINUTE);
  }
  assert.match((await visitor.refused(429, 'POST /auth/email/request', { email })).message, /21 hours/);
  clock.tick(DAY);
  await verify(await askForCode(email));
});

test('someone who uses their codes can sign in as often as they like', async () => {
  const email = newEmail();
  for (let count = 0; count < 12; count++) assert.ok((await verify(await askForCode(email))).accessToken);
});

test('an access token lasts 30 minutes and a refresh token 90 days', async (t) => {
  const clock = clockOf(t);
  const [regular, absent] = [await server.signIn(), await server.signIn()];
  clock.tick(29 * MINUTE);
  await regular.get('/me');
  clock.tick(MINUTE);
  await regular.refused(401, 'GET /me');

  clock.tick(89 * DAY);
  await regular.refresh();
  clock.tick(2 * DAY);
  await refusesRefresh(absent.tokens);
  await regular.refresh();
});

test('a refresh token ends once the next one has been used', async () => {
  const { tokens: first } = await server.signIn();
  const third = await refresh(await refresh(first));
  await refusesRefresh(first);
  await refresh(third);
});

test('a refresh whose reply was lost can be sent again', async () => {
  const person = await server.signIn();
  await refresh(person.tokens);
  await person.refresh();
  await person.refresh();
  assert.equal((await person.get('/me')).user.email, person.email);
});

test('two tabs that refresh at once both stay signed in', async () => {
  const { tokens } = await server.signIn();
  const tabs = await times(2, () => refresh(tokens));
  for (const tab of tabs) assert.notEqual((await refresh(tab)).refreshToken, tab.refreshToken);
});

test('signing out ends every token of that phone, and leaves other phones signed in', async () => {
  const phone = await server.signIn();
  const tablet = await server.signIn(phone.email);
  const newer = await refresh(phone.tokens);
  await times(2, () => signOut(phone.tokens));

  await refusesRefresh(phone.tokens);
  await refusesRefresh(newer);
  await phone.refused(401, 'POST /companies', { name: 'Way back in', currency: 'USD' });
  await phone.refused(401, 'POST /auth/passkey/register', {});
  await tablet.refresh();
});

test('a refresh that races a sign-out leaves no token behind', async () => {
  await times(20, async () => {
    const { tokens } = await server.signIn();
    const [reply] = await Promise.all([visitor.send('POST', '/auth/refresh', tokens), signOut(tokens)]);
    await refusesRefresh(reply.status === 200 ? reply.body : tokens);
  });
});

test('someone in two companies switches between them, and signs in to the one they last used', async () => {
  const [bakery, mill, other] = await times(3, () => Company.open(server));
  await mill.post('/members', { email: bakery.email, role: 'warehouse' });
  await bakery.refresh(mill.profile.id);
  await bakery.refused(403, 'GET /members');
  await bakery.refused(404, 'POST /auth/refresh', { ...bakery.tokens, companyId: other.profile.id });
  assert.equal((await (await server.signIn(bakery.email)).get('/company')).id, mill.profile.id);
});

test('someone invited after signing in is in the company at their next refresh', async () => {
  const [company, newcomer] = [await Company.open(server), await server.signIn()];
  await newcomer.refused(403, 'GET /company');
  await company.post('/members', { email: newcomer.email, role: 'planner' });
  await newcomer.refresh();
  assert.equal((await newcomer.get('/company')).id, company.profile.id);
});
