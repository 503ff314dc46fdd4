import assert from 'node:assert/strict';
import { test } from 'node:test';
import { purchaseOrder } from '../../domain/documents/purchaseOrder.js';
import { unsentDocument } from '../../domain/documents/unsent.js';
import { listFrom, nearWords } from '../../domain/savedLists.js';
import { withWords } from '../../domain/search.js';

const order = (id, status) => ({ id, status });
const copy = (savedAt, filters, records, more) => ({ savedAt, filters, records, isWhole: true, ...more });
const idsOf = (list) => list.records.map(({ id }) => id);

test('a saved list is narrowed by status, and is as old as the oldest copy that it needed', () => {
  const all = copy(1, {}, [order('c', 'draft'), order('b', 'partial'), order('a', 'draft')]);
  const firstPage = copy(2, {}, [order('d', 'draft'), order('c', 'confirmed')], { isWhole: false });
  const drafts = listFrom([all, firstPage], { status: 'draft' });
  assert.deepEqual([idsOf(drafts), drafts.savedAt], [['d', 'a'], 1]);
  assert.deepEqual(idsOf(listFrom([all, firstPage], { status: 'confirmed,partial' })), ['c', 'b']);
});

test('a record that a newer whole copy lacks does not come back from an older one', () => {
  const copies = [copy(1, { status: 'draft' }, [order('deleted', 'draft')]), copy(2, {}, [])];
  assert.deepEqual(idsOf(listFrom(copies, { status: 'draft' })), []);
});

test('the phone does not guess at what its copies cannot tell', () => {
  const stock = [{ id: 'a', warehouseId: 'W1' }];
  assert.equal(listFrom([copy(1, { warehouseId: 'W1' }, stock)], { warehouseId: 'W2' }), null);
  assert.equal(listFrom([copy(1, {}, stock)], { asOf: '2025-01-31' }), null);
  assert.equal(listFrom([copy(1, {}, stock, { hasTotals: true })], { warehouseId: 'W1' }), null);
  assert.equal(listFrom([copy(1, {}, stock, { isWhole: false })], { warehouseId: 'W2' }), null);
});

test('a search ignores order, case and accents, and offers near misses for a mistyped word', () => {
  const bolts = Array.from({ length: 500 }, (_, size) => ({ code: `B${size}`, name: `Hex bolt ${size}` }));
  const cream = { code: 'CF', name: 'Crème fraîche', barcode: '4006381333931' };
  const products = [...bolts, cream];
  assert.deepEqual(withWords(products, 'FRAICHE creme'), [cream]);
  assert.deepEqual(withWords(products, '4006381333931'), [cream]);
  assert.deepEqual(nearWords(products, 'friache crem'), [cream]);
  assert.deepEqual(nearWords(products, 'zzzz'), []);
});

test('an unsent draft shows checked figures with their names, and no total from before the change', () => {
  const typed = { supplierName: '1', total: '20.00', lines: [{ productName: 'Flour', qty: '1,5' }] };
  assert.deepEqual(unsentDocument(purchaseOrder, typed, { lines: [{ qty: '1.5' }] }), {
    supplierName: '1',
    status: 'draft',
    lineCount: 1,
    lines: [{ productName: 'Flour', qty: '1.5' }],
  });
});
