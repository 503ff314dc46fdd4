// Requests made from /openapi.json, some sound and most not, to a server with little memory.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { scratchFolder, spawnServer } from '../support/process.js';
import { Rush } from '../support/rush.js';

const { SEED = 1, RUNS = 14 } = process.env;

const server = await spawnServer({ DATA_DIR: scratchFolder(), NODE_OPTIONS: '--max-old-space-size=256' });
after(() => server.stop('SIGKILL'));
const company = await Rush.open(server);
const { paths, components } = await company.get('/openapi.json');

const ODD_VALUES = [
  ...[
    null,
    true,
    0,
    -1,
    1e308,
    2 ** 53,
    0.1 + 0.2,
    '',
    ' ',
    [],
    {},
    [null],
    [[]],
    { length: 1e9 },
    { toString: 1 },
  ],
  ...[
    '\0',
    '\ud800',
    "'; drop table x; --",
    '%_\\',
    '{"a",b}',
    '__proto__',
    'constructor',
    '💥'.repeat(100),
    'x'.repeat(5000),
  ],
  ...[
    'NaN',
    '1e999',
    '-0',
    '0.000001',
    '999999999999.999999',
    '0000-00-00',
    '2026-02-30',
    '1900-01-01',
    '2199-12-31',
  ],
  ...[
    '1900-01-01T00:00:00+23:59',
    '2199-12-31T23:59:59.999999999Z',
    Buffer.from('[1e99,"x"]').toString('base64url'),
  ],
];

const ODD_BODIES = [
  '',
  '{',
  'null',
  '"text"',
  '{"__proto__":{"role":"owner"}}',
  '['.repeat(1e5) + ']'.repeat(1e5),
  'PK\x03\x04',
  '\xff\xfe',
]
  .concat(JSON.stringify({ lines: Array(200_000).fill({}), entries: Array(200_000).fill(0) }))
  .map((text) => Buffer.from(text, 'latin1'));

// Real ids get requests past the first checks. They are gathered from replies, by field name and by route.
const knownIds = new Map();
function remember(key, value) {
  if (value && typeof value === 'object')
    for (const field in value) remember(/^(id|items|\d+)$/.test(field) ? key : field, value[field]);
  else if (/^[\da-f-]{36}$/.test(value)) knownIds.set(key, [value, ...(knownIds.get(key) ?? [])].slice(0, 4));
}
const stemOf = (name) =>
  name
    .toLowerCase()
    .replace(/^(from|to|base|default)|ids?$/g, '')
    .slice(0, 4);
const idFor = (name) =>
  fc.nat().map((pick) => {
    const ids = knownIds.get(name) ?? [...knownIds].find(([key]) => stemOf(key) === stemOf(name))?.[1];
    return ids?.[pick % ids.length] ?? company.profile.id;
  });

function valuesOf(schema, name) {
  if (schema.$ref) return valuesOf(components.schemas[schema.$ref.split('/').pop()], name);
  return fc.oneof({ arbitrary: soundValuesOf(schema, name), weight: 9 }, fc.constantFrom(...ODD_VALUES));
}

function soundValuesOf({ anyOf, enum: choices, type, format, items, properties = {}, required = [] }, name) {
  if (anyOf) return fc.oneof(...anyOf.map((option) => soundValuesOf(option, name)));
  if (choices) return fc.constantFrom(...choices);
  if (format === 'uuid') return idFor(name);
  if (format === 'date') return fc.constantFrom(company.day(), company.day(-3), '1900-01-01');
  if (format === 'date-time') return fc.nat(5).map((days) => `${company.day(-days - 1)}T08:00:00Z`);
  if (type === 'array') return fc.array(valuesOf(items, name), { minLength: 1, maxLength: 2 });
  if (type !== 'object')
    return { null: fc.constant(null), boolean: fc.boolean() }[type] ?? fc.nat(30).map(String);
  const fields = Object.entries(properties).filter(
    ([field]) => required.includes(field) || !['id', 'version'].includes(field),
  );
  return fc.record(Object.fromEntries(fields.map(([field, schema]) => [field, valuesOf(schema, field)])), {
    requiredKeys: required,
  });
}

function requestsTo(path, { parameters = [], requestBody }) {
  const inQuery = parameters.filter((parameter) => parameter.in === 'query');
  const schema = requestBody?.content['application/json']?.schema;
  const oddBody = fc.constantFrom(...ODD_BODIES);
  return fc.record({
    id: valuesOf({ format: 'uuid' }, path.split('/')[1]),
    query: fc
      .subarray(inQuery, { maxLength: Math.min(3, inQuery.length) })
      .chain((some) =>
        fc.tuple(...some.map(({ name, schema: of }) => valuesOf(of, name).map((value) => [name, value]))),
      ),
    body: schema
      ? fc.oneof({ arbitrary: valuesOf(schema), weight: 9 }, oddBody)
      : requestBody
        ? oddBody
        : fc.constant(),
  });
}

const inUrl = (value) =>
  encodeURIComponent((typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed());

test('no request gives a 500 or hangs', { timeout: 600_000 }, async () => {
  const operations = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({ path, method: method.toUpperCase(), operation })),
  );
  const statuses = new Set();
  for (let run = 0; run < RUNS; run++) {
    for (const [index, { path, method, operation }] of operations.entries()) {
      if (method === 'DELETE' && run % 4 < 3) continue;
      const seed = (SEED * 1000 + run) * 1000 + index;
      const [{ id, query, body }] = fc.sample(requestsTo(path, operation), {
        seed,
        numRuns: 1,
        unbiased: true,
      });
      const url = `${path.replace('{id}', inUrl(id))}?${query.map(([name, value]) => `${name}=${inUrl(value)}`).join('&')}`;
      const reply = await company.send(method, url, body);
      assert.ok(
        reply.status < 500,
        `${method} ${url} ${JSON.stringify(body)?.slice(0, 1000)}\n${server.output.slice(-1500)}`,
      );
      statuses.add(reply.status);
      remember(path.split('/')[1], reply.body);
    }
  }
  assert.deepEqual(
    [200, 201, 400, 404, 409, 422].filter((status) => !statuses.has(status)),
    [],
  );
  await company.assertReconciled();
});
