import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readTable } from '../../backend/services/imports/readTable.js';
import { instant } from '../../domain/fields.js';
import { csv, STYLE, xlsx } from '../support/spreadsheets.js';

const COLUMNS = { start: { title: 'start', type: 'time', schema: instant, required: true } };

const startsIn = (bytes) =>
  readTable(bytes, COLUMNS, { timeZone: 'Europe/Berlin' }).map(({ start }) => start);
const read = (...times) => startsIn(csv('start', ...times.map((time) => `"${time}"`)));

test('the usual spellings of a time mean the same instant, in company time unless they have an offset', () => {
  for (const spelling of [
    '2026-04-25 14:05',
    '2026-04-25T14:05:00.000',
    '2026/4/25 14:05:00',
    '2026-04-25T12:05:00Z',
    '2026-04-25 12:05 UTC',
    '2026-04-25 17:35:00+05:30',
    '2026-04-25 09:05:00 -0300',
    '25/04/2026 14:05',
    '25-04-2026 14.05',
    '25.04.26, 14:05',
    '25. 4. 2026 14:05',
    '4/25/26 2:05 PM',
    '25-Apr-26 14:05',
    'Saturday, April 25th, 2026 at 2:05\u202fp.m.',
  ]) {
    assert.deepEqual(read(spelling), ['2026-04-25T12:05:00.000Z'], spelling);
  }
});

test('12 AM is midnight and 12 PM is noon', () => {
  assert.deepEqual(read('2026-01-10 12:00 AM', '2026-01-10 12:00 PM'), [
    '2026-01-09T23:00:00.000Z',
    '2026-01-10T11:00:00.000Z',
  ]);
});

test('a workbook’s time is company time, to the second', () => {
  const rows = [['Start'], [{ value: '46137.586805555555', style: STYLE.dateAndTime }]];
  assert.deepEqual(startsIn(xlsx({ rows })), ['2026-04-25T12:05:00.000Z']);
});

test('another date in the file settles what 03/04/2026 means, or else it is refused', () => {
  assert.equal(read('03/04/2026 12:00', '25/04/2026 12:00')[0], '2026-04-03T10:00:00.000Z');
  assert.equal(read('03/04/2026 12:00', '04/25/2026 12:00')[0], '2026-03-04T11:00:00.000Z');
  assert.throws(
    () => read('04/04/2026 12:00', '03/04/2026 12:00'),
    /Row 3, start: 03\/04\/2026 12:00 could have/,
  );
  assert.throws(() => read('03/04/2026 12:00', '25/04/2026 12:00', '04/25/2026 12:00'), /Row 2/);
});

test('a time that the clocks skipped or showed twice is refused, and the hours around it are right', () => {
  assert.throws(() => read('2026-03-29 02:30'), /skipped/);
  assert.throws(() => read('2026-10-25 02:30'), /twice/);
  assert.deepEqual(read('2026-03-29 01:30', '2026-03-29 03:30'), [
    '2026-03-29T00:30:00.000Z',
    '2026-03-29T01:30:00.000Z',
  ]);
});

test('what is not a date and a time is refused', () => {
  for (const text of [
    '2026-02-30 10:00',
    '2026-04-25 25:00',
    '2026-04-25',
    '14:05',
    '2026-04-25 14:05 CST',
    '46137.5',
  ])
    assert.throws(() => read(text), /Enter a date and a time/, text);
});
