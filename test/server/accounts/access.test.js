// Walks every route in /openapi.json. The table here is written out apart from the server's own, and a route that
// it does not cover fails.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { Validator } from '@seriousme/openapi-schema-validator';
import { Client } from '../../support/client.js';
import { Company } from '../../support/company.js';
import { oneOfEach } from '../../support/oneOfEach.js';
import { startServer } from '../../support/server.js';

const STAFF = ['warehouse', 'purchaser', 'planner', 'logistics'];
const [WAREHOUSE, PURCHASER, PLANNER, LOGISTICS] = STAFF;

const masterList = (...writes) => ({ reads: STAFF, writes });
const workOf = (role, ...others) => ({ reads: [role, ...others], writes: [role] });
const readBy = (...reads) => ({ reads, writes: [] });
const MANAGERS_ONLY = readBy();

/** Who besides owners and admins may use a path, by its first segments less any id. The longest match counts. */
const TABLE = {
  '.well-known': 'anyone',
  auth: 'anyone',
  'auth/passkey/register': 'signed in',
  me: 'signed in',
  companies: 'signed in',
  members: MANAGERS_ONLY,
  company: masterList(),
  'account-map': masterList(),
  accounts: masterList(),

  'master-lists': masterList(),
  units: masterList(),
  categories: masterList(),
  warehouses: masterList(),
  shelves: masterList(),
  products: masterList(),
  'price-lists': masterList(),
  suppliers: masterList(PURCHASER),
  recipes: masterList(PLANNER),
  machines: masterList(PLANNER),
  'downtime-reasons': masterList(PLANNER),
  vehicles: masterList(LOGISTICS),
  'stock-balances': readBy(...STAFF),
  'stock-moves': readBy(...STAFF),

  adjustments: workOf(WAREHOUSE),
  'stock-counts': workOf(WAREHOUSE),
  transfers: workOf(WAREHOUSE),
  'goods-receipts': workOf(WAREHOUSE, PURCHASER),
  'purchase-requests': workOf(PURCHASER),
  'purchase-orders': workOf(PURCHASER, WAREHOUSE),
  'purchase-returns': workOf(PURCHASER),
  'supplier-payments': workOf(PURCHASER),
  'supplier-invoices': readBy(PURCHASER),
  'production-orders': workOf(PLANNER),
  downtimes: workOf(PLANNER),
  'machines/timeline': readBy(PLANNER),
  'delivery-notes': workOf(LOGISTICS),
  shipments: workOf(LOGISTICS),
  'canvas-loads': workOf(LOGISTICS),

  'imports/products': MANAGERS_ONLY,
  'imports/opening-stock': workOf(WAREHOUSE),
  'imports/downtimes': workOf(PLANNER),

  'journal-entries': MANAGERS_ONLY,
  'reports/reconciliation': MANAGERS_ONLY,
  'reports/home': readBy(...STAFF),
  'reports/stock-movement': readBy(WAREHOUSE),
  'reports/inventory-value': readBy(WAREHOUSE),
  'reports/inventory-age': readBy(WAREHOUSE),
  'reports/low-stock': readBy(WAREHOUSE, PURCHASER),
  'reports/purchasing': readBy(PURCHASER),
  'reports/payables': readBy(PURCHASER),
  'reports/production': readBy(PLANNER),
  'reports/downtime': readBy(PLANNER),
  'reports/shipments': readBy(LOGISTICS),
  'reports/canvassing': readBy(LOGISTICS),
};

function ruleFor(path) {
  if (/\/(approve|reject|reverse)\b/.test(path)) return MANAGERS_ONLY;
  const segments = path.split('/').filter((segment) => segment && segment !== '{id}');
  return segments.map((_, index) => TABLE[segments.slice(0, index + 1).join('/')]).findLast(Boolean);
}

const server = await startServer();
const company = await Company.open(server);
const records = await oneOfEach(company);
const description = await company.get('/openapi.json');
const routes = Object.entries(description.paths).flatMap(([path, methods]) =>
  Object.keys(methods).map((method) => ({ method: method.toUpperCase(), path, rule: ruleFor(path) })),
);

const recordAt = (path) => records[path.split('/')[1]];

/** With an empty body and an unknown id, a request that is let in changes nothing. */
const knock = (client, { method, path }, id = randomUUID(), body = {}) =>
  client.send(method, path.replace('{id}', id), method === 'GET' ? undefined : body);

/** `expected(route)` is 401, 403 or "let in". */
async function walk(client, expected) {
  const surprises = [];
  for (const route of routes.filter(({ rule }) => rule)) {
    const { status } = await knock(client, route);
    const outcome = [401, 403].includes(status) || status >= 500 ? status : 'let in';
    const wanted = route.rule === 'anyone' ? 'let in' : expected(route);
    if (outcome !== wanted) surprises.push(`${route.method} ${route.path}: ${status}, not ${wanted}`);
  }
  assert.deepEqual(surprises, []);
}

const outsideTheCompany = (status) => (route) => (route.rule === 'signed in' ? 'let in' : status);

test('the server describes itself in valid OpenAPI', async () => {
  assert.deepEqual(await new Validator().validate(description), { valid: true });
});

test('every route has a row in the table, and every row a route', () => {
  assert.deepEqual(
    routes.filter(({ rule }) => !rule),
    [],
  );
  const isServed = (start) =>
    routes.some(({ path }) => `${path.replace('/{id}', '')}/`.startsWith(`/${start}/`));
  assert.deepEqual(
    Object.keys(TABLE).filter((start) => !isServed(start)),
    [],
  );
});

for (const role of ['owner', 'admin'])
  test(`an ${role} is let in everywhere`, async () => walk(await company.member(role), () => 'let in'));

for (const role of STAFF) {
  test(`the ${role} role reaches its own work and nothing else`, async () => {
    const may = ({ method, rule }) =>
      rule === 'signed in' || rule[method === 'GET' ? 'reads' : 'writes'].includes(role);
    await walk(await company.member(role), (route) => (may(route) ? 'let in' : 403));
  });
}

test('nobody gets further than signing in', () => walk(new Client(server.url), () => 401));

test('someone with no company reaches only their own account', async () =>
  walk(await server.signIn(), outsideTheCompany(403)));

test('a removed or inactive member reaches only their own account', async () => {
  const [removed, inactive] = [await company.member('admin'), await company.member('admin')];
  await company.delete(`/members/${removed.member.id}`);
  await company.put(`/members/${inactive.member.id}`, { active: false });
  for (const client of [removed, inactive]) await walk(client, outsideTheCompany(401));
});

const place = { productId: records.products.id, shelfId: records.shelves.id, qty: 1 };
const FIT_FOR_ANY_ACTION = {
  ...place,
  entries: [place],
  lines: [{ ...place, soldQty: 1, returnedQty: 0 }],
  actualQty: 1,
  note: 'Mine now',
  end: new Date().toISOString(),
};
const COUNT_SHEET = Buffer.from('shelf,product code,counted\nGENERAL,Flour,1');

test('to another company’s owner, our records do not exist', async () => {
  const stranger = await Company.open(server);
  for (const route of routes.filter(({ path, rule }) => path.includes('{id}') && rule !== 'signed in')) {
    const [name, record] = [`${route.method} ${route.path}`, recordAt(route.path)];
    assert.ok(record, `oneOfEach makes nothing for ${name}`);
    if (route.method === 'GET') assert.notEqual((await knock(company, route, record.id)).status, 404, name);
    const input = route.path.endsWith('/sheet') ? COUNT_SHEET : FIT_FOR_ANY_ACTION;
    const { status, body } = await knock(stranger, route, record.id, input);
    assert.equal(status, 404, `${name}: ${JSON.stringify(body)}`);
  }
});

test('another company’s lists and reports hold nothing of ours', async () => {
  const stranger = await Company.open(server);
  const ourIds = new RegExp([company.profile, ...Object.values(records)].map(({ id }) => id).join('|'));
  for (const route of routes.filter(({ method, path }) => method === 'GET' && !path.includes('{id}')))
    assert.doesNotMatch(JSON.stringify((await knock(stranger, route)).body), ourIds, route.path);
});
