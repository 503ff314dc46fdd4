import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { emptyDatabase } from '../support/database.js';
import { Rush } from '../support/rush.js';
import { startServer } from '../support/server.js';

let statementsUntilFault = Infinity;
const faulty = {
  transformQuery: ({ node }) => (statementsUntilFault-- === 0 ? failing(node) : node),
  transformResult: ({ result }) => result,
};

// Kysely wants a node of the same kind back, so the statement is spoilt rather than replaced.
function failing(node) {
  if (node.kind === 'RawNode') return sql`select 1 / 0`.toOperationNode();
  const nonsense = sql`this fails`.toOperationNode();
  const modifier =
    node.kind === 'SelectQueryNode' ? { kind: 'SelectModifierNode', rawModifier: nonsense } : nonsense;
  return { ...node, endModifiers: [modifier] };
}

const { db, close } = await emptyDatabase();
const rush = await Rush.open(await startServer({}, { db: db.withPlugin(faulty), close }));

async function everything() {
  const tables = await db.introspection.getTables();
  return Promise.all(
    tables.map(({ name }) => sql`select t::text from ${sql.table(name)} t order by 1`.execute(db)),
  );
}

async function draftReceipt() {
  const { id: poId } = await rush.order([{ product: rush.products[0], qty: 3, price: 2 }]);
  return rush.post('/goods-receipts', { poId, lines: [{ poLineIdx: 0, qty: 3 }] });
}

test('a database error at any statement of a posting, or of its reversal, changes no row', async () => {
  const { id } = await draftReceipt();
  for (const action of ['post', 'reverse']) {
    const before = await everything();
    for (let step = 0; ; step++) {
      statementsUntilFault = step;
      const { status } = await rush.send('POST', `/goods-receipts/${id}/${action}`);
      const wasReached = statementsUntilFault < 0;
      statementsUntilFault = Infinity;
      assert.equal(status, wasReached ? 500 : 200);
      if (!wasReached) {
        assert.ok(step >= 10, `${action} took only ${step} statements`);
        break;
      }
      assert.deepEqual(await everything(), before);
    }
  }
  await rush.assertReconciled();
});

test('a commit that fails is not reported as a success', async () => {
  const { id } = await draftReceipt();
  await sql`create constraint trigger fail_at_commit after insert on journal_entries deferrable initially deferred
    for each row execute function refuse_change()`.execute(db);
  const before = await everything();
  await rush.refused(500, `POST /goods-receipts/${id}/post`);
  assert.deepEqual(await everything(), before);
});
