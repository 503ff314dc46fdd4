import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findScanned, readTyped, splitScan } from '../../domain/counts/keying.js';
import { LineList } from '../../domain/counts/lineList.js';

const UPC = '036000291452';

const lineOf = (product, shelf, fields) => ({
  ...{ productId: product, productCode: product, shelfId: shelf, shelfCode: shelf },
  ...{ state: 'uncounted', countedQty: null, bookQty: '5', revision: 1 },
  ...fields,
});

function listOfThree() {
  const list = new LineList();
  list.receive([
    lineOf('nut', 'A-10', { barcode: UPC }),
    lineOf('nut', 'A-2', { barcode: UPC }),
    lineOf('100', 'A-2'),
  ]);
  return list;
}

test('the next line is the next uncounted one in shelf order, going round to the start', () => {
  const list = listOfThree();
  assert.deepEqual(list.after(null, 'uncounted', 9), ['100/A-2', 'nut/A-2', 'nut/A-10']);
  list.receive([lineOf('100', 'A-2', { countedQty: '5', revision: 2 })]);
  assert.deepEqual(list.after('nut/A-10', 'uncounted', 9), ['nut/A-2']);
});

test('a reply that was overtaken does not undo a newer one', () => {
  const list = listOfThree();
  list.receive([lineOf('nut', 'A-2', { countedQty: '4', revision: 3 })]);
  list.receive([lineOf('nut', 'A-2', { revision: 2 })]);
  assert.equal(list.line('nut/A-2').countedQty, '4');
});

test('unsent entries count towards progress, and one that is refused leaves no trace', () => {
  const list = listOfThree();
  const found = { body: { qty: '1' }, line: lineOf('bolt', 'A-3', { bookQty: undefined }) };
  list.overlay(
    new Map([
      ['nut/A-2', { body: { qty: '4' } }],
      ['bolt/A-3', found],
    ]),
  );
  assert.deepEqual(list.tally, { all: 4, uncounted: 2, different: 1, flagged: 0 });
  assert.equal(list.keys[2], 'bolt/A-3');
  list.overlay(new Map());
  assert.deepEqual([list.tally, list.keys], [listOfThree().tally, listOfThree().keys]);
});

test('boxes and pieces add up in the base unit, and blank is not zero', () => {
  const line = { conversions: [{ unitId: 'box', factorToBase: '12' }] };
  assert.equal(readTyped(line, { box: '3', base: '4' }).qty, '40');
  assert.equal(readTyped(line, { base: '0' }).qty, '0');
  assert.deepEqual(readTyped(line, { base: ' ' }), {});
  assert.equal(readTyped(line, { box: '1', base: '-1' }).problem, 'Cannot be negative');
  assert.match(readTyped(line, { box: '999999999999' }).problem, /at most 12 digits/);
});

test('a scan in the quantity field is told from a quantity', () => {
  const list = listOfThree();
  for (const quantity of ['', '100', '2.5', '1234567', '-1']) assert.equal(splitScan(list, quantity), null);
  for (const code of [UPC, '40063813', 'A-10']) assert.deepEqual(splitScan(list, code), { figure: '', code });
  assert.deepEqual(splitScan(list, `12${UPC}`), { figure: '12', code: UPC });
  assert.deepEqual(splitScan(list, `0${UPC}`), { figure: '', code: UPC });
});

test('a scanned product is looked for on the shelf at hand, and a scanned shelf is started on', () => {
  const list = listOfThree();
  for (const code of [UPC, `0${UPC}`, 'NUT'])
    assert.deepEqual(findScanned(list, code, 'A-10'), { key: 'nut/A-10' });
  assert.deepEqual(findScanned(list, 'a-2', 'A-10'), { key: '100/A-2', isShelf: true });
});
