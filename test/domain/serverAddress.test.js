import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverAddressSchema } from '../../domain/serverAddress.js';

const read = (serverUrl) => serverAddressSchema.safeParse({ serverUrl }).data?.serverUrl;

test('an address with no scheme is HTTPS, unless it is on the local network', () => {
  assert.equal(read(' Stock.Example.com '), 'https://stock.example.com');
  assert.equal(read('10.0.0.5.example.com'), 'https://10.0.0.5.example.com');
  assert.equal(read('192.168.1.20:3000'), 'http://192.168.1.20:3000');
  assert.equal(read('office.local:3000'), 'http://office.local:3000');
});

test('an address copied from a browser loses its path', () => {
  assert.equal(read('https://stock.example.com/app/home?x=1'), 'https://stock.example.com');
});

test('what is no web address is refused', () => {
  for (const typed of ['', 'our server', 'ftp://example.com', 'https://'])
    assert.equal(read(typed), undefined);
});
